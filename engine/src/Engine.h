#pragma once

#include <cstdint>
#include <memory>
#include <string_view>
#include <vector>

#include "core/AudioOutput.h"
#include "facade/EventEmitter.h"
#include "facade/Outcome.h"
#include "facade/Value.h"

namespace undertone {

struct EngineContext;

// The facade behind both bindings. It takes the methods of specs/NativeAudioEngine.ts by name, with
// runtime-independent values, so that arguments are parsed in one place. Any thread
// but the audio thread may call it.
class Engine {
 public:
  // The methods without a result.
  static std::vector<std::string_view> getCommandNames();
  // The methods that return a promise.
  static std::vector<std::string_view> getRequestNames();

  Engine(std::unique_ptr<AudioOutput> output, EventCallback onEvent);

  // Stops the output, cancels the jobs and joins every thread. No callback runs afterwards.
  ~Engine();

  // Does not block. Throws EngineError for an argument of the wrong type; a value out of range
  // becomes an onError event.
  void runCommand(std::string_view name, Value::Array arguments);

  // Neither blocks nor throws; every failure goes to `onOutcome`.
  void startRequest(std::string_view name, Value::Array arguments,
                    const OutcomeCallback& onOutcome);

  // See Player.
  std::int64_t getUnderrunCount() const;
  void waitUntilIdle();

 private:
  std::unique_ptr<EngineContext> context_;
};

}  // namespace undertone
