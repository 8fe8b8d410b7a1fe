#pragma once

#include <functional>
#include <string>
#include <variant>

#include "core/EngineError.h"
#include "facade/Value.h"

namespace undertone {

using Outcome = std::variant<Value, EngineError>;

// Called exactly once, on any thread. Must not throw.
using OutcomeCallback = std::function<void(Outcome outcome)>;

// Returns the result of `task`, or what it threw; a foreign exception becomes kInternal.
inline Outcome captureOutcome(const std::function<Value()>& task) {
  try {
    return task();
  } catch (const EngineError& error) {
    return error;
  } catch (const std::exception& error) {
    return EngineError(ErrorCode::kInternal, error.what());
  }
}

// Returns "CODE: detail", the message that createAudioEngine.ts converts to an AppError.
inline std::string formatErrorMessage(const EngineError& error) {
  return std::string(getErrorCodeName(error.getCode())) + ": " + error.what();
}

}  // namespace undertone
