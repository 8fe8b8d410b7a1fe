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

// Implements Decoder, whose comments apply, for the one audio stream in a byte range of a file.
class StreamDecoder {
 public:
  // Without `outputSampleRate`, frames have the stream's own rate.
  StreamDecoder(SharedFile file, ByteRange range, std::optional<int> outputSampleRate,
                std::shared_ptr<SeekIndex> seekIndex = nullptr);

  std::unique_ptr<StreamDecoder> createSibling() const;
  const AudioProperties& getProperties() const { return properties_; }
  int getSampleRate() const { return properties_.sampleRate; }
  int64_t measureFrameCount();
  int64_t getPosition() const { return position_; }
  size_t readFrames(std::span<StereoFrame> output);
  void seekToFrame(int64_t frameIndex);
  bool extendSeekIndex();

 private:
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
  ByteRange range_;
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

// Throws kTrackTooLong.
void checkDurationLimit(int64_t duration, AVRational timeBase);

}  // namespace undertone
