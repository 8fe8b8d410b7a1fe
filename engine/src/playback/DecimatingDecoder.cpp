#include "playback/DecimatingDecoder.h"

#include <algorithm>
#include <utility>

namespace undertone {
namespace {

// Keeps what a pitch of -12 semitones makes audible.
constexpr int kMinDecimatedSampleRate = 88200;

int chooseDecimationFactor(int fileSampleRate, int outputSampleRate) {
  const int minSampleRate = std::max(kMinDecimatedSampleRate, outputSampleRate);
  int factor = 1;
  while (fileSampleRate % (2 * factor) == 0 && fileSampleRate / (2 * factor) >= minSampleRate) {
    factor *= 2;
  }
  return factor;
}

}  // namespace

DecimatingDecoder::DecimatingDecoder(std::unique_ptr<Decoder> decoder, int outputSampleRate)
    : decoder_(std::move(decoder)),
      factor_(chooseDecimationFactor(decoder_->getSampleRate(), outputSampleRate)) {
  if (factor_ > 1) {
    kernel_.emplace(factor_);
  }
}

size_t DecimatingDecoder::readFrames(int64_t startFrame, std::span<StereoFrame> output) {
  if (!kernel_) {
    return readFileFrames(startFrame, output);
  }
  const int margin = SincKernel::getTapCount(factor_) / 2;
  const int64_t firstIndex = startFrame * factor_ - margin;
  const int64_t inputCount = std::ssize(output) * factor_ + 2 * margin;
  moveWindow(std::max<int64_t>(firstIndex, 0), firstIndex + inputCount);
  const int64_t endFrame = convertToDecimatedCount(windowStartIndex_ + std::ssize(window_));
  if (endFrame <= startFrame) {
    return 0;
  }

  std::vector<float> left(inputCount);
  std::vector<float> right(inputCount);
  for (int64_t index = 0; index < inputCount; ++index) {
    // The file's edge frames repeat, because silence there would click between gapless tracks.
    const StereoFrame frame = window_[std::clamp<int64_t>(firstIndex + index - windowStartIndex_, 0,
                                                          std::ssize(window_) - 1)];
    left[index] = frame.left;
    right[index] = frame.right;
  }
  output = output.first(std::min<int64_t>(std::ssize(output), endFrame - startFrame));
  kernel_->interpolateFrames(&left[margin], &right[margin], 0, factor_, output);
  return output.size();
}

size_t DecimatingDecoder::readFileFrames(int64_t startIndex, std::span<StereoFrame> output) {
  if (decoder_->getPosition() != startIndex) {
    decoder_->seekToFrame(startIndex);
  }
  return decoder_->readFrames(output);
}

// The window ends before `endIndex` only at the end of the file.
void DecimatingDecoder::moveWindow(int64_t startIndex, int64_t endIndex) {
  const int64_t shift = startIndex - std::exchange(windowStartIndex_, startIndex);
  const bool overlaps = shift > 0 && shift < std::ssize(window_);
  window_.erase(window_.begin(), overlaps ? window_.begin() + shift : window_.end());

  const int64_t keptCount = std::min<int64_t>(std::ssize(window_), endIndex - startIndex);
  window_.resize(endIndex - startIndex);
  const auto missingFrames = std::span(window_).subspan(keptCount);
  window_.resize(keptCount + readFileFrames(startIndex + keptCount, missingFrames));
}

}  // namespace undertone
