#pragma once

#include <cstddef>
#include <vector>

#include "core/TrackSettings.h"

namespace undertone {

// A track's validated segments. Immutable, so any thread may read it.
class SegmentList {
 public:
  static constexpr std::size_t kMaxSegmentCount = 500;

  // Accepts any order, and bounds past the end of the track. Throws kTooManySegments, or
  // kInvalidArgument for an empty segment, an overlap or an invalid effect.
  explicit SegmentList(std::vector<Segment> segments);

  // Both are in time order.
  const std::vector<Segment>& getSkips() const { return skips_; }
  const std::vector<Segment>& getEffectSegments() const { return effectSegments_; }

  // Returns `positionMs`, or the end of the skips that cover it.
  double findPlayablePositionMs(double positionMs) const;

 private:
  std::vector<Segment> skips_;
  std::vector<Segment> effectSegments_;
};

}  // namespace undertone
