#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <random>

namespace undertone {

// Rounds float samples to integers, optionally with triangular dither. One thread at a time.
class Quantizer {
 public:
  Quantizer(int bitsPerSample, bool isDithered)
      : fullScale_(std::ldexp(1.0f, bitsPerSample - 1)), isDithered_(isDithered) {}

  // Digital silence, such as a muted ear, gets no dither.
  int32_t quantizeSample(float sample) {
    const float dither = isDithered_ && sample != 0 ? drawUniform() - drawUniform() : 0;
    const float scaled = std::clamp(sample * fullScale_ + dither, -fullScale_, fullScale_ - 1);
    return static_cast<int32_t>(std::lrint(scaled));
  }

 private:
  // Returns 0 to 1.
  float drawUniform() { return static_cast<float>(generator_()) * 0x1p-32f; }

  float fullScale_;
  bool isDithered_;
  std::linear_congruential_engine<uint32_t, 1664525, 1013904223, 0> generator_;
};

}  // namespace undertone
