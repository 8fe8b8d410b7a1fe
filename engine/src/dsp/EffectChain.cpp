#include "dsp/EffectChain.h"

#include "dsp/Gain.h"

namespace undertone {
namespace {

// Typical music loses loudness at about this rate as the cutoff falls below the threshold.
constexpr double kMakeUpThresholdHz = 1200;
constexpr double kMakeUpDecibelsPerOctave = 1.2;

float getLowPassMakeUpGain(std::optional<double> cutoffHz) {
  if (!cutoffHz || *cutoffHz >= kMakeUpThresholdHz) {
    return 1;
  }
  const double octaveCount = std::log2(kMakeUpThresholdHz / *cutoffHz);
  return convertDecibelsToGain(kMakeUpDecibelsPerOctave * octaveCount);
}

}  // namespace

EffectChain::EffectChain(int sampleRate)
    : sampleRate_(sampleRate),
      lowPass_(FilterType::kLowPass, sampleRate),
      radio_(sampleRate),
      reverb_(sampleRate),
      rotator_(sampleRate) {}

void EffectChain::setParameters(const EffectParameters& parameters, double fadeMs) {
  const int rampFrameCount = getRampFrameCount(fadeMs, sampleRate_);
  lowPass_.setCutoff(parameters.lowpassHz, rampFrameCount);
  lowPassMakeUpGain_.setTarget(getLowPassMakeUpGain(parameters.lowpassHz), rampFrameCount);
  radio_.setEnabled(parameters.radio, rampFrameCount);
  reverb_.setParameters(parameters.reverbMix, parameters.reverbRoom, rampFrameCount);
  rotator_.setRate(parameters.rotationHz, rampFrameCount);
}

void EffectChain::resetState() {
  lowPass_.resetState();
  lowPassMakeUpGain_.jumpToValue(lowPassMakeUpGain_.getTarget());
  radio_.resetState();
  reverb_.resetState();
  rotator_.resetState();
}

void EffectChain::processFrames(std::span<StereoFrame> frames) {
  lowPass_.processFrames(frames);
  applyGain(frames, lowPassMakeUpGain_);
  radio_.processFrames(frames);
  reverb_.processFrames(frames);
  rotator_.processFrames(frames);
}

bool EffectChain::isActive() const {
  return lowPass_.isActive() || !lowPassMakeUpGain_.isSettledAt(1) || radio_.isActive() ||
         reverb_.isActive() || rotator_.isActive();
}

}  // namespace undertone
