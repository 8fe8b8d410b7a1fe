#include "tags/CoverStore.h"

#include <unistd.h>

#include <cerrno>
#include <cstdio>
#include <cstdlib>
#include <filesystem>

#include "codec/Checksums.h"
#include "tags/Image.h"

namespace undertone {
namespace {

namespace fs = std::filesystem;

constexpr int kLargeSidePx = 1024;
constexpr int kSmallSidePx = 192;

// A larger JPEG file is encoded again even if its dimensions fit.
constexpr size_t kMaxUnchangedBytes = 512 * 1024;

// Covers are not flushed to storage, so a power loss can leave an empty file.
bool hasContent(const fs::path& path) {
  std::error_code error;
  const auto sizeBytes = fs::file_size(path, error);
  return !error && sizeBytes > 0;
}

// Concurrent writers of one path write the same bytes, so either rename may win.
void writeFileAtomically(const fs::path& path, std::span<const uint8_t> bytes) {
  std::string temporaryPath = path.string() + ".XXXXXX";
  const int descriptor = mkstemp(temporaryPath.data());
  if (descriptor < 0) {
    throwSystemError(errno, "mkstemp " + temporaryPath);
  }
  try {
    File(descriptor).writeAt(0, bytes);
    if (std::rename(temporaryPath.c_str(), path.c_str()) != 0) {
      throwSystemError(errno, "rename " + temporaryPath);
    }
  } catch (...) {
    unlink(temporaryPath.c_str());
    throw;
  }
}

void createDirectory(const fs::path& path) {
  std::error_code error;
  fs::create_directories(path, error);
  if (error) {
    throwSystemError(error.value(), "mkdir " + path.string());
  }
}

}  // namespace

std::string storeCover(std::span<const uint8_t> imageBytes, const std::string& coverDirectory) {
  const std::string hash = getBytesChecksum(imageBytes);
  const fs::path largePath = fs::path(coverDirectory) / (hash + ".jpg");
  const fs::path smallPath = fs::path(coverDirectory) / (hash + "-small.jpg");
  if (hasContent(largePath) && hasContent(smallPath)) {
    return largePath.filename();
  }

  const DecodedImage image = decodeImage(imageBytes, kLargeSidePx);
  createDirectory(coverDirectory);
  if (image.format == ImageFormat::kJpeg && image.size.getLongerSide() <= kLargeSidePx &&
      imageBytes.size() <= kMaxUnchangedBytes) {
    writeFileAtomically(largePath, imageBytes);
    writeFileAtomically(smallPath, encodeJpeg(*scaleImage(*image.pixels, kSmallSidePx)));
  } else {
    const auto largePixels = scaleImage(*image.pixels, kLargeSidePx);
    writeFileAtomically(largePath, encodeJpeg(*largePixels));
    writeFileAtomically(smallPath, encodeJpeg(*scaleImage(*largePixels, kSmallSidePx)));
  }
  return largePath.filename();
}

std::string storeCover(const File& imageFile, const std::string& coverDirectory) {
  return storeCover(readImageFile(imageFile), coverDirectory);
}

}  // namespace undertone
