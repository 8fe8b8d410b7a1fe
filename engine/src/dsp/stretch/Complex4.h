#pragma once

#include "dsp/stretch/Float4.h"
#include "dsp/stretch/GrainTransform.h"

namespace undertone {

// Four complex numbers, one per lane.
struct Complex4 {
  Float4 re;
  Float4 im;
};

inline Complex4 packComplex4(Complex a, Complex b, Complex c, Complex d) {
  return {Float4{a.re, b.re, c.re, d.re}, Float4{a.im, b.im, c.im, d.im}};
}

inline Complex4 loadComplex4(const Complex* values) {
  const Float4 low = loadFloat4(values);
  const Float4 high = loadFloat4(values + 2);
  return {__builtin_shufflevector(low, high, 0, 2, 4, 6),
          __builtin_shufflevector(low, high, 1, 3, 5, 7)};
}

inline void storeComplex4(Complex4 vector, Complex* values) {
  storeFloat4(__builtin_shufflevector(vector.re, vector.im, 0, 4, 1, 5), values);
  storeFloat4(__builtin_shufflevector(vector.re, vector.im, 2, 6, 3, 7), values + 2);
}

inline Complex4 reverseLanes(Complex4 vector) {
  return {__builtin_shufflevector(vector.re, vector.re, 3, 2, 1, 0),
          __builtin_shufflevector(vector.im, vector.im, 3, 2, 1, 0)};
}

// The following take a Complex or a Complex4.

template <typename T>
T multiplyComplex(T a, T b) {
  return {a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re};
}

template <typename T>
T conjugateComplex(T value) {
  return {value.re, -value.im};
}

template <typename T>
auto getPower(T value) {
  return value.re * value.re + value.im * value.im;
}

}  // namespace undertone
