#include "codec/Demuxer.h"

#include <utility>

namespace undertone {
namespace {

constexpr int kIoBufferBytes = 32 * 1024;

struct SupportedDemuxer {
  const char* name;
  FileFormat fileFormat;
};

constexpr SupportedDemuxer kSupportedDemuxers[] = {
    {"mp3", FileFormat::kMp3},   {"mov", FileFormat::kM4a}, {"aac", FileFormat::kAac},
    {"flac", FileFormat::kFlac}, {"wav", FileFormat::kWav}, {"aiff", FileFormat::kAiff},
    {"ogg", FileFormat::kOgg},
};

FileFormat findFileFormat(const AVInputFormat& inputFormat) {
  for (const auto& [name, fileFormat] : kSupportedDemuxers) {
    if (av_find_input_format(name) == &inputFormat) {
      return fileFormat;
    }
  }
  throw EngineError(ErrorCode::kUnsupportedFormat,
                    std::string("Unsupported container: ") + inputFormat.name);
}

int refuseNestedOpen(AVFormatContext*, AVIOContext**, const char*, int, AVDictionary**) {
  return AVERROR(EPERM);
}

}  // namespace

Demuxer::Demuxer(SharedFile file)
    : file_(std::move(file)),
      fileSize_(file_->getSize()),
      packet_(adoptFfmpegObject(av_packet_alloc())) {
  if (fileSize_ == 0) {
    throw EngineError(ErrorCode::kFileEmpty, "The file has 0 bytes");
  }
  silenceFfmpegLog();
  openContainer();
  selectAudioStream();
}

const AVPacket* Demuxer::readPacket() {
  while (true) {
    av_packet_unref(packet_.get());
    const int result = av_read_frame(container_.get(), packet_.get());
    rethrowReadError();
    if (result < 0) {
      return nullptr;
    }
    if (packet_->stream_index == stream_->index && packet_->size > 0) {
      return packet_.get();
    }
  }
}

bool Demuxer::seekToTimestamp(int64_t timestamp) {
  const int result =
      av_seek_frame(container_.get(), stream_->index, timestamp, AVSEEK_FLAG_BACKWARD);
  rethrowReadError();
  return result >= 0;
}

int Demuxer::readBytes(void* opaque, uint8_t* buffer, int size) {
  auto& demuxer = *static_cast<Demuxer*>(opaque);
  try {
    const size_t readCount = demuxer.file_->readAt(demuxer.fileOffset_, std::span(buffer, size));
    demuxer.fileOffset_ += readCount;
    return readCount == 0 ? AVERROR_EOF : static_cast<int>(readCount);
  } catch (const EngineError&) {
    // An exception must not unwind through FFmpeg's C frames.
    demuxer.readError_ = std::current_exception();
    return AVERROR(EIO);
  }
}

int64_t Demuxer::seekBytes(void* opaque, int64_t offset, int whence) {
  auto& demuxer = *static_cast<Demuxer*>(opaque);
  if (whence == AVSEEK_SIZE) {
    return demuxer.fileSize_;
  }
  if (whence != SEEK_SET || offset < 0) {
    return AVERROR(EINVAL);
  }
  demuxer.fileOffset_ = std::min(offset, demuxer.fileSize_);
  return offset;
}

void Demuxer::openContainer() {
  auto* buffer = static_cast<uint8_t*>(av_malloc(kIoBufferBytes));
  io_ = adoptFfmpegObject(
      avio_alloc_context(buffer, kIoBufferBytes, 0, this, readBytes, nullptr, seekBytes));

  const AVInputFormat* inputFormat = nullptr;
  const int probeResult = av_probe_input_buffer(io_.get(), &inputFormat, "", nullptr, 0, 0);
  rethrowReadError();
  checkFfmpegResult(probeResult, ErrorCode::kUnsupportedFormat, "av_probe_input_buffer");
  fileFormat_ = findFileFormat(*inputFormat);

  // avformat_open_input frees the context when it fails.
  AVFormatContext* container = adoptFfmpegObject(avformat_alloc_context()).release();
  container->pb = io_.get();
  container->io_open = refuseNestedOpen;
  const int openResult = avformat_open_input(&container, "", inputFormat, nullptr);
  container_.reset(container);
  rethrowReadError();
  checkFfmpegResult(openResult, ErrorCode::kDecodeFailed, "avformat_open_input");
}

void Demuxer::selectAudioStream() {
  for (AVStream* stream : std::span(container_->streams, container_->nb_streams)) {
    if (stream_ == nullptr && stream->codecpar->codec_type == AVMEDIA_TYPE_AUDIO) {
      stream_ = stream;
    } else {
      stream->discard = AVDISCARD_ALL;
    }
  }
  if (stream_ == nullptr) {
    throw EngineError(ErrorCode::kUnsupportedFormat, "The container has no audio stream");
  }
  if (fileFormat_ == FileFormat::kOgg && stream_->codecpar->codec_id == AV_CODEC_ID_OPUS) {
    fileFormat_ = FileFormat::kOpus;
  }
}

void Demuxer::rethrowReadError() {
  if (readError_) {
    std::rethrow_exception(std::exchange(readError_, nullptr));
  }
}

}  // namespace undertone
