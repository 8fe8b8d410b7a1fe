#include <gtest/gtest.h>

#include "dsp/DspTestSupport.h"

namespace undertone::test {
namespace {

EffectParameters createReverb(double mix, double room) {
  EffectParameters effect;
  effect.reverbMix = mix;
  effect.reverbRoom = room;
  return effect;
}

// Returns the response to an impulse in both channels, without the dry impulse.
Signal renderImpulseResponse(double room, double durationSeconds, int sampleRate = kSampleRate) {
  Signal impulse = createSilence(durationSeconds, sampleRate);
  impulse[0] = {1, 1};
  Signal response = applyEffect(createReverb(100, room), impulse, sampleRate);
  response[0] = {};
  return response;
}

Signal applyFilter(FilterType type, double cutoffHz, Signal signal, int sampleRate = kSampleRate) {
  SweptFilter filter(type, sampleRate);
  filter.setCutoff(cutoffHz, 0);
  filter.resetState();
  return processSignal(filter, std::move(signal));
}

// Extrapolates the fall of the backward-integrated energy from -5 to -25 dB (ISO 3382, T20).
double measureDecaySeconds(const Signal& response, int sampleRate = kSampleRate) {
  const double totalEnergy = std::pow(measureRms(response), 2) * response.size();
  double remainingEnergy = totalEnergy;
  int frameCount = 0;
  for (const StereoFrame& frame : response) {
    remainingEnergy -= frame.left * frame.left;
    const double decibels = 10 * std::log10(remainingEnergy / totalEnergy);
    frameCount += decibels < -5 && decibels > -25;
  }
  return 3.0 * frameCount / sampleRate;
}

double measureMidrangeDecaySeconds(double room, double durationSeconds, int sampleRate) {
  const Signal response = renderImpulseResponse(room, durationSeconds, sampleRate);
  return measureDecaySeconds(applyFilter(FilterType::kLowPass, 1000, response, sampleRate),
                             sampleRate);
}

// Returns the normalized echo density of Abel and Huang, which is 1 for Gaussian noise.
double measureEchoDensity(SignalView response) {
  const double rms = measureRms(response);
  const auto outlierCount = std::count_if(response.begin(), response.end(), [&](StereoFrame frame) {
    return std::abs(frame.left) > rms;
  });
  return outlierCount / std::erfc(1 / std::sqrt(2)) / response.size();
}

TEST(Reverb, DecayTimeFollowsTheRoomSize) {
  EXPECT_NEAR(measureMidrangeDecaySeconds(0, 0.6, kSampleRate), 0.4, 0.06);
  EXPECT_NEAR(measureMidrangeDecaySeconds(50, 2, kSampleRate), 1.79, 0.15);
  EXPECT_NEAR(measureMidrangeDecaySeconds(100, 7, kSampleRate), 8, 0.6);
}

TEST(Reverb, DecayTimeDoesNotDependOnTheSampleRate) {
  for (const int sampleRate : {8000, 44100, 192000}) {
    EXPECT_NEAR(measureMidrangeDecaySeconds(50, 2, sampleRate), 1.79, 0.15) << sampleRate;
  }
}

TEST(Reverb, TrebleDecaysFasterThanTheMidrange) {
  const Signal treble = applyFilter(FilterType::kHighPass, 6000, renderImpulseResponse(50, 2));

  EXPECT_LT(measureDecaySeconds(treble), 1.4);
}

TEST(Reverb, StartsAfterAPreDelay) {
  const Signal response = renderImpulseResponse(50, 0.1);

  EXPECT_EQ(measurePeak(sliceSeconds(response, 0, 0.015, kSampleRate)), 0);
  EXPECT_GT(measurePeak(sliceSeconds(response, 0.015, 0.025, kSampleRate)), 0.005);
}

TEST(Reverb, IsAsDenseAsNoiseAfter60Milliseconds) {
  for (const double room : {0, 50, 100}) {
    const Signal response = renderImpulseResponse(room, 0.4);

    for (double start = 0.06; start < 0.37; start += 0.02) {
      EXPECT_GT(measureEchoDensity(sliceSeconds(response, start, start + 0.02, kSampleRate)), 0.85)
          << "room " << room << " at " << start << " s";
    }
  }
}

TEST(Reverb, IsUncorrelatedBetweenTheEars) {
  const Signal response = renderImpulseResponse(50, 1);

  for (size_t lagFrames = 0; lagFrames <= kSampleRate / 1000; ++lagFrames) {
    EXPECT_LT(std::abs(measureCorrelation(response, lagFrames)), 0.1);
  }
}

TEST(Reverb, IsEquallyLoudInBothEars) {
  const Signal response = renderImpulseResponse(50, 1);

  EXPECT_NEAR(measureRms(response) / measureRms(response, &StereoFrame::right), 1, 0.05);
}

// The strongest of 500 bins of Gaussian noise is about 8.3 dB above their mean.
TEST(Reverb, HasNoModeThatRingsAboveTheLateTail) {
  const Signal response = renderImpulseResponse(100, 4.25);
  const SignalView tail = sliceSeconds(response, 4, 4.25, kSampleRate);

  double meanPower = 0;
  double maximumPower = 0;
  for (int binIndex = 0; binIndex < 500; ++binIndex) {
    const double power = std::pow(measureAmplitude(tail, 150 + 2 * binIndex, kSampleRate), 2);
    meanPower += power / 500;
    maximumPower = std::max(maximumPower, power);
  }

  EXPECT_LT(10 * std::log10(maximumPower / meanPower), 10);
}

TEST(Reverb, KeepsThePowerAtEveryMixAndRoomSize) {
  const Signal input = applyFilter(FilterType::kLowPass, 2000, createNoise(4, kSampleRate));

  for (const double mix : {30, 100}) {
    for (const double room : {0, 50, 100}) {
      const Signal output = applyEffect(createReverb(mix, room), input);

      EXPECT_NEAR(measurePowerDecibels(sliceSeconds(output, 2, 4, kSampleRate)),
                  measurePowerDecibels(input), 1);
    }
  }
}

TEST(Reverb, TailContinuesUnchangedAfterASwitchToNone) {
  EffectChain switched = createSettledChain(createReverb(60, 80));
  processSignal(switched, createNoise(0.5, kSampleRate));
  EffectChain unswitched = switched;

  switched.setParameters({}, 80);
  const Signal tail = processSignal(switched, createSilence(1));

  EXPECT_GT(measureRms(sliceSeconds(tail, 0.9, 1, kSampleRate)), 0.001);
  EXPECT_EQ(tail, processSignal(unswitched, createSilence(1)));
}

TEST(Reverb, TailIsInaudibleWhenTheChainBecomesInactive) {
  EffectChain chain = createSettledChain(createReverb(100, 30));
  processSignal(chain, createNoise(1, kSampleRate, 1));

  chain.setParameters({}, 0);
  Signal lastBlock;
  while (chain.isActive()) {
    lastBlock = processSignal(chain, createSilence(0.01));
  }

  EXPECT_LT(convertToDecibels(measurePeak(lastBlock)), -90);
}

TEST(Reverb, FadeOutSilencesTheTail) {
  EffectChain chain = createSettledChain(createReverb(60, 80));
  processSignal(chain, createNoise(0.5, kSampleRate));

  chain.fadeOutReverb(kSampleRate / 10);
  const Signal tail = processSignal(chain, createSilence(0.2));

  EXPECT_GT(measureRms(sliceSeconds(tail, 0, 0.05, kSampleRate)), 0.01);
  EXPECT_EQ(measurePeak(sliceSeconds(tail, 0.1, 0.2, kSampleRate)), 0);
}

}  // namespace
}  // namespace undertone::test
