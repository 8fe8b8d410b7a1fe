#include "codec/Container.h"

#include <algorithm>

namespace undertone {
namespace {

// FFmpeg gives any data with one byte pattern that resembles a frame header a score of 1.
constexpr int kMinProbeScore = 2;

// Raw streams seek through SeekIndex, so FFmpeg's own index of them stays small.
constexpr int kRawStreamIndexBytes = 4096;

struct SupportedDemuxer {
  const char* name;
  FileFormat fileFormat;
};

constexpr SupportedDemuxer kSupportedDemuxers[] = {
    {"mp3", FileFormat::kMp3},   {"mov", FileFormat::kM4a}, {"aac", FileFormat::kAac},
    {"flac", FileFormat::kFlac}, {"wav", FileFormat::kWav}, {"aiff", FileFormat::kAiff},
    {"ogg", FileFormat::kOgg},
};

// The MP4 sample entry types of FairPlay, Audible and Common Encryption.
constexpr uint32_t kProtectedCodecTags[] = {MKTAG('d', 'r', 'm', 's'), MKTAG('a', 'a', 'v', 'd'),
                                            MKTAG('e', 'n', 'c', 'a')};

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

[[noreturn]] void throwDrmError() {
  throw EngineError(ErrorCode::kDrmProtected, "The audio stream is encrypted");
}

}  // namespace

Container::Container(const SharedFile& file, ByteRange range) {
  if (range.getSize() == 0) {
    throw EngineError(ErrorCode::kFileEmpty, "The file has 0 bytes");
  }
  silenceFfmpegLog();

  // FFmpeg never sees the tags around a stream: a large cover would hide the format from the
  // probe, and a trailing tag would be decoded as part of a truncated last frame.
  audioRange_ = excludeLeadingTags(*file, range);
  const AVInputFormat& inputFormat = probeFormat(file);
  fileFormat_ = findFileFormat(inputFormat);
  if (isRawStream() || fileFormat_ == FileFormat::kFlac) {
    audioRange_ = excludeTrailingTags(*file, audioRange_);
  }
  openInput(file, inputFormat);
  selectAudioStream();
}

const char* Container::findTag(const char* key) const {
  const AVDictionaryEntry* entry = av_dict_get(context_->metadata, key, nullptr, 0);
  return entry != nullptr ? entry->value : nullptr;
}

bool Container::readPacket(AVPacket& packet) {
  while (true) {
    av_packet_unref(&packet);
    const int64_t startOffset = avio_tell(context_->pb);
    const int result = av_read_frame(context_.get(), &packet);
    input_->rethrowReadError();
    const bool hasSkippedDamage =
        result == AVERROR_INVALIDDATA && avio_tell(context_->pb) > startOffset;
    if (result < 0 && !hasSkippedDamage) {
      return false;
    }
    if (packet.stream_index == stream_->index && packet.size > 0) {
      if (av_packet_get_side_data(&packet, AV_PKT_DATA_ENCRYPTION_INFO, nullptr) != nullptr) {
        throwDrmError();
      }
      return true;
    }
  }
}

bool Container::seekStream(int64_t target, int flags) {
  const int result = av_seek_frame(context_.get(), stream_->index, target, flags);
  input_->rethrowReadError();
  return result >= 0;
}

const AVInputFormat& Container::probeFormat(const SharedFile& file) {
  FileInput input(file, audioRange_);
  const AVInputFormat* inputFormat = nullptr;
  const int score = av_probe_input_buffer2(input.getContext(), &inputFormat, "", nullptr, 0, 0);
  input.rethrowReadError();
  if (score < kMinProbeScore) {
    throw EngineError(ErrorCode::kUnsupportedFormat, "The content matches no audio format");
  }
  return *inputFormat;
}

void Container::openInput(const SharedFile& file, const AVInputFormat& inputFormat) {
  input_.emplace(file, audioRange_);
  // avformat_open_input frees the context when it fails.
  AVFormatContext* context = adoptFfmpegObject(avformat_alloc_context()).release();
  context->pb = input_->getContext();
  context->io_open = refuseNestedOpen;
  if (isRawStream()) {
    context->max_index_size = kRawStreamIndexBytes;
  }
  // The ADTS demuxer returns whole frames, and the parser's offsets drift after skipped bytes.
  if (fileFormat_ == FileFormat::kAac) {
    context->flags |= AVFMT_FLAG_NOPARSE | AVFMT_FLAG_NOFILLIN;
  }
  // avformat_find_stream_info is left out, since it would decode the cover.
  const int result = avformat_open_input(&context, "", &inputFormat, nullptr);
  context_.reset(context);
  input_->rethrowReadError();
  checkFfmpegResult(result, ErrorCode::kDecodeFailed, "avformat_open_input");
}

void Container::selectAudioStream() {
  for (AVStream* stream : std::span(context_->streams, context_->nb_streams)) {
    if (stream_ == nullptr && stream->codecpar->codec_type == AVMEDIA_TYPE_AUDIO) {
      stream_ = stream;
    } else {
      stream->discard = AVDISCARD_ALL;
    }
  }
  if (stream_ == nullptr) {
    throw EngineError(ErrorCode::kUnsupportedFormat, "The container has no audio stream");
  }
  const AVCodecParameters& parameters = *stream_->codecpar;
  if (std::count(std::begin(kProtectedCodecTags), std::end(kProtectedCodecTags),
                 parameters.codec_tag) > 0) {
    throwDrmError();
  }
  if (fileFormat_ == FileFormat::kOgg && parameters.codec_id == AV_CODEC_ID_OPUS) {
    fileFormat_ = FileFormat::kOpus;
  }
}

}  // namespace undertone
