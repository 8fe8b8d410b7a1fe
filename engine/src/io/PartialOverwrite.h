#pragma once

#include "io/File.h"

namespace undertone {

// Returns whether `file` can be the result of interrupted copies of `original` and `replacement`
// over each other: each byte equals the byte at its offset in one of the two, or is zero, as a
// block is that was allocated but not written before a power loss. Any thread may call it.
bool isPartialOverwrite(const File& file, const File& original, const File& replacement);

}  // namespace undertone
