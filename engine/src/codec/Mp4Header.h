#pragma once

#include <optional>

#include "codec/AudioRange.h"

namespace undertone {

// Returns the duration in the media header of the MP4 file's first track, in the track's time base
// and before its edit list applies. FFmpeg does not expose it. Any thread.
std::optional<int64_t> readMp4MediaDuration(const File& file, ByteRange range);

}  // namespace undertone
