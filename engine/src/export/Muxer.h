#pragma once

#include <cstdint>
#include <exception>
#include <span>

#include "codec/Ffmpeg.h"
#include "export/ExportFormat.h"
#include "io/File.h"

namespace undertone {

// Writes the packets of one audio stream to an empty file, without tags. One thread at a time.
// Every method may throw EngineError, such as kDiskFull.
class Muxer {
 public:
  // `file` must outlive the muxer.
  Muxer(const File& file, ExportFormat format, const AVCodecContext& encoderContext);
  Muxer(const Muxer&) = delete;
  Muxer& operator=(const Muxer&) = delete;

  // Timestamps count frames, as those of Encoder do.
  void writePackets(std::span<const FfmpegPointer<AVPacket>> packets);
  void writeTrailer();

 private:
  // `Byte` is const since FFmpeg 7.
  template <typename Byte>
  static int writeBytes(void* opaque, Byte* buffer, int size);
  static int64_t seekBytes(void* opaque, int64_t offset, int whence);

  void checkResult(int result, const char* operation) const;

  const File& file_;
  int64_t fileOffset_ = 0;
  std::exception_ptr writeError_;
  FfmpegPointer<AVIOContext> io_;
  FfmpegPointer<AVFormatContext> container_;
};

}  // namespace undertone
