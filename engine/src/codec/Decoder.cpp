#include "codec/Decoder.h"

#include <algorithm>

namespace undertone {

Decoder::Decoder(SharedFile file)
    : file_(std::move(file)),
      demuxer_(std::make_unique<Demuxer>(file_)),
      frame_(adoptFfmpegObject(av_frame_alloc())) {
  const AVStream& stream = demuxer_->getStream();
  const AVCodec* codec = avcodec_find_decoder(stream.codecpar->codec_id);
  codec_ = adoptFfmpegObject(avcodec_alloc_context3(codec));
  avcodec_parameters_to_context(codec_.get(), stream.codecpar);
  codec_->pkt_timebase = stream.time_base;
  checkFfmpegResult(avcodec_open2(codec_.get(), codec, nullptr), ErrorCode::kUnsupportedFormat,
                    "avcodec_open2");
  if (!decodeFrame()) {
    throw EngineError(ErrorCode::kDecodeFailed, "The file has no decodable audio frame");
  }
  properties_ = {demuxer_->getFileFormat(), frame_->sample_rate, frame_->ch_layout.nb_channels, {}};
  if (codec_->bits_per_raw_sample > 0) {
    properties_.bitsPerSample = codec_->bits_per_raw_sample;
  }
  originTimestamp_ = frame_->pts;
  converter_.emplace(frame_->sample_rate);
  converter_->convertFrame(*frame_, buffer_);
}

std::unique_ptr<Decoder> Decoder::createSibling() const {
  return std::make_unique<Decoder>(file_);
}

int64_t Decoder::measureFrameCount() {
  Decoder decoder(file_);
  int64_t frameCount = 0;
  do {
    frameCount += decoder.frame_->nb_samples;
  } while (decoder.decodeFrame());
  return frameCount;
}

size_t Decoder::readFrames(std::span<StereoFrame> output) {
  size_t totalCount = 0;
  while (totalCount < output.size() && (bufferOffset_ < buffer_.size() || fillBuffer())) {
    const size_t count = std::min(output.size() - totalCount, buffer_.size() - bufferOffset_);
    std::copy_n(buffer_.begin() + bufferOffset_, count, output.begin() + totalCount);
    bufferOffset_ += count;
    totalCount += count;
  }
  position_ += totalCount;
  return totalCount;
}

void Decoder::seekToFrame(int64_t frameIndex) {
  const AVRational timeBase = demuxer_->getStream().time_base;
  const AVRational framePeriod = {1, getSampleRate()};
  const int64_t startIndex = frameIndex - getSampleRate() / 5;
  if (startIndex <= 0 || !demuxer_->seekToTimestamp(
                             originTimestamp_ + av_rescale_q(startIndex, framePeriod, timeBase))) {
    demuxer_ = std::make_unique<Demuxer>(file_);
  }
  avcodec_flush_buffers(codec_.get());
  position_ = frameIndex;
  while (fillBuffer()) {
    const int64_t offset =
        frameIndex - av_rescale_q(frame_->pts - originTimestamp_, timeBase, framePeriod);
    if (offset < std::ssize(buffer_)) {
      bufferOffset_ = std::max<int64_t>(offset, 0);
      return;
    }
  }
}

bool Decoder::extendSeekIndex() {
  return false;
}

bool Decoder::decodeFrame() {
  while (true) {
    const int result = avcodec_receive_frame(codec_.get(), frame_.get());
    if (result == 0 || result == AVERROR_EOF) {
      return result == 0;
    }
    avcodec_send_packet(codec_.get(), demuxer_->readPacket());
  }
}

bool Decoder::fillBuffer() {
  buffer_.clear();
  bufferOffset_ = 0;
  if (!decodeFrame()) {
    return false;
  }
  converter_->convertFrame(*frame_, buffer_);
  return true;
}

}  // namespace undertone
