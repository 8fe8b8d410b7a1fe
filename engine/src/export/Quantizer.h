#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>

namespace undertone {

// Rounds float samples to integers, optionally with triangular dither. One thread at a time.
class Quantizer {
 public:
  Quantizer(int bitsPerSample, bool isDithered)
      : fullScale_(std::ldexp(1.0f, bitsPerSample - 1)), ditherGain_(isDithered ? 1 : 0) {}

  // Digital silence, such as a muted ear, gets no dither.
  int32_t quantizeSample(float sample) {
    const float noise = drawTriangular() * ditherGain_;
    const float dither = sample != 0 ? noise : 0;
    const float scaled = std::clamp(sample * fullScale_ + dither, -fullScale_, fullScale_ - 1);
    return static_cast<int32_t>(std::rint(scaled));
  }

 private:
  // Returns -1 to 1. The noise is MurmurHash3's finalizer applied to a counter: no value depends on
  // the previous one, so a loop over samples vectorizes.
  float drawTriangular() {
    uint32_t bits = ++drawCount_;
    bits = (bits ^ bits >> 16) * 0x85ebca6b;
    bits = (bits ^ bits >> 13) * 0xc2b2ae35;
    bits ^= bits >> 16;
    const auto difference = static_cast<int32_t>(bits >> 16) - static_cast<int32_t>(bits & 0xffff);
    return static_cast<float>(difference) * 0x1p-16f;
  }

  float fullScale_;
  float ditherGain_;
  uint32_t drawCount_ = 0;
};

}  // namespace undertone
