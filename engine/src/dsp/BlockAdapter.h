#pragma once

#include <algorithm>
#include <array>
#include <span>

#include "core/StereoFrame.h"

namespace undertone {

// A constant length lets the compiler vectorize the loops over a block.
inline constexpr int kDspBlockFrameCount = 64;
using FrameBlock = std::array<StereoFrame, kDspBlockFrameCount>;

// Runs a processor of fixed-size blocks on spans of any size, at a latency of one block.
class BlockAdapter {
 public:
  // `processBlock` transforms a FrameBlock in place.
  template <typename BlockProcessor>
  void processFrames(std::span<StereoFrame> frames, BlockProcessor processBlock) {
    while (!frames.empty()) {
      const size_t frameCount = std::min(frames.size(), block_.size() - index_);
      std::swap_ranges(frames.data(), frames.data() + frameCount, block_.data() + index_);
      frames = frames.subspan(frameCount);
      index_ += frameCount;
      if (index_ == block_.size()) {
        processBlock(block_);
        index_ = 0;
      }
    }
  }

 private:
  // Holds new input before `index_`, and pending output from there on.
  FrameBlock block_{};
  size_t index_ = 0;
};

}  // namespace undertone
