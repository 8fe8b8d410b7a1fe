#include "dsp/Rotator.h"

#include <bit>
#include <numbers>

#include "dsp/Gain.h"

namespace undertone {
namespace {

constexpr double kMaximumInterauralDelaySeconds = 0.00066;
// The ears receive 1 + 0.9 and 1 - 0.9 of the power at most: a difference of 12.8 dB.
constexpr float kPowerShift = 0.9f;
constexpr double kShadowCutoffHz = 1800;
// The fractions of the treble that the head removes at the far ear, and the pinna from behind.
constexpr float kHeadShadowDepth = 0.7f;
constexpr float kRearShadowDepth = 0.25f;
// A narrower stereo image is heard as one source, and keeps hard-panned instruments moving.
constexpr float kCrossfeed = 0.25f;
constexpr size_t kInterpolationTapCount = 4;

}  // namespace

Rotator::Ear::Ear(int sampleRate)
    : maximumDelayFrames_(static_cast<float>(kMaximumInterauralDelaySeconds * sampleRate)),
      shadowCoefficient_(
          static_cast<float>(1 - std::exp(-2 * std::numbers::pi * kShadowCutoffHz / sampleRate))),
      history_(std::bit_ceil(static_cast<size_t>(maximumDelayFrames_) + kInterpolationTapCount)) {}

void Rotator::Ear::resetState() {
  std::fill(history_.begin(), history_.end(), 0.0f);
  shadowState_ = 0;
}

float Rotator::Ear::processSample(float sample, float proximity, float rearness, float delayScale) {
  history_[++writeIndex_ & (history_.size() - 1)] = sample;
  const float distance = (1 - proximity) / 2;
  const float delayed = readDelayedSample(distance * delayScale * maximumDelayFrames_);

  shadowState_ += (delayed - shadowState_) * shadowCoefficient_;
  const float trebleGain =
      (1 - kHeadShadowDepth * distance * distance * distance) * (1 - kRearShadowDepth * rearness);
  const float shadowed = shadowState_ + (delayed - shadowState_) * trebleGain;
  return shadowed * std::sqrt(1 + kPowerShift * proximity);
}

// Catmull-Rom interpolation, which adds one frame to `delayFrames`. Linear interpolation would
// modulate the treble as the fraction cycles.
float Rotator::Ear::readDelayedSample(float delayFrames) const {
  const int wholeFrames = static_cast<int>(delayFrames);
  const float fraction = delayFrames - static_cast<float>(wholeFrames);
  const size_t index = writeIndex_ - wholeFrames;
  const size_t mask = history_.size() - 1;
  const float y0 = history_[index & mask];
  const float y1 = history_[(index - 1) & mask];
  const float y2 = history_[(index - 2) & mask];
  const float y3 = history_[(index - 3) & mask];
  const float cubic = 3 * (y1 - y2) + y3 - y0;
  const float quadratic = 2 * y0 - 5 * y1 + 4 * y2 - y3;
  return y1 + fraction / 2 * (y2 - y0 + fraction * (quadratic + fraction * cubic));
}

Rotator::Rotator(int sampleRate)
    : sampleRate_(sampleRate), leftEar_(sampleRate), rightEar_(sampleRate) {}

void Rotator::setRate(double rotationHz, int rampFrameCount) {
  if (!isActive()) {
    resetState();
  }
  mix_.setTarget(rotationHz > 0 ? 1 : 0, rampFrameCount);
  const double stepRadians = 2 * std::numbers::pi * rotationHz / sampleRate_;
  stepCosine_ = std::cos(stepRadians);
  stepSine_ = std::sin(stepRadians);
}

void Rotator::resetState() {
  mix_.jumpToValue(mix_.getTarget());
  leftEar_.resetState();
  rightEar_.resetState();
  azimuthCosine_ = 1;
  azimuthSine_ = 0;
}

void Rotator::processFrames(std::span<StereoFrame> frames) {
  if (!isActive()) {
    return;
  }
  for (StereoFrame& frame : frames) {
    advanceAzimuth();
    const auto rightness = static_cast<float>(azimuthSine_);
    const auto rearness = static_cast<float>(1 - azimuthCosine_) / 2;
    const StereoFrame source = interpolateFrames(frame, {frame.right, frame.left}, kCrossfeed);
    // The delay grows with the mix: the history starts empty, and its edge would click.
    const float mix = mix_.advanceFrames();
    const StereoFrame rotated = {leftEar_.processSample(source.left, -rightness, rearness, mix),
                                 rightEar_.processSample(source.right, rightness, rearness, mix)};
    frame = interpolateFrames(frame, rotated, mix);
  }
}

// In double precision the vector's length drifts by less than 1e-6 in 24 hours.
void Rotator::advanceAzimuth() {
  const double cosine = azimuthCosine_ * stepCosine_ - azimuthSine_ * stepSine_;
  azimuthSine_ = azimuthSine_ * stepCosine_ + azimuthCosine_ * stepSine_;
  azimuthCosine_ = cosine;
}

}  // namespace undertone
