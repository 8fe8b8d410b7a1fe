#include "dsp/stretch/TimeStretcher.h"

#include <cmath>

namespace undertone {

TimeStretcher::TimeStretcher(int outputSampleRate) : outputSampleRate_(outputSampleRate) {}

void TimeStretcher::reset(int sourceSampleRate, double speed, double) noexcept {
  sampleRateRatio_ = static_cast<double>(sourceSampleRate) / outputSampleRate_;
  speed_ = speed;
  sourcePosition_ = 0;
  readFrameCount_ = 0;
  previousFrame_ = nextFrame_ = {};
}

void TimeStretcher::setRates(double speed, double, double) noexcept {
  speed_ = speed;
}

void TimeStretcher::setRatesAtBoundary(double speed, double, double) noexcept {
  speed_ = speed;
}

size_t TimeStretcher::renderFrames(FrameSource& source, std::span<StereoFrame> output,
                                   double stopPosition) noexcept {
  size_t frameCount = 0;
  for (; frameCount < output.size() && sourcePosition_ < stopPosition; ++frameCount) {
    const double frameIndex = std::floor(sourcePosition_);
    while (readFrameCount_ < frameIndex + 2) {
      previousFrame_ = nextFrame_;
      nextFrame_ = {};
      if (source.readFrames({&nextFrame_, 1}) == 0) {
        break;
      }
      ++readFrameCount_;
    }
    const auto fraction = static_cast<float>(sourcePosition_ - frameIndex);
    output[frameCount] = previousFrame_ + (nextFrame_ - previousFrame_) * fraction;
    sourcePosition_ += speed_ * sampleRateRatio_;
  }
  return frameCount;
}

size_t TimeStretcher::getRequiredFrameCount(size_t outputFrameCount) const noexcept {
  return static_cast<size_t>(outputFrameCount * speed_ * sampleRateRatio_) + 3;
}

}  // namespace undertone
