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

// A larger change of speed is heard at once, even if that softens one attack. A smaller one, such
// as a step of a dragged slider, would move the end of the attack by less than 3 ms.
constexpr double kMaxSliderStepOctaves = 0.05;

double getMaxStep(int sourceSampleRate, int outputSampleRate) {
  return kMaxRate * sourceSampleRate / outputSampleRate;
}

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
      vocoderStage_(kMaxSourceSampleRate, outputSampleRate),
      vocoderFrames_(ResamplingPlanner::getMaxNewFrameCount(
          getMaxStep(kMaxSourceSampleRate, outputSampleRate))),
      resampler_(getMaxStep(kMaxSourceSampleRate, outputSampleRate)) {
  resetState(outputSampleRate, 1, 0);
}

void TimeStretcher::startVocoderThread() {
  vocoderThread_.emplace(vocoderStage_, outputSampleRate_, vocoderFrames_.size());
}

void TimeStretcher::resetState(int sourceSampleRate, double speed, double pitchSemitones) noexcept {
  sampleRateRatio_ = static_cast<double>(sourceSampleRate) / outputSampleRate_;
  const Rates rates = createRates(speed, pitchSemitones);
  const double maxStep = getMaxStep(sourceSampleRate, outputSampleRate_);
  vocoderStage_.resetState(sourceSampleRate, rates, maxStep);
  resampler_.resetState(maxStep);
  blockOffset_ = block_.size();
  sourceStep_ = rates.speed * sampleRateRatio_;
  blockPosition_ = -(blockOffset_ * sourceStep_);
  lastStopPosition_ = 0;
}

void TimeStretcher::setRates(double speed, double pitchSemitones, double fadeMs) noexcept {
  const Rates target = createRates(speed, pitchSemitones);
  RateRamp& ramp = vocoderStage_.getRamp();
  if (std::abs(std::log2(target.speed / ramp.getTarget().speed)) > kMaxSliderStepOctaves) {
    vocoderStage_.getVocoder().interruptAttack();
  }
  if (target != ramp.getTarget()) {
    ramp.startRamp(ramp.getRates(), target, getRampFrameCount(fadeMs, outputSampleRate_));
  }
}

void TimeStretcher::setRatesAtBoundary(double speed, double pitchSemitones,
                                       double fadeMs) noexcept {
  const Rates target = createRates(speed, pitchSemitones);
  RateRamp& ramp = vocoderStage_.getRamp();
  ramp.startRamp({target.speed, ramp.getRates().pitchRatio}, target,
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
  vocoderStage_.setSourcePosition(blockPosition_ + block_.size() * sourceStep_);
}

size_t TimeStretcher::renderFrames(FrameSource& source, std::span<StereoFrame> output,
                                   double stopPosition) noexcept {
  size_t frameCount = 0;
  while (frameCount < output.size() && getSourcePosition() < stopPosition) {
    if (blockOffset_ == block_.size()) {
      renderBlock(source, stopPosition);
    }
    output[frameCount++] = block_[blockOffset_++];
  }
  lastStopPosition_ = stopPosition;
  return frameCount;
}

size_t TimeStretcher::getRequiredFrameCount(size_t outputFrameCount) const noexcept {
  const PhaseVocoder& vocoder = vocoderStage_.getVocoder();
  const double endPosition = getSourcePosition() + vocoder.getMaxLookahead() +
                             outputFrameCount * kMaxRate * sampleRateRatio_;
  return static_cast<size_t>(std::max(endPosition - vocoder.getReadFrameCount(), 0.0));
}

void TimeStretcher::renderBlock(FrameSource& source, double stopPosition) noexcept {
  const StretchedBlock stretched = vocoderThread_
                                       ? vocoderThread_->takeBlock(source, stopPosition)
                                       : vocoderStage_.renderBlock(source, vocoderFrames_);
  resampler_.renderBlock(stretched.resampling, stretched.newFrames, block_);
  blockOffset_ = 0;
  blockPosition_ = stretched.sourcePosition;
  sourceStep_ = stretched.sourceStep;
}

}  // namespace undertone
