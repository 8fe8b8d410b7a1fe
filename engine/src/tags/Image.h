#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "codec/Ffmpeg.h"
#include "io/File.h"

// Each function may run on any thread, and throws kInvalidImage or kCoverTooLarge.
namespace undertone {

enum class ImageFormat { kJpeg, kPng, kWebp, kBmp, kGif };

struct ImageSize {
  int width = 0;
  int height = 0;

  int getLongerSide() const { return width > height ? width : height; }
};

struct DecodedImage {
  ImageFormat format;
  // Of the file; `pixels` may be smaller.
  ImageSize size;
  FfmpegPointer<AVFrame> pixels;
};

inline bool isImageError(const EngineError& error) {
  return error.getCode() == ErrorCode::kInvalidImage ||
         error.getCode() == ErrorCode::kCoverTooLarge;
}

std::vector<uint8_t> readImageFile(const File& file);

// May decode at a reduced size, which is quicker, but not with a longer side under `minSidePx`.
DecodedImage decodeImage(std::span<const uint8_t> bytes, int minSidePx);

// Returns a copy for encodeJpeg whose longer side is at most `maxSidePx`.
FfmpegPointer<AVFrame> scaleImage(const AVFrame& pixels, int maxSidePx);

std::vector<uint8_t> encodeJpeg(AVFrame& scaledPixels);

}  // namespace undertone
