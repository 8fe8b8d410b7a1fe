#pragma once

#include <span>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/BlockAdapter.h"
#include "dsp/TruePeakDetector.h"

namespace undertone {

// A stereo-linked look-ahead limiter. The output does not depend on how the input is divided into
// calls. Only the constructor allocates; the other methods are real-time safe and belong to the
// rendering thread.
class Limiter {
 public:
  static constexpr double kCeilingDecibels = -1.5;

  // The limiter starts released.
  explicit Limiter(int sampleRate, double ceilingDecibels = kCeilingDecibels);

  // The delay from input to output, which is the same when engaged and when released.
  int getLatencyFrames() const;

  // Applies to the frames passed from now on. After a release the gain recovers smoothly, and from
  // then on the output is the delayed input, bit for bit.
  void setEngaged(bool isEngaged);

  // Discards the delayed frames and the gain reduction.
  void resetState();

  void processFrames(std::span<StereoFrame> frames);

 private:
  void processBlock(FrameBlock& block);
  float computeNextGain(float requiredGain);

  int attackBlockCount_;
  float releaseCoefficient_;
  float peakThreshold_;
  bool isEngaged_ = false;
  // The number of coming blocks that hold frames passed while the limiter was engaged.
  int engagedBlockCount_ = 0;
  float gain_ = 1;
  BlockAdapter blockAdapter_;
  TruePeakDetector detector_;
  // These three are sliding windows, oldest first.
  std::vector<StereoFrame> delayedFrames_;
  std::vector<float> requiredGains_;
  std::vector<float> envelopeGains_;
};

}  // namespace undertone
