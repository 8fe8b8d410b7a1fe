#include "dsp/stretch/PhaseVocoder.h"

#include <algorithm>
#include <bit>
#include <utility>

namespace undertone {
namespace {

constexpr int kMinHopSize = 32;
constexpr int kMaxLookaheadHops = 20;
constexpr int kSourceBufferHops = 32;

// A grain's steps run this fraction of a hop apart, the last when its output is needed. Running
// them late keeps the response to a new rate short; running them apart keeps each callback cheap.
constexpr int kStepIntervalsPerHop = 16;

// 23 ms at 44.1 kHz, and between 16 and 31 ms at any rate from 1 kHz.
int getHopSize(int sampleRate) {
  return std::max(static_cast<int>(std::bit_floor(sampleRate / 32U)), kMinHopSize);
}

std::vector<GrainTransform> createTransforms(int maxHopSize) {
  std::vector<GrainTransform> transforms;
  for (int hopSize = kMinHopSize; hopSize <= maxHopSize; hopSize *= 2) {
    transforms.emplace_back(hopSize);
  }
  return transforms;
}

}  // namespace

PhaseVocoder::PhaseVocoder(int maxSampleRate)
    : transforms_(createTransforms(getHopSize(maxSampleRate))),
      transform_(&transforms_.back()),
      hopSize_(transform_->getHopSize()),
      source_(kSourceBufferHops * hopSize_),
      scheduler_(hopSize_),
      aligner_(transform_->getWindowSize()),
      windowFrames_(transform_->getWindowSize()),
      referenceSpectrum_(allocateComplexBuffer(transform_->getWindowSize())),
      currentSpectrum_(allocateComplexBuffer(transform_->getWindowSize())),
      outputSpectrum_(allocateComplexBuffer(transform_->getWindowSize())),
      playingGrain_(2 * hopSize_),
      nextGrain_(2 * hopSize_) {
  resetState(maxSampleRate);
}

void PhaseVocoder::resetState(int sampleRate) noexcept {
  hopSize_ = getHopSize(sampleRate);
  transform_ = &*std::find_if(transforms_.begin(), transforms_.end(), [&](const auto& transform) {
    return transform.getHopSize() == hopSize_;
  });
  source_.resetState(kSourceBufferHops * hopSize_);
  scheduler_.resetState(hopSize_, transform_->getWindowSize());
  grain_ = {.sourceCenter = hopSize_};
  isRotated_ = false;
  nextStep_ = kSchedule;
  readOffset_ = 0;
  hasStarted_ = false;
}

int PhaseVocoder::getMaxLookahead() const noexcept {
  return kMaxLookaheadHops * hopSize_;
}

void PhaseVocoder::renderFrames(std::span<StereoFrame> destination) noexcept {
  if (!std::exchange(hasStarted_, true)) {
    source_.copyFrames(0, std::span(playingGrain_).first(2 * hopSize_));
  }
  for (auto remaining = destination; !remaining.empty();) {
    const int frameCount = std::min<int>(remaining.size(), hopSize_ - readOffset_);
    std::copy_n(&playingGrain_[readOffset_], frameCount, remaining.begin());
    remaining = remaining.subspan(frameCount);
    readOffset_ += frameCount;

    const int stepInterval = hopSize_ / kStepIntervalsPerHop;
    const int pendingStepCount = (hopSize_ - readOffset_ + stepInterval - 1) / stepInterval;
    while (nextStep_ < kStepCount - pendingStepCount) {
      runStep(static_cast<Step>(nextStep_++));
    }
    if (readOffset_ == hopSize_) {
      startHop();
    }
  }
}

void PhaseVocoder::runStep(Step step) noexcept {
  const std::span outputSpectrum(outputSpectrum_.get(), transform_->getWindowSize());
  const std::span grainFrames = std::span(nextGrain_).first(2 * hopSize_);
  switch (step) {
    case kSchedule: {
      const Grain previous = std::exchange(grain_, scheduler_.scheduleGrain(source_, timeMap_));
      if (!isRotated_ && !grain_.isContiguous) {
        analyzeSource(previous.sourceCenter, outputSpectrum_);
        isRotated_ = true;
      }
      break;
    }
    case kAnalyzeReference:
      if (grain_.isContiguous) {
        std::swap(referenceSpectrum_, currentSpectrum_);
      } else {
        analyzeSource(grain_.sourceCenter - hopSize_, referenceSpectrum_);
      }
      break;
    case kAnalyzeCurrent:
      if (isRotated_) {
        analyzeSource(grain_.sourceCenter, currentSpectrum_);
      }
      break;
    case kAlign:
      if (isRotated_) {
        isRotated_ = aligner_.alignSpectrum(grain_, currentSpectrum_.get(),
                                            referenceSpectrum_.get(), outputSpectrum);
      }
      break;
    case kSynthesize:
      if (isRotated_) {
        transform_->synthesizeFrames(outputSpectrum.data(), grainFrames);
      } else {
        source_.copyFrames(grain_.sourceCenter - hopSize_, grainFrames);
      }
  }
}

void PhaseVocoder::analyzeSource(int64_t center, const ComplexBuffer& spectrum) noexcept {
  const std::span frames = std::span(windowFrames_).first(transform_->getWindowSize());
  source_.copyFrames(center - std::ssize(frames) / 2, frames);
  transform_->analyzeFrames(frames, spectrum.get());
}

void PhaseVocoder::startHop() noexcept {
  const std::span<const float> weights = transform_->getCrossfadeWeights();
  const StereoFrame* outgoing = &playingGrain_[hopSize_];
  for (size_t index = 0; index < weights.size(); ++index) {
    // In this form, two equal frames give that frame exactly.
    nextGrain_[index] = outgoing[index] + (nextGrain_[index] - outgoing[index]) * weights[index];
  }
  std::swap(playingGrain_, nextGrain_);
  readOffset_ = 0;
  nextStep_ = kSchedule;
}

}  // namespace undertone
