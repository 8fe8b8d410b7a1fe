#include "dsp/stretch/ResamplingPlanner.h"

#include <algorithm>
#include <cmath>

#include "dsp/stretch/SincKernel.h"

namespace undertone {
namespace {

constexpr int kBlockSize = ResamplingPlan::kOutputFrameCount;

// At a step of 1 the position moves to a whole frame by this much per block: 0.4 cents.
constexpr double kMaxAlignmentPerBlock = 1.0 / 64;

}  // namespace

int ResamplingPlanner::getMaxNewFrameCount(double maxStep) {
  return static_cast<int>(kBlockSize * (maxStep + 1)) + SincKernel::getTapCount(maxStep);
}

void ResamplingPlanner::resetState(double maxStep) noexcept {
  *this = {};
  kernelLookahead_ = SincKernel::getTapCount(maxStep) / 2 + 1;
}

ResamplingPlan ResamplingPlanner::planBlock(double step) noexcept {
  if (step != 1) {
    return advanceBlock(step, kernelLookahead_);
  }
  const double misalignment = std::round(fraction_) - fraction_;
  if (std::abs(misalignment) > 1e-9) {
    const double shift = std::clamp(misalignment, -kMaxAlignmentPerBlock, kMaxAlignmentPerBlock);
    return advanceBlock(1 + shift / kBlockSize, kernelLookahead_);
  }
  index_ += std::lround(fraction_);
  fraction_ = 0;
  return advanceBlock(1, 0);
}

ResamplingPlan ResamplingPlanner::advanceBlock(double step, int lookaheadFrameCount) noexcept {
  ResamplingPlan plan{.inputIndex = index_, .inputFraction = fraction_, .step = step};
  const double endPosition = fraction_ + kBlockSize * step;
  const auto advance = static_cast<int>(endPosition);
  index_ += advance;
  fraction_ = endPosition - advance;
  while (requestedFrameCount_ < index_ + lookaheadFrameCount) {
    requestedFrameCount_ += kBlockSize;
    plan.newFrameCount += kBlockSize;
  }
  return plan;
}

}  // namespace undertone
