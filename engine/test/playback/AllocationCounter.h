#pragma once

#include <functional>

namespace undertone::test {

// Returns how often `operation` allocated or freed heap memory on the calling thread.
int countHeapOperations(const std::function<void()>& operation);

}  // namespace undertone::test
