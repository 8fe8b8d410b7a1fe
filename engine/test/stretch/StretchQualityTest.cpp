#include <gtest/gtest.h>

#include "stretch/StretchHarness.h"
#include "stretch/StretchMeasurements.h"

namespace undertone::test {
namespace {

Signal createClickTrain(int clickCount, int intervalFrames) {
  Signal signal((clickCount + 1) * intervalFrames);
  for (int click = 1; click <= clickCount; ++click) {
    signal[click * intervalFrames] = {0.9F, 0.9F};
  }
  return signal;
}

// Speeds from 0.8 to 1.25 and pitches within 3 semitones.
class ModerateStretchTest : public testing::TestWithParam<StretchSettings> {};

INSTANTIATE_TEST_SUITE_P(Settings, ModerateStretchTest,
                         testing::Values(StretchSettings{0.8, 0}, StretchSettings{1.25, 0},
                                         StretchSettings{1, 3}, StretchSettings{1, -3},
                                         StretchSettings{0.8, 3}, StretchSettings{1.25, -3},
                                         StretchSettings{0.8, -2, 48000, 48000}));

TEST_P(ModerateStretchTest, KeepsChordsPure) {
  const StretchSettings settings = GetParam();
  const std::vector<std::vector<double>> chords = {
      {261.63, 329.63, 392, 523.25}, {220, 261.63, 329.63, 392}, {164.81, 207.65, 246.94, 329.63}};
  for (std::vector<double> partialsHz : chords) {
    const Signal output =
        stretchSignal(createTones(partialsHz, 3, settings.sourceSampleRate), settings);

    for (double& partialHz : partialsHz) {
      partialHz *= settings.getPitchRatio();
    }
    EXPECT_LT(measureSpuriousEnergy(trimEdges(output), partialsHz, settings.outputSampleRate), -45);
  }
}

TEST_P(ModerateStretchTest, PlaysEachClickOnceAndOnTime) {
  const StretchSettings settings = GetParam();
  constexpr int kClickCount = 24;
  constexpr int kIntervalFrames = 5513;

  const Signal output = stretchSignal(createClickTrain(kClickCount, kIntervalFrames), settings);

  const std::vector<int> clicks = findClicks(output, 0.05, settings.outputSampleRate);
  ASSERT_EQ(clicks.size(), kClickCount);
  for (int click = 0; click < kClickCount; ++click) {
    EXPECT_NEAR(clicks[click], (click + 1) * kIntervalFrames / settings.speed, 0.002 * kSampleRate);
  }
}

TEST_P(ModerateStretchTest, KeepsABassNoteSteadyUnderClicks) {
  Signal input = createClickTrain(12, 9000);
  const Signal bass = createTones({55}, 3, GetParam().sourceSampleRate);
  std::transform(input.begin(), input.end(), bass.begin(), input.begin(), std::plus());

  const Signal output = stretchSignal(input, GetParam());

  // Over the whole signal, one phase jump would lower this amplitude.
  const double frequencyHz = 55 * GetParam().getPitchRatio();
  EXPECT_NEAR(measureAmplitude(output, frequencyHz, GetParam().outputSampleRate), 0.2, 0.002);
}

TEST_P(ModerateStretchTest, AddsNoPreEchoToAKickDrumUnderNoise) {
  const int sampleRate = GetParam().sourceSampleRate;
  Signal input = createNoise(2, sampleRate, 0.01);
  const Signal kick = createTones({70}, 0.3, sampleRate, 0.8);
  for (size_t index = 0; index < kick.size(); ++index) {
    const auto decay = static_cast<float>(std::exp(-16.0 * index / sampleRate));
    input[sampleRate + index] = input[sampleRate + index] + kick[index] * decay;
  }

  const Signal output = stretchSignal(input, GetParam());

  const double onsetSeconds = 1 / GetParam().speed;
  EXPECT_LT(measurePeak(sliceSeconds(output, 0, onsetSeconds - 0.003, sampleRate)), 0.04);
}

// The corners of the speed and pitch ranges, and of the sample rates.
class FullRangeStretchTest : public testing::TestWithParam<StretchSettings> {};

INSTANTIATE_TEST_SUITE_P(Settings, FullRangeStretchTest,
                         testing::Values(StretchSettings{0.5, 0}, StretchSettings{2, 0},
                                         StretchSettings{1, 12}, StretchSettings{1, -12},
                                         StretchSettings{0.5, 12}, StretchSettings{2, -12},
                                         StretchSettings{0.8, 3}, StretchSettings{1.25, -3},
                                         StretchSettings{0.8, 3, 8000, 48000},
                                         StretchSettings{1.25, 3, 384000, 48000}));

TEST_P(FullRangeStretchTest, HasExactLength) {
  const StretchSettings settings = GetParam();

  const Signal output = stretchSignal(createNoise(1, settings.sourceSampleRate), settings);

  EXPECT_NEAR(output.size(), settings.outputSampleRate / settings.speed, 1);
}

TEST_P(FullRangeStretchTest, HitsThePitchWithinOneCent) {
  const StretchSettings settings = GetParam();
  for (const double frequencyHz : {55.0, 440.0, 1975.0}) {
    const Signal output =
        stretchSignal(createTones({frequencyHz}, 2, settings.sourceSampleRate), settings);

    const double measuredHz = measureFrequency(trimEdges(output), settings.outputSampleRate);
    EXPECT_NEAR(convertToCents(measuredHz / frequencyHz), 100 * settings.pitchSemitones, 1);
  }
}

TEST_P(FullRangeStretchTest, DoesNotClick) {
  const StretchSettings settings = GetParam();
  const Signal output = stretchSignal(createTones({220}, 2, settings.sourceSampleRate), settings);

  const Signal idealTone =
      createTones({220 * settings.getPitchRatio()}, 0.1, settings.outputSampleRate);
  EXPECT_LT(measureDiscontinuity(trimEdges(output)), 1.5 * measureDiscontinuity(idealTone));
}

TEST_P(FullRangeStretchTest, HoldsATonesLevelFromTheFirstFrame) {
  const StretchSettings settings = GetParam();

  const Signal output = stretchSignal(createTones({440}, 2, settings.sourceSampleRate), settings);

  const SignalView start = sliceSeconds(output, 0, 0.7, settings.outputSampleRate);
  EXPECT_LT(measureLevelDeviation(start, 0.2, settings.outputSampleRate), 0.5);
}

TEST_P(FullRangeStretchTest, KeepsTheLoudnessOfADenseSpectrum) {
  const StretchSettings settings = GetParam();
  std::vector<double> frequenciesHz;
  for (double frequencyHz = 100; frequencyHz < 3000; frequencyHz *= 1.071) {
    frequenciesHz.push_back(frequencyHz);
  }
  const Signal input = createTones(frequenciesHz, 1.5, settings.sourceSampleRate, 0.02);

  const Signal output = stretchSignal(input, settings);

  EXPECT_NEAR(convertToDecibels(measureRms(output) / measureRms(input)), 0, 1);
}

TEST(StereoImageTest, KeepsThePanOfNoise) {
  Signal input = createNoise(1, kSampleRate);
  for (StereoFrame& frame : input) {
    frame.right = -0.5F * frame.left;
  }

  const Signal output = stretchSignal(input, {0.8, 3});

  for (const StereoFrame& frame : output) {
    ASSERT_NEAR(frame.right, -0.5F * frame.left, 1e-5);
  }
}

TEST(StereoImageTest, KeepsTwoInstrumentsInTheirOwnChannels) {
  Signal input = createTones({330}, 2, kSampleRate);
  const Signal rightTone = createTones({495}, 2, kSampleRate);
  for (size_t index = 0; index < input.size(); ++index) {
    input[index].right = rightTone[index].right;
  }

  const Signal output = stretchSignal(input, {1.25, 0});

  EXPECT_NEAR(measureAmplitude(output, 330, kSampleRate, &StereoFrame::left), 0.2, 0.002);
  EXPECT_NEAR(measureAmplitude(output, 495, kSampleRate, &StereoFrame::right), 0.2, 0.002);
  EXPECT_LT(measureAmplitude(output, 495, kSampleRate, &StereoFrame::left), 1e-5);
  EXPECT_LT(measureAmplitude(output, 330, kSampleRate, &StereoFrame::right), 1e-5);
}

TEST(DenseOnsetTest, StaysOnTheTimeMap) {
  // 2 s of clicks 45 ms apart, 0.5 s of silence and a last click.
  Signal input = createClickTrain(44, 2000);
  input.resize(3 * kSampleRate);
  input[5 * kSampleRate / 2] = {0.9F, 0.9F};

  for (const double speed : {0.5, 2.0}) {
    const Signal output = stretchSignal(input, {speed, 0});

    const int lastClickIndex = findClicks(output, 0.3, kSampleRate).back();
    EXPECT_NEAR(lastClickIndex, 2.5 * kSampleRate / speed, 0.003 * kSampleRate);
  }
}

}  // namespace
}  // namespace undertone::test
