#pragma once

#include <array>
#include <cstdint>
#include <optional>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/stretch/SourceBuffer.h"

namespace undertone {

// Finds attacks, one at a time, as jumps in the energy of blocks of about 3 ms: over all
// frequencies, for a kick drum under cymbals, and at high frequencies, for a cymbal over a bass.
// Only the constructor allocates. Not thread-safe.
class OnsetDetector {
 public:
  explicit OnsetDetector(int maxBlockSize) : frames_(maxBlockSize + 1) {}

  // `blockSize` is even, and at most the constructor's.
  void resetState(int blockSize) noexcept;

  // Returns the first onset from `startIndex` on, scanning no block that starts after `endIndex`.
  // The attack begins within one block after it. `startIndex` never decreases between calls.
  std::optional<int64_t> findOnset(SourceBuffer& source, int64_t startIndex,
                                   int64_t endIndex) noexcept;

 private:
  // Longer than the period of the lowest note, whose pulses are not onsets.
  static constexpr int kHistoryBlockCount = 14;

  class EnergyHistory {
   public:
    // Records the next block's energy and returns whether an attack begins in that block.
    bool pushEnergy(float energy) noexcept;

   private:
    // Oldest first.
    std::array<float, kHistoryBlockCount> energies_{};
    bool isRising_ = false;
  };

  // Returns whether an attack begins in the block at `nextBlockIndex_`.
  bool scanBlock(SourceBuffer& source) noexcept;

  std::vector<StereoFrame> frames_;
  int blockSize_ = 0;
  int64_t nextBlockIndex_ = 0;
  std::optional<int64_t> onsetIndex_;
  EnergyHistory fullBandHistory_;
  EnergyHistory highBandHistory_;
};

}  // namespace undertone
