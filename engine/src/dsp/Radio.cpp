#include "dsp/Radio.h"

#include "dsp/Gain.h"

namespace undertone {
namespace {

constexpr double kLowerCutoffHz = 380;
constexpr double kUpperCutoffHz = 3400;
// Restores the loudness that typical music loses outside the passband.
constexpr float kAmplifierGain = 2;

// Has a slope of 1 at 0, and approaches full scale.
float saturateSample(float sample) {
  return sample / std::sqrt(1 + sample * sample);
}

}  // namespace

Radio::Radio(int sampleRate)
    : highPass_(FilterType::kHighPass, sampleRate), lowPass_(FilterType::kLowPass, sampleRate) {}

void Radio::setEnabled(bool isEnabled, int rampFrameCount) {
  highPass_.setCutoff(isEnabled ? std::optional(kLowerCutoffHz) : std::nullopt, rampFrameCount);
  lowPass_.setCutoff(isEnabled ? std::optional(kUpperCutoffHz) : std::nullopt, rampFrameCount);
  amplifierMix_.setTarget(isEnabled ? 1 : 0, rampFrameCount);
}

void Radio::resetState() {
  highPass_.resetState();
  lowPass_.resetState();
  amplifierMix_.jumpToValue(amplifierMix_.getTarget());
}

void Radio::processFrames(std::span<StereoFrame> frames) {
  if (!isActive()) {
    return;
  }
  highPass_.processFrames(frames);
  for (StereoFrame& frame : frames) {
    const float amplified = saturateSample((frame.left + frame.right) / 2 * kAmplifierGain);
    frame = interpolateFrames(frame, {amplified, amplified}, amplifierMix_.advanceFrames());
  }
  lowPass_.processFrames(frames);
}

}  // namespace undertone
