#include "facade/EventEmitter.h"

#include "facade/ValueCreation.h"

namespace undertone {
namespace {

Value createErrorPayload(const EngineError& error, Value playbackId, Value layerId) {
  return Value::Object{{"code", getErrorCodeName(error.getCode())},
                       {"message", error.what()},
                       {"playbackId", std::move(playbackId)},
                       {"layerId", std::move(layerId)}};
}

}  // namespace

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
  emitEvent("onError", createErrorPayload(error, createValue(playbackId), Value()));
}

void EventEmitter::onLayerError(const EngineError& error, const std::string& layerId) {
  emitEvent("onError", createErrorPayload(error, Value(), layerId));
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
