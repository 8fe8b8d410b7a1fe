#include "io/PartialOverwrite.h"

#include <algorithm>
#include <vector>

namespace undertone {
namespace {

constexpr size_t kBlockBytes = 256 * 1024;

// Bytes past the end of `file` are zero.
std::vector<uint8_t> readBlock(const File& file, int64_t offset) {
  std::vector<uint8_t> block(kBlockBytes);
  file.readAt(offset, block);
  return block;
}

}  // namespace

bool isPartialOverwrite(const File& file, const File& original, const File& replacement) {
  const int64_t sizeBytes = file.getSize();
  if (sizeBytes > std::max(original.getSize(), replacement.getSize())) {
    return false;
  }
  for (int64_t offset = 0; offset < sizeBytes; offset += kBlockBytes) {
    const std::vector<uint8_t> block = readBlock(file, offset);
    const std::vector<uint8_t> originalBlock = readBlock(original, offset);
    const std::vector<uint8_t> replacementBlock = readBlock(replacement, offset);
    for (size_t index = 0; index < kBlockBytes; ++index) {
      const uint8_t byte = block[index];
      if (byte != originalBlock[index] && byte != replacementBlock[index] && byte != 0) {
        return false;
      }
    }
  }
  return true;
}

}  // namespace undertone
