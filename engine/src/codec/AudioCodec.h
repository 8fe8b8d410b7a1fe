#pragma once

#include <optional>

#include "codec/Demuxer.h"

namespace undertone {

// Turns a demuxer's packets into frames in the codec's own format. One thread at a time.
class AudioCodec {
 public:
  // Throws for a codec that is not supported, or a stream that exceeds a limit.
  explicit AudioCodec(const Demuxer& demuxer);

  // Returns the next frame, passing over damaged packets, or null at the end of the stream. The
  // frame is valid until the next call.
  const AVFrame* decodeFrame(Demuxer& demuxer);

  // Drops the codec's state after a seek. Packets before `startTimestamp` will not be decoded.
  void restartAt(int64_t startTimestamp);

  // Returns how long before a seek's target decoding must start for the output to be right.
  int getPreRollMs() const;

  // Valid once a frame has been decoded. Empty for a lossy codec.
  std::optional<int> getBitsPerSample() const;

 private:
  void correctFrameFields();
  bool isLossless() const;

  FfmpegPointer<AVCodecContext> context_;
  FfmpegPointer<AVFrame> frame_;
  std::optional<int64_t> startTimestamp_;
  int64_t packetDuration_ = 0;
};

// Throws kTooManyChannels or kSampleRateTooHigh.
void checkAudioLimits(int channelCount, int sampleRate);

}  // namespace undertone
