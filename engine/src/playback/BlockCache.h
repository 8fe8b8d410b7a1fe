#pragma once

#include <atomic>
#include <cstddef>
#include <cstdint>
#include <span>
#include <vector>

#include "core/StereoFrame.h"

namespace undertone {

// Decoded blocks of one file, which a decoding thread stores and the audio thread reads at any
// position. Neither thread ever waits for the other.
class BlockCache {
 public:
  // A slot gets its memory on first use. Playback needs about 120; the rest are for a track whose
  // look-ahead is scattered over hundreds of skips.
  static constexpr std::size_t kMaxSlotCount = 2048;

  // Any thread.
  bool hasBlock(std::int64_t blockIndex) const { return findSlot(blockIndex) != nullptr; }

  // Audio thread. Copies from `offset` within the block; returns false when the block is missing.
  bool copyFrames(std::int64_t blockIndex, std::size_t offset, std::span<StereoFrame> output) const;

  // Decoding thread. Evicts none of `requiredBlockIndexes`.
  void storeBlock(std::int64_t blockIndex, std::span<const StereoFrame> frames,
                  const std::vector<std::int64_t>& requiredBlockIndexes);

 private:
  static constexpr std::int64_t kNoBlock = -1;

  struct Slot {
    std::atomic<std::int64_t> blockIndex = kNoBlock;
    // Set by the thread that accesses `frames`. The other one gives up instead of waiting.
    mutable std::atomic<bool> isClaimed = false;
    std::vector<StereoFrame> frames;
  };

  const Slot* findSlot(std::int64_t blockIndex) const;
  Slot& claimSlot(const std::vector<std::int64_t>& requiredBlockIndexes);

  std::vector<Slot> slots_ = std::vector<Slot>(kMaxSlotCount);
  std::atomic<std::size_t> usedSlotCount_ = 0;
  std::size_t evictionIndex_ = 0;
};

}  // namespace undertone
