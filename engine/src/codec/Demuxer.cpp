#include "codec/Demuxer.h"

extern "C" {
#include <libavutil/intreadwrite.h>
}

#include <algorithm>
#include <array>
#include <cinttypes>
#include <cstdio>

#include "codec/FrameHeaders.h"
#include "codec/Mp4Header.h"

namespace undertone {
namespace {

// An MP3 file that exceeds its declared size by more than this has further audio appended.
constexpr int64_t kMaxMp3SurplusBytes = 1024;

constexpr size_t kMaxMp3FrameBytes = 1441;
constexpr int64_t kMaxAacPaddingSamples = 4096;

// After a seek in Ogg, FFmpeg's timestamps and end trimming are wrong until it has read a page's
// granule position. The first packet may span two pages, and encoders write about one a second.
constexpr int kInexactOggPageCount = 2;
constexpr int64_t kInexactOggDurationMs = 2200;

// An interrupted download can leave a file of the full size whose remainder is zeros.
bool endsInZeros(const File& file, ByteRange range) {
  std::array<uint8_t, kMaxMp3FrameBytes> tail = {};
  file.readAt(std::max<int64_t>(range.endOffset - std::ssize(tail), range.startOffset), tail);
  return std::all_of(tail.begin(), tail.end(), [](uint8_t byte) { return byte == 0; });
}

// The codec discards as many samples from the packet's end as its side data states.
void reduceEndPadding(AVPacket& packet, int64_t sampleCount) {
  if (uint8_t* sideData = av_packet_get_side_data(&packet, AV_PKT_DATA_SKIP_SAMPLES, nullptr)) {
    uint8_t* paddingField = sideData + 4;
    AV_WL32(paddingField, std::max<int64_t>(AV_RL32(paddingField) - sampleCount, 0));
  }
}

}  // namespace

Demuxer::Demuxer(const SharedFile& file, ByteRange range)
    : container_(file, range), packet_(adoptFfmpegObject(av_packet_alloc())) {
  const AVStream& stream = container_.getStream();
  if (container_.isRawStream()) {
    readMp3Duration(*file);
  } else if (stream.duration > 0) {
    declaredDuration_ = stream.duration;
    if (stream.codecpar->codec_id == AV_CODEC_ID_AAC) {
      refineEditListDuration(*file);
      readAacDuration();
    }
  }
}

AVRational Demuxer::getTimeBase() const {
  return container_.isRawStream() ? AVRational{1, kRawStreamTickRate}
                                  : container_.getStream().time_base;
}

const AVPacket* Demuxer::readPacket() {
  if (!container_.readPacket(*packet_)) {
    return nullptr;
  }
  if (container_.isRawStream()) {
    assignRawTimestamp();
  } else if (container_.getStream().codecpar->codec_id == AV_CODEC_ID_VORBIS) {
    correctVorbisPadding();
  } else if (hasPadding_) {
    // FFmpeg 9 would trim to the rounded edit list; the caller trims to the declared duration.
    reduceEndPadding(*packet_, kMaxAacPaddingSamples);
  }
  return packet_.get();
}

bool Demuxer::seekToPoint(SeekPoint point) {
  nextRawTimestamp_ = point.timestamp;
  return container_.seekStream(point.byteOffset, AVSEEK_FLAG_BYTE);
}

bool Demuxer::seekToTimestamp(int64_t timestamp) {
  const FileFormat fileFormat = container_.getFileFormat();
  if (fileFormat != FileFormat::kOgg && fileFormat != FileFormat::kOpus) {
    return container_.seekStream(timestamp, AVSEEK_FLAG_BACKWARD);
  }
  const int64_t margin = av_rescale_q(kInexactOggDurationMs, kMillisecond, getTimeBase());
  return timestamp > margin && container_.seekStream(timestamp - margin, AVSEEK_FLAG_BACKWARD) &&
         skipOggPages(kInexactOggPageCount);
}

bool Demuxer::seekToMiddle() {
  if (container_.isRawStream()) {
    return seekToPoint({.byteOffset = container_.getAudioRange().getSize() / 2});
  }
  return declaredDuration_ && seekToTimestamp(*declaredDuration_ / 2);
}

void Demuxer::readMp3Duration(const File& file) {
  const ByteRange audioRange = container_.getAudioRange();
  const auto header = readLameHeader(file, audioRange);
  if (!header) {
    return;
  }
  nextRawTimestamp_ = -header->delay;
  const int64_t surplusBytes = audioRange.getSize() - header->streamSizeBytes;
  if (surplusBytes <= kMaxMp3SurplusBytes) {
    declaredDuration_ = header->duration;
    hasPadding_ = true;
    isDurationVerified_ = surplusBytes >= 0 && !endsInZeros(file, audioRange);
  }
}

// FFmpeg's muxer rounds the edit list to milliseconds, which would leave a click between two
// tracks.
void Demuxer::refineEditListDuration(const File& file) {
  const auto mediaDuration = readMp4MediaDuration(file, container_.getAudioRange());
  const AVIndexEntry* firstPacket = avformat_index_get_entry(&container_.getStream(), 0);
  if (!mediaDuration || firstPacket == nullptr) {
    return;
  }
  // The encoder delay has negative timestamps.
  const int64_t duration = av_sat_add64(*mediaDuration, firstPacket->timestamp);
  const int64_t maxRoundingError = av_rescale_q(1, kMillisecond, getTimeBase());
  if (duration >= *declaredDuration_ - maxRoundingError &&
      duration <= av_sat_add64(*declaredDuration_, maxRoundingError)) {
    declaredDuration_ = duration;
  }
}

// The stream's duration comes from the edit list. iTunes writes the length in a tag instead.
void Demuxer::readAacDuration() {
  int64_t duration = *declaredDuration_;
  int64_t delay = 0;
  if (const char* gaplessTag = container_.findTag("iTunSMPB")) {
    uint32_t tagDelay = 0;
    uint32_t tagDuration = 0;
    if (std::sscanf(gaplessTag, "%*8x %8" SCNx32 " %*8x %16" SCNx32, &tagDelay, &tagDuration) ==
        2) {
      delay = tagDelay;
      duration = tagDuration;
    }
  }
  AVStream* stream = &container_.getStream();
  const AVIndexEntry* lastPacket =
      avformat_index_get_entry(stream, avformat_index_get_entries_count(stream) - 1);
  // A duration that would cut off more than padding is wrong.
  if (lastPacket != nullptr && duration > 0 &&
      duration >= lastPacket->timestamp - delay - kMaxAacPaddingSamples) {
    declaredDuration_ = duration;
    hasPadding_ = true;
  }
}

// FFmpeg's own timestamps and gapless trimming do not survive a seek by byte offset.
void Demuxer::assignRawTimestamp() {
  // A packet that starts with damaged bytes still stands for one frame.
  rawFrameDuration_ =
      parseFrameDuration(std::span(packet_->data, packet_->size)).value_or(rawFrameDuration_);
  packet_->pts = packet_->dts = nextRawTimestamp_;
  packet_->duration = rawFrameDuration_;
  nextRawTimestamp_ += rawFrameDuration_;
  av_packet_free_side_data(packet_.get());
}

// The first packet decodes to no samples, so its timestamp should be negative. In a stream of one
// page FFmpeg gives it 0, and then counts its duration as padding at the end.
void Demuxer::correctVorbisPadding() {
  if (!surplusVorbisPadding_) {
    surplusVorbisPadding_ = packet_->pts == 0 ? packet_->duration : 0;
  }
  reduceEndPadding(*packet_, *surplusVorbisPadding_);
}

// A packet's `pos` is the offset of the page on which it starts.
bool Demuxer::skipOggPages(int pageCount) {
  std::optional<int64_t> pageOffset;
  while (pageCount > 0 && readPacket() != nullptr) {
    if (pageOffset && *pageOffset != packet_->pos) {
      --pageCount;
    }
    pageOffset = packet_->pos;
  }
  return pageCount == 0;
}

}  // namespace undertone
