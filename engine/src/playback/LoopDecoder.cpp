#include "playback/LoopDecoder.h"

#include <utility>

#include "playback/CaptureError.h"

namespace undertone {

LoopDecoder::LoopDecoder(SharedFile file, int sampleRate) : decoder_(std::move(file)) {
  if (decoder_.getSampleRate() != sampleRate) {
    resampler_.emplace(sampleRate);
    resampler_->resetState(decoder_.getSampleRate(), 1, 0);
  }
}

void LoopDecoder::decodeFrames(std::span<StereoFrame> output) {
  if (resampler_) {
    resampler_->renderFrames(*this, output);
  } else {
    readFrames(output);
  }
  if (readError_) {
    throw *readError_;
  }
}

size_t LoopDecoder::readFrames(std::span<StereoFrame> destination) noexcept {
  size_t frameCount = 0;
  if (readError_) {
    return frameCount;
  }
  readError_ = captureError([&] {
    frameCount = decoder_.readFrames(destination);
    while (frameCount < destination.size()) {
      decoder_.seekToFrame(0);
      const size_t repeatedFrameCount = decoder_.readFrames(destination.subspan(frameCount));
      if (repeatedFrameCount == 0) {
        throw EngineError(ErrorCode::kDecodeFailed, "layer file has no decodable frame");
      }
      frameCount += repeatedFrameCount;
    }
  });
  return frameCount;
}

}  // namespace undertone
