#pragma once

#include <cstdint>

#include "io/File.h"

namespace undertone {

// The half-open range [startOffset, endOffset) of a file's bytes.
struct ByteRange {
  int64_t startOffset = 0;
  int64_t endOffset = 0;

  int64_t getSize() const { return endOffset - startOffset; }
};

// Returns `range` without the ID3v2 tags at its start.
ByteRange excludeLeadingTags(const File& file, ByteRange range);

// Returns `range` without the APE and ID3v1 tags at its end.
ByteRange excludeTrailingTags(const File& file, ByteRange range);

}  // namespace undertone
