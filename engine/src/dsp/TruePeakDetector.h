#pragma once

#include <array>

#include "dsp/BlockAdapter.h"

namespace undertone {

// Estimates the peak of the continuous waveform by oversampling four times.
class TruePeakDetector {
 public:
  // The number of frames that the interpolation reads on each side of a block.
  static constexpr int kMarginFrameCount = 8;

  TruePeakDetector();

  // Returns the true peak of both channels in the block that starts at `frames`, or `floor` if that
  // is greater. kMarginFrameCount frames before and after the block must be readable.
  float measurePeak(const StereoFrame* frames, float floor) const;

 private:
  static constexpr int kOversamplingFactor = 4;
  static constexpr int kTapCount = 2 * kMarginFrameCount;

  // One windowed sinc for each position between two frames.
  std::array<std::array<float, kTapCount>, kOversamplingFactor - 1> kernels_;
  // No interpolated value exceeds the sample peak by more than this factor.
  float maximumOvershoot_ = 1;
};

}  // namespace undertone
