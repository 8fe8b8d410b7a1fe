#pragma once

#include <array>
#include <complex>

#include "dsp/reverb/BlockDelayLine.h"
#include "dsp/reverb/Diffuser.h"

namespace undertone {

// Produces the reverb's wet signal at about the power of its input. The diffused input enters each
// of 16 delay lines as one early reflection. An orthogonal matrix that rotates slowly mixes the
// lines, so that no mode stays at one frequency long enough to ring. Rendering thread only.
class FeedbackDelayNetwork {
 public:
  explicit FeedbackDelayNetwork(int sampleRate);

  // Sets the time in which the midrange decays by 60 dB. The gains move during the next block.
  void setDecayTime(double decaySeconds);
  void resetState();
  void processBlock(FrameBlock& block);

 private:
  static constexpr int kLineCount = 16;
  static constexpr int kRotationCount = 4;
  using LineBlocks = std::array<SampleBlock, kLineCount>;

  // A value that is interpolated across one block.
  template <typename Value>
  struct BlockRamp {
    Value start{};
    Value end{};
  };

  struct Line {
    BlockDelayLine delayLine;
    int delayFrames = 0;
    int reflectionDelayFrames = 0;
    // The weight of each outer tap of the three-tap low-pass.
    float damping = 0;
    BlockRamp<float> feedbackGain;
    BlockRamp<float> reflectionGain;
  };

  struct Rotation {
    std::complex<double> phasor = 1;
    std::complex<double> stepPerBlock = 1;
  };

  void writeInput(const FrameBlock& block);
  SampleBlock readLine(int lineIndex);
  static void rotatePair(Rotation& rotation, SampleBlock& first, SampleBlock& second);

  int sampleRate_;
  int dampingTapSpacing_;
  std::array<Diffuser, 2> diffusers_;
  std::array<BlockDelayLine, 2> inputLines_;
  std::array<Line, kLineCount> lines_;
  std::array<Rotation, kRotationCount> rotations_;
};

}  // namespace undertone
