#include "playback/Mixer.h"

#include <algorithm>
#include <limits>

namespace undertone {
namespace {

constexpr std::size_t kMaxBlockFrameCount = 256;
constexpr std::size_t kEventCapacity = 1024;
// Covers the time that the stretcher takes to return to its bypass after an effect is removed.
constexpr double kLimiterHoldMs = 750;

}  // namespace

Mixer::Mixer(int sampleRate, double ceilingDecibels)
    : sampleRate_(sampleRate),
      events_(kEventCapacity),
      voice_(sampleRate, events_),
      layers_(sampleRate, kMaxBlockFrameCount),
      sleepFade_(sampleRate),
      limiter_(sampleRate, ceilingDecibels),
      balance_(sampleRate) {}

void Mixer::setLayer(const std::shared_ptr<LayerStream>& stream, double volume, bool isActive) {
  if (!isActive) {
    layers_.deactivateLayer(stream.get());
  } else if (!layers_.activateLayer(stream, volume)) {
    events_.pushItem({.type = MixerEvent::Type::kTooManyLayers});
  }
}

void Mixer::setSleepTimer(const std::optional<SleepTimer>& timer) {
  sleepFade_.cancelTimer();
  if (timer) {
    sleepFade_.startTimer(*timer, voice_.measureRemainingMs(SleepFade::kEndOfTrackFadeMs));
  }
  voice_.setStopsAfterCurrent(sleepFade_.isEndOfTrackTimer());
}

void Mixer::advanceIdleTime(double elapsedMs) {
  updateSleepFade(elapsedMs);
}

void Mixer::silenceImmediately() {
  voice_.pauseFromGain(0);
  wasVoiceAudible_ = false;
  layers_.deactivateAllFromGain(0);
  limiter_.resetState();
}

void Mixer::renderFrames(std::span<StereoFrame> output) {
  while (!output.empty()) {
    const auto block = output.first(std::min(output.size(), kMaxBlockFrameCount));
    renderBlock(block);
    output = output.subspan(block.size());
  }
}

void Mixer::renderBlock(std::span<StereoFrame> block) {
  std::fill(block.begin(), block.end(), StereoFrame{});
  updateBalance(std::ssize(block));
  const std::int64_t stopCount = voice_.getStopCount();
  // A track waits until the layers have reached its balance, so that a muted ear stays silent.
  if (wasVoiceAudible_ || !balance_.isRamping()) {
    voice_.renderFrames(block);
    wasVoiceAudible_ = voice_.isAudible();
  }
  layers_.addTo(block);
  sleepFade_.processFrames(block);
  updateLimiter(std::ssize(block));
  limiter_.processFrames(block);
  balance_.processFrames(block);

  if (sleepFade_.isEndOfTrackTimer() && voice_.getStopCount() != stopCount) {
    silenceAfterSleepFade();
  }
  updateSleepFade(convertFramesToMs(static_cast<double>(block.size()), sampleRate_));
  voice_.reportPosition();
}

void Mixer::updateBalance(std::int64_t frameCount) {
  // The track's last frames are still in the limiter when the voice falls silent.
  const bool isTrackInMix = wasVoiceAudible_ || balanceHoldFrameCount_ > 0;
  balanceHoldFrameCount_ = voice_.isAudible() || voice_.isPlaying()
                               ? getLatencyFrames()
                               : std::max<std::int64_t>(balanceHoldFrameCount_ - frameCount, 0);
  if (voice_.isPlaying()) {
    balance_.setGains(voice_.getTrack()->balanceL, voice_.getTrack()->balanceR);
  } else if (!isTrackInMix) {
    balance_.setGains(1, 1);
  }
  if (!isTrackInMix && !layers_.isAudible()) {
    balance_.resetState();
  }
}

void Mixer::updateLimiter(std::int64_t frameCount) {
  if (voice_.isProcessed() || layers_.isAudible()) {
    limiterHoldFrameCount_ = convertMsToFrames(kLimiterHoldMs, sampleRate_);
  }
  limiter_.setEngaged(limiterHoldFrameCount_ > 0);
  limiterHoldFrameCount_ =
      voice_.isAudible() ? std::max<std::int64_t>(limiterHoldFrameCount_ - frameCount, 0) : 0;
}

void Mixer::updateSleepFade(double elapsedMs) {
  sleepFade_.advanceTime(elapsedMs);
  if (const std::optional<double> remainingMs = sleepFade_.getRemainingMs()) {
    sleepFade_.followRemainingTime(*remainingMs);
    if (*remainingMs <= 0) {
      events_.pushItem({.type = MixerEvent::Type::kSleepTimerExpired});
      silenceAfterSleepFade();
    }
  } else if (sleepFade_.isEndOfTrackTimer()) {
    sleepFade_.followRemainingTime(voice_.isPlaying() || voice_.isAudible()
                                       ? voice_.measureRemainingMs(SleepFade::kEndOfTrackFadeMs)
                                       : std::numeric_limits<double>::infinity());
  }
}

// The sources take over the gain that is left, so the mix is at full level for the next start.
void Mixer::silenceAfterSleepFade() {
  const float gain = sleepFade_.finishTimer();
  voice_.setStopsAfterCurrent(false);
  voice_.pauseFromGain(gain);
  layers_.deactivateAllFromGain(gain);
}

}  // namespace undertone
