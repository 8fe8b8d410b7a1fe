#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/stretch/FrameSource.h"

namespace undertone {

// Gives random access to the most recent frames of a FrameSource. Only the constructor allocates.
// Not thread-safe.
class SourceBuffer {
 public:
  explicit SourceBuffer(int maxCapacity) : frames_(maxCapacity) {}

  // `capacity` is a power of two, and at most the constructor's.
  void resetState(int capacity) noexcept {
    capacity_ = capacity;
    endIndex_ = 0;
  }

  void setSource(FrameSource& source) noexcept { source_ = &source; }

  int64_t getReadFrameCount() const noexcept { return endIndex_; }

  // Copies the frames from `startIndex` on, which is at most `capacity` behind the furthest frame
  // requested. Frames before index 0, and frames that the source does not have yet, are silent.
  void copyFrames(int64_t startIndex, std::span<StereoFrame> destination) noexcept;

 private:
  // Returns the storage from `startIndex` to `endIndex` or to the end of the ring.
  std::span<StereoFrame> getContiguousFrames(int64_t startIndex, int64_t endIndex) noexcept;

  FrameSource* source_ = nullptr;
  std::vector<StereoFrame> frames_;
  int64_t capacity_ = 0;
  int64_t endIndex_ = 0;
};

}  // namespace undertone
