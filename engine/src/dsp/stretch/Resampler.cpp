#include "dsp/stretch/Resampler.h"

#include <algorithm>
#include <cmath>

namespace undertone {
namespace {

constexpr int kBlockSize = std::tuple_size_v<Resampler::Block>;

// At a step of 1 the position moves to a whole frame by this much per block: 0.4 cents.
constexpr double kMaxAlignmentPerBlock = 1.0 / 64;

size_t getBufferLength(double maxStep) {
  // Room for two blocks' input, so that not every block moves the history.
  return 2 * (SincKernel::getTapCount(maxStep) + static_cast<size_t>(kBlockSize * (maxStep + 1)));
}

}  // namespace

Resampler::Resampler(double maxStep)
    : kernel_(maxStep), left_(getBufferLength(maxStep)), right_(left_.size()) {
  reset(maxStep);
}

void Resampler::reset(double maxStep) noexcept {
  historyLength_ = SincKernel::getTapCount(maxStep) / 2;
  std::fill_n(left_.begin(), historyLength_, 0.0F);
  std::fill_n(right_.begin(), historyLength_, 0.0F);
  startIndex_ = -historyLength_;
  readOffset_ = writeOffset_ = historyLength_;
  fraction_ = 0;
}

void Resampler::renderBlock(FrameSource& input, double step, Block& output) noexcept {
  if (step != 1) {
    interpolateBlock(input, step, output);
    return;
  }
  const double misalignment = std::round(fraction_) - fraction_;
  if (std::abs(misalignment) > 1e-9) {
    const double shift = std::clamp(misalignment, -kMaxAlignmentPerBlock, kMaxAlignmentPerBlock);
    interpolateBlock(input, 1 + shift / kBlockSize, output);
    return;
  }
  copyBlock(input, output);
}

void Resampler::copyBlock(FrameSource& input, Block& output) noexcept {
  readOffset_ += static_cast<int>(std::round(fraction_));
  fraction_ = 0;
  fillBuffers(input, kBlockSize);
  for (int index = 0; index < kBlockSize; ++index) {
    output[index] = {left_[readOffset_ + index], right_[readOffset_ + index]};
  }
  readOffset_ += kBlockSize;
}

void Resampler::interpolateBlock(FrameSource& input, double step, Block& output) noexcept {
  const double endPosition = fraction_ + kBlockSize * step;
  const auto advance = static_cast<int>(endPosition);
  fillBuffers(input, advance + 1 + historyLength_);
  kernel_.interpolateFrames(&left_[readOffset_], &right_[readOffset_], fraction_, step, output);
  readOffset_ += advance;
  fraction_ = endPosition - advance;
}

void Resampler::fillBuffers(FrameSource& input, int frameCount) noexcept {
  if (readOffset_ + frameCount + kBlockSize > std::ssize(left_)) {
    const int discardCount = readOffset_ - historyLength_;
    std::copy(left_.begin() + discardCount, left_.begin() + writeOffset_, left_.begin());
    std::copy(right_.begin() + discardCount, right_.begin() + writeOffset_, right_.begin());
    startIndex_ += discardCount;
    readOffset_ -= discardCount;
    writeOffset_ -= discardCount;
  }
  Block frames;
  while (writeOffset_ < readOffset_ + frameCount) {
    input.readFrames(frames);
    for (int index = 0; index < kBlockSize; ++index) {
      left_[writeOffset_ + index] = frames[index].left;
      right_[writeOffset_ + index] = frames[index].right;
    }
    writeOffset_ += kBlockSize;
  }
}

}  // namespace undertone
