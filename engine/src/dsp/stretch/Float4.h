#pragma once

#include <cstring>

namespace undertone {

// Four floats in one SSE or NEON register, through the vector extension of GCC and Clang.
using Float4 = float __attribute__((vector_size(4 * sizeof(float))));

// Loads and stores need no alignment.
inline Float4 loadFloat4(const void* values) {
  Float4 vector;
  std::memcpy(&vector, values, sizeof vector);
  return vector;
}

inline void storeFloat4(Float4 vector, void* values) {
  std::memcpy(values, &vector, sizeof vector);
}

inline float sumLanes(Float4 vector) {
  return (vector[0] + vector[2]) + (vector[1] + vector[3]);
}

}  // namespace undertone
