#pragma once

#include <exception>
#include <optional>

#include "core/EngineError.h"

namespace undertone {

// Runs `operation` and returns what it threw, for threads that have no caller to throw to.
template <typename Operation>
std::optional<EngineError> captureError(Operation&& operation) {
  try {
    operation();
    return std::nullopt;
  } catch (const EngineError& error) {
    return error;
  } catch (const std::exception& error) {
    return EngineError(ErrorCode::kInternal, error.what());
  }
}

}  // namespace undertone
