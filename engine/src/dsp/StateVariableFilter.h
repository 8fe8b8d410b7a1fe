#pragma once

#include <algorithm>
#include <cmath>
#include <numbers>

#include "core/StereoFrame.h"

namespace undertone {

enum class FilterType { kLowPass, kHighPass };

// A second-order stereo filter with trapezoidal integrators. Unlike a direct-form biquad, it stays
// stable and free of transients while its cutoff changes at every frame.
class StateVariableFilter {
 public:
  // A cutoff near or above the Nyquist frequency is lowered to 49% of `sampleRate`.
  void setCutoff(float cutoffHz, float quality, int sampleRate) {
    const float normalizedCutoff = std::min(cutoffHz / static_cast<float>(sampleRate), 0.49f);
    const float integratorGain = std::tan(std::numbers::pi_v<float> * normalizedCutoff);
    damping_ = 1 / quality;
    a1_ = 1 / (1 + integratorGain * (integratorGain + damping_));
    a2_ = integratorGain * a1_;
    a3_ = integratorGain * a2_;
  }

  void resetState() { bandState_ = lowState_ = {}; }

  StereoFrame filterFrame(StereoFrame input, FilterType type) {
    const StereoFrame difference = input - lowState_;
    const StereoFrame band = bandState_ * a1_ + difference * a2_;
    const StereoFrame low = lowState_ + bandState_ * a2_ + difference * a3_;
    bandState_ = band * 2 - bandState_;
    lowState_ = low * 2 - lowState_;
    return type == FilterType::kLowPass ? low : input - band * damping_ - low;
  }

 private:
  float damping_ = 0;
  float a1_ = 0;
  float a2_ = 0;
  float a3_ = 0;
  StereoFrame bandState_;
  StereoFrame lowState_;
};

}  // namespace undertone
