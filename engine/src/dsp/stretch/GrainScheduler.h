#pragma once

#include <cstdint>

#include "dsp/stretch/OnsetDetector.h"
#include "dsp/stretch/SourceBuffer.h"

namespace undertone {

// The linear map from the vocoder's output to its source, through one pair of positions.
struct TimeMap {
  double outputPosition = 0;
  double sourcePosition = 0;
  // Source frames per output frame.
  double rate = 1;
};

// A piece of the source that is heard for one hop on either side of its center.
struct Grain {
  int64_t sourceCenter = 0;
  // It lies exactly one hop after the previous grain, so that the two agree where they overlap.
  bool isContiguous = true;
  // The map has a rate of 1 and the grain lies on it: the vocoder has nothing left to do.
  bool isUnstretched = false;
  // An onset lies in its analysis window.
  bool hasOnset = false;
};

// Chooses each grain's source position. Grains follow the time map, except that an attack is played
// once, on time and at its original speed. Only the constructor allocates. Not thread-safe.
class GrainScheduler {
 public:
  explicit GrainScheduler(int maxHopSize);

  // The grains at 0 and at `hopSize` count as scheduled, each at the same source position.
  void resetState(int hopSize, int windowSize) noexcept;

  // The next two grains follow the time map even through an attack, so that a new speed is heard.
  void interruptAttack() noexcept { forcedGrainCount_ = 2; }

  // Returns the grain that is centered one hop after the previous one in the output.
  Grain scheduleGrain(SourceBuffer& source, const TimeMap& timeMap) noexcept;

 private:
  Grain chooseGrain(SourceBuffer& source, double mappedCenter, double rate) noexcept;

  OnsetDetector onsetDetector_;
  int hopSize_ = 0;
  int windowSize_ = 0;
  int64_t outputCenter_ = 0;
  int64_t sourceCenter_ = 0;
  // Onsets before this source index have been played or given up.
  int64_t onsetSearchIndex_ = 0;
  int forcedGrainCount_ = 0;
};

}  // namespace undertone
