#pragma once

#include <exception>

#include "codec/AudioProperties.h"
#include "codec/Ffmpeg.h"
#include "io/File.h"

namespace undertone {

// Reads the packets of a file's audio stream. One thread at a time.
class Demuxer {
 public:
  // Throws kFileEmpty, kUnsupportedFormat or kDrmProtected.
  explicit Demuxer(SharedFile file);
  Demuxer(const Demuxer&) = delete;
  Demuxer& operator=(const Demuxer&) = delete;

  FileFormat getFileFormat() const { return fileFormat_; }
  AVStream& getStream() const { return *stream_; }

  // Returns null at the end of the stream. The packet is valid until the next call.
  const AVPacket* readPacket();

  // Moves to a packet at or before `timestamp`, in the stream's time base. Returns false on
  // failure.
  bool seekToTimestamp(int64_t timestamp);

 private:
  static int readBytes(void* opaque, uint8_t* buffer, int size);
  static int64_t seekBytes(void* opaque, int64_t offset, int whence);

  void openContainer();
  void selectAudioStream();
  void rethrowReadError();

  SharedFile file_;
  int64_t fileSize_;
  int64_t fileOffset_ = 0;
  std::exception_ptr readError_;
  FfmpegPointer<AVIOContext> io_;
  FfmpegPointer<AVFormatContext> container_;
  FfmpegPointer<AVPacket> packet_;
  AVStream* stream_ = nullptr;
  FileFormat fileFormat_ = FileFormat::kMp3;
};

}  // namespace undertone
