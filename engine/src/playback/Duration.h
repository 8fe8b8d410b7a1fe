#pragma once

#include <cmath>
#include <cstdint>

namespace undertone {

inline std::int64_t convertMsToFrames(double durationMs, int sampleRate) {
  return std::llround(durationMs * sampleRate / 1000);
}

inline double convertFramesToMs(double frameCount, int sampleRate) {
  return frameCount * 1000 / sampleRate;
}

}  // namespace undertone
