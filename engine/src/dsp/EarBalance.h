#pragma once

#include <span>

#include "core/StereoFrame.h"
#include "dsp/LinearRamp.h"

namespace undertone {

// A ramped linear gain per ear: 1 is bit-exact and 0 is digital silence. All methods are real-time
// safe and belong to the rendering thread.
class EarBalance {
 public:
  explicit EarBalance(int sampleRate) : rampFrameCount_(getRampFrameCount(kRampMs, sampleRate)) {}

  void setGains(double left, double right) {
    left_.setTarget(static_cast<float>(left), rampFrameCount_);
    right_.setTarget(static_cast<float>(right), rampFrameCount_);
  }

  bool isRamping() const { return left_.isRamping() || right_.isRamping(); }

  // Completes the ramps at once.
  void resetState() {
    left_.jumpToValue(left_.getTarget());
    right_.jumpToValue(right_.getTarget());
  }

  void processFrames(std::span<StereoFrame> frames) {
    if (left_.isSettledAt(1) && right_.isSettledAt(1)) {
      return;
    }
    for (StereoFrame& frame : frames) {
      frame.left *= left_.advanceFrames();
      frame.right *= right_.advanceFrames();
    }
  }

 private:
  // Longer than the interval between the events of a dragged slider, so that the ramps join.
  static constexpr double kRampMs = 25;

  int rampFrameCount_;
  LinearRamp left_{1};
  LinearRamp right_{1};
};

}  // namespace undertone
