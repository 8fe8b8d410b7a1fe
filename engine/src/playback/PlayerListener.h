#pragma once

#include <cstdint>
#include <optional>
#include <string>

#include "core/EngineError.h"

namespace undertone {

using PlaybackId = std::int64_t;

// Receives the events of a Player, in order, on its control thread. Methods must not throw.
class PlayerListener {
 public:
  virtual ~PlayerListener() = default;

  // `positionMs` is source time.
  virtual void onPosition(PlaybackId playbackId, double positionMs) = 0;

  // `nextPlaybackId` is the track that playback continued with.
  virtual void onEnded(PlaybackId playbackId, std::optional<PlaybackId> nextPlaybackId) = 0;

  // An end-of-track timer reports this before the track's onEnded.
  virtual void onSleepTimerExpired() = 0;

  // `playbackId` is the track that failed and stopped. It is empty for an error of the output, and
  // for an invalid argument of a method that has no callback.
  virtual void onError(const EngineError& error, std::optional<PlaybackId> playbackId) = 0;

  // The layer failed after it was loaded, and becomes inactive when its buffer is empty.
  virtual void onLayerError(const EngineError& error, const std::string& layerId) = 0;
};

}  // namespace undertone
