#pragma once

#include <optional>

#include "codec/Container.h"

namespace undertone {

// A packet of a raw stream.
struct SeekPoint {
  int64_t byteOffset = 0;
  int64_t timestamp = 0;
};

// Reads the packets of a file's audio stream, with exact timestamps in the unit of getTimeBase.
// One thread at a time.
class Demuxer {
 public:
  explicit Demuxer(const SharedFile& file) : Demuxer(file, {0, file->getSize()}) {}
  Demuxer(const SharedFile& file, ByteRange range);

  const Container& getContainer() const { return container_; }
  AVRational getTimeBase() const;

  // Returns the length that the header states, which a truncated file does not reach.
  std::optional<int64_t> getDeclaredDuration() const { return declaredDuration_; }

  // Returns whether the file's size confirms the declared duration.
  bool isDurationVerified() const { return isDurationVerified_; }

  // Returns whether the decoder's output past the declared duration is encoder padding.
  bool hasPadding() const { return hasPadding_; }

  // Returns null at the end of the stream. The packet is valid until the next call.
  const AVPacket* readPacket();

  // Each seek returns false on failure.

  // For a raw stream.
  bool seekToPoint(SeekPoint point);

  // For any other stream. Moves to a packet near `timestamp`, normally before it.
  bool seekToTimestamp(int64_t timestamp);

  // Moves to about the middle of any stream, without a scan. Timestamps are undefined afterwards.
  bool seekToMiddle();

 private:
  void readMp3Duration(const File& file);
  void refineEditListDuration(const File& file);
  void readAacDuration();
  void assignRawTimestamp();
  void correctVorbisPadding();
  bool skipOggPages(int pageCount);

  Container container_;
  FfmpegPointer<AVPacket> packet_;
  std::optional<int64_t> declaredDuration_;
  bool isDurationVerified_ = false;
  bool hasPadding_ = false;
  int64_t nextRawTimestamp_ = 0;
  int64_t rawFrameDuration_ = 0;
  // Set by the first packet.
  std::optional<int64_t> surplusVorbisPadding_;
};

}  // namespace undertone
