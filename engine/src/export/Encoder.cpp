#include "export/Encoder.h"

#include "export/Cancellation.h"

namespace undertone {
namespace {

// The longest block that the FLAC streamable subset allows at every sample rate.
constexpr int kLosslessPacketFrameCount = 4608;

int checkEncoderResult(int result, const char* operation) {
  return checkFfmpegResult(result, ErrorCode::kEncodeFailed, operation);
}

const char* getEncoderName(const OutputProperties& properties) {
  switch (properties.format) {
    case ExportFormat::kMp3:
      return "libmp3lame";
    case ExportFormat::kM4a:
      return "aac";
    case ExportFormat::kFlac:
      return "flac";
    case ExportFormat::kWav:
      break;
  }
  return properties.bitsPerSample == 16 ? "pcm_s16le" : "pcm_s24le";
}

AVSampleFormat getSampleFormat(const OutputProperties& properties) {
  if (!isLossless(properties.format)) {
    return AV_SAMPLE_FMT_FLTP;
  }
  return properties.bitsPerSample == 16 ? AV_SAMPLE_FMT_S16 : AV_SAMPLE_FMT_S32;
}

FfmpegPointer<AVCodecContext> openEncoder(const OutputProperties& properties) {
  silenceFfmpegLog();
  const char* name = getEncoderName(properties);
  const AVCodec* codec = avcodec_find_encoder_by_name(name);
  if (codec == nullptr) {
    throw EngineError(ErrorCode::kEncodeFailed, std::string("FFmpeg lacks the encoder ") + name);
  }
  auto context = adoptFfmpegObject(avcodec_alloc_context3(codec));
  av_channel_layout_default(&context->ch_layout, 2);
  context->sample_rate = properties.sampleRate;
  context->time_base = {1, properties.sampleRate};
  context->sample_fmt = getSampleFormat(properties);
  context->bits_per_raw_sample = properties.bitsPerSample;
  context->bit_rate = properties.bitrateKbps * 1000;
  context->flags |= AV_CODEC_FLAG_GLOBAL_HEADER;
  if (properties.format == ExportFormat::kFlac) {
    context->frame_size = kLosslessPacketFrameCount;
  }
  if (properties.format == ExportFormat::kM4a) {
    checkEncoderResult(av_opt_set(context->priv_data, "aac_coder", "fast", 0), "av_opt_set");
  }
  checkEncoderResult(avcodec_open2(context.get(), codec, nullptr), "avcodec_open2");
  return context;
}

void writePlanarSamples(std::span<const StereoFrame> frames, AVFrame& output) {
  auto* left = reinterpret_cast<float*>(output.data[0]);
  auto* right = reinterpret_cast<float*>(output.data[1]);
  for (size_t index = 0; index < frames.size(); ++index) {
    left[index] = frames[index].left;
    right[index] = frames[index].right;
  }
}

// FFmpeg expects 24-bit samples in the upper bits of 32.
template <typename Sample>
void writeIntegerSamples(std::span<const StereoFrame> frames, Quantizer& quantizer,
                         AVFrame& output) {
  constexpr int kShift = sizeof(Sample) == 4 ? 8 : 0;
  auto* samples = reinterpret_cast<Sample*>(output.data[0]);
  for (const StereoFrame& frame : frames) {
    *samples++ = static_cast<Sample>(quantizer.quantizeSample(frame.left) << kShift);
    *samples++ = static_cast<Sample>(quantizer.quantizeSample(frame.right) << kShift);
  }
}

}  // namespace

Encoder::Encoder(const OutputProperties& properties, int64_t firstFrameIndex)
    : context_(openEncoder(properties)),
      quantizer_(properties.bitsPerSample, properties.isDithered),
      nextFrameIndex_(firstFrameIndex) {}

void Encoder::encodeFrames(std::span<const StereoFrame> frames, PacketList& packets,
                           const std::atomic<bool>& isCancelled) {
  // A PCM encoder has no packet length of its own.
  const size_t packetFrameCount =
      context_->frame_size > 0 ? context_->frame_size : kLosslessPacketFrameCount;
  while (!frames.empty()) {
    throwIfCancelled(isCancelled);
    const size_t frameCount = std::min(frames.size(), packetFrameCount);
    sendFrame(createCodecFrame(frames.first(frameCount)).get(), packets);
    frames = frames.subspan(frameCount);
  }
}

FfmpegPointer<AVFrame> Encoder::createCodecFrame(std::span<const StereoFrame> frames) {
  auto output = adoptFfmpegObject(av_frame_alloc());
  av_channel_layout_default(&output->ch_layout, 2);
  output->format = context_->sample_fmt;
  output->sample_rate = context_->sample_rate;
  output->nb_samples = static_cast<int>(frames.size());
  output->pts = nextFrameIndex_;
  nextFrameIndex_ += output->nb_samples;
  checkEncoderResult(av_frame_get_buffer(output.get(), 0), "av_frame_get_buffer");

  if (context_->sample_fmt == AV_SAMPLE_FMT_S16) {
    writeIntegerSamples<int16_t>(frames, quantizer_, *output);
  } else if (context_->sample_fmt == AV_SAMPLE_FMT_S32) {
    writeIntegerSamples<int32_t>(frames, quantizer_, *output);
  } else {
    writePlanarSamples(frames, *output);
  }
  return output;
}

void Encoder::sendFrame(const AVFrame* frame, PacketList& packets) {
  checkEncoderResult(avcodec_send_frame(context_.get(), frame), "avcodec_send_frame");
  while (true) {
    auto packet = adoptFfmpegObject(av_packet_alloc());
    const int result = avcodec_receive_packet(context_.get(), packet.get());
    if (result == AVERROR(EAGAIN) || result == AVERROR_EOF) {
      return;
    }
    checkEncoderResult(result, "avcodec_receive_packet");
    packets.push_back(std::move(packet));
  }
}

}  // namespace undertone
