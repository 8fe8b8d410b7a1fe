#include "playback/AllocationCounter.h"

#include <cstdlib>
#include <new>

namespace {

thread_local int heapOperationCount = 0;

}  // namespace

#if defined(__SANITIZE_ADDRESS__) || defined(__SANITIZE_THREAD__)

// The sanitizers own the allocator, and call these hooks for C and C++ allocations alike. GCC does
// not ship the header that declares the function.
extern "C" int __sanitizer_install_malloc_and_free_hooks(void (*onAllocation)(const volatile void*,
                                                                              size_t),
                                                         void (*onFree)(const volatile void*));

[[maybe_unused]] const int kInstalledHookCount = __sanitizer_install_malloc_and_free_hooks(
    [](const volatile void*, size_t) { ++heapOperationCount; },
    [](const volatile void*) { ++heapOperationCount; });

#else

void* operator new(size_t size) {
  ++heapOperationCount;
  if (void* memory = std::malloc(size == 0 ? 1 : size)) {
    return memory;
  }
  throw std::bad_alloc();
}

void operator delete(void* memory) noexcept {
  ++heapOperationCount;
  std::free(memory);
}

void operator delete(void* memory, size_t) noexcept {
  operator delete(memory);
}

#endif

namespace undertone::test {

int countHeapOperations(const std::function<void()>& operation) {
  const int initialCount = heapOperationCount;
  operation();
  return heapOperationCount - initialCount;
}

}  // namespace undertone::test
