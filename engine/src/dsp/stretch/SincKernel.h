#pragma once

#include <span>
#include <vector>

#include "core/StereoFrame.h"

namespace undertone {

// A polyphase windowed-sinc filter that evaluates a signal between its samples.
// Only the constructor allocates. Not thread-safe.
class SincKernel {
 public:
  explicit SincKernel(double maxStep);

  // Returns the filter's length when it reads `step` input frames per output frame.
  static int getTapCount(double step);

  // Evaluates the channels at `startPosition`, which is not negative, and then every `step`. Reads
  // half of getTapCount() samples on either side of each position.
  void interpolateFrames(const float* left, const float* right, double startPosition, double step,
                         std::span<StereoFrame> output) noexcept;

 private:
  // Moves the cutoff below the output's Nyquist frequency when `step` is above 1.
  void setStep(double step) noexcept;
  void buildTable() noexcept;

  double step_ = 0;
  // The kernel's width relative to the interpolation kernel's.
  double scale_ = 0;
  int tapCount_ = 0;
  int phaseCount_ = 0;
  // One half of the kernel at a scale of 1, finely sampled.
  std::vector<float> prototype_;
  // `phaseCount_` + 1 rows of `tapCount_` coefficients.
  std::vector<float> table_;
};

}  // namespace undertone
