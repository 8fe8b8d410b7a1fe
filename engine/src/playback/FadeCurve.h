#pragma once

#include <cstdint>

namespace undertone {

// Returns the gain of frame `index` in an S-shaped fade-in. A fade-out is 1 minus this gain, so a
// crossfade never exceeds the peak of its inputs.
inline float getFadeInGain(std::int64_t index, std::int64_t frameCount) {
  const float fraction = static_cast<float>(index + 1) / static_cast<float>(frameCount + 1);
  return fraction * fraction * (3 - 2 * fraction);
}

}  // namespace undertone
