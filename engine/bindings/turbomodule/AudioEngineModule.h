#pragma once

#include <UndertoneSpecsJSI.h>

#include <memory>
#include <optional>
#include <string>
#include <string_view>

#include "Engine.h"
#include "JsiValue.h"

namespace facebook::react {

// The TurboModule of specs/NativeAudioEngine.ts. Each method runs on the JavaScript thread and
// forwards to the engine's method of the same name.
class AudioEngineModule final : public NativeAudioEngineCxxSpec<AudioEngineModule> {
  using Value = undertone::Value;
  using Promise = AsyncPromise<Value>;

 public:
  AudioEngineModule(std::shared_ptr<CallInvoker> jsInvoker,
                    std::unique_ptr<undertone::AudioOutput> output);

  Promise loadTrack(jsi::Runtime& runtime, Value track, double positionMs) {
    return startRequest(runtime, __func__, {track, positionMs});
  }
  Promise setNextTrack(jsi::Runtime& runtime, std::optional<Value> track) {
    return startRequest(runtime, __func__, {track.value_or(Value())});
  }
  Promise replaceTrackSource(jsi::Runtime& runtime, double playbackId, Value source) {
    return startRequest(runtime, __func__, {playbackId, source});
  }
  void unloadTrack(jsi::Runtime& runtime) { runCommand(runtime, __func__, {}); }
  void startPlayback(jsi::Runtime& runtime) { runCommand(runtime, __func__, {}); }
  void pausePlayback(jsi::Runtime& runtime) { runCommand(runtime, __func__, {}); }
  void seek(jsi::Runtime& runtime, double positionMs) {
    runCommand(runtime, __func__, {positionMs});
  }
  void setEffect(jsi::Runtime& runtime, Value effect, double fadeMs) {
    runCommand(runtime, __func__, {effect, fadeMs});
  }
  void setBalance(jsi::Runtime& runtime, double left, double right) {
    runCommand(runtime, __func__, {left, right});
  }
  void setSegments(jsi::Runtime& runtime, Value segments) {
    runCommand(runtime, __func__, {segments});
  }
  void setCrossfade(jsi::Runtime& runtime, double fadeMs) {
    runCommand(runtime, __func__, {fadeMs});
  }
  Promise loadLayer(jsi::Runtime& runtime, std::string id, std::string path) {
    return startRequest(runtime, __func__, {id, path});
  }
  void unloadLayer(jsi::Runtime& runtime, std::string id) { runCommand(runtime, __func__, {id}); }
  void setLayer(jsi::Runtime& runtime, std::string id, double volume, bool active) {
    runCommand(runtime, __func__, {id, volume, active});
  }
  void setMasterAmbientVolume(jsi::Runtime& runtime, double volume) {
    runCommand(runtime, __func__, {volume});
  }
  void setSleepTimer(jsi::Runtime& runtime, std::optional<Value> timer) {
    runCommand(runtime, __func__, {timer.value_or(Value())});
  }
  Promise readTags(jsi::Runtime& runtime, Value source, std::optional<std::string> coverDirectory) {
    return startRequest(runtime, __func__,
                        {source, coverDirectory ? Value(*coverDirectory) : Value()});
  }
  Promise writeTags(jsi::Runtime& runtime, std::string path, Value changes) {
    return startRequest(runtime, __func__, {path, changes});
  }
  Promise storeCover(jsi::Runtime& runtime, Value image, std::string coverDirectory) {
    return startRequest(runtime, __func__, {image, coverDirectory});
  }
  Promise getAudioChecksum(jsi::Runtime& runtime, Value source) {
    return startRequest(runtime, __func__, {source});
  }
  Promise getFileChecksum(jsi::Runtime& runtime, Value source) {
    return startRequest(runtime, __func__, {source});
  }
  Promise measureIntactDuration(jsi::Runtime& runtime, Value source) {
    return startRequest(runtime, __func__, {source});
  }
  Promise copyFile(jsi::Runtime& runtime, Value source, Value destination) {
    return startRequest(runtime, __func__, {source, destination});
  }
  Promise isPartialOverwrite(jsi::Runtime& runtime, Value source, std::string originalPath,
                             std::string replacementPath) {
    return startRequest(runtime, __func__, {source, originalPath, replacementPath});
  }
  Promise getWaveform(jsi::Runtime& runtime, double requestId, Value source,
                      double bucketDurationMs) {
    return startRequest(runtime, __func__, {requestId, source, bucketDurationMs});
  }
  void cancelWaveform(jsi::Runtime& runtime, double requestId) {
    runCommand(runtime, __func__, {requestId});
  }
  Promise startExport(jsi::Runtime& runtime, Value request) {
    return startRequest(runtime, __func__, {request});
  }
  void cancelExport(jsi::Runtime& runtime, std::string jobId) {
    runCommand(runtime, __func__, {jobId});
  }

 private:
  void runCommand(jsi::Runtime& runtime, std::string_view name, Value::Array arguments);
  Promise startRequest(jsi::Runtime& runtime, std::string_view name, Value::Array arguments);

  undertone::Engine engine_;
};

}  // namespace facebook::react
