#pragma once

#include <cmath>

namespace undertone {

// The modified Bessel function I0. libc++ has no std::cyl_bessel_i.
inline double evaluateBesselI0(double x) {
  double sum = 1;
  double term = 1;
  for (int index = 1; term > 1e-9 * sum; ++index) {
    term *= x * x / (4 * index * index);
    sum += term;
  }
  return sum;
}

// Returns the window at `offset` in [-1, 1]. It is 1 at the center.
inline double evaluateKaiserWindow(double offset, double beta) {
  return evaluateBesselI0(beta * std::sqrt(1 - offset * offset)) / evaluateBesselI0(beta);
}

}  // namespace undertone
