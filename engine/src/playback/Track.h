#pragma once

#include <memory>
#include <optional>

#include "core/TrackSettings.h"
#include "playback/SegmentList.h"
#include "playback/TrackSource.h"

namespace undertone {

// A track as the audio thread sees it. Whoever creates one keeps further references to `source` and
// `segments`, so that the audio thread never releases the last.
struct Track {
  std::shared_ptr<TrackSource> source;
  std::shared_ptr<const SegmentList> segments;
  EffectParameters effect;
  double balanceL = 1;
  double balanceR = 1;

  // Requires an open source.
  Timeline getTimeline() const { return source->getTimeline(*segments); }

  bool isBufferedAt(double positionMs) const { return source->isBufferedAt(*segments, positionMs); }
};

struct TrackSequence {
  std::optional<Track> current;
  std::optional<Track> next;
  bool stopsAfterCurrent = false;

  // Returns the track that playback continues with, or null.
  const Track* getSuccessor() const {
    if (!next || stopsAfterCurrent || (next->source->hasFailed() && !next->source->isOpen())) {
      return nullptr;
    }
    return &*next;
  }
};

}  // namespace undertone
