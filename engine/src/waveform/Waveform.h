#pragma once

#include <atomic>
#include <cstdint>
#include <functional>
#include <span>
#include <vector>

#include "io/File.h"

namespace undertone {

// Called on the thread that runs computeWaveform, with consecutive ranges of the result.
using WaveformListener = std::function<void(size_t startIndex, std::span<const uint8_t> peaks)>;

// Any thread. Returns one level from 0 to 255 per bucket. Throws kCancelled once `isCancelled` is
// set.
std::vector<uint8_t> computeWaveform(const SharedFile& file, double bucketDurationMs,
                                     const std::atomic<bool>& isCancelled,
                                     const WaveformListener& onProgress);

}  // namespace undertone
