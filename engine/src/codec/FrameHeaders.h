#pragma once

#include <cstdint>
#include <optional>
#include <span>

#include "codec/AudioRange.h"

// MP3 and ADTS are raw streams: sequences of frames with no timestamps and no index.
namespace undertone {

// Ticks per second of a raw stream's timestamps; a multiple of every MP3 and AAC sample rate.
constexpr int kRawStreamTickRate = 28'224'000;

// Returns the duration in ticks of the MPEG audio or ADTS frame that `bytes` starts with.
std::optional<int64_t> parseFrameDuration(std::span<const uint8_t> bytes);

// The gapless information in the first frame of an MP3 file, in ticks.
struct LameHeader {
  // Includes the decoder's own delay.
  int64_t delay = 0;
  // Without the delay and the padding.
  int64_t duration = 0;
  int64_t streamSizeBytes = 0;
};

std::optional<LameHeader> readLameHeader(const File& file, ByteRange audioRange);

}  // namespace undertone
