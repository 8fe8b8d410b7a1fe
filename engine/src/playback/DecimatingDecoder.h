#pragma once

#include <cstdint>
#include <memory>
#include <optional>
#include <span>
#include <vector>

#include "codec/Decoder.h"
#include "core/StereoFrame.h"
#include "dsp/stretch/SincKernel.h"

namespace undertone {

// Reads a file at any position. The time-stretch costs in proportion to its source's sample rate,
// so a rate far above the output's is halved, down to no less than 88.2 kHz, before it reaches the
// audio thread. Frames count at that rate. Decoding thread. Every method may throw EngineError.
class DecimatingDecoder {
 public:
  DecimatingDecoder(std::unique_ptr<Decoder> decoder, int outputSampleRate);

  int getSampleRate() const { return decoder_->getSampleRate() / factor_; }
  int64_t measureFrameCount() { return convertToDecimatedCount(decoder_->measureFrameCount()); }
  bool extendSeekIndex() { return decoder_->extendSeekIndex(); }

  // Returns the frame count, which is less than the size of `output` only at the end of the file.
  size_t readFrames(int64_t startFrame, std::span<StereoFrame> output);

 private:
  int64_t convertToDecimatedCount(int64_t fileFrameCount) const {
    return (fileFrameCount + factor_ - 1) / factor_;
  }
  size_t readFileFrames(int64_t startIndex, std::span<StereoFrame> output);
  void moveWindow(int64_t startIndex, int64_t endIndex);

  std::unique_ptr<Decoder> decoder_;
  int factor_;
  // Absent at a factor of 1.
  std::optional<SincKernel> kernel_;
  // The file's frames from `windowStartIndex_` on. Consecutive reads overlap by the kernel's width.
  std::vector<StereoFrame> window_;
  int64_t windowStartIndex_ = 0;
};

}  // namespace undertone
