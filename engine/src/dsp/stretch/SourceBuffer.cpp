#include "dsp/stretch/SourceBuffer.h"

#include <algorithm>

namespace undertone {

void SourceBuffer::copyFrames(int64_t startIndex, std::span<StereoFrame> destination) noexcept {
  const int64_t requestEndIndex = startIndex + std::ssize(destination);
  while (endIndex_ < requestEndIndex) {
    const size_t frameCount = source_->readFrames(getContiguousFrames(endIndex_, requestEndIndex));
    if (frameCount == 0) {
      break;
    }
    endIndex_ += static_cast<int64_t>(frameCount);
  }

  const int64_t copyEndIndex = std::min(requestEndIndex, endIndex_);
  if (startIndex < 0 || copyEndIndex < requestEndIndex) {
    std::fill(destination.begin(), destination.end(), StereoFrame{});
  }
  for (int64_t index = std::max<int64_t>(startIndex, 0); index < copyEndIndex;) {
    const std::span<StereoFrame> frames = getContiguousFrames(index, copyEndIndex);
    std::copy(frames.begin(), frames.end(), destination.begin() + (index - startIndex));
    index += std::ssize(frames);
  }
}

std::span<StereoFrame> SourceBuffer::getContiguousFrames(int64_t startIndex,
                                                         int64_t endIndex) noexcept {
  const int64_t offset = startIndex & (capacity_ - 1);
  return std::span(frames_).subspan(offset, std::min(endIndex - startIndex, capacity_ - offset));
}

}  // namespace undertone
