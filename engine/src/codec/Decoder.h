#pragma once

#include <cstdint>
#include <memory>
#include <optional>
#include <span>
#include <vector>

#include "codec/StreamDecoder.h"

namespace undertone {

// Streams a file as stereo float frames at the file's own sample rate, without the encoder's delay
// and padding. One thread at a time, never the audio thread. Every method may throw EngineError.
class Decoder {
 public:
  explicit Decoder(SharedFile file);

  // Those of the first stream, for a chained Ogg file.
  const AudioProperties& getProperties() const { return properties_; }
  int getSampleRate() const { return properties_.sampleRate; }

  // Returns a second decoder of the file, at frame 0, that shares this one's seek index. The two
  // may be used on different threads.
  std::unique_ptr<Decoder> createSibling() const;

  // Returns the decoded length. The first call scans the packets of a file whose header has no
  // reliable length, so playback should rely on readFrames to find the end.
  int64_t measureFrameCount();

  // Returns the index of the frame that readFrames returns next.
  int64_t getPosition() const { return links_[linkIndex_].startFrame + stream_->getPosition(); }

  // Returns the frame count, which is less than the size of `output` only at the end of the file.
  size_t readFrames(std::span<StereoFrame> output);

  // Sample-exact. After a seek past the end, readFrames returns 0.
  void seekToFrame(int64_t frameIndex);

  // Indexes the next part of the file, in about a millisecond, and returns whether more remains.
  // Call it when idle: a seek beyond the indexed part must first scan up to its target.
  bool extendSeekIndex() { return stream_->extendSeekIndex(); }

 private:
  // One of the consecutive streams of a chained Ogg file. Any other file is a single link.
  struct Link {
    ByteRange range;
    int64_t startFrame = 0;
  };

  Decoder(const Decoder& other);

  void appendLinks(std::span<const ByteRange> ranges);
  std::unique_ptr<StreamDecoder> openStream(ByteRange range) const;
  void selectLink(size_t linkIndex);

  SharedFile file_;
  std::vector<Link> links_;
  size_t linkIndex_ = 0;
  std::unique_ptr<StreamDecoder> stream_;
  AudioProperties properties_;
  // Empty until it is measured, which the constructor does for a chained file.
  std::optional<int64_t> frameCount_;
};

}  // namespace undertone
