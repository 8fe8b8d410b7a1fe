#include "codec/AudioRange.h"

extern "C" {
#include <libavutil/intreadwrite.h>
}

#include <algorithm>
#include <array>
#include <string_view>

namespace undertone {
namespace {

constexpr int kId3v2HeaderBytes = 10;
constexpr uint8_t kId3v2FooterFlag = 0x10;
constexpr int kId3v1Bytes = 128;
constexpr int kApeFooterBytes = 32;
constexpr uint32_t kApeHeaderFlag = 0x80000000;

// Fills `block` from `offset`, and returns whether it lies in `range` and starts with `signature`.
bool readTagBlock(const File& file, ByteRange range, int64_t offset, std::string_view signature,
                  std::span<uint8_t> block) {
  return offset >= range.startOffset && file.readAt(offset, block) == block.size() &&
         std::equal(signature.begin(), signature.end(), block.begin());
}

}  // namespace

ByteRange excludeLeadingTags(const File& file, ByteRange range) {
  std::array<uint8_t, kId3v2HeaderBytes> header;
  while (readTagBlock(file, range, range.startOffset, "ID3", header)) {
    int64_t bodyBytes = 0;
    for (const uint8_t sizeByte : std::span(header).last(4)) {
      bodyBytes = (bodyBytes << 7) | (sizeByte & 0x7F);
    }
    const int footerBytes = (header[5] & kId3v2FooterFlag) != 0 ? kId3v2HeaderBytes : 0;
    range.startOffset += std::min(kId3v2HeaderBytes + bodyBytes + footerBytes, range.getSize());
  }
  return range;
}

ByteRange excludeTrailingTags(const File& file, ByteRange range) {
  std::array<uint8_t, kId3v1Bytes> id3v1Tag;
  if (readTagBlock(file, range, range.endOffset - kId3v1Bytes, "TAG", id3v1Tag)) {
    range.endOffset -= kId3v1Bytes;
  }
  std::array<uint8_t, kApeFooterBytes> footer;
  if (readTagBlock(file, range, range.endOffset - kApeFooterBytes, "APETAGEX", footer)) {
    const int64_t headerBytes = (AV_RL32(&footer[20]) & kApeHeaderFlag) != 0 ? kApeFooterBytes : 0;
    const int64_t tagBytes = headerBytes + AV_RL32(&footer[12]);
    if (tagBytes < range.getSize()) {
      range.endOffset -= tagBytes;
    }
  }
  return range;
}

}  // namespace undertone
