#pragma once

#include <vector>

#include "codec/AudioRange.h"

namespace undertone {

// Returns the byte range of each link of a chained Ogg file (RFC 3533 section 4), or one range
// that covers any other file. Any thread.
std::vector<ByteRange> splitOggChain(const File& file);

}  // namespace undertone
