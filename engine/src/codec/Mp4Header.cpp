#include "codec/Mp4Header.h"

extern "C" {
#include <libavutil/intreadwrite.h>
}

#include <algorithm>
#include <array>
#include <string_view>

namespace undertone {
namespace {

constexpr int64_t kBoxHeaderBytes = 8;

// Returns the content of the first box of `type` in `range`. A 64-bit size ends the search.
std::optional<ByteRange> findBox(const File& file, ByteRange range, std::string_view type) {
  std::array<uint8_t, kBoxHeaderBytes> header;
  int64_t offset = range.startOffset;
  while (offset < range.endOffset && file.readAt(offset, header) == header.size()) {
    const int64_t boxBytes = AV_RB32(header.data());
    if (boxBytes < kBoxHeaderBytes) {
      break;
    }
    if (std::equal(type.begin(), type.end(), header.begin() + 4)) {
      return ByteRange{offset + kBoxHeaderBytes, offset + boxBytes};
    }
    offset += boxBytes;
  }
  return std::nullopt;
}

}  // namespace

// ISO/IEC 14496-12 section 8.4.2.
std::optional<int64_t> readMp4MediaDuration(const File& file, ByteRange range) {
  for (const std::string_view type : {"moov", "trak", "mdia", "mdhd"}) {
    const auto box = findBox(file, range, type);
    if (!box) {
      return std::nullopt;
    }
    range = *box;
  }
  std::array<uint8_t, 32> header = {};
  file.readAt(range.startOffset, header);
  const bool hasLongFields = header[0] == 1;
  return hasLongFields ? AV_RB64(&header[24]) : AV_RB32(&header[16]);
}

}  // namespace undertone
