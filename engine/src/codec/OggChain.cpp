#include "codec/OggChain.h"

extern "C" {
#include <libavutil/intreadwrite.h>
}

#include <algorithm>
#include <array>
#include <numeric>
#include <optional>
#include <string_view>

namespace undertone {
namespace {

constexpr std::string_view kCapturePattern("OggS\0", 5);
constexpr size_t kFixedHeaderBytes = 27;
constexpr size_t kMaxHeaderBytes = kFixedHeaderBytes + 255;
constexpr int64_t kMaxPageBytes = kMaxHeaderBytes + 255 * 255;
constexpr uint8_t kStreamStartFlag = 0x02;

struct OggPage {
  bool isStreamStart;
  uint32_t serialNumber;
  int64_t sizeBytes;
};

// RFC 3533 section 6.
std::optional<OggPage> readPageHeader(const File& file, int64_t offset) {
  std::array<uint8_t, kMaxHeaderBytes> header = {};
  if (file.readAt(offset, header) < kFixedHeaderBytes ||
      !std::equal(kCapturePattern.begin(), kCapturePattern.end(), header.begin())) {
    return std::nullopt;
  }
  const auto segmentSizes = std::span(header).subspan(kFixedHeaderBytes, header[26]);
  const int64_t headerBytes = kFixedHeaderBytes + segmentSizes.size();
  return OggPage{(header[5] & kStreamStartFlag) != 0, AV_RL32(&header[14]),
                 std::accumulate(segmentSizes.begin(), segmentSizes.end(), headerBytes)};
}

std::optional<OggPage> readLastPageHeader(const File& file, int64_t fileSize) {
  std::vector<uint8_t> tail(std::min(fileSize, kMaxPageBytes));
  const int64_t tailOffset = fileSize - std::ssize(tail);
  file.readAt(tailOffset, tail);
  const auto page =
      std::find_end(tail.begin(), tail.end(), kCapturePattern.begin(), kCapturePattern.end());
  return readPageHeader(file, tailOffset + (page - tail.begin()));
}

}  // namespace

std::vector<ByteRange> splitOggChain(const File& file) {
  const int64_t fileSize = file.getSize();
  std::vector<ByteRange> ranges = {{0, fileSize}};
  const auto firstPage = readPageHeader(file, 0);
  if (!firstPage) {
    return ranges;
  }
  // Each link has its own serial number, so a file of one stream needs no scan.
  const auto lastPage = readLastPageHeader(file, fileSize);
  if (lastPage && lastPage->serialNumber == firstPage->serialNumber) {
    return ranges;
  }

  // A link opens with the first pages of all of its multiplexed streams.
  bool isAtLinkStart = true;
  int64_t offset = 0;
  while (const auto page = readPageHeader(file, offset)) {
    if (page->isStreamStart && !isAtLinkStart) {
      ranges.back().endOffset = offset;
      ranges.push_back({offset, fileSize});
    }
    isAtLinkStart = page->isStreamStart;
    offset += page->sizeBytes;
  }
  return ranges;
}

}  // namespace undertone
