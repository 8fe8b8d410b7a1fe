#include "playback/SegmentList.h"

#include <algorithm>
#include <string>

#include "core/EngineError.h"
#include "playback/Validation.h"

namespace undertone {
namespace {

std::string formatBounds(const Segment& segment) {
  return "[" + std::to_string(segment.startMs) + ", " + std::to_string(segment.endMs) + ") ms";
}

void validateSegment(const Segment& segment) {
  validateDurationMs("segment startMs", segment.startMs);
  validateDurationMs("segment endMs", segment.endMs);
  if (segment.endMs <= segment.startMs) {
    throw EngineError(ErrorCode::kInvalidArgument,
                      "segment " + formatBounds(segment) + " does not end after its start");
  }
  if (!segment.isSkip) {
    validateEffect(segment.effect);
  }
}

}  // namespace

SegmentList::SegmentList(std::vector<Segment> segments) {
  if (segments.size() > kMaxSegmentCount) {
    throw EngineError(ErrorCode::kTooManySegments,
                      "segment count is " + std::to_string(segments.size()) + ", the limit is " +
                          std::to_string(kMaxSegmentCount));
  }
  std::for_each(segments.begin(), segments.end(), validateSegment);
  std::sort(segments.begin(), segments.end(),
            [](const Segment& a, const Segment& b) { return a.startMs < b.startMs; });

  const Segment* previous = nullptr;
  for (const Segment& segment : segments) {
    if (previous != nullptr && segment.startMs < previous->endMs) {
      throw EngineError(ErrorCode::kInvalidArgument, "segment " + formatBounds(segment) +
                                                         " overlaps " + formatBounds(*previous));
    }
    (segment.isSkip ? skips_ : effectSegments_).push_back(segment);
    previous = &segment;
  }
}

double SegmentList::findPlayablePositionMs(double positionMs) const {
  for (const Segment& skip : skips_) {
    if (skip.startMs <= positionMs && positionMs < skip.endMs) {
      positionMs = skip.endMs;
    }
  }
  return positionMs;
}

}  // namespace undertone
