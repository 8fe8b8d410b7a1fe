#include "dsp/reverb/FeedbackDelayNetwork.h"

#include <cmath>
#include <numbers>

#include "dsp/Gain.h"

namespace undertone {
namespace {

// No two delays have a simple ratio, so that their echoes do not coincide.
constexpr std::array kLineDelaysMs = {67.3, 31.7, 89.9, 43.1, 53.9, 101.3, 37.3, 73.7,
                                      29.3, 79.1, 47.9, 61.1, 95.3, 41.3,  83.9, 57.7};
// The earliest reflection is the pre-delay. Even indexes take the left input, odd ones the right.
constexpr std::array kReflectionDelaysMs = {14.3, 16.9, 23.3, 20.1, 27.7, 30.7, 37.9, 33.1,
                                            41.9, 45.7, 52.3, 49.1, 58.7, 63.1, 71.3, 67.9};
constexpr std::array kRotationRatesHz = {0.19, -0.29, 0.41, -0.53};

// The loss grows with the square of the frequency, like absorption in air.
constexpr double kDampingReferenceHz = 4000;
constexpr double kDampingDecibelsPerSecond = 7;

constexpr SampleBlock kBlockFractions = [] {
  SampleBlock fractions{};
  for (int index = 0; index < kDspBlockFrameCount; ++index) {
    fractions[index] = static_cast<float>(index + 1) / kDspBlockFrameCount;
  }
  return fractions;
}();

float interpolateInBlock(float start, float end, int index) {
  return start + (end - start) * kBlockFractions[index];
}

// The taps (d, 1 - 2d, d) have the response 1 - 2d (1 - cos w), which is monotonic up to d = 1/4.
float getDampingWeight(double delayMs, double tapRateHz) {
  const double loss = 1 - convertDecibelsToGain(-kDampingDecibelsPerSecond * delayMs / 1000);
  const double radians = 2 * std::numbers::pi * kDampingReferenceHz / tapRateHz;
  return static_cast<float>(std::min(loss / (radians * radians), 0.25));
}

// A Householder reflection. Applied to the rows and then to the columns of a 4 x 4 grid of lines,
// it passes an equal share of every line to every other.
void mixFourLines(SampleBlock& a, SampleBlock& b, SampleBlock& c, SampleBlock& d) {
  for (int index = 0; index < kDspBlockFrameCount; ++index) {
    const float halfSum = (a[index] + b[index] + c[index] + d[index]) / 2;
    a[index] -= halfSum;
    b[index] -= halfSum;
    c[index] -= halfSum;
    d[index] -= halfSum;
  }
}

}  // namespace

FeedbackDelayNetwork::FeedbackDelayNetwork(int sampleRate)
    : sampleRate_(sampleRate),
      dampingTapSpacing_(std::max(sampleRate / 44100, 1)),
      diffusers_{Diffuser({2.3, 3.7, 6.1, 9.7}, sampleRate),
                 Diffuser({2.6, 4.1, 5.6, 10.3}, sampleRate)} {
  const double longestReflectionMs =
      *std::max_element(kReflectionDelaysMs.begin(), kReflectionDelaysMs.end());
  inputLines_.fill(BlockDelayLine(getBlockDelayFrames(longestReflectionMs, sampleRate)));
  for (int index = 0; index < kLineCount; ++index) {
    Line& line = lines_[index];
    line.delayFrames = getBlockDelayFrames(kLineDelaysMs[index], sampleRate);
    line.delayLine = BlockDelayLine(line.delayFrames + 2 * dampingTapSpacing_);
    line.reflectionDelayFrames = getBlockDelayFrames(kReflectionDelaysMs[index], sampleRate);
    line.damping = getDampingWeight(kLineDelaysMs[index], 1.0 * sampleRate / dampingTapSpacing_);
  }
  for (int index = 0; index < kRotationCount; ++index) {
    const double turnsPerBlock = kRotationRatesHz[index] * kDspBlockFrameCount / sampleRate;
    rotations_[index].stepPerBlock = std::polar(1.0, 2 * std::numbers::pi * turnsPerBlock);
  }
}

void FeedbackDelayNetwork::setDecayTime(double decaySeconds) {
  const double decibelsPerFrame = -60 / (decaySeconds * sampleRate_);
  float feedbackPower = 0;
  float reflectionPower = 0;
  for (Line& line : lines_) {
    line.feedbackGain.end = convertDecibelsToGain(decibelsPerFrame * line.delayFrames);
    line.reflectionGain.end = convertDecibelsToGain(decibelsPerFrame * line.reflectionDelayFrames);
    feedbackPower += line.feedbackGain.end * line.feedbackGain.end / kLineCount;
    reflectionPower += line.reflectionGain.end * line.reflectionGain.end / kLineCount;
  }
  // Normalizing the input rather than the output keeps the level of a tail that already sounds.
  const float normalization = std::sqrt((1 - feedbackPower) / reflectionPower);
  for (Line& line : lines_) {
    line.reflectionGain.end *= normalization;
  }
}

void FeedbackDelayNetwork::resetState() {
  for (int channel = 0; channel < 2; ++channel) {
    diffusers_[channel].resetState();
    inputLines_[channel].resetState();
  }
  for (Line& line : lines_) {
    line.delayLine.resetState();
  }
  for (Rotation& rotation : rotations_) {
    rotation.phasor = 1;
  }
}

void FeedbackDelayNetwork::processBlock(FrameBlock& block) {
  LineBlocks signals;
  for (int index = 0; index < kLineCount; ++index) {
    signals[index] = readLine(index);
  }
  writeInput(block);

  for (int row = 0; row < kLineCount; row += 4) {
    mixFourLines(signals[row], signals[row + 1], signals[row + 2], signals[row + 3]);
  }
  for (int column = 0; column < 4; ++column) {
    mixFourLines(signals[column], signals[column + 4], signals[column + 8], signals[column + 12]);
  }
  // Two rows of an orthogonal matrix: the ears receive uncorrelated sums of all lines.
  for (int index = 0; index < kDspBlockFrameCount; ++index) {
    block[index] = {signals[1][index], signals[11][index]};
  }

  for (int index = 0; index < kRotationCount; ++index) {
    rotatePair(rotations_[index], signals[2 * index], signals[kLineCount - 1 - 2 * index]);
  }
  for (int index = 0; index < kLineCount; ++index) {
    lines_[index].delayLine.writeBlock(signals[index]);
  }
}

void FeedbackDelayNetwork::writeInput(const FrameBlock& block) {
  std::array<SampleBlock, 2> channels;
  for (int index = 0; index < kDspBlockFrameCount; ++index) {
    channels[0][index] = block[index].left;
    channels[1][index] = block[index].right;
  }
  for (int channel = 0; channel < 2; ++channel) {
    diffusers_[channel].processBlock(channels[channel]);
    inputLines_[channel].writeBlock(channels[channel]);
  }
}

// Returns the line's damped output plus its early reflection.
SampleBlock FeedbackDelayNetwork::readLine(int lineIndex) {
  Line& line = lines_[lineIndex];
  const float* newer = line.delayLine.readBlock(line.delayFrames);
  const float* middle = line.delayLine.readBlock(line.delayFrames + dampingTapSpacing_);
  const float* older = line.delayLine.readBlock(line.delayFrames + 2 * dampingTapSpacing_);
  const float* reflection = inputLines_[lineIndex % 2].readBlock(line.reflectionDelayFrames);
  const float outerWeight = line.damping;
  const float middleWeight = 1 - 2 * outerWeight;
  const auto [feedbackStart, feedbackEnd] = line.feedbackGain;
  const auto [reflectionStart, reflectionEnd] = line.reflectionGain;
  line.feedbackGain.start = feedbackEnd;
  line.reflectionGain.start = reflectionEnd;

  SampleBlock output;
  for (int index = 0; index < kDspBlockFrameCount; ++index) {
    const float damped = middle[index] * middleWeight + (newer[index] + older[index]) * outerWeight;
    output[index] = damped * interpolateInBlock(feedbackStart, feedbackEnd, index) +
                    reflection[index] * interpolateInBlock(reflectionStart, reflectionEnd, index);
  }
  return output;
}

void FeedbackDelayNetwork::rotatePair(Rotation& rotation, SampleBlock& first, SampleBlock& second) {
  const std::complex<float> start(rotation.phasor);
  rotation.phasor *= rotation.stepPerBlock;
  const std::complex<float> end(rotation.phasor);
  for (int index = 0; index < kDspBlockFrameCount; ++index) {
    const float cosine = interpolateInBlock(start.real(), end.real(), index);
    const float sine = interpolateInBlock(start.imag(), end.imag(), index);
    const float rotatedFirst = first[index] * cosine - second[index] * sine;
    second[index] = first[index] * sine + second[index] * cosine;
    first[index] = rotatedFirst;
  }
}

}  // namespace undertone
