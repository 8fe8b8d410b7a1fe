#pragma once

#include <cmath>
#include <span>

#include "core/StereoFrame.h"
#include "dsp/LinearRamp.h"

namespace undertone {

inline float convertDecibelsToGain(double decibels) {
  return static_cast<float>(std::pow(10, decibels / 20));
}

// Returns exactly `from` at a `fraction` of 0.
inline StereoFrame interpolateFrames(StereoFrame from, StereoFrame to, float fraction) {
  return from + (to - from) * fraction;
}

// Multiplies `frames` by `gain` and advances it by as many frames.
inline void applyGain(std::span<StereoFrame> frames, LinearRamp& gain) {
  size_t index = 0;
  for (; index < frames.size() && gain.isRamping(); ++index) {
    frames[index] = frames[index] * gain.advanceFrames();
  }
  const float settledGain = gain.getTarget();
  if (settledGain != 1) {
    for (StereoFrame& frame : frames.subspan(index)) {
      frame = frame * settledGain;
    }
  }
}

}  // namespace undertone
