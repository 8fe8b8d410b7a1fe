#include <gtest/gtest.h>

#include "stretch/StretchHarness.h"
#include "stretch/StretchMeasurements.h"

namespace undertone::test {
namespace {

Signal convertTone(double frequencyHz, int sourceSampleRate, int outputSampleRate) {
  return stretchSignal(createTones({frequencyHz}, 2, sourceSampleRate),
                       {1, 0, sourceSampleRate, outputSampleRate});
}

struct Conversion {
  int sourceSampleRate;
  int outputSampleRate;
  double passbandEdgeHz;
};

std::ostream& operator<<(std::ostream& stream, const Conversion& conversion) {
  return stream << conversion.sourceSampleRate << " to " << conversion.outputSampleRate << " Hz";
}

class ResamplingTest : public testing::TestWithParam<Conversion> {};

INSTANTIATE_TEST_SUITE_P(Rates, ResamplingTest,
                         testing::Values(Conversion{8000, 48000, 3500},
                                         Conversion{44100, 48000, 19500},
                                         Conversion{48000, 44100, 18000},
                                         Conversion{96000, 48000, 19500},
                                         Conversion{384000, 44100, 18000}));

TEST_P(ResamplingTest, HasAFlatPassband) {
  const auto [sourceSampleRate, outputSampleRate, passbandEdgeHz] = GetParam();
  for (const double frequencyHz : {100.0, passbandEdgeHz}) {
    const Signal output = convertTone(frequencyHz, sourceSampleRate, outputSampleRate);

    const double gain = measureAmplitude(output, frequencyHz, outputSampleRate) / 0.2;
    EXPECT_NEAR(convertToDecibels(gain), 0, 0.05);
  }
}

TEST_P(ResamplingTest, AddsNoImages) {
  const auto [sourceSampleRate, outputSampleRate, passbandEdgeHz] = GetParam();
  const double frequencyHz = 0.95 * passbandEdgeHz;

  const Signal output = convertTone(frequencyHz, sourceSampleRate, outputSampleRate);

  EXPECT_LT(measureSpuriousEnergy(trimEdges(output), {frequencyHz}, outputSampleRate), -80);
}

TEST(AliasingTest, RemovesUltrasoundFromAHighSampleRate) {
  for (const double frequencyHz : {26000.0, 47000.0, 150000.0}) {
    const Signal output = convertTone(frequencyHz, 384000, 48000);

    EXPECT_LT(convertToDecibels(measurePeak(trimEdges(output)) / 0.2), -80);
  }
}

TEST(AliasingTest, RemovesWhatAPitchShiftMovesPastTheNyquistFrequency) {
  const Signal input = createTones({19000}, 2, kSampleRate);

  const Signal output = stretchSignal(input, createResamplingSettings(1.25));

  EXPECT_LT(convertToDecibels(measurePeak(trimEdges(output)) / 0.2), -80);
}

TEST(BypassTest, CopiesTheSourceAtNeutralSettings) {
  const Signal input = createNoise(1, kSampleRate);

  EXPECT_TRUE(stretchSignal(input, {}) == input);
}

TEST(BypassTest, OnlyResamplesWhenARoundedPitchFollowsTheSpeed) {
  const Signal input = createTones({440, 445, 9000}, 1, kSampleRate);
  const Signal expected = createTones({0.8 * 440, 0.8 * 445, 0.8 * 9000}, 1.25, kSampleRate);

  const Signal output = stretchSignal(input, {0.8, -3.86});

  for (size_t index = 100; index < expected.size() - 100; ++index) {
    ASSERT_NEAR(output[index].left, expected[index].left, 1e-4);
  }
}

}  // namespace
}  // namespace undertone::test
