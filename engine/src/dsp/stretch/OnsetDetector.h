#pragma once

#include <array>
#include <cstdint>
#include <optional>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/stretch/SourceBuffer.h"

namespace undertone {

// Finds attacks, one at a time, as jumps in the high-frequency energy of blocks of about 3 ms.
// Only the constructor allocates. Not thread-safe.
class OnsetDetector {
 public:
  explicit OnsetDetector(int maxBlockSize) : frames_(maxBlockSize + 1) {}

  // `blockSize` is even, and at most the constructor's.
  void reset(int blockSize) noexcept;

  // Returns the first onset from `startIndex` on, scanning no block that starts after `endIndex`.
  // The attack begins within one block after it. `startIndex` never decreases between calls.
  std::optional<int64_t> findOnset(SourceBuffer& source, int64_t startIndex,
                                   int64_t endIndex) noexcept;

 private:
  float measureBlockEnergy(SourceBuffer& source) noexcept;
  // Records the next block's energy and returns whether an attack begins in that block.
  bool pushEnergy(float energy) noexcept;

  std::vector<StereoFrame> frames_;
  int blockSize_ = 0;
  int64_t nextBlockIndex_ = 0;
  std::optional<int64_t> onsetIndex_;
  // Oldest first. Longer than the period of the lowest note, whose pulses are not onsets.
  std::array<float, 14> energies_{};
  bool isRising_ = false;
};

}  // namespace undertone
