#pragma once

#include <cstring>

#include "dsp/stretch/Float4.h"

namespace undertone {

// The widest register of floats: AVX, or else SSE or NEON.
#ifdef __AVX__
using FloatVector = float __attribute__((vector_size(8 * sizeof(float))));

// Adds the upper four lanes to the lower four.
inline Float4 foldToFloat4(FloatVector vector) {
  return __builtin_shufflevector(vector, vector, 0, 1, 2, 3) +
         __builtin_shufflevector(vector, vector, 4, 5, 6, 7);
}
#else
using FloatVector = Float4;

inline Float4 foldToFloat4(FloatVector vector) {
  return vector;
}
#endif

inline constexpr int kFloatVectorLaneCount = sizeof(FloatVector) / sizeof(float);

inline FloatVector loadFloatVector(const float* values) {
  FloatVector vector;
  std::memcpy(&vector, values, sizeof vector);
  return vector;
}

}  // namespace undertone
