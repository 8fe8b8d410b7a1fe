#include <gtest/gtest.h>

#include <random>
#include <tuple>

#include "stretch/StretchHarness.h"
#include "stretch/StretchMeasurements.h"

namespace undertone::test {
namespace {

constexpr double kToneHz = 440;
constexpr double kToneAmplitude = 0.2;

Signal createTone(double durationSeconds) {
  return createTones({kToneHz}, durationSeconds, kSampleRate, kToneAmplitude);
}

// Returns the second difference that a click-free tone does not exceed at any pitch.
double getClickThreshold() {
  return 1.5 * measureDiscontinuity(createTones({2 * kToneHz}, 0.1, kSampleRate, kToneAmplitude));
}

// Drops the start, where the resampler's filter overlaps the signal's edge.
SignalView skipStart(SignalView signal) {
  return signal.subspan(100);
}

// Returns the largest difference between `output` and the start of `input`.
double measureChange(SignalView output, SignalView input) {
  Signal difference(output.size());
  std::transform(output.begin(), output.end(), input.begin(), difference.begin(), std::minus());
  return measurePeak(difference);
}

// Every pair of: no processing, resampling alone, the vocoder alone, and both at their extremes.
class TransitionTest : public testing::TestWithParam<std::tuple<StretchSettings, StretchSettings>> {
 protected:
  static const StretchSettings& getTarget() { return std::get<1>(GetParam()); }

  // Returns 0.3 s at the first settings and 1 s from the change on.
  static Signal renderTransition(decltype(&TimeStretcher::setRates) setRates, double fadeMs) {
    StretchHarness harness(createTone(3.5), std::get<0>(GetParam()));
    harness.renderSeconds(0.3);
    (harness.stretcher.*setRates)(getTarget().speed, getTarget().pitchSemitones, fadeMs);
    harness.renderSeconds(1);
    return harness.output;
  }
};

const auto kModes =
    testing::Values(StretchSettings{}, createResamplingSettings(0.8), StretchSettings{1.25, 0},
                    StretchSettings{0.5, 12}, StretchSettings{2, -12});

INSTANTIATE_TEST_SUITE_P(Modes, TransitionTest, testing::Combine(kModes, kModes));

TEST_P(TransitionTest, HasNoClickOrLevelDip) {
  for (const auto setRates : {&TimeStretcher::setRates, &TimeStretcher::setRatesAtBoundary}) {
    for (const double fadeMs : {0.0, 300.0}) {
      const Signal output = renderTransition(setRates, fadeMs);

      EXPECT_LT(measureDiscontinuity(skipStart(output)), getClickThreshold());
      EXPECT_LT(measureLevelDeviation(output, kToneAmplitude, kSampleRate), 1);
    }
  }
}

TEST_P(TransitionTest, SettlesAtTheNewPitch) {
  const Signal output = renderTransition(&TimeStretcher::setRates, 80);

  const double measuredHz =
      measureFrequency(sliceSeconds(output, 0.7, 1.3, kSampleRate), kSampleRate);
  EXPECT_NEAR(convertToCents(measuredHz / kToneHz), 100 * getTarget().pitchSemitones, 1);
}

TEST(SetRatesTest, ChangesThePitchWithinTenMilliseconds) {
  StretchHarness harness(createTones({2000}, 1, kSampleRate), {});
  harness.renderSeconds(0.3);

  harness.stretcher.setRates(1, 3, 80);
  harness.renderSeconds(0.01);

  const SignalView response = sliceSeconds(harness.output, 0.305, 0.31, kSampleRate);
  EXPECT_GT(convertToCents(measureFrequency(response, kSampleRate) / 2000), 10);
}

TEST(SetRatesTest, CompletesThePitchChangeWithTheFade) {
  StretchHarness harness(createTone(1), {});
  harness.renderSeconds(0.3);

  harness.stretcher.setRates(0.8, 3, 80);
  harness.renderSeconds(0.15);

  const SignalView afterFade = sliceSeconds(harness.output, 0.384, 0.45, kSampleRate);
  EXPECT_NEAR(convertToCents(measureFrequency(afterFade, kSampleRate) / kToneHz), 300, 2);
}

TEST(SetRatesTest, StartsASpeedChangeWithinFiftyMilliseconds) {
  const Signal input = createNoise(1, kSampleRate);
  for (size_t commandIndex = 10240; commandIndex < 11264; commandIndex += 128) {
    StretchHarness harness(input, {});
    harness.renderFrames(commandIndex);

    harness.stretcher.setRates(0.8, 0, 80);
    harness.renderSeconds(0.05);

    EXPECT_GT(measureChange(harness.output, input), 0.02);
  }
}

TEST(SetRatesTest, StartsASpeedChangeWithinFortyMillisecondsDuringAttacks) {
  // Noise bursts 70 ms apart: nearly every grain belongs to an attack.
  Signal input = createNoise(1, kSampleRate, 0.5);
  for (size_t index = 0; index < input.size(); ++index) {
    input[index] = input[index] * std::exp(static_cast<float>(index % 3087) / -2000);
  }
  for (size_t commandIndex = 10240; commandIndex < 20000; commandIndex += 250) {
    StretchHarness harness(input, {});
    harness.renderFrames(commandIndex);

    harness.stretcher.setRates(0.8, 0, 80);
    harness.renderSeconds(0.04);

    EXPECT_GT(measureChange(harness.output, input), 0.005) << commandIndex;
  }
}

TEST(SetRatesTest, FollowsADraggedSliderWithoutClickOrLevelDip) {
  StretchHarness harness(createTone(5), {});

  for (int update = 0; update < 600; ++update) {
    harness.stretcher.setRates(std::exp2(std::sin(update * 0.02)), 12 * std::sin(update * 0.031),
                               30);
    harness.renderSeconds(0.004);
  }

  EXPECT_LT(measureDiscontinuity(harness.output), getClickThreshold());
  EXPECT_LT(measureLevelDeviation(harness.output, kToneAmplitude, kSampleRate), 0.5);
}

TEST(SetRatesTest, ReturnsToAnExactCopyAtTheReportedPosition) {
  const Signal input = createNoise(2, kSampleRate);
  StretchHarness harness(input, {0.8, 3});
  harness.renderSeconds(0.5);

  harness.stretcher.setRates(1, 0, 80);
  harness.renderSeconds(0.35);
  const double position = harness.stretcher.getSourcePosition();
  harness.output.clear();
  harness.renderSeconds(0.5);

  const auto match =
      std::search(input.begin(), input.end(), harness.output.begin(), harness.output.end());
  EXPECT_NEAR(match - input.begin(), position, 2);
}

TEST(SetRatesTest, KeepsTheAudioAtTheReportedPositionAfterManyChanges) {
  constexpr int kClickIndex = 8 * kSampleRate;
  Signal input(9 * kSampleRate);
  input[kClickIndex] = {0.9F, 0.9F};
  StretchHarness harness(input, {});
  std::mt19937 random(1);
  std::uniform_real_distribution<double> octaves(-1, 1);

  for (int change = 0; change < 100; ++change) {
    harness.stretcher.setRates(std::exp2(octaves(random)), 12 * octaves(random), change % 4 * 40);
    harness.renderSeconds(0.035);
  }
  harness.stretcher.setRates(1.25, 0, 80);
  harness.renderToPosition(kClickIndex);
  const size_t expectedIndex = harness.output.size();
  harness.renderSeconds(0.1);

  EXPECT_NEAR(findClicks(harness.output, 0.3, kSampleRate).at(0), expectedIndex,
              0.001 * kSampleRate);
}

TEST(SetRatesAtBoundaryTest, GivesTheSumOfSpanLengthsOverSpeeds) {
  constexpr int kSpanCount = 200;
  constexpr int kSpanLength = 1001;
  StretchHarness harness(Signal(kSpanCount * kSpanLength), {});
  double expectedLength = 0;

  for (int span = 0; span < kSpanCount; ++span) {
    const double speed = span % 2 == 0 ? 0.55 : 1.9;
    harness.stretcher.setRatesAtBoundary(speed, 0, 300);
    harness.renderToPosition((span + 1) * kSpanLength);
    expectedLength += kSpanLength / speed;
  }

  EXPECT_NEAR(harness.output.size(), expectedLength, 1);
}

}  // namespace
}  // namespace undertone::test
