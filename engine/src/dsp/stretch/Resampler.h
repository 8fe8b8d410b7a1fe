#pragma once

#include <array>
#include <cstdint>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/stretch/FrameSource.h"
#include "dsp/stretch/SincKernel.h"

namespace undertone {

// Reads a stream at a variable rate, with no delay: the first output frame is at input position 0.
// A step is the number of input frames per output frame. Only the constructor allocates.
// Not thread-safe.
class Resampler {
 public:
  using Block = std::array<StereoFrame, 64>;

  explicit Resampler(double maxStep);

  // `maxStep` bounds the steps until the next reset, and is at most the constructor's.
  void reset(double maxStep) noexcept;

  // `input` must fill every request. A constant `step` of 1 becomes an exact copy.
  void renderBlock(FrameSource& input, double step, Block& output) noexcept;

  // Returns the input position of the next output frame.
  double getInputPosition() const noexcept {
    return static_cast<double>(startIndex_ + readOffset_) + fraction_;
  }

 private:
  void copyBlock(FrameSource& input, Block& output) noexcept;
  void interpolateBlock(FrameSource& input, double step, Block& output) noexcept;
  // Makes `frameCount` frames available from `readOffset_` on.
  void fillBuffers(FrameSource& input, int frameCount) noexcept;

  SincKernel kernel_;
  std::vector<float> left_;
  std::vector<float> right_;
  // The input index of the buffers' first sample.
  int64_t startIndex_ = 0;
  int readOffset_ = 0;
  int writeOffset_ = 0;
  // The samples kept before `readOffset_`, for the longest kernel.
  int historyLength_ = 0;
  double fraction_ = 0;
};

}  // namespace undertone
