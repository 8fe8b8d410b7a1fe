#pragma once

#include <span>

#include "core/StereoFrame.h"
#include "core/TrackSettings.h"
#include "dsp/LinearRamp.h"
#include "dsp/Radio.h"
#include "dsp/Rotator.h"
#include "dsp/SweptFilter.h"
#include "dsp/reverb/Reverb.h"

namespace undertone {

// Low-pass, radio, reverb and 8D, in that order and without latency. The output does not depend on
// how the input is divided into calls. Only the constructor allocates; the other methods are
// real-time safe and belong to the rendering thread, which should hold a DenormalGuard.
class EffectChain {
 public:
  explicit EffectChain(int sampleRate);

  // Moves to `parameters` in `fadeMs`, or in kMinimumRampMs if that is longer. Speed and pitch are
  // ignored. A reverb tail keeps decaying after the fade.
  void setParameters(const EffectParameters& parameters, double fadeMs);

  // Fades the reverberation, but not the dry signal, to silence. It stays muted until resetState.
  void fadeOutReverb(int frameCount) { reverb_.fadeOutWetSignal(frameCount); }

  // Completes the fade at once, discards the reverb tail and returns the rotation to the front.
  void resetState();

  void processFrames(std::span<StereoFrame> frames);

  // While this is false, processFrames leaves its input untouched.
  bool isActive() const;

 private:
  int sampleRate_;
  SweptFilter lowPass_;
  LinearRamp lowPassMakeUpGain_{1};
  Radio radio_;
  Reverb reverb_;
  Rotator rotator_;
};

}  // namespace undertone
