#pragma once

#include <atomic>
#include <functional>
#include <span>

#include "core/StereoFrame.h"
#include "export/ExportFormat.h"
#include "io/File.h"

namespace undertone {

// Fills its argument and returns the frame count, which is less than the size only at the end.
using FrameReader = std::function<size_t(std::span<StereoFrame>)>;

// Both functions encode all that `readFrames` supplies into the empty `output`, in bounded memory.
// They call `readFrames` on the calling thread while other threads encode, and throw EngineError.

// Uses one encoder, for any format.
void encodeSerially(const FrameReader& readFrames, const OutputProperties& properties,
                    const File& output, const std::atomic<bool>& isCancelled);

// Runs several MP3 encoders on overlapping chunks, at the quality of a single encoder.
void encodeMp3InParallel(const FrameReader& readFrames, const OutputProperties& properties,
                         const File& output, const std::atomic<bool>& isCancelled);

}  // namespace undertone
