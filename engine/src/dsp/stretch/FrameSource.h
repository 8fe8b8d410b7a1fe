#pragma once

#include <cstddef>
#include <span>

#include "core/StereoFrame.h"

namespace undertone {

// A sequential stream of decoded frames.
class FrameSource {
 public:
  virtual ~FrameSource() = default;

  // Audio thread. Moves the next frames into `destination` and returns their count, which is less
  // than `destination.size()` when no more are available yet or the stream has ended.
  virtual size_t readFrames(std::span<StereoFrame> destination) noexcept = 0;
};

}  // namespace undertone
