#include "dsp/stretch/GrainScheduler.h"

#include <algorithm>
#include <cmath>

namespace undertone {
namespace {

constexpr int kOnsetBlocksPerHop = 8;

// Grains stay contiguous until their center is this far past an onset. Stretching while the attack
// is still prominent in the analysis window would smear it into an echo.
constexpr double kAttackHops = 1.5;

// In frames. Covers the rounding of a grain's position and the resampler's move to a whole frame.
constexpr double kUnstretchedTolerance = 1.5;

// Bounds of a hop relative to the map's, while the grains return to the map.
constexpr double kMinCatchUpFactor = 0.5;
constexpr double kMaxCatchUpFactor = 1.5;

}  // namespace

GrainScheduler::GrainScheduler(int maxHopSize) : onsetDetector_(maxHopSize / kOnsetBlocksPerHop) {}

void GrainScheduler::resetState(int hopSize, int windowSize) noexcept {
  onsetDetector_.resetState(hopSize / kOnsetBlocksPerHop);
  hopSize_ = hopSize;
  windowSize_ = windowSize;
  outputCenter_ = sourceCenter_ = hopSize;
  onsetSearchIndex_ = 0;
  forcedGrainCount_ = 0;
}

Grain GrainScheduler::scheduleGrain(SourceBuffer& source, const TimeMap& timeMap) noexcept {
  outputCenter_ += hopSize_;
  const double mappedCenter =
      timeMap.sourcePosition + (outputCenter_ - timeMap.outputPosition) * timeMap.rate;
  const int64_t contiguousCenter = sourceCenter_ + hopSize_;

  Grain grain{.sourceCenter = contiguousCenter, .isUnstretched = true};
  if (timeMap.rate != 1 || std::abs(mappedCenter - contiguousCenter) > kUnstretchedTolerance) {
    grain = chooseGrain(source, mappedCenter, timeMap.rate);
  } else {
    // An attack that has been played must not delay the response to a new rate.
    onsetSearchIndex_ = std::max(onsetSearchIndex_, contiguousCenter);
  }
  grain.isContiguous = grain.sourceCenter == contiguousCenter;
  sourceCenter_ = grain.sourceCenter;
  forcedGrainCount_ = std::max(forcedGrainCount_ - 1, 0);
  return grain;
}

Grain GrainScheduler::chooseGrain(SourceBuffer& source, double mappedCenter, double rate) noexcept {
  const double mappedHop = rate * hopSize_;
  const int64_t contiguousCenter = sourceCenter_ + hopSize_;
  const int64_t freeCenter =
      sourceCenter_ +
      std::llround(std::clamp(mappedCenter - sourceCenter_, kMinCatchUpFactor * mappedHop,
                              kMaxCatchUpFactor * mappedHop));
  if (forcedGrainCount_ > 0) {
    onsetSearchIndex_ = std::max(onsetSearchIndex_, freeCenter);
    return {.sourceCenter = freeCenter};
  }
  const int64_t searchEndIndex = std::max(freeCenter, contiguousCenter) +
                                 std::max<int64_t>(std::llround(mappedHop), windowSize_ / 2);
  onsetSearchIndex_ =
      std::max(onsetSearchIndex_, sourceCenter_ - std::lround(kAttackHops * hopSize_));

  while (const auto onset = onsetDetector_.findOnset(source, onsetSearchIndex_, searchEndIndex)) {
    // Output frames from this grain's center to where the map puts the onset.
    const int64_t dueOffset = std::llround((*onset - mappedCenter) / rate);
    const bool hasBegun = *onset < contiguousCenter;
    if (hasBegun && std::abs(*onset - contiguousCenter - dueOffset) < hopSize_) {
      return {.sourceCenter = contiguousCenter, .hasOnset = true};
    }
    if (!hasBegun && dueOffset >= hopSize_) {
      // Not due within this grain, which must therefore end before it.
      const int64_t center = std::min(freeCenter, *onset - hopSize_);
      return {.sourceCenter = center, .hasOnset = *onset < center + windowSize_ / 2};
    }
    if (!hasBegun && dueOffset > -hopSize_ / 2) {
      return {.sourceCenter = *onset - std::max<int64_t>(dueOffset, 0), .hasOnset = true};
    }
    // Onsets are too dense to play them all at their original speed and stay on the map.
    onsetSearchIndex_ = *onset + 1;
  }
  return {.sourceCenter = freeCenter};
}

}  // namespace undertone
