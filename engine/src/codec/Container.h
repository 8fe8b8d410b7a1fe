#pragma once

#include <optional>

#include "codec/AudioProperties.h"
#include "codec/FileInput.h"

namespace undertone {

// A file that FFmpeg has opened, with its first audio stream selected. The content alone decides
// the format, and no other file or URL is ever opened. One thread at a time.
class Container {
 public:
  // Throws kFileEmpty, kUnsupportedFormat, kDrmProtected or kDecodeFailed.
  Container(const SharedFile& file, ByteRange range);

  FileFormat getFileFormat() const { return fileFormat_; }
  bool isRawStream() const {
    return fileFormat_ == FileFormat::kMp3 || fileFormat_ == FileFormat::kAac;
  }
  ByteRange getAudioRange() const { return audioRange_; }
  AVStream& getStream() const { return *stream_; }

  // Returns the value of a container-level tag, or null.
  const char* findTag(const char* key) const;

  // Returns false at the end of the stream.
  bool readPacket(AVPacket& packet);

  // Takes the arguments of av_seek_frame, and returns false on failure.
  bool seekStream(int64_t target, int flags);

 private:
  const AVInputFormat& probeFormat(const SharedFile& file);
  void openInput(const SharedFile& file, const AVInputFormat& inputFormat);
  void selectAudioStream();

  FileFormat fileFormat_ = FileFormat::kMp3;
  ByteRange audioRange_;
  std::optional<FileInput> input_;
  FfmpegPointer<AVFormatContext> context_;
  AVStream* stream_ = nullptr;
};

}  // namespace undertone
