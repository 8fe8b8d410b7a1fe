#include <gtest/gtest.h>

#include "dsp/DspTestSupport.h"

namespace undertone::test {
namespace {

EffectParameters createLowPass(double cutoffHz) {
  EffectParameters effect;
  effect.lowpassHz = cutoffHz;
  return effect;
}

EffectParameters createRadio() {
  EffectParameters effect;
  effect.radio = true;
  return effect;
}

TEST(LowPass, HasAFourthOrderButterworthResponseAtEverySampleRate) {
  for (const int sampleRate : {44100, 48000, 192000}) {
    EXPECT_NEAR(measureGainDecibels(createLowPass(1500), 400, sampleRate), 0, 0.1);
    EXPECT_NEAR(measureGainDecibels(createLowPass(1500), 1500, sampleRate), -3, 0.1);
    EXPECT_NEAR(measureGainDecibels(createLowPass(1500), 3000, sampleRate), -24.3, 0.5);
  }
}

TEST(LowPass, RaisesThePassbandAtALowCutoff) {
  EXPECT_NEAR(measureGainDecibels(createLowPass(300), 80), 2.4, 0.1);
}

TEST(LowPass, PassesTheSignalWhenTheCutoffIsAboveNyquist) {
  EXPECT_NEAR(measureGainDecibels(createLowPass(20000), 1000, 8000), 0, 0.1);
}

TEST(LowPass, DoesNotCancelAToneAtTheCutoffWhileItFadesIn) {
  EffectChain chain(kSampleRate);

  chain.setParameters(createLowPass(2000), 80);
  const Signal output = processSignal(chain, createTones({2000}, 0.1, kSampleRate, 1));

  for (int index = 0; index < 99; ++index) {
    EXPECT_GT(measurePeak(sliceSeconds(output, index / 1e3, (index + 1) / 1e3, kSampleRate)), 0.6);
  }
}

TEST(Radio, PassesOnlyTheSpeechBand) {
  const double passbandGain = measureGainDecibels(createRadio(), 1200);

  EXPECT_NEAR(passbandGain, 6, 0.5);
  EXPECT_LT(measureGainDecibels(createRadio(), 100), passbandGain - 40);
  EXPECT_LT(measureGainDecibels(createRadio(), 10000), passbandGain - 40);
}

TEST(Radio, IsMono) {
  const Signal output = applyEffect(createRadio(), createNoise(0.2, kSampleRate));

  EXPECT_GT(measureCorrelation(output), 0.9999);
}

TEST(Radio, AddsAMildThirdHarmonic) {
  const Signal output = applyEffect(createRadio(), createTones({800}, 0.5, kSampleRate, 0.25));

  const double distortion =
      measureAmplitude(output, 2400, kSampleRate) / measureAmplitude(output, 800, kSampleRate);
  EXPECT_GT(distortion, 0.01);
  EXPECT_LT(distortion, 0.05);
}

}  // namespace
}  // namespace undertone::test
