#pragma once

#include <span>

#include "core/StereoFrame.h"
#include "dsp/stretch/FrameSource.h"
#include "dsp/stretch/PhaseVocoder.h"
#include "dsp/stretch/RateRamp.h"
#include "dsp/stretch/ResamplingPlanner.h"

namespace undertone {

// One block of the time-stretch's output, before it is resampled.
struct StretchedBlock {
  // The source position of the first output frame, and its increment per output frame.
  double sourcePosition = 0;
  double sourceStep = 1;
  ResamplingPlan resampling;
  std::span<const StereoFrame> newFrames;
};

// The first half of the time-stretch: follows the rates and runs the vocoder. It shares no state
// with the Resampler, so the two may run on different threads. Only the constructor allocates.
// Not thread-safe.
class VocoderStage {
 public:
  VocoderStage(int maxSourceSampleRate, int outputSampleRate);

  // `maxStep` bounds the resampler's steps.
  void resetState(int sourceSampleRate, Rates rates, double maxStep) noexcept;

  RateRamp& getRamp() noexcept { return ramp_; }
  PhaseVocoder& getVocoder() noexcept { return vocoder_; }
  const PhaseVocoder& getVocoder() const noexcept { return vocoder_; }

  // The source position of the next block.
  double getSourcePosition() const noexcept { return sourcePosition_; }
  void setSourcePosition(double position) noexcept { sourcePosition_ = position; }

  // The result refers to the start of `storage`, which has room for
  // ResamplingPlanner::getMaxNewFrameCount() frames.
  StretchedBlock renderBlock(FrameSource& source, std::span<StereoFrame> storage) noexcept;

 private:
  int outputSampleRate_;
  double sampleRateRatio_ = 1;
  RateRamp ramp_;
  PhaseVocoder vocoder_;
  ResamplingPlanner planner_;
  double sourcePosition_ = 0;
};

}  // namespace undertone
