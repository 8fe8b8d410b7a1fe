#pragma once

#include <algorithm>
#include <optional>
#include <span>

#include "dsp/Gain.h"
#include "playback/PlayerTypes.h"

namespace undertone {

// The sleep timer's countdown and the gain that it applies to the mix. Audio thread.
class SleepFade {
 public:
  static constexpr double kDurationFadeMs = 30000;
  static constexpr double kEndOfTrackFadeMs = 10000;

  explicit SleepFade(int sampleRate) : rampFrameCount_(getRampFrameCount(kRampMs, sampleRate)) {}

  // `remainingTrackMs` shortens the fade of an end-of-track timer that is set late.
  void startTimer(const SleepTimer& timer, double remainingTrackMs) {
    mode_ = timer.mode;
    remainingMs_ = timer.durationMs;
    fadeMs_ = isEndOfTrackTimer() ? std::clamp(remainingTrackMs, kMinimumFadeMs, kEndOfTrackFadeMs)
                                  : std::clamp(timer.durationMs / 2, kRampMs, kDurationFadeMs);
  }

  void cancelTimer() {
    mode_.reset();
    gain_.setTarget(1, rampFrameCount_);
  }

  // Ends the timer, and returns the gain that the fade had reached.
  float finishTimer() {
    const float gain = gain_.getValue();
    mode_.reset();
    gain_.jumpToValue(1);
    return gain;
  }

  bool isEndOfTrackTimer() const { return mode_ == SleepTimer::Mode::kEndOfTrack; }

  // Empty without a duration timer.
  std::optional<double> getRemainingMs() const {
    return mode_ == SleepTimer::Mode::kDuration ? std::optional(remainingMs_) : std::nullopt;
  }

  void advanceTime(double elapsedMs) { remainingMs_ -= elapsedMs; }

  // The squared curve falls evenly to the ear, where a linear one seems to end suddenly.
  void followRemainingTime(double remainingMs) {
    const double fraction = std::clamp(remainingMs / fadeMs_, 0.0, 1.0);
    gain_.setTarget(static_cast<float>(fraction * fraction), rampFrameCount_);
  }

  void processFrames(std::span<StereoFrame> frames) { applyGain(frames, gain_); }

 private:
  static constexpr double kRampMs = 50;
  static constexpr double kMinimumFadeMs = 1000;

  int rampFrameCount_;
  std::optional<SleepTimer::Mode> mode_;
  double remainingMs_ = 0;
  double fadeMs_ = kDurationFadeMs;
  LinearRamp gain_{1};
};

}  // namespace undertone
