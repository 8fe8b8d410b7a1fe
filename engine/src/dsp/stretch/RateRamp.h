#pragma once

#include <algorithm>
#include <cmath>

namespace undertone {

struct Rates {
  double speed = 1;
  // Output frequency divided by source frequency.
  double pitchRatio = 1;

  bool operator==(const Rates&) const = default;
};

// Moves speed and pitch linearly and in step, so that two equal rates stay equal on the way. It has
// double precision because the speed is integrated into a position. Not thread-safe.
class RateRamp {
 public:
  void startRamp(Rates start, Rates target, int frameCount) noexcept {
    start_ = start;
    target_ = target;
    frameCount_ = remainingFrameCount_ = frameCount;
  }

  void advanceFrames(int frameCount) noexcept {
    remainingFrameCount_ = std::max(remainingFrameCount_ - frameCount, 0);
  }

  // Returns the rates `frameOffset` frames from now.
  Rates getRates(int frameOffset = 0) const noexcept {
    if (frameOffset >= remainingFrameCount_) {
      return target_;
    }
    const double startWeight =
        static_cast<double>(remainingFrameCount_ - frameOffset) / frameCount_;
    return {std::lerp(target_.speed, start_.speed, startWeight),
            std::lerp(target_.pitchRatio, start_.pitchRatio, startWeight)};
  }

  Rates getTarget() const noexcept { return target_; }

 private:
  Rates start_;
  Rates target_;
  int frameCount_ = 0;
  int remainingFrameCount_ = 0;
};

}  // namespace undertone
