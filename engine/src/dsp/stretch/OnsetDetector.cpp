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

void OnsetDetector::resetState(int blockSize) noexcept {
  blockSize_ = blockSize;
  nextBlockIndex_ = 0;
  onsetIndex_.reset();
  fullBandHistory_ = highBandHistory_ = {};
}

std::optional<int64_t> OnsetDetector::findOnset(SourceBuffer& source, int64_t startIndex,
                                                int64_t endIndex) noexcept {
  if (onsetIndex_ && *onsetIndex_ < startIndex) {
    onsetIndex_.reset();
  }
  // After a gap in the scan, the blocks before `startIndex` refill the histories.
  nextBlockIndex_ = std::max(nextBlockIndex_, startIndex - kHistoryBlockCount * blockSize_);
  while (!onsetIndex_ && nextBlockIndex_ <= endIndex) {
    if (scanBlock(source) && nextBlockIndex_ >= startIndex) {
      onsetIndex_ = nextBlockIndex_;
    }
    nextBlockIndex_ += blockSize_;
  }
  return onsetIndex_;
}

bool OnsetDetector::scanBlock(SourceBuffer& source) noexcept {
  source.copyFrames(nextBlockIndex_ - 1, std::span(frames_).first(blockSize_ + 1));
  Float4 fullBandEnergy{};
  Float4 highBandEnergy{};
  for (int index = 0; index < blockSize_; index += 2) {
    const Float4 samples = loadFloat4(&frames_[index + 1]);
    const Float4 differences = samples - loadFloat4(&frames_[index]);
    fullBandEnergy += samples * samples;
    highBandEnergy += differences * differences;
  }
  const bool isFullBandOnset = fullBandHistory_.pushEnergy(sumLanes(fullBandEnergy) / blockSize_);
  const bool isHighBandOnset = highBandHistory_.pushEnergy(sumLanes(highBandEnergy) / blockSize_);
  return isFullBandOnset || isHighBandOnset;
}

bool OnsetDetector::EnergyHistory::pushEnergy(float energy) noexcept {
  const float background =
      *std::max_element(energies_.begin(), energies_.end() - kAttackBlockCount);
  std::copy(energies_.begin() + 1, energies_.end(), energies_.begin());
  energies_.back() = energy;

  const bool wasRising = isRising_;
  isRising_ = energy > kOnsetEnergyRatio * background + kNoiseFloorEnergy;
  return isRising_ && !wasRising;
}

}  // namespace undertone
