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
    const float scale = 2 / (1 + integratorGain * (integratorGain + damping_));
    bandFeedback_ = scale - 1;
    bandInputGain_ = scale * integratorGain;
    lowInputGain_ = bandInputGain_ * integratorGain;
  }

  void resetState() { bandState_ = lowState_ = {}; }

  StereoFrame filterFrame(StereoFrame input, FilterType type) {
    const StereoFrame difference = input - lowState_;
    // The outputs derive from the states, not the reverse, which shortens the serial dependency.
    const StereoFrame nextBandState = bandState_ * bandFeedback_ + difference * bandInputGain_;
    const StereoFrame nextLowState =
        lowState_ + bandState_ * bandInputGain_ + difference * lowInputGain_;
    const StereoFrame band = (bandState_ + nextBandState) * 0.5f;
    const StereoFrame low = (lowState_ + nextLowState) * 0.5f;
    bandState_ = nextBandState;
    lowState_ = nextLowState;
    return type == FilterType::kLowPass ? low : input - band * damping_ - low;
  }

 private:
  float damping_ = 0;
  float bandFeedback_ = 0;
  float bandInputGain_ = 0;
  float lowInputGain_ = 0;
  StereoFrame bandState_;
  StereoFrame lowState_;
};

}  // namespace undertone
