#include "dsp/stretch/VocoderStage.h"

#include <cmath>

namespace undertone {
namespace {

// A grain is scheduled about 30 ms before it is heard. During a ramp, the rates halfway there
// predict its position.
constexpr double kPredictionSeconds = 0.018;

}  // namespace

VocoderStage::VocoderStage(int maxSourceSampleRate, int outputSampleRate)
    : outputSampleRate_(outputSampleRate), vocoder_(maxSourceSampleRate) {}

void VocoderStage::resetState(int sourceSampleRate, Rates rates, double maxStep) noexcept {
  sampleRateRatio_ = static_cast<double>(sourceSampleRate) / outputSampleRate_;
  ramp_.startRamp(rates, rates, 0);
  vocoder_.resetState(sourceSampleRate);
  planner_.resetState(maxStep);
  sourcePosition_ = 0;
}

// The resampler sets the pitch. The vocoder stretches by whatever then keeps the audio at the
// source position, which depends on the speed alone.
StretchedBlock VocoderStage::renderBlock(FrameSource& source,
                                         std::span<StereoFrame> storage) noexcept {
  const Rates rates = ramp_.getRates();
  const Rates predictedRates = ramp_.getRates(std::lround(kPredictionSeconds * outputSampleRate_));
  ramp_.advanceFrames(ResamplingPlan::kOutputFrameCount);

  vocoder_.setSource(source);
  vocoder_.setTimeMap({.outputPosition = planner_.getInputPosition(),
                       .sourcePosition = sourcePosition_,
                       .rate = predictedRates.speed / predictedRates.pitchRatio});
  const ResamplingPlan plan = planner_.planBlock(rates.pitchRatio * sampleRateRatio_);
  const std::span newFrames = storage.first(plan.newFrameCount);
  vocoder_.renderFrames(newFrames);

  const StretchedBlock block{.sourcePosition = sourcePosition_,
                             .sourceStep = rates.speed * sampleRateRatio_,
                             .resampling = plan,
                             .newFrames = newFrames};
  sourcePosition_ += ResamplingPlan::kOutputFrameCount * block.sourceStep;
  return block;
}

}  // namespace undertone
