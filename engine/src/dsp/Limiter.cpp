#include "dsp/Limiter.h"

#include <numeric>

#include "dsp/Gain.h"

namespace undertone {
namespace {

constexpr double kAttackMs = 2.5;
// Half a period at 20 Hz: the gain does not follow the waveform of a bass note.
constexpr double kHoldMs = 25;
constexpr double kReleaseMs = 120;
// The release aims slightly above 1, so that it arrives at exactly 1.
constexpr float kReleaseTargetGain = 1.01f;
// Covers the peaks that fall between the detector's oversampled values.
constexpr double kDetectorToleranceDecibels = 0.2;
constexpr int kMarginFrameCount = TruePeakDetector::kMarginFrameCount;

int getBlockCount(double durationMs, int sampleRate) {
  return static_cast<int>(std::ceil(durationMs / 1000 * sampleRate / kDspBlockFrameCount));
}

template <typename Value>
void appendToWindow(std::vector<Value>& window, std::span<const Value> values) {
  const auto end = std::copy(window.begin() + values.size(), window.end(), window.begin());
  std::copy(values.begin(), values.end(), end);
}

}  // namespace

Limiter::Limiter(int sampleRate, double ceilingDecibels)
    : attackBlockCount_(getBlockCount(kAttackMs, sampleRate)),
      releaseCoefficient_(1.0f / static_cast<float>(getBlockCount(kReleaseMs, sampleRate))),
      peakThreshold_(convertDecibelsToGain(ceilingDecibels - kDetectorToleranceDecibels)),
      delayedFrames_(getLatencyFrames()),
      requiredGains_(attackBlockCount_ + getBlockCount(kHoldMs, sampleRate), 1),
      envelopeGains_(attackBlockCount_, 1) {}

int Limiter::getLatencyFrames() const {
  return (attackBlockCount_ + 1) * kDspBlockFrameCount + kMarginFrameCount;
}

void Limiter::setEngaged(bool isEngaged) {
  if (isEngaged_ && !isEngaged) {
    // The block being filled, and the next one, because the detector lags by its margin.
    engagedBlockCount_ = 2;
  }
  isEngaged_ = isEngaged;
}

void Limiter::resetState() {
  engagedBlockCount_ = 0;
  gain_ = 1;
  blockAdapter_ = {};
  std::fill(delayedFrames_.begin(), delayedFrames_.end(), StereoFrame{});
  std::fill(requiredGains_.begin(), requiredGains_.end(), 1.0f);
  std::fill(envelopeGains_.begin(), envelopeGains_.end(), 1.0f);
}

void Limiter::processFrames(std::span<StereoFrame> frames) {
  blockAdapter_.processFrames(frames, [this](FrameBlock& block) { processBlock(block); });
}

void Limiter::processBlock(FrameBlock& block) {
  appendToWindow<StereoFrame>(delayedFrames_, block);
  float requiredGain = 1;
  if (isEngaged_ || engagedBlockCount_ > 0) {
    const StereoFrame* newestBlock = &delayedFrames_[attackBlockCount_ * kDspBlockFrameCount];
    requiredGain = peakThreshold_ / detector_.measurePeak(newestBlock, peakThreshold_);
  }
  engagedBlockCount_ = std::max(engagedBlockCount_ - 1, 0);

  const float startGain = gain_;
  gain_ = computeNextGain(requiredGain);
  const float gainStep = (gain_ - startGain) / kDspBlockFrameCount;
  for (int index = 0; index < kDspBlockFrameCount; ++index) {
    block[index] = delayedFrames_[index] * (startGain + gainStep * static_cast<float>(index));
  }
}

// The moving average of a held minimum: the gain has fully arrived when the block that requires it
// leaves the delay.
float Limiter::computeNextGain(float requiredGain) {
  appendToWindow<float>(requiredGains_, {&requiredGain, 1});
  const float heldGain = *std::min_element(requiredGains_.begin(), requiredGains_.end());
  const float previousGain = envelopeGains_.back();
  const float envelopeGain =
      std::min(heldGain, previousGain + (kReleaseTargetGain - previousGain) * releaseCoefficient_);
  appendToWindow<float>(envelopeGains_, {&envelopeGain, 1});
  return std::accumulate(envelopeGains_.begin(), envelopeGains_.end(), 0.0f) /
         static_cast<float>(attackBlockCount_);
}

}  // namespace undertone
