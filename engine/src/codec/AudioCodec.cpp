#include "codec/AudioCodec.h"

namespace undertone {
namespace {

// Covers the MP3 bit reservoir at the lowest bitrate, and lets the state of Opus converge.
constexpr int kLossyPreRollMs = 600;

bool isSupportedCodec(AVCodecID codecId) {
  switch (codecId) {
    case AV_CODEC_ID_MP3:
    case AV_CODEC_ID_AAC:
    case AV_CODEC_ID_ALAC:
    case AV_CODEC_ID_FLAC:
    case AV_CODEC_ID_VORBIS:
    case AV_CODEC_ID_OPUS:
      return true;
    default:
      // FFmpeg numbers its PCM codecs consecutively, ahead of the ADPCM ones.
      return codecId >= AV_CODEC_ID_PCM_S16LE && codecId < AV_CODEC_ID_ADPCM_IMA_QT;
  }
}

}  // namespace

void checkAudioLimits(int channelCount, int sampleRate) {
  if (channelCount > kMaxChannelCount) {
    throw EngineError(ErrorCode::kTooManyChannels, "channelCount " + std::to_string(channelCount) +
                                                       " exceeds the limit of " +
                                                       std::to_string(kMaxChannelCount));
  }
  if (sampleRate > kMaxSampleRate) {
    throw EngineError(ErrorCode::kSampleRateTooHigh, "sampleRate " + std::to_string(sampleRate) +
                                                         " exceeds the limit of " +
                                                         std::to_string(kMaxSampleRate));
  }
}

AudioCodec::AudioCodec(const Demuxer& demuxer) : frame_(adoptFfmpegObject(av_frame_alloc())) {
  const AVCodecParameters* parameters = demuxer.getContainer().getStream().codecpar;
  const AVCodec* codec = avcodec_find_decoder(parameters->codec_id);
  if (codec == nullptr || !isSupportedCodec(codec->id)) {
    throw EngineError(ErrorCode::kUnsupportedFormat,
                      std::string("Unsupported codec: ") + avcodec_get_name(parameters->codec_id));
  }
  checkAudioLimits(parameters->ch_layout.nb_channels, parameters->sample_rate);

  context_ = adoptFfmpegObject(avcodec_alloc_context3(codec));
  checkFfmpegResult(avcodec_parameters_to_context(context_.get(), parameters),
                    ErrorCode::kDecodeFailed, "avcodec_parameters_to_context");
  context_->pkt_timebase = demuxer.getTimeBase();
  // A FLAC frame with a wrong checksum decodes to full-scale noise, so it is dropped.
  if (codec->id == AV_CODEC_ID_FLAC) {
    context_->err_recognition = AV_EF_CRCCHECK | AV_EF_EXPLODE;
  }
  checkFfmpegResult(avcodec_open2(context_.get(), codec, nullptr), ErrorCode::kDecodeFailed,
                    "avcodec_open2");
}

const AVFrame* AudioCodec::decodeFrame(Demuxer& demuxer) {
  bool isDraining = false;
  while (true) {
    const int result = avcodec_receive_frame(context_.get(), frame_.get());
    if (result == 0 && context_->sample_rate > 0) {
      correctFrameFields();
      return frame_.get();
    }
    if (result == AVERROR_EOF || isDraining) {
      return nullptr;
    }
    if (result != AVERROR(EAGAIN)) {
      continue;
    }
    const AVPacket* packet = demuxer.readPacket();
    isDraining = packet == nullptr;
    const bool isBeforeStart = packet != nullptr && startTimestamp_ &&
                               packet->pts != AV_NOPTS_VALUE && packet->duration > 0 &&
                               av_sat_add64(packet->pts, packet->duration) <= *startTimestamp_;
    if (!isBeforeStart) {
      startTimestamp_.reset();
      packetDuration_ = packet != nullptr ? packet->duration : 0;
      // An error means a damaged packet, which yields no frame.
      avcodec_send_packet(context_.get(), packet);
    }
  }
}

void AudioCodec::restartAt(int64_t startTimestamp) {
  avcodec_flush_buffers(context_.get());
  startTimestamp_ = startTimestamp;
}

int AudioCodec::getPreRollMs() const {
  return isLossless() ? 0 : kLossyPreRollMs;
}

std::optional<int> AudioCodec::getBitsPerSample() const {
  if (!isLossless()) {
    return std::nullopt;
  }
  return context_->bits_per_raw_sample > 0 ? context_->bits_per_raw_sample
                                           : av_get_bits_per_sample(context_->codec_id);
}

void AudioCodec::correctFrameFields() {
  // When the rate changes, the MP3 decoder labels the first frame with the previous one.
  frame_->sample_rate = context_->sample_rate;

  // Where a short Vorbis block follows a long one, the packet's timestamp is late by the samples
  // that its duration lacks.
  if (context_->codec_id == AV_CODEC_ID_VORBIS && frame_->pts != AV_NOPTS_VALUE &&
      packetDuration_ > 0 && frame_->nb_samples > packetDuration_) {
    frame_->pts = av_sat_sub64(frame_->pts, frame_->nb_samples - packetDuration_);
  }
}

bool AudioCodec::isLossless() const {
  return (avcodec_descriptor_get(context_->codec_id)->props & AV_CODEC_PROP_LOSSLESS) != 0;
}

}  // namespace undertone
