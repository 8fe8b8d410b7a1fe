#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/stretch/FrameSource.h"
#include "dsp/stretch/GrainScheduler.h"
#include "dsp/stretch/GrainTransform.h"
#include "dsp/stretch/PhaseAligner.h"
#include "dsp/stretch/SourceBuffer.h"

namespace undertone {

// Changes a stream's duration and keeps its pitch. Each hop of output is a crossfade from one grain
// to the next. While the time map has a rate of 1, grains are exact copies and no transform runs.
// Only the constructor allocates. Not thread-safe.
class PhaseVocoder {
 public:
  // For sample rates up to `maxSampleRate`.
  explicit PhaseVocoder(int maxSampleRate);

  void resetState(int sampleRate) noexcept;

  // Both apply to the following frames. `timeMap.rate` is between 0.25 and 4.
  void setSource(FrameSource& source) noexcept { source_.setSource(source); }
  void setTimeMap(const TimeMap& timeMap) noexcept { timeMap_ = timeMap; }

  void interruptAttack() noexcept { scheduler_.interruptAttack(); }

  void renderFrames(std::span<StereoFrame> destination) noexcept;

  int64_t getReadFrameCount() const noexcept { return source_.getReadFrameCount(); }

  // Returns an upper bound of the source frames that are read beyond the time map's position.
  int getMaxLookahead() const noexcept;

 private:
  // The work for one grain, in order. Each step costs at most about one transform.
  enum Step { kSchedule, kAnalyzeReference, kAnalyzeCurrent, kAlign, kSynthesize };
  static constexpr int kStepCount = kSynthesize + 1;

  void runStep(Step step) noexcept;
  void analyzeSource(int64_t center, const ComplexBuffer& spectrum) noexcept;
  void startHop() noexcept;

  std::vector<GrainTransform> transforms_;
  GrainTransform* transform_ = nullptr;
  int hopSize_ = 0;
  SourceBuffer source_;
  TimeMap timeMap_;
  GrainScheduler scheduler_;
  PhaseAligner aligner_;

  Grain grain_;
  // Whether `grain_` differs from the source. If not, the spectra are stale.
  bool isRotated_ = false;
  int nextStep_ = kSchedule;
  std::vector<StereoFrame> windowFrames_;
  ComplexBuffer referenceSpectrum_;
  ComplexBuffer currentSpectrum_;
  ComplexBuffer outputSpectrum_;

  // Two hops each. The first half of `playingGrain_` holds the crossfade that is being read.
  std::vector<StereoFrame> playingGrain_;
  std::vector<StereoFrame> nextGrain_;
  int readOffset_ = 0;
  bool hasStarted_ = false;
};

}  // namespace undertone
