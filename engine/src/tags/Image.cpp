#include "tags/Image.h"

#include <algorithm>
#include <string_view>

namespace undertone {
namespace {

constexpr int64_t kMaxImageBytes = 32 << 20;

// Bounds the memory that a small file can make the decoder allocate.
constexpr int64_t kMaxPixelCount = 8192 * 8192;

// FFmpeg's scale from 2 (best) to 31.
constexpr int kJpegQuantizer = 3;

struct ImageType {
  std::string_view signature;
  size_t signatureOffset;
  ImageFormat format;
  AVCodecID codecId;
};

constexpr ImageType kImageTypes[] = {
    {"\xFF\xD8\xFF", 0, ImageFormat::kJpeg, AV_CODEC_ID_MJPEG},
    {"\x89PNG", 0, ImageFormat::kPng, AV_CODEC_ID_PNG},
    {"WEBP", 8, ImageFormat::kWebp, AV_CODEC_ID_WEBP},
    {"BM", 0, ImageFormat::kBmp, AV_CODEC_ID_BMP},
    {"GIF8", 0, ImageFormat::kGif, AV_CODEC_ID_GIF},
};

int checkImageResult(int result, const char* operation) {
  return checkFfmpegResult(result, ErrorCode::kInvalidImage, operation);
}

void checkImageByteCount(int64_t byteCount) {
  if (byteCount > kMaxImageBytes) {
    throw EngineError(ErrorCode::kCoverTooLarge, "The image has " + std::to_string(byteCount) +
                                                     " bytes; the limit is " +
                                                     std::to_string(kMaxImageBytes));
  }
}

const ImageType& findImageType(std::span<const uint8_t> bytes) {
  const std::string_view content(reinterpret_cast<const char*>(bytes.data()), bytes.size());
  for (const ImageType& type : kImageTypes) {
    if (content.size() > type.signatureOffset &&
        content.substr(type.signatureOffset).starts_with(type.signature)) {
      return type;
    }
  }
  throw EngineError(ErrorCode::kInvalidImage, "The content is not JPEG, PNG, WebP, BMP or GIF");
}

FfmpegPointer<AVCodecContext> createCodecContext(const AVCodec* codec) {
  if (codec == nullptr) {
    throw EngineError(ErrorCode::kInvalidImage, "This FFmpeg build lacks the image codec");
  }
  auto context = adoptFfmpegObject(avcodec_alloc_context3(codec));
  context->max_pixels = kMaxPixelCount;
  return context;
}

// Opens `decoder` and gives it the whole image.
void sendImage(AVCodecContext& decoder, const AVPacket& packet) {
  checkImageResult(avcodec_open2(&decoder, nullptr, nullptr), "avcodec_open2");
  const int result = avcodec_send_packet(&decoder, &packet);
  // Damaged data gives AVERROR_INVALIDDATA, and dimensions over max_pixels give EINVAL.
  if (result == AVERROR(EINVAL)) {
    throw EngineError(ErrorCode::kCoverTooLarge,
                      "The image has more than " + std::to_string(kMaxPixelCount) + " pixels");
  }
  checkImageResult(result, "avcodec_send_packet");
}

ImageSize readJpegSize(const AVCodec* codec, const AVPacket& packet) {
  const auto decoder = createCodecContext(codec);
  decoder->skip_frame = AVDISCARD_ALL;
  sendImage(*decoder, packet);
  return {decoder->width, decoder->height};
}

}  // namespace

std::vector<uint8_t> readImageFile(const File& file) {
  const int64_t byteCount = file.getSize();
  checkImageByteCount(byteCount);
  std::vector<uint8_t> bytes(byteCount);
  bytes.resize(file.readAt(0, bytes));
  return bytes;
}

DecodedImage decodeImage(std::span<const uint8_t> bytes, int minSidePx) {
  checkImageByteCount(std::ssize(bytes));
  silenceFfmpegLog();
  const ImageType& type = findImageType(bytes);
  const auto packet = adoptFfmpegObject(av_packet_alloc());
  checkImageResult(av_new_packet(packet.get(), static_cast<int>(bytes.size())), "av_new_packet");
  std::copy(bytes.begin(), bytes.end(), packet->data);

  const AVCodec* codec = avcodec_find_decoder(type.codecId);
  const auto decoder = createCodecContext(codec);
  ImageSize size;
  if (type.format == ImageFormat::kJpeg) {
    size = readJpegSize(codec, *packet);
    while (decoder->lowres < codec->max_lowres &&
           (size.getLongerSide() >> (decoder->lowres + 1)) >= minSidePx) {
      ++decoder->lowres;
    }
  }
  sendImage(*decoder, *packet);
  avcodec_send_packet(decoder.get(), nullptr);
  auto pixels = adoptFfmpegObject(av_frame_alloc());
  checkImageResult(avcodec_receive_frame(decoder.get(), pixels.get()), "avcodec_receive_frame");
  if (decoder->lowres == 0) {
    size = {pixels->width, pixels->height};
  }
  return {type.format, size, std::move(pixels)};
}

FfmpegPointer<AVFrame> scaleImage(const AVFrame& pixels, int maxSidePx) {
  const int longerSide = std::max(pixels.width, pixels.height);
  const auto scaleSide = [&](int side) {
    return std::max<int>(av_rescale(side, std::min(longerSide, maxSidePx), longerSide), 1);
  };
  auto scaled = adoptFfmpegObject(av_frame_alloc());
  scaled->width = scaleSide(pixels.width);
  scaled->height = scaleSide(pixels.height);
  scaled->format = AV_PIX_FMT_YUVJ420P;
  scaled->color_range = AVCOL_RANGE_JPEG;
  checkImageResult(av_frame_get_buffer(scaled.get(), 0), "av_frame_get_buffer");

  const FfmpegPointer<SwsContext> scaler(sws_getContext(
      pixels.width, pixels.height, static_cast<AVPixelFormat>(pixels.format), scaled->width,
      scaled->height, AV_PIX_FMT_YUVJ420P, SWS_BICUBIC, nullptr, nullptr, nullptr));
  if (!scaler) {
    throw EngineError(ErrorCode::kInvalidImage, "sws_getContext rejected the image");
  }
  checkImageResult(sws_scale(scaler.get(), pixels.data, pixels.linesize, 0, pixels.height,
                             scaled->data, scaled->linesize),
                   "sws_scale");
  return scaled;
}

std::vector<uint8_t> encodeJpeg(AVFrame& scaledPixels) {
  const auto encoder = createCodecContext(avcodec_find_encoder(AV_CODEC_ID_MJPEG));
  encoder->width = scaledPixels.width;
  encoder->height = scaledPixels.height;
  encoder->pix_fmt = static_cast<AVPixelFormat>(scaledPixels.format);
  encoder->color_range = scaledPixels.color_range;
  encoder->time_base = {1, 1};
  encoder->flags |= AV_CODEC_FLAG_QSCALE;
  scaledPixels.quality = encoder->global_quality = kJpegQuantizer * FF_QP2LAMBDA;
  // Optimal Huffman tables take a second pass to save a few percent.
  av_opt_set(encoder->priv_data, "huffman", "default", 0);
  checkImageResult(avcodec_open2(encoder.get(), nullptr, nullptr), "avcodec_open2");
  checkImageResult(avcodec_send_frame(encoder.get(), &scaledPixels), "avcodec_send_frame");
  const auto packet = adoptFfmpegObject(av_packet_alloc());
  checkImageResult(avcodec_receive_packet(encoder.get(), packet.get()), "avcodec_receive_packet");
  return {packet->data, packet->data + packet->size};
}

}  // namespace undertone
