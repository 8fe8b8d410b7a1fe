#pragma once

#include <initializer_list>
#include <vector>

#include "dsp/reverb/BlockDelayLine.h"

namespace undertone {

// All-pass filters in series, which spread a transient into a dense burst with the same spectrum.
class Diffuser {
 public:
  Diffuser(std::initializer_list<double> delaysMs, int sampleRate) {
    for (const double delayMs : delaysMs) {
      const int delayFrames = getBlockDelayFrames(delayMs, sampleRate);
      stages_.push_back({delayFrames, BlockDelayLine(delayFrames)});
    }
  }

  void resetState() {
    for (Stage& stage : stages_) {
      stage.line.resetState();
    }
  }

  void processBlock(SampleBlock& block) {
    for (Stage& stage : stages_) {
      const float* delayed = stage.line.readBlock(stage.delayFrames);
      SampleBlock feedback;
      for (int index = 0; index < kDspBlockFrameCount; ++index) {
        feedback[index] = block[index] + kFeedbackGain * delayed[index];
        block[index] = delayed[index] - kFeedbackGain * feedback[index];
      }
      stage.line.writeBlock(feedback);
    }
  }

 private:
  static constexpr float kFeedbackGain = 0.6f;

  struct Stage {
    int delayFrames;
    BlockDelayLine line;
  };

  std::vector<Stage> stages_;
};

}  // namespace undertone
