#pragma once

#include <array>
#include <cstdint>
#include <span>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/stretch/ResamplingPlanner.h"
#include "dsp/stretch/SincKernel.h"

namespace undertone {

// Renders the blocks of a ResamplingPlanner, in order. Only the constructor allocates.
// Not thread-safe.
class Resampler {
 public:
  using Block = std::array<StereoFrame, ResamplingPlan::kOutputFrameCount>;

  explicit Resampler(double maxStep);

  // `maxStep` is the planner's, and at most the constructor's.
  void resetState(double maxStep) noexcept;

  // `newFrames` holds the next `plan.newFrameCount` frames of the input.
  void renderBlock(const ResamplingPlan& plan, std::span<const StereoFrame> newFrames,
                   Block& output) noexcept;

 private:
  void discardFramesBefore(int64_t inputIndex) noexcept;

  SincKernel kernel_;
  std::vector<float> left_;
  std::vector<float> right_;
  // The input index of the buffers' first sample.
  int64_t startIndex_ = 0;
  int writeOffset_ = 0;
  // The samples kept before a block's position, for the longest kernel.
  int historyLength_ = 0;
};

}  // namespace undertone
