#pragma once

#include <memory>

#include "playback/SpscRing.h"
#include "playback/TrackSource.h"

namespace undertone {

// A message from the audio thread to the control thread.
struct MixerEvent {
  enum class Type { kPosition, kEnded, kTrackFailed, kSleepTimerExpired, kTooManyLayers };

  Type type = Type::kPosition;
  std::shared_ptr<TrackSource> source = nullptr;
  std::shared_ptr<TrackSource> nextSource = nullptr;
  double positionMs = 0;
};

using MixerEventQueue = SpscRing<MixerEvent>;

}  // namespace undertone
