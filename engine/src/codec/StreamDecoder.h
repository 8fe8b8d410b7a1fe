#pragma once

#include <cstdint>
#include <limits>
#include <memory>
#include <optional>
#include <span>
#include <vector>

#include "codec/AudioCodec.h"
#include "codec/AudioProperties.h"
#include "codec/Demuxer.h"
#include "codec/SeekIndex.h"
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
  Decoder(SharedFile file, std::shared_ptr<SeekIndex> seekIndex);

  const AVFrame& openStream();
  void seekStream(int64_t frameIndex);
  bool startDecodingAt(int64_t frameIndex);
  bool seekDemuxer(int64_t timestamp);
  int64_t findLastPacketTimestamp();
  void restartBufferAt(const AVFrame& frame);
  bool fillBuffer();
  int64_t getBufferEnd() const { return bufferPosition_ + std::ssize(buffer_); }
  int64_t convertMsToFrames(int64_t durationMs) const {
    return durationMs * getSampleRate() / 1000;
  }
  int64_t convertToFrameIndex(int64_t timestamp) const;
  int64_t convertToTimestamp(int64_t frameIndex) const;

  SharedFile file_;
  // Null unless the file is a raw stream.
  std::shared_ptr<SeekIndex> seekIndex_;
  std::unique_ptr<Demuxer> demuxer_;
  std::unique_ptr<AudioCodec> codec_;
  std::optional<StereoConverter> converter_;
  AudioProperties properties_;
  AVRational timeBase_ = {1, 1};
  // The timestamp of frame 0.
  int64_t originTimestamp_ = 0;
  // The frame index at which the encoder's padding starts.
  int64_t endPosition_ = std::numeric_limits<int64_t>::max();
  std::optional<int64_t> frameCount_;
  // The most recently decoded frames, the first of which has the index bufferPosition_.
  std::vector<StereoFrame> buffer_;
  int64_t bufferPosition_ = 0;
  int64_t position_ = 0;
};

}  // namespace undertone
