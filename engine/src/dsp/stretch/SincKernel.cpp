#include "dsp/stretch/SincKernel.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <utility>

#include "dsp/stretch/FloatVector.h"
#include "dsp/stretch/KaiserWindow.h"

namespace undertone {
namespace {

// 90 dB of stopband attenuation, with a transition band 12% of the sample rate wide.
constexpr int kZeroCrossingCount = 24;
constexpr double kKaiserBeta = 9;

constexpr int kPrototypeResolution = 256;
constexpr int kMaxPhaseCount = 128;
// A multiple of every kFloatVectorLaneCount.
constexpr int kTapCountAlignment = 8;

// Relative to the output's Nyquist frequency. What still aliases lands above 94% of it.
constexpr double kDecimationCutoff = 0.94;
// A step this close to 1 moves nothing audible past the Nyquist frequency.
constexpr double kMaxInterpolationStep = 1.001;
// The scale is quantized so that a pitch ramp rebuilds the table only this often.
constexpr double kScalesPerOctave = 36;

double getScale(double step) {
  if (step <= kMaxInterpolationStep) {
    return 1;
  }
  const double octaves = std::log2(step / kDecimationCutoff);
  return std::exp2(std::round(octaves * kScalesPerOctave) / kScalesPerOctave);
}

std::vector<float> createPrototype() {
  constexpr int kLength = kZeroCrossingCount * kPrototypeResolution;
  // The two trailing zeros are what an offset beyond the kernel's end interpolates between.
  std::vector<float> prototype(kLength + 2);
  prototype[0] = 1;
  for (int index = 1; index < kLength; ++index) {
    const double angle = std::numbers::pi * index / kPrototypeResolution;
    const double window = evaluateKaiserWindow(static_cast<double>(index) / kLength, kKaiserBeta);
    prototype[index] = static_cast<float>(window * std::sin(angle) / angle);
  }
  return prototype;
}

// Filters both channels with a blend of two adjacent rows of the table.
StereoFrame filterFrame(const float* left, const float* right, const float* row, int tapCount,
                        float nextRowWeight) {
  FloatVector leftSums{};
  FloatVector rightSums{};
  for (int tap = 0; tap < tapCount; tap += kFloatVectorLaneCount) {
    const FloatVector first = loadFloatVector(row + tap);
    const FloatVector second = loadFloatVector(row + tapCount + tap);
    const FloatVector coefficients = first + (second - first) * nextRowWeight;
    leftSums += loadFloatVector(left + tap) * coefficients;
    rightSums += loadFloatVector(right + tap) * coefficients;
  }
  const Float4 leftSum = foldToFloat4(leftSums);
  const Float4 rightSum = foldToFloat4(rightSums);
  const Float4 pairs = __builtin_shufflevector(leftSum, rightSum, 0, 4, 1, 5) +
                       __builtin_shufflevector(leftSum, rightSum, 2, 6, 3, 7);
  return {pairs[0] + pairs[2], pairs[1] + pairs[3]};
}

}  // namespace

SincKernel::SincKernel(double maxStep) : prototype_(createPrototype()) {
  // The phase count falls as the tap count rises; the rest is room for rounding either up.
  table_.resize(kMaxPhaseCount * (getTapCount(1) + kTapCountAlignment) + 3 * getTapCount(maxStep));
}

int SincKernel::getTapCount(double step) {
  const double width = 2 * kZeroCrossingCount * getScale(step);
  return kTapCountAlignment * static_cast<int>(std::ceil(width / kTapCountAlignment));
}

void SincKernel::setStep(double step) noexcept {
  if (std::exchange(step_, step) == step) {
    return;
  }
  const double scale = getScale(step);
  if (scale == scale_) {
    return;
  }
  scale_ = scale;
  tapCount_ = getTapCount(step);
  phaseCount_ = static_cast<int>(std::ceil(kMaxPhaseCount / scale));
  buildTable();
}

void SincKernel::buildTable() noexcept {
  constexpr float kEndPosition = kZeroCrossingCount * kPrototypeResolution;
  const auto gain = static_cast<float>(1 / scale_);
  for (int phase = 0; phase <= phaseCount_; ++phase) {
    const float fraction = static_cast<float>(phase) / static_cast<float>(phaseCount_);
    for (int tap = 0; tap < tapCount_; ++tap) {
      const float offset = static_cast<float>(tap + 1 - tapCount_ / 2) - fraction;
      const float position = std::min(std::abs(offset) * gain * kPrototypeResolution, kEndPosition);
      const auto index = static_cast<int>(position);
      const float slope = prototype_[index + 1] - prototype_[index];
      table_[phase * tapCount_ + tap] =
          gain * (prototype_[index] + slope * (position - static_cast<float>(index)));
    }
  }
}

void SincKernel::interpolateFrames(const float* left, const float* right, double startPosition,
                                   double step, std::span<StereoFrame> output) noexcept {
  setStep(step);
  for (int index = 0; index < std::ssize(output); ++index) {
    const double position = startPosition + index * step;
    const auto sampleIndex = static_cast<int>(position);
    const double phasePosition = (position - sampleIndex) * phaseCount_;
    const auto phase = static_cast<int>(phasePosition);
    const int firstTapIndex = sampleIndex + 1 - tapCount_ / 2;
    output[index] =
        filterFrame(left + firstTapIndex, right + firstTapIndex, &table_[phase * tapCount_],
                    tapCount_, static_cast<float>(phasePosition - phase));
  }
}

}  // namespace undertone
