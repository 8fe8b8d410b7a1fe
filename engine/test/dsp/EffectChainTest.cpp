#include <gtest/gtest.h>

#include "dsp/DspTestSupport.h"

namespace undertone::test {
namespace {

const EffectParameters kAllEffects = {
    .reverbMix = 50, .reverbRoom = 10, .lowpassHz = 900, .radio = true, .rotationHz = 1};

std::vector<EffectParameters> listExtremeEffects() {
  std::vector<EffectParameters> effects(7);
  effects[1].lowpassHz = 100;
  effects[2].lowpassHz = 20000;
  effects[3].radio = true;
  effects[4].reverbMix = effects[5].reverbMix = 100;
  effects[4].reverbRoom = 0;
  effects[5].reverbRoom = 100;
  effects[6].rotationHz = 1;
  effects.push_back(kAllEffects);
  return effects;
}

// Processes `signal` in equal steps, each after a change to the next of `effects`.
Signal applyEffectSequence(const std::vector<EffectParameters>& effects, double fadeMs,
                           const Signal& signal, size_t blockFrameCount = 256) {
  EffectChain chain = createSettledChain(effects.front());
  const size_t stepFrameCount = signal.size() / effects.size();
  Signal output;
  auto stepStart = signal.begin();
  for (const EffectParameters& effect : effects) {
    chain.setParameters(effect, fadeMs);
    const Signal step =
        processSignal(chain, Signal(stepStart, stepStart + stepFrameCount), blockFrameCount);
    output.insert(output.end(), step.begin(), step.end());
    stepStart += stepFrameCount;
  }
  return output;
}

// Returns the level of the loudest artifact above 4 kHz in the second half of a processed low tone.
double measureArtifactDecibels(Signal signal) {
  SweptFilter highPass(FilterType::kHighPass, kSampleRate);
  highPass.setCutoff(4000, 0);
  highPass.resetState();
  const Signal artifacts = processSignal(highPass, std::move(signal));
  return convertToDecibels(measurePeak(SignalView(artifacts).subspan(artifacts.size() / 2)));
}

// Fades in, because the reverb would sustain the click of an abrupt start.
Signal createLowTone(double durationSeconds) {
  Signal tone = createTones({131}, durationSeconds, kSampleRate, 0.2);
  for (int index = 0; index < 4800; ++index) {
    tone[index] = tone[index] * (index / 4800.0f);
  }
  return tone;
}

TEST(EffectChain, IsInactiveAndBitExactForNone) {
  EffectChain chain = createSettledChain({});
  const Signal input = createNoise(0.1, kSampleRate, 1);

  EXPECT_FALSE(chain.isActive());
  EXPECT_EQ(processSignal(chain, input), input);
}

TEST(EffectChain, BecomesBitExactAgainAfterTheTail) {
  EffectChain chain = createSettledChain(kAllEffects);
  const Signal input = createNoise(1, kSampleRate);
  processSignal(chain, input);

  chain.setParameters({}, 80);
  processSignal(chain, input);

  EXPECT_FALSE(chain.isActive());
  EXPECT_EQ(processSignal(chain, input), input);
}

TEST(EffectChain, OutputDoesNotDependOnTheBlockSize) {
  const std::vector<EffectParameters> effects = {{}, kAllEffects, {}, {}, {}, {}, kAllEffects};
  const Signal input = createNoise(2, kSampleRate);
  const Signal expected = applyEffectSequence(effects, 80, input, 4096);

  for (const size_t blockFrameCount : {1, 96, 441}) {
    EXPECT_TRUE(applyEffectSequence(effects, 80, input, blockFrameCount) == expected)
        << blockFrameCount;
  }
}

TEST(EffectChain, ResetStateDiscardsAllHistory) {
  EffectChain chain = createSettledChain(kAllEffects);
  const Signal input = createNoise(0.3, kSampleRate);
  const Signal expected = processSignal(chain, input);

  chain.resetState();

  EXPECT_TRUE(processSignal(chain, input) == expected);
}

TEST(EffectChain, CompletesAChangeWithinTheFade) {
  EffectParameters muffled;
  muffled.lowpassHz = 500;
  EffectChain chain(kSampleRate);

  chain.setParameters(muffled, 80);
  const Signal output = processSignal(chain, createTones({5000}, 0.1, kSampleRate, 1));

  EXPECT_GT(measurePeak(sliceSeconds(output, 0.01, 0.02, kSampleRate)), 0.5);
  EXPECT_LT(measurePeak(sliceSeconds(output, 0.08, 0.1, kSampleRate)), 0.001);
}

// An unramped change of this tone measures about -20 dB.
TEST(EffectChain, SwitchesBetweenAnyTwoEffectsWithoutAClickAtAFadeOf0) {
  const std::vector<EffectParameters> effects = listExtremeEffects();
  const Signal tone = createLowTone(0.8);

  for (size_t from = 0; from < effects.size(); ++from) {
    for (size_t to = 0; to < effects.size(); ++to) {
      const Signal output =
          applyEffectSequence({effects[from], effects[from], effects[to]}, 0, tone);

      EXPECT_LT(measureArtifactDecibels(output), -60) << from << " to " << to;
    }
  }
}

TEST(EffectChain, HasNoClickWhenChangesInterruptEachOther) {
  const std::vector<EffectParameters> effects = listExtremeEffects();
  std::vector<EffectParameters> sequence;
  for (size_t index = 0; index < 40; ++index) {
    sequence.push_back(effects[index * 3 % effects.size()]);
  }

  EXPECT_LT(measureArtifactDecibels(applyEffectSequence(sequence, 80, createLowTone(1.2))), -70);
}

TEST(EffectChain, HasNoZipperNoiseWhileEverySliderIsDragged) {
  std::vector<EffectParameters> sequence;
  for (int index = 0; index < 60; ++index) {
    const double position = std::abs(index % 40 - 20) / 20.0;
    sequence.push_back({.reverbMix = 100 * position,
                        .reverbRoom = 100 * position,
                        .lowpassHz = 100 * std::pow(200, position),
                        .rotationHz = position});
  }

  EXPECT_LT(measureArtifactDecibels(applyEffectSequence(sequence, 30, createLowTone(1))), -75);
}

TEST(EffectChain, StaysBoundedAtTheExtremeSampleRates) {
  for (const int sampleRate : {8000, 384000}) {
    for (const EffectParameters& effect : listExtremeEffects()) {
      const Signal output = applyEffect(effect, createNoise(0.3, sampleRate, 1), sampleRate);

      EXPECT_LT(measureRms(output), 1) << sampleRate;
    }
  }
}

}  // namespace
}  // namespace undertone::test
