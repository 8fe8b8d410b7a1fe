#include "dsp/stretch/Resampler.h"

#include <algorithm>

namespace undertone {

// The buffers have room for two blocks' input, so that not every block moves the history.
Resampler::Resampler(double maxStep)
    : kernel_(maxStep),
      left_(2 * ResamplingPlanner::getMaxNewFrameCount(maxStep)),
      right_(left_.size()) {
  resetState(maxStep);
}

void Resampler::resetState(double maxStep) noexcept {
  historyLength_ = SincKernel::getTapCount(maxStep) / 2;
  std::fill_n(left_.begin(), historyLength_, 0.0F);
  std::fill_n(right_.begin(), historyLength_, 0.0F);
  startIndex_ = -historyLength_;
  writeOffset_ = historyLength_;
}

void Resampler::renderBlock(const ResamplingPlan& plan, std::span<const StereoFrame> newFrames,
                            Block& output) noexcept {
  if (writeOffset_ + newFrames.size() > left_.size()) {
    discardFramesBefore(plan.inputIndex - historyLength_);
  }
  for (size_t index = 0; index < newFrames.size(); ++index) {
    left_[writeOffset_ + index] = newFrames[index].left;
    right_[writeOffset_ + index] = newFrames[index].right;
  }
  writeOffset_ += static_cast<int>(newFrames.size());

  const float* left = &left_[plan.inputIndex - startIndex_];
  const float* right = &right_[plan.inputIndex - startIndex_];
  if (plan.step != 1) {
    kernel_.interpolateFrames(left, right, plan.inputFraction, plan.step, output);
    return;
  }
  for (size_t index = 0; index < output.size(); ++index) {
    output[index] = {left[index], right[index]};
  }
}

void Resampler::discardFramesBefore(int64_t inputIndex) noexcept {
  const auto discardCount = static_cast<int>(inputIndex - startIndex_);
  std::copy(left_.begin() + discardCount, left_.begin() + writeOffset_, left_.begin());
  std::copy(right_.begin() + discardCount, right_.begin() + writeOffset_, right_.begin());
  startIndex_ = inputIndex;
  writeOffset_ -= discardCount;
}

}  // namespace undertone
