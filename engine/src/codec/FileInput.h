#pragma once

#include <exception>

#include "codec/AudioRange.h"
#include "codec/Ffmpeg.h"
#include "io/File.h"

namespace undertone {

// Presents a byte range of a file to FFmpeg as if it were the whole file. One thread at a time.
class FileInput {
 public:
  FileInput(SharedFile file, ByteRange range);
  FileInput(const FileInput&) = delete;
  FileInput& operator=(const FileInput&) = delete;

  AVIOContext* getContext() const { return context_.get(); }

  // An exception must not unwind through FFmpeg's C frames, so call this after each FFmpeg call.
  void rethrowReadError();

 private:
  static int readBytes(void* opaque, uint8_t* buffer, int size);
  static int64_t seekBytes(void* opaque, int64_t offset, int whence);

  SharedFile file_;
  ByteRange range_;
  int64_t offset_ = 0;
  std::exception_ptr readError_;
  FfmpegPointer<AVIOContext> context_;
};

}  // namespace undertone
