#pragma once

#include <cstdint>

#if defined(__SSE__)
#include <xmmintrin.h>
#endif

namespace undertone {

// Flushes denormals to zero on the calling thread while in scope. Decaying filters and reverb
// tails produce them, and arithmetic on them is up to 100 times slower.
class DenormalGuard {
 public:
  DenormalGuard() : savedControl_(readControlRegister()) {
    writeControlRegister(savedControl_ | kFlushBits);
  }
  ~DenormalGuard() { writeControlRegister(savedControl_); }

  DenormalGuard(const DenormalGuard&) = delete;
  DenormalGuard& operator=(const DenormalGuard&) = delete;

 private:
#if defined(__SSE__)
  static constexpr uint64_t kFlushBits = 0x8040;  // MXCSR.FTZ and MXCSR.DAZ
  static uint64_t readControlRegister() {
    return _mm_getcsr();
  }
  static void writeControlRegister(uint64_t value) {
    _mm_setcsr(static_cast<unsigned>(value));
  }
#elif defined(__aarch64__)
  static constexpr uint64_t kFlushBits = 1 << 24;  // FPCR.FZ
  static uint64_t readControlRegister() {
    uint64_t value;
    asm volatile("mrs %0, fpcr" : "=r"(value));
    return value;
  }
  static void writeControlRegister(uint64_t value) {
    asm volatile("msr fpcr, %0" : : "r"(value));
  }
#else
  // 32-bit Arm: NEON always flushes denormals.
  static constexpr uint64_t kFlushBits = 0;
  static uint64_t readControlRegister() {
    return 0;
  }
  static void writeControlRegister(uint64_t) {}
#endif

  uint64_t savedControl_;
};

}  // namespace undertone
