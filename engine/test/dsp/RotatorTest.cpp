#include <gtest/gtest.h>

#include "dsp/DspTestSupport.h"

namespace undertone::test {
namespace {

// The source is in front at 0 s, on the right at 0.5 s, behind at 1 s and on the left at 1.5 s.
Signal rotateSignal(const Signal& input) {
  EffectParameters effect;
  effect.rotationHz = 0.5;
  return applyEffect(effect, input);
}

SignalView sliceAround(const Signal& signal, double seconds) {
  return sliceSeconds(signal, seconds - 0.02, seconds + 0.02, kSampleRate);
}

double measureRightToLeftDecibels(SignalView signal) {
  return convertToDecibels(measureRms(signal, &StereoFrame::right) / measureRms(signal));
}

TEST(Rotator, MovesTheLevelBetweenTheEarsAtTheRotationRate) {
  const Signal output = rotateSignal(createTones({200}, 2.6, kSampleRate));

  EXPECT_NEAR(measureRightToLeftDecibels(sliceAround(output, 0.5)), 12.8, 0.3);
  EXPECT_NEAR(measureRightToLeftDecibels(sliceAround(output, 1)), 0, 0.3);
  EXPECT_NEAR(measureRightToLeftDecibels(sliceAround(output, 1.5)), -12.8, 0.3);
  EXPECT_NEAR(measureRightToLeftDecibels(sliceAround(output, 2.5)), 12.8, 0.3);
}

TEST(Rotator, DelaysTheFarEar) {
  Signal input = createNoise(2, kSampleRate);
  for (StereoFrame& frame : input) {
    frame.right = frame.left;
  }
  const Signal output = rotateSignal(input);

  std::vector<double> correlations;
  for (size_t lagFrames = 0; lagFrames < 60; ++lagFrames) {
    correlations.push_back(measureCorrelation(sliceAround(output, 1.5), lagFrames));
  }

  const auto lagFrames = std::ranges::max_element(correlations) - correlations.begin();
  EXPECT_NEAR(1000.0 * lagFrames / kSampleRate, 0.66, 0.03);
}

TEST(Rotator, ShadowsTheTrebleAtTheFarEar) {
  const Signal output = rotateSignal(createTones({6000}, 1, kSampleRate));

  EXPECT_GT(measureRightToLeftDecibels(sliceAround(output, 0.5)), 19);
}

TEST(Rotator, HasLessTrebleBehindThanInFront) {
  const Signal output = rotateSignal(createTones({6000}, 2.1, kSampleRate));

  EXPECT_LT(measurePowerDecibels(sliceAround(output, 1)),
            measurePowerDecibels(sliceAround(output, 2)) - 1.5);
}

TEST(Rotator, KeepsThePowerConstantAroundTheCircle) {
  const Signal input = createTones({200, 500}, 2.1, kSampleRate);
  const Signal output = rotateSignal(input);

  for (double seconds = 0.1; seconds < 2; seconds += 0.1) {
    EXPECT_NEAR(measurePowerDecibels(sliceAround(output, seconds)), measurePowerDecibels(input),
                0.25);
  }
}

TEST(Rotator, CarriesALeftOnlySourceToTheRightEar) {
  Signal input = createTones({200}, 1, kSampleRate);
  for (StereoFrame& frame : input) {
    frame.right = 0;
  }

  EXPECT_GT(measureRightToLeftDecibels(sliceAround(rotateSignal(input), 0.5)), 2);
}

}  // namespace
}  // namespace undertone::test
