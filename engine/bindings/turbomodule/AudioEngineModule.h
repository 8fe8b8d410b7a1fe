#pragma once

#include <UndertoneSpecsJSI.h>

#include <memory>
#include <optional>
#include <string>
#include <string_view>

#include "Engine.h"
#include "JsiValue.h"

namespace facebook::react {

// The TurboModule of specs/NativeAudioEngine.ts. Its methods run on the JavaScript thread.
class AudioEngineModule final : public NativeAudioEngineCxxSpec<AudioEngineModule> {
  using Value = undertone::Value;
  using Promise = AsyncPromise<Value>;

 public:
  AudioEngineModule(std::shared_ptr<CallInvoker> jsInvoker,
                    std::unique_ptr<undertone::AudioOutput> output);

  Promise loadTrack(jsi::Runtime& runtime, Value track, double positionMs) {
    return startRequest(runtime, "loadTrack", {track, positionMs});
  }
  Promise setNextTrack(jsi::Runtime& runtime, std::optional<Value> track) {
    return startRequest(runtime, "setNextTrack", {track.value_or(Value())});
  }
  Promise replaceTrackSource(jsi::Runtime& runtime, double playbackId, Value source) {
    return startRequest(runtime, "replaceTrackSource", {playbackId, source});
  }
  void unloadTrack(jsi::Runtime& runtime) { runCommand(runtime, "unloadTrack", {}); }
  void startPlayback(jsi::Runtime& runtime) { runCommand(runtime, "startPlayback", {}); }
  void pausePlayback(jsi::Runtime& runtime) { runCommand(runtime, "pausePlayback", {}); }
  void seek(jsi::Runtime& runtime, double positionMs) { runCommand(runtime, "seek", {positionMs}); }
  void setEffect(jsi::Runtime& runtime, Value effect, double fadeMs) {
    runCommand(runtime, "setEffect", {effect, fadeMs});
  }
  void setBalance(jsi::Runtime& runtime, double left, double right) {
    runCommand(runtime, "setBalance", {left, right});
  }
  void setSegments(jsi::Runtime& runtime, Value segments) {
    runCommand(runtime, "setSegments", {segments});
  }
  void setCrossfade(jsi::Runtime& runtime, double fadeMs) {
    runCommand(runtime, "setCrossfade", {fadeMs});
  }
  Promise loadLayer(jsi::Runtime& runtime, std::string id, std::string path) {
    return startRequest(runtime, "loadLayer", {id, path});
  }
  void unloadLayer(jsi::Runtime& runtime, std::string id) {
    runCommand(runtime, "unloadLayer", {id});
  }
  void setLayer(jsi::Runtime& runtime, std::string id, double volume, bool active) {
    runCommand(runtime, "setLayer", {id, volume, active});
  }
  void setMasterAmbientVolume(jsi::Runtime& runtime, double volume) {
    runCommand(runtime, "setMasterAmbientVolume", {volume});
  }
  void setSleepTimer(jsi::Runtime& runtime, std::optional<Value> timer) {
    runCommand(runtime, "setSleepTimer", {timer.value_or(Value())});
  }
  Promise readTags(jsi::Runtime& runtime, Value source, std::optional<std::string> coverDirectory) {
    return startRequest(runtime, "readTags",
                        {source, coverDirectory ? Value(*coverDirectory) : Value()});
  }
  Promise writeTags(jsi::Runtime& runtime, std::string path, Value changes) {
    return startRequest(runtime, "writeTags", {path, changes});
  }
  Promise storeCover(jsi::Runtime& runtime, Value image, std::string coverDirectory) {
    return startRequest(runtime, "storeCover", {image, coverDirectory});
  }
  Promise getAudioChecksum(jsi::Runtime& runtime, Value source) {
    return startRequest(runtime, "getAudioChecksum", {source});
  }
  Promise getFileChecksum(jsi::Runtime& runtime, Value source) {
    return startRequest(runtime, "getFileChecksum", {source});
  }
  Promise copyFile(jsi::Runtime& runtime, Value source, Value destination) {
    return startRequest(runtime, "copyFile", {source, destination});
  }
  Promise getWaveform(jsi::Runtime& runtime, double requestId, Value source,
                      double bucketDurationMs) {
    return startRequest(runtime, "getWaveform", {requestId, source, bucketDurationMs});
  }
  void cancelWaveform(jsi::Runtime& runtime, double requestId) {
    runCommand(runtime, "cancelWaveform", {requestId});
  }
  Promise startExport(jsi::Runtime& runtime, Value request) {
    return startRequest(runtime, "startExport", {request});
  }
  void cancelExport(jsi::Runtime& runtime, std::string jobId) {
    runCommand(runtime, "cancelExport", {jobId});
  }

 private:
  void runCommand(jsi::Runtime& runtime, std::string_view name, Value::Array arguments);
  Promise startRequest(jsi::Runtime& runtime, std::string_view name, Value::Array arguments);

  undertone::Engine engine_;
};

}  // namespace facebook::react
