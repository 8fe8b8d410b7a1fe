#pragma once

#include <optional>
#include <span>

#include "codec/Decoder.h"
#include "dsp/stretch/FrameSource.h"
#include "dsp/stretch/TimeStretcher.h"

namespace undertone {

// Decodes a file as an endless loop at one sample rate. The last frame is followed directly by the
// first, also inside the resampler. One thread at a time, never the audio thread.
class LoopDecoder : private FrameSource {
 public:
  LoopDecoder(SharedFile file, int sampleRate);

  // Fills `output`. Throws EngineError.
  void decodeFrames(std::span<StereoFrame> output);

 private:
  size_t readFrames(std::span<StereoFrame> destination) noexcept override;

  Decoder decoder_;
  std::optional<TimeStretcher> resampler_;
  std::optional<EngineError> readError_;
};

}  // namespace undertone
