#pragma once

#include <cstdint>

namespace undertone {

// Where one block of the resampler's output lies in its input.
struct ResamplingPlan {
  static constexpr int kOutputFrameCount = 64;

  // The input position of the block's first frame.
  int64_t inputIndex = 0;
  double inputFraction = 0;
  // Input frames per output frame.
  double step = 1;
  // The input frames that the block needs beyond those of earlier blocks.
  int newFrameCount = 0;
};

// Moves through the resampler's input at a variable rate, with no delay: the first output frame is
// at input position 0. It needs no audio, so it can run ahead of the Resampler. Not thread-safe.
class ResamplingPlanner {
 public:
  // Returns an upper bound of `newFrameCount` for steps up to `maxStep`.
  static int getMaxNewFrameCount(double maxStep);

  // `maxStep` bounds the steps until the next reset.
  void resetState(double maxStep) noexcept;

  // A constant `step` of 1 moves to a whole frame, from where the blocks are exact copies.
  ResamplingPlan planBlock(double step) noexcept;

  // Returns the input position of the next block.
  double getInputPosition() const noexcept { return static_cast<double>(index_) + fraction_; }

 private:
  ResamplingPlan advanceBlock(double step, int lookaheadFrameCount) noexcept;

  // The frames that the longest kernel reads after a position.
  int kernelLookahead_ = 0;
  int64_t index_ = 0;
  double fraction_ = 0;
  int64_t requestedFrameCount_ = 0;
};

}  // namespace undertone
