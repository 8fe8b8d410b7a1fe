#pragma once

#include <atomic>

#include "core/EngineError.h"

namespace undertone {

inline void throwIfCancelled(const std::atomic<bool>& isCancelled) {
  if (isCancelled) {
    throw EngineError(ErrorCode::kCancelled, "The export was cancelled");
  }
}

}  // namespace undertone
