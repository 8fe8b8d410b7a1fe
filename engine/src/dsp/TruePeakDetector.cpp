#include "dsp/TruePeakDetector.h"

#include <cmath>
#include <numbers>

namespace undertone {
namespace {

float measureSamplePeak(std::span<const StereoFrame> frames) {
  float leftPeak = 0;
  float rightPeak = 0;
  for (const StereoFrame& frame : frames) {
    leftPeak = std::max(leftPeak, std::abs(frame.left));
    rightPeak = std::max(rightPeak, std::abs(frame.right));
  }
  return std::max(leftPeak, rightPeak);
}

}  // namespace

TruePeakDetector::TruePeakDetector() {
  for (size_t phase = 0; phase < kernels_.size(); ++phase) {
    const double fraction = (phase + 1.0) / kOversamplingFactor;
    float absoluteSum = 0;
    for (int tap = 0; tap < kTapCount; ++tap) {
      const double radians = std::numbers::pi * (tap - (kMarginFrameCount - 1) - fraction);
      const double window = std::cos(radians / kTapCount);
      kernels_[phase][tap] = static_cast<float>(window * std::sin(radians) / radians);
      absoluteSum += std::abs(kernels_[phase][tap]);
    }
    maximumOvershoot_ = std::max(maximumOvershoot_, absoluteSum);
  }
}

float TruePeakDetector::measurePeak(const StereoFrame* frames, float floor) const {
  const std::span input(frames - (kMarginFrameCount - 1), kDspBlockFrameCount + kTapCount - 1);
  float peak = measureSamplePeak(input);
  if (peak * maximumOvershoot_ <= floor) {
    return floor;
  }
  for (const auto& kernel : kernels_) {
    FrameBlock interpolated;
    for (int index = 0; index < kDspBlockFrameCount; ++index) {
      StereoFrame sum;
      for (int tap = 0; tap < kTapCount; ++tap) {
        sum = sum + input[index + tap] * kernel[tap];
      }
      interpolated[index] = sum;
    }
    peak = std::max(peak, measureSamplePeak(interpolated));
  }
  return std::max(peak, floor);
}

}  // namespace undertone
