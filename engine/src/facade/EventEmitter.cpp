#include "facade/EventEmitter.h"

#include "facade/ValueCreation.h"

namespace undertone {

void EventEmitter::onPosition(PlaybackId playbackId, double positionMs) {
  emitEvent("onPosition",
            Value::Object{{"playbackId", createValue(playbackId)}, {"positionMs", positionMs}});
}

void EventEmitter::onEnded(PlaybackId playbackId, std::optional<PlaybackId> nextPlaybackId) {
  emitEvent("onEnded", Value::Object{{"playbackId", createValue(playbackId)},
                                     {"nextPlaybackId", createValue(nextPlaybackId)}});
}

void EventEmitter::onSleepTimerExpired() {
  emitEvent("onSleepTimerExpired", Value());
}

void EventEmitter::onError(const EngineError& error, std::optional<PlaybackId> playbackId) {
  emitEvent("onError", Value::Object{{"code", getErrorCodeName(error.getCode())},
                                     {"message", error.what()},
                                     {"playbackId", createValue(playbackId)}});
}

void EventEmitter::onWaveformProgress(std::int64_t requestId, size_t startIndex,
                                      std::span<const uint8_t> peaks) {
  emitEvent("onWaveformProgress", Value::Object{{"requestId", createValue(requestId)},
                                                {"startIndex", createValue(startIndex)},
                                                {"peaks", createValue(peaks)}});
}

void EventEmitter::onExportProgress(const std::string& jobId, double progress) {
  emitEvent("onExportProgress", Value::Object{{"jobId", jobId}, {"progress", progress}});
}

void EventEmitter::emitEvent(const char* name, Value payload) {
  Value::Object event;
  event.push_back({"name", name});
  event.push_back({"payload", std::move(payload)});
  onEvent_(std::move(event));
}

}  // namespace undertone
