#pragma once

#include <array>
#include <optional>
#include <span>

#include "dsp/LinearRamp.h"
#include "dsp/StateVariableFilter.h"

namespace undertone {

// A fourth-order filter whose cutoff glides on a logarithmic scale. It enters and leaves its bypass
// by sweeping from and to the edge of the audible range: a crossfade at a fixed cutoff would cancel
// the frequencies near it, which the filter inverts. Rendering thread only.
class SweptFilter {
 public:
  SweptFilter(FilterType type, int sampleRate);

  // A `cutoffHz` of nullopt bypasses the filter.
  void setCutoff(std::optional<double> cutoffHz, int rampFrameCount);
  void resetState();
  void processFrames(std::span<StereoFrame> frames);
  bool isActive() const { return !mix_.isSettledAt(0); }

 private:
  void updateCoefficients(float log2Cutoff);

  FilterType type_;
  int sampleRate_;
  LinearRamp log2Cutoff_;
  LinearRamp mix_;
  std::array<StateVariableFilter, 2> sections_;
};

}  // namespace undertone
