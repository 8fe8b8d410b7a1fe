#include "dsp/stretch/OnsetDetector.h"

#include <algorithm>
#include <span>

#include "dsp/stretch/Float4.h"

namespace undertone {
namespace {

constexpr float kOnsetEnergyRatio = 2.5F;
// The most recent blocks are not compared with, since an attack can rise over several.
constexpr int kAttackBlockCount = 2;
// Per frame: -90 dBFS.
constexpr float kNoiseFloorEnergy = 1e-9F;

}  // namespace

void OnsetDetector::reset(int blockSize) noexcept {
  blockSize_ = blockSize;
  nextBlockIndex_ = 0;
  onsetIndex_.reset();
  energies_.fill(0);
  isRising_ = false;
}

std::optional<int64_t> OnsetDetector::findOnset(SourceBuffer& source, int64_t startIndex,
                                                int64_t endIndex) noexcept {
  if (onsetIndex_ && *onsetIndex_ < startIndex) {
    onsetIndex_.reset();
  }
  nextBlockIndex_ = std::max(nextBlockIndex_, startIndex);
  while (!onsetIndex_ && nextBlockIndex_ <= endIndex) {
    if (pushEnergy(measureBlockEnergy(source))) {
      onsetIndex_ = nextBlockIndex_;
    }
    nextBlockIndex_ += blockSize_;
  }
  return onsetIndex_;
}

float OnsetDetector::measureBlockEnergy(SourceBuffer& source) noexcept {
  source.copyFrames(nextBlockIndex_ - 1, std::span(frames_).first(blockSize_ + 1));
  Float4 energy{};
  for (int index = 0; index < blockSize_; index += 2) {
    const Float4 difference = loadFloat4(&frames_[index + 1]) - loadFloat4(&frames_[index]);
    energy += difference * difference;
  }
  return sumLanes(energy) / static_cast<float>(blockSize_);
}

bool OnsetDetector::pushEnergy(float energy) noexcept {
  const float background =
      *std::max_element(energies_.begin(), energies_.end() - kAttackBlockCount);
  std::copy(energies_.begin() + 1, energies_.end(), energies_.begin());
  energies_.back() = energy;

  const bool wasRising = isRising_;
  isRising_ = energy > kOnsetEnergyRatio * background + kNoiseFloorEnergy;
  return isRising_ && !wasRising;
}

}  // namespace undertone
