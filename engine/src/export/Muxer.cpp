#include "export/Muxer.h"

#include <cstdio>

namespace undertone {
namespace {

constexpr int kBufferBytes = 256 * 1024;

const char* getMuxerName(ExportFormat format) {
  // "ipod" is MP4 with the M4A brand.
  constexpr const char* kNames[] = {"mp3", "ipod", "wav", "flac"};
  return kNames[static_cast<int>(format)];
}

}  // namespace

// An exception must not unwind through FFmpeg, so checkResult rethrows it.
template <typename Byte>
int Muxer::writeBytes(void* opaque, Byte* buffer, int size) {
  auto& muxer = *static_cast<Muxer*>(opaque);
  try {
    muxer.file_.writeAt(muxer.fileOffset_, {buffer, static_cast<size_t>(size)});
  } catch (...) {
    muxer.writeError_ = std::current_exception();
    return AVERROR(EIO);
  }
  muxer.fileOffset_ += size;
  return size;
}

// The muxers seek only to absolute offsets, to complete their headers.
int64_t Muxer::seekBytes(void* opaque, int64_t offset, int whence) {
  if (whence != SEEK_SET) {
    return AVERROR(ENOSYS);
  }
  return static_cast<Muxer*>(opaque)->fileOffset_ = offset;
}

Muxer::Muxer(const File& file, ExportFormat format, const AVCodecContext& encoderContext)
    : file_(file) {
  auto* buffer = static_cast<uint8_t*>(av_malloc(kBufferBytes));
  io_ = adoptFfmpegObject(
      avio_alloc_context(buffer, kBufferBytes, 1, this, nullptr, writeBytes, seekBytes));

  AVFormatContext* container = nullptr;
  checkResult(avformat_alloc_output_context2(&container, nullptr, getMuxerName(format), nullptr),
              "avformat_alloc_output_context2");
  container_.reset(container);
  container->pb = io_.get();
  // Leaves out the tag that names FFmpeg as the encoder.
  container->flags |= AVFMT_FLAG_BITEXACT;
  if (format == ExportFormat::kMp3) {
    checkResult(av_opt_set_int(container->priv_data, "id3v2_version", 0, 0), "av_opt_set_int");
  }
  if (format == ExportFormat::kM4a) {
    // The default rounds the length in the edit list to milliseconds.
    checkResult(
        av_opt_set_int(container->priv_data, "movie_timescale", encoderContext.sample_rate, 0),
        "av_opt_set_int");
  }

  AVStream* stream = avformat_new_stream(container, nullptr);
  if (stream == nullptr) {
    throw std::bad_alloc();
  }
  stream->time_base = encoderContext.time_base;
  checkResult(avcodec_parameters_from_context(stream->codecpar, &encoderContext),
              "avcodec_parameters_from_context");
  checkResult(avformat_write_header(container, nullptr), "avformat_write_header");
}

void Muxer::writePackets(std::span<const FfmpegPointer<AVPacket>> packets) {
  const AVStream& stream = *container_->streams[0];
  for (const auto& packet : packets) {
    av_packet_rescale_ts(packet.get(), {1, stream.codecpar->sample_rate}, stream.time_base);
    checkResult(av_write_frame(container_.get(), packet.get()), "av_write_frame");
  }
}

void Muxer::writeTrailer() {
  checkResult(av_write_trailer(container_.get()), "av_write_trailer");
}

void Muxer::checkResult(int result, const char* operation) const {
  if (writeError_) {
    std::rethrow_exception(writeError_);
  }
  checkFfmpegResult(result, ErrorCode::kEncodeFailed, operation);
}

}  // namespace undertone
