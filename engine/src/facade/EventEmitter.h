#pragma once

#include <cstdint>
#include <functional>
#include <span>
#include <string>

#include "facade/Value.h"
#include "playback/PlayerListener.h"

namespace undertone {

// Receives {name, payload} on any engine thread. Must neither block nor throw.
using EventCallback = std::function<void(Value event)>;

// Converts the engine's events to the types of audioEngine.ts. Any thread may call the methods.
class EventEmitter final : public PlayerListener {
 public:
  explicit EventEmitter(EventCallback onEvent) : onEvent_(std::move(onEvent)) {}

  void onPosition(PlaybackId playbackId, double positionMs) override;
  void onEnded(PlaybackId playbackId, std::optional<PlaybackId> nextPlaybackId) override;
  void onSleepTimerExpired() override;
  void onError(const EngineError& error, std::optional<PlaybackId> playbackId) override;
  void onLayerError(const EngineError& error, const std::string& layerId) override;
  void onWaveformProgress(std::int64_t requestId, size_t startIndex,
                          std::span<const uint8_t> peaks);
  void onExportProgress(const std::string& jobId, double progress);

 private:
  void emitEvent(const char* name, Value payload);

  EventCallback onEvent_;
};

}  // namespace undertone
