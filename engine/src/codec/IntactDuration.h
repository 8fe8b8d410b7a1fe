#pragma once

#include "io/File.h"

namespace undertone {

// Decodes the whole file, and returns the duration of the packets that decode. Unlike Decoder, it
// substitutes no silence for damaged or missing ones. Any thread.
double measureIntactDurationMs(const SharedFile& file);

}  // namespace undertone
