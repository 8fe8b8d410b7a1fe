#pragma once

#include <span>

#include "dsp/LinearRamp.h"
#include "dsp/SweptFilter.h"

namespace undertone {

// An AM receiver: a band-pass around a mono amplifier with soft saturation. Rendering thread only.
class Radio {
 public:
  explicit Radio(int sampleRate);

  void setEnabled(bool isEnabled, int rampFrameCount);
  void resetState();
  void processFrames(std::span<StereoFrame> frames);
  bool isActive() const { return !amplifierMix_.isSettledAt(0); }

 private:
  SweptFilter highPass_;
  LinearRamp amplifierMix_;
  SweptFilter lowPass_;
};

}  // namespace undertone
