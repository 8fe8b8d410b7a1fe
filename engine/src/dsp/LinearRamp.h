#pragma once

#include <algorithm>
#include <cmath>

namespace undertone {

// The shortest ramp that does not click.
inline constexpr double kMinimumRampMs = 8;

// Returns the length of a ramp of `durationMs`, or of kMinimumRampMs if that is longer.
inline int getRampFrameCount(double durationMs, int sampleRate) {
  return static_cast<int>(std::lround(std::max(durationMs, kMinimumRampMs) * sampleRate / 1000));
}

// A value that moves linearly to a target and arrives at it exactly. Not thread-safe.
class LinearRamp {
 public:
  explicit LinearRamp(float value = 0) : target_(value) {}

  // Starts from the current value. A ramp that already heads for `target` keeps its schedule.
  void setTarget(float target, int frameCount) {
    if (target == target_) {
      return;
    }
    step_ = frameCount > 0 ? (target - getValue()) / static_cast<float>(frameCount) : 0;
    target_ = target;
    remainingFrameCount_ = frameCount;
  }

  void jumpToValue(float value) {
    target_ = value;
    remainingFrameCount_ = 0;
  }

  // Returns the value after `frameCount` more frames.
  float advanceFrames(int frameCount = 1) {
    remainingFrameCount_ = std::max(remainingFrameCount_ - frameCount, 0);
    return getValue();
  }

  float getValue() const { return target_ - step_ * static_cast<float>(remainingFrameCount_); }
  float getTarget() const { return target_; }
  bool isRamping() const { return remainingFrameCount_ > 0; }
  bool isSettledAt(float value) const { return !isRamping() && target_ == value; }

 private:
  float target_;
  float step_ = 0;
  int remainingFrameCount_ = 0;
};

}  // namespace undertone
