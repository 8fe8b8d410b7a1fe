#pragma once

#include <algorithm>
#include <array>
#include <vector>

#include "dsp/BlockAdapter.h"

namespace undertone {

using SampleBlock = std::array<float, kDspBlockFrameCount>;

// A mono delay line that is written a block at a time, and read as contiguous memory at any delay.
class BlockDelayLine {
 public:
  explicit BlockDelayLine(int maximumDelayFrames = 0)
      : ringSize_((maximumDelayFrames / kDspBlockFrameCount + 1) * kDspBlockFrameCount),
        samples_(ringSize_ + kDspBlockFrameCount) {}

  void resetState() { std::fill(samples_.begin(), samples_.end(), 0.0f); }

  // Returns the block that starts `delayFrames` before the next block to be written. `delayFrames`
  // is at least kDspBlockFrameCount.
  const float* readBlock(int delayFrames) const {
    const int index = writeIndex_ - delayFrames;
    return &samples_[index < 0 ? index + ringSize_ : index];
  }

  void writeBlock(const SampleBlock& block) {
    std::copy(block.begin(), block.end(), samples_.begin() + writeIndex_);
    if (writeIndex_ == 0) {
      std::copy(block.begin(), block.end(), samples_.begin() + ringSize_);
    }
    writeIndex_ += kDspBlockFrameCount;
    if (writeIndex_ == ringSize_) {
      writeIndex_ = 0;
    }
  }

 private:
  int ringSize_;
  // The ring, followed by a copy of its first block so that no read wraps around.
  std::vector<float> samples_;
  int writeIndex_ = 0;
};

// Returns `delayMs` in frames, but no less than BlockDelayLine supports.
inline int getBlockDelayFrames(double delayMs, int sampleRate) {
  return std::max(static_cast<int>(delayMs * sampleRate / 1000), kDspBlockFrameCount);
}

}  // namespace undertone
