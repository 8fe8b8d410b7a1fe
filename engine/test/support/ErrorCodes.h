#pragma once

#include <string>

#include "core/EngineError.h"

namespace undertone::test {

// Returns the name of the code of the EngineError that `operation` throws, or "" without one.
template <typename Operation>
std::string catchErrorName(Operation operation) {
  try {
    operation();
  } catch (const EngineError& error) {
    return getErrorCodeName(error.getCode());
  }
  return "";
}

}  // namespace undertone::test
