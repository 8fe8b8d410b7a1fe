#pragma once

#include <span>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/LinearRamp.h"

namespace undertone {

// The 8D effect: moves the sound clockwise around the head, starting in front, by means of the
// interaural level difference, the interaural delay and head shadow. Rendering thread only.
class Rotator {
 public:
  explicit Rotator(int sampleRate);

  // A `rotationHz` of 0 bypasses the effect.
  void setRate(double rotationHz, int rampFrameCount);
  void resetState();
  void processFrames(std::span<StereoFrame> frames);
  bool isActive() const { return !mix_.isSettledAt(0); }

 private:
  class Ear {
   public:
    explicit Ear(int sampleRate);

    void resetState();
    // `proximity` is 1 with the source at this ear and -1 with it at the other one. `rearness` is
    // 0 with the source in front and 1 with it behind.
    float processSample(float sample, float proximity, float rearness, float delayScale);

   private:
    float readDelayedSample(float delayFrames) const;

    float maximumDelayFrames_;
    float shadowCoefficient_;
    // A ring buffer whose size is a power of two.
    std::vector<float> history_;
    size_t writeIndex_ = 0;
    float shadowState_ = 0;
  };

  void advanceAzimuth();

  int sampleRate_;
  LinearRamp mix_;
  Ear leftEar_;
  Ear rightEar_;
  // The source's direction as a unit vector, and its rotation per frame.
  double azimuthCosine_ = 1;
  double azimuthSine_ = 0;
  double stepCosine_ = 1;
  double stepSine_ = 0;
};

}  // namespace undertone
