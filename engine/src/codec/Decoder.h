#pragma once

#include <cstdint>
#include <memory>
#include <optional>
#include <span>
#include <vector>

#include "codec/AudioProperties.h"
#include "codec/Demuxer.h"
#include "codec/StereoConverter.h"
#include "core/StereoFrame.h"
#include "io/File.h"

namespace undertone {

// Streams a file as stereo float frames at the file's own sample rate, without the encoder's delay
// and padding. One thread at a time, never the audio thread. Every method may throw EngineError.
class Decoder {
 public:
  explicit Decoder(SharedFile file);

  // Returns a second decoder of the file, at frame 0, that shares this one's seek index. The two
  // may be used on different threads.
  std::unique_ptr<Decoder> createSibling() const;

  const AudioProperties& getProperties() const { return properties_; }
  int getSampleRate() const { return properties_.sampleRate; }

  // Returns the decoded length. The first call scans the packets of a file whose header has no
  // reliable length, so playback should rely on readFrames to find the end.
  int64_t measureFrameCount();

  // Returns the index of the frame that readFrames returns next.
  int64_t getPosition() const { return position_; }

  // Returns the frame count, which is less than the size of `output` only at the end of the file.
  size_t readFrames(std::span<StereoFrame> output);

  // Sample-exact. After a seek past the end, readFrames returns 0.
  void seekToFrame(int64_t frameIndex);

  // Indexes the next part of the file, in about a millisecond, and returns whether more remains.
  // Call it when idle: a seek beyond the indexed part must first scan up to its target.
  bool extendSeekIndex();

 private:
  bool decodeFrame();
  bool fillBuffer();

  SharedFile file_;
  std::unique_ptr<Demuxer> demuxer_;
  FfmpegPointer<AVCodecContext> codec_;
  FfmpegPointer<AVFrame> frame_;
  std::optional<StereoConverter> converter_;
  AudioProperties properties_;
  int64_t originTimestamp_ = 0;
  std::vector<StereoFrame> buffer_;
  size_t bufferOffset_ = 0;
  int64_t position_ = 0;
};

}  // namespace undertone
