#include "dsp/stretch/TimeStretcher.h"

#include <algorithm>
#include <cmath>

#include "dsp/LinearRamp.h"

namespace undertone {
namespace {

constexpr double kMinRate = 0.5;
constexpr double kMaxRate = 2;

// A pitch this close to the speed's is plain resampling; templates round their pitch.
constexpr double kResamplingToleranceSemitones = 0.01;

// A grain is scheduled about 35 ms before it is heard. During a ramp, the rates halfway there
// predict its position.
constexpr double kPredictionSeconds = 0.018;

Rates createRates(double speed, double pitchSemitones) {
  speed = std::clamp(speed, kMinRate, kMaxRate);
  if (std::abs(pitchSemitones - 12 * std::log2(speed)) <= kResamplingToleranceSemitones) {
    return {speed, speed};
  }
  return {speed, std::clamp(std::exp2(pitchSemitones / 12), kMinRate, kMaxRate)};
}

}  // namespace

TimeStretcher::TimeStretcher(int outputSampleRate)
    : outputSampleRate_(outputSampleRate),
      vocoder_(kMaxSourceSampleRate),
      resampler_(kMaxRate * kMaxSourceSampleRate / outputSampleRate) {
  reset(outputSampleRate, 1, 0);
}

void TimeStretcher::reset(int sourceSampleRate, double speed, double pitchSemitones) noexcept {
  sampleRateRatio_ = static_cast<double>(sourceSampleRate) / outputSampleRate_;
  const Rates rates = createRates(speed, pitchSemitones);
  ramp_.startRamp(rates, rates, 0);
  vocoder_.reset(sourceSampleRate);
  resampler_.reset(kMaxRate * sampleRateRatio_);
  blockOffset_ = block_.size();
  sourceStep_ = rates.speed * sampleRateRatio_;
  blockPosition_ = -(blockOffset_ * sourceStep_);
  lastStopPosition_ = 0;
}

void TimeStretcher::setRates(double speed, double pitchSemitones, double fadeMs) noexcept {
  const Rates target = createRates(speed, pitchSemitones);
  if (target != ramp_.getTarget()) {
    ramp_.startRamp(ramp_.getRates(), target, getRampFrameCount(fadeMs, outputSampleRate_));
  }
}

void TimeStretcher::setRatesAtBoundary(double speed, double pitchSemitones,
                                       double fadeMs) noexcept {
  const Rates target = createRates(speed, pitchSemitones);
  ramp_.startRamp({target.speed, ramp_.getRates().pitchRatio}, target,
                  getRampFrameCount(fadeMs, outputSampleRate_));

  // The part of the last frame that passed the boundary belongs to the new speed. Without this
  // correction the rounding errors of many boundaries add up.
  const double newStep = target.speed * sampleRateRatio_;
  double position = getSourcePosition();
  const double overshoot = position - lastStopPosition_;
  if (overshoot > 0 && overshoot < sourceStep_) {
    position = lastStopPosition_ + overshoot * newStep / sourceStep_;
  }
  sourceStep_ = newStep;
  blockPosition_ = position - blockOffset_ * sourceStep_;
}

size_t TimeStretcher::renderFrames(FrameSource& source, std::span<StereoFrame> output,
                                   double stopPosition) noexcept {
  size_t frameCount = 0;
  while (frameCount < output.size() && getSourcePosition() < stopPosition) {
    if (blockOffset_ == block_.size()) {
      renderBlock(source);
    }
    output[frameCount++] = block_[blockOffset_++];
  }
  lastStopPosition_ = stopPosition;
  return frameCount;
}

size_t TimeStretcher::getRequiredFrameCount(size_t outputFrameCount) const noexcept {
  const double endPosition = getSourcePosition() + vocoder_.getMaxLookahead() +
                             outputFrameCount * kMaxRate * sampleRateRatio_;
  return static_cast<size_t>(std::max(endPosition - vocoder_.getReadFrameCount(), 0.0));
}

// The resampler sets the pitch. The vocoder stretches by whatever then keeps the audio at the
// source position, which depends on the speed alone.
void TimeStretcher::renderBlock(FrameSource& source) noexcept {
  const Rates rates = ramp_.getRates();
  const Rates predictedRates = ramp_.getRates(std::lround(kPredictionSeconds * outputSampleRate_));
  ramp_.advanceFrames(static_cast<int>(block_.size()));
  blockPosition_ = getSourcePosition();
  blockOffset_ = 0;
  sourceStep_ = rates.speed * sampleRateRatio_;

  vocoder_.setSource(source);
  vocoder_.setTimeMap({.outputPosition = resampler_.getInputPosition(),
                       .sourcePosition = blockPosition_,
                       .rate = predictedRates.speed / predictedRates.pitchRatio});
  resampler_.renderBlock(vocoder_, rates.pitchRatio * sampleRateRatio_, block_);
}

}  // namespace undertone
