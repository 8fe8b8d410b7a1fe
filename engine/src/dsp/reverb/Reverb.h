#pragma once

#include <span>

#include "dsp/BlockAdapter.h"
#include "dsp/LinearRamp.h"
#include "dsp/StateVariableFilter.h"
#include "dsp/reverb/FeedbackDelayNetwork.h"

namespace undertone {

// Returns the time in which the reverb decays by 60 dB: 0.4 s at a `room` of 0, and 8 s at 100.
double getReverbDecaySeconds(double room);

// Mixes the dry signal with its reverberation at constant power. The mix sets the level of the
// network's input, so a tail that already sounds decays undisturbed. Rendering thread only.
class Reverb {
 public:
  explicit Reverb(int sampleRate);

  // `mix` and `room` range from 0 to 100. At a `mix` of 0, `room` is ignored.
  void setParameters(double mix, double room, int rampFrameCount);
  // The wet signal stays muted until resetState.
  void fadeOutWetSignal(int frameCount) { wetGain_.setTarget(0, frameCount); }
  void resetState();
  void processFrames(std::span<StereoFrame> frames);
  bool isActive() const { return sendGain_.getTarget() > 0 || remainingTailFrameCount_ > 0; }

 private:
  void addReverberation(std::span<StereoFrame> frames);
  void processWetBlock(FrameBlock& block);

  int sampleRate_;
  LinearRamp dryGain_{1};
  LinearRamp sendGain_;
  LinearRamp wetGain_{1};
  LinearRamp room_;
  size_t remainingTailFrameCount_ = 0;
  BlockAdapter blockAdapter_;
  StateVariableFilter sendHighPass_;
  StateVariableFilter sendLowPass_;
  FeedbackDelayNetwork network_;
};

}  // namespace undertone
