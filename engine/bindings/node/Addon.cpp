#include <napi.h>

#include <memory>
#include <optional>

#include "Engine.h"
#include "NodeValue.h"
#include "PullOutput.h"

namespace undertone {
namespace {

Napi::Error createNodeError(Napi::Env env, const EngineError& error) {
  return Napi::Error::New(env, formatErrorMessage(error));
}

Value::Array convertArguments(const Napi::CallbackInfo& info) {
  Value::Array arguments;
  for (size_t index = 0; index < info.Length(); ++index) {
    arguments.push_back(convertFromNode(info[index]));
  }
  return arguments;
}

void settlePromise(const Napi::Promise::Deferred& deferred, const Outcome& outcome) {
  if (const auto* error = std::get_if<EngineError>(&outcome)) {
    deferred.Reject(createNodeError(deferred.Env(), *error).Value());
  } else {
    deferred.Resolve(convertToNode(deferred.Env(), std::get<Value>(outcome)));
  }
}

// One engine, called on the JavaScript thread. Events and outcomes share one queue to that thread,
// which keeps them in order.
class NodeEngine {
 public:
  NodeEngine(int sampleRate, const Napi::Function& listener) {
    // Node finalizes the queue at exit even without dispose(); no thread may use it afterwards.
    queue_ = Napi::ThreadSafeFunction::New(listener.Env(), listener, "undertone", 0, 1,
                                           [engine = engine_](Napi::Env) { engine->reset(); });
    auto output = std::make_unique<PullOutput>(sampleRate);
    output_ = output.get();
    engine_->emplace(std::move(output), [queue = queue_](Value event) {
      queue.NonBlockingCall([event = std::move(event)](Napi::Env env, Napi::Function function) {
        function.Call({convertToNode(env, event)});
      });
    });
  }

  void runCommand(std::string_view name, const Napi::CallbackInfo& info) {
    try {
      getEngine(info.Env()).runCommand(name, convertArguments(info));
    } catch (const EngineError& error) {
      throw createNodeError(info.Env(), error);
    }
  }

  Napi::Value startRequest(std::string_view name, const Napi::CallbackInfo& info) {
    Engine& engine = getEngine(info.Env());
    const auto deferred = Napi::Promise::Deferred::New(info.Env());
    engine.startRequest(name, convertArguments(info), [queue = queue_, deferred](Outcome outcome) {
      queue.NonBlockingCall([deferred, outcome = std::move(outcome)](Napi::Env, Napi::Function) {
        settlePromise(deferred, outcome);
      });
    });
    return deferred.Promise();
  }

  void renderFrames(const Napi::CallbackInfo& info) {
    auto samples = info[0].As<Napi::Float32Array>();
    if (engine_->has_value()) {
      output_->pullFrames(
          {reinterpret_cast<StereoFrame*>(samples.Data()), samples.ElementLength() / 2});
    }
  }

  Engine& getEngine(Napi::Env env) {
    if (!engine_->has_value()) {
      throw createNodeError(env, EngineError(ErrorCode::kCancelled, "The engine is disposed"));
    }
    return **engine_;
  }

  void dispose() {
    if (engine_->has_value()) {
      engine_->reset();
      queue_.Release();
    }
  }

 private:
  std::shared_ptr<std::optional<Engine>> engine_ = std::make_shared<std::optional<Engine>>();
  Napi::ThreadSafeFunction queue_;
  // Owned by the engine.
  PullOutput* output_ = nullptr;
};

// createEngine(sampleRate, listener); see dev/engine/createNodeEngine.ts.
Napi::Value createEngine(const Napi::CallbackInfo& creationInfo) {
  const auto engine = std::make_shared<NodeEngine>(creationInfo[0].As<Napi::Number>().Int32Value(),
                                                   creationInfo[1].As<Napi::Function>());
  Napi::Object object = Napi::Object::New(creationInfo.Env());
  const auto addMethod = [&](std::string_view name, auto method) {
    object.Set(std::string(name), Napi::Function::New(object.Env(), method));
  };

  for (const std::string_view name : Engine::getCommandNames()) {
    addMethod(name, [=](const Napi::CallbackInfo& info) { engine->runCommand(name, info); });
  }
  for (const std::string_view name : Engine::getRequestNames()) {
    addMethod(name,
              [=](const Napi::CallbackInfo& info) { return engine->startRequest(name, info); });
  }
  addMethod("renderFrames", [=](const Napi::CallbackInfo& info) { engine->renderFrames(info); });
  addMethod("getUnderrunCount", [=](const Napi::CallbackInfo& info) {
    return Napi::Number::New(info.Env(), engine->getEngine(info.Env()).getUnderrunCount());
  });
  addMethod("waitUntilIdle",
            [=](const Napi::CallbackInfo& info) { engine->getEngine(info.Env()).waitUntilIdle(); });
  addMethod("dispose", [=](const Napi::CallbackInfo&) { engine->dispose(); });
  return object;
}

Napi::Object initializeAddon(Napi::Env env, Napi::Object exports) {
  exports.Set("createEngine", Napi::Function::New(env, createEngine));
  return exports;
}

}  // namespace

NODE_API_MODULE(undertone, initializeAddon)

}  // namespace undertone
