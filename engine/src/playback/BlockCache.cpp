#include "playback/BlockCache.h"

#include <algorithm>

namespace undertone {
namespace {

// Keeps recently required blocks, which the audio thread plays until it has adopted an edit.
constexpr std::size_t kSpareSlotCount = 30;

}  // namespace

bool BlockCache::copyFrames(std::int64_t blockIndex, std::size_t offset,
                            std::span<StereoFrame> output) const {
  const Slot* slot = findSlot(blockIndex);
  if (slot == nullptr || slot->isClaimed.exchange(true)) {
    return false;
  }
  const bool isStillStored = slot->blockIndex == blockIndex;
  if (isStillStored) {
    std::copy_n(slot->frames.data() + offset, output.size(), output.begin());
  }
  slot->isClaimed = false;
  return isStillStored;
}

void BlockCache::storeBlock(std::int64_t blockIndex, std::span<const StereoFrame> frames,
                            const std::vector<std::int64_t>& requiredBlockIndexes) {
  Slot& slot = claimSlot(requiredBlockIndexes);
  slot.blockIndex = kNoBlock;
  slot.frames.assign(frames.begin(), frames.end());
  slot.isClaimed = false;
  slot.blockIndex = blockIndex;
}

const BlockCache::Slot* BlockCache::findSlot(std::int64_t blockIndex) const {
  for (const Slot& slot : std::span(slots_).first(usedSlotCount_)) {
    if (slot.blockIndex == blockIndex) {
      return &slot;
    }
  }
  return nullptr;
}

BlockCache::Slot& BlockCache::claimSlot(const std::vector<std::int64_t>& requiredBlockIndexes) {
  if (usedSlotCount_ < std::min(requiredBlockIndexes.size() + kSpareSlotCount, kMaxSlotCount)) {
    return slots_[usedSlotCount_++];
  }
  while (true) {
    Slot& slot = slots_[evictionIndex_];
    evictionIndex_ = (evictionIndex_ + 1) % usedSlotCount_;
    const bool isRequired = std::find(requiredBlockIndexes.begin(), requiredBlockIndexes.end(),
                                      slot.blockIndex.load()) != requiredBlockIndexes.end();
    if (!isRequired && !slot.isClaimed.exchange(true)) {
      return slot;
    }
  }
}

}  // namespace undertone
