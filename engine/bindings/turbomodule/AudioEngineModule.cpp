#include "AudioEngineModule.h"

namespace facebook::react {

AudioEngineModule::AudioEngineModule(std::shared_ptr<CallInvoker> jsInvoker,
                                     std::unique_ptr<undertone::AudioOutput> output)
    : NativeAudioEngineCxxSpec(std::move(jsInvoker)),
      engine_(std::move(output), [this](Value event) { emitOnEvent(std::move(event)); }) {}

void AudioEngineModule::runCommand(jsi::Runtime& runtime, std::string_view name,
                                   Value::Array arguments) {
  try {
    engine_.runCommand(name, std::move(arguments));
  } catch (const undertone::EngineError& error) {
    throw jsi::JSError(runtime, undertone::formatErrorMessage(error));
  }
}

AudioEngineModule::Promise AudioEngineModule::startRequest(jsi::Runtime& runtime,
                                                           std::string_view name,
                                                           Value::Array arguments) {
  Promise promise(runtime, jsInvoker_);
  engine_.startRequest(name, std::move(arguments), [promise](undertone::Outcome outcome) mutable {
    if (const auto* error = std::get_if<undertone::EngineError>(&outcome)) {
      promise.reject(undertone::formatErrorMessage(*error));
    } else {
      promise.resolve(std::get<Value>(std::move(outcome)));
    }
  });
  return promise;
}

}  // namespace facebook::react
