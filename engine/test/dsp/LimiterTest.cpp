#include <gtest/gtest.h>

#include "dsp/DspTestSupport.h"
#include "dsp/Limiter.h"
#include "support/AudioFiles.h"
#include "support/TruePeak.h"

namespace undertone::test {
namespace {

Limiter createEngagedLimiter(int sampleRate = kSampleRate) {
  Limiter limiter(sampleRate);
  limiter.setEngaged(true);
  return limiter;
}

double measureLimitedTruePeak(const Signal& input, int sampleRate = kSampleRate) {
  const TemporaryDirectory directory;
  Limiter limiter = createEngagedLimiter(sampleRate);
  return measureTruePeakDecibels(
      writeWav(directory.getPath("limited.wav"), processSignal(limiter, input), sampleRate));
}

bool isDelayedCopy(const Signal& output, const Signal& input, int latencyFrames) {
  return std::equal(output.begin() + latencyFrames, output.end(), input.begin());
}

TEST(Limiter, IsAPureDelayWhenReleased) {
  Limiter limiter(kSampleRate);
  const Signal input = createNoise(0.1, kSampleRate, 1);

  EXPECT_TRUE(isDelayedCopy(processSignal(limiter, input), input, limiter.getLatencyFrames()));
}

TEST(Limiter, IsAPureDelayBelowTheCeiling) {
  Limiter limiter = createEngagedLimiter();
  const Signal input = createTones({440}, 0.1, kSampleRate, 0.8);

  EXPECT_TRUE(isDelayedCopy(processSignal(limiter, input), input, limiter.getLatencyFrames()));
}

TEST(Limiter, HoldsALoudChordAtTheCeilingAtEverySampleRate) {
  for (const int sampleRate : {8000, 44100, 192000}) {
    const double peak =
        measureLimitedTruePeak(createTones({55, 440, 1234, 3100}, 1, sampleRate, 1), sampleRate);

    EXPECT_LE(peak, Limiter::kCeilingDecibels) << sampleRate;
    EXPECT_GT(peak, Limiter::kCeilingDecibels - 0.3) << sampleRate;
  }
}

TEST(Limiter, CatchesPeaksBetweenSamples) {
  // A tone at a quarter of the sample rate, sampled 3 dB below its crests.
  Signal input = createSilence(0.5);
  for (size_t index = 0; index < input.size(); ++index) {
    input[index].right = index % 4 < 2 ? 0.8f : -0.8f;
  }

  EXPECT_LE(measureLimitedTruePeak(input), Limiter::kCeilingDecibels);
}

TEST(Limiter, HoldsLoudNoiseAtTheCeiling) {
  EffectParameters audibleBand;
  audibleBand.lowpassHz = 16000;

  EXPECT_LE(measureLimitedTruePeak(applyEffect(audibleBand, createNoise(2, kSampleRate, 3))),
            Limiter::kCeilingDecibels);
}

TEST(Limiter, CatchesAnImpulseAtAnyOffset) {
  for (size_t offset = 0; offset < 2 * kDspBlockFrameCount; ++offset) {
    Limiter limiter = createEngagedLimiter();
    Signal input = createSilence(0.02);
    input[offset].left = 10;

    const double peak = convertToDecibels(measurePeak(processSignal(limiter, input)));

    EXPECT_NEAR(peak, Limiter::kCeilingDecibels - 0.15, 0.15) << offset;
  }
}

TEST(Limiter, StillLimitsFramesPassedJustBeforeARelease) {
  for (size_t frameCount = 1; frameCount <= kDspBlockFrameCount; ++frameCount) {
    Limiter limiter = createEngagedLimiter();
    Signal input(frameCount);
    input.back().left = 10;
    processSignal(limiter, input);

    limiter.setEngaged(false);

    EXPECT_LT(measurePeak(processSignal(limiter, createSilence(0.02))), 0.85) << frameCount;
  }
}

TEST(Limiter, DoesNotDistortALoudBassTone) {
  Limiter limiter = createEngagedLimiter();

  const Signal output = processSignal(limiter, createTones({40}, 1, kSampleRate, 2));

  const SignalView settled = sliceSeconds(output, 0.5, 1, kSampleRate);
  EXPECT_LT(convertToDecibels(measureAmplitude(settled, 120, kSampleRate)), -80);
}

TEST(Limiter, EngagesAndReleasesWithoutAClick) {
  Limiter limiter(kSampleRate);
  Signal signal(kSampleRate, {1, 1});

  limiter.processFrames(std::span(signal).first(1000));
  limiter.setEngaged(true);
  limiter.processFrames(std::span(signal).subspan(1000, 1000));
  limiter.setEngaged(false);
  limiter.processFrames(std::span(signal).subspan(2000));

  EXPECT_LT(signal[2000].left, 0.85);
  EXPECT_LT(measureDiscontinuity(SignalView(signal).subspan(500)), 0.002);
}

TEST(Limiter, BecomesBitExactWithinASecondOfARelease) {
  Limiter limiter = createEngagedLimiter();
  const Signal input = createNoise(1, kSampleRate, 4);
  processSignal(limiter, input);

  limiter.setEngaged(false);
  processSignal(limiter, input);

  EXPECT_TRUE(isDelayedCopy(processSignal(limiter, input), input, limiter.getLatencyFrames()));
}

TEST(Limiter, OutputDoesNotDependOnTheBlockSize) {
  const Signal input = createNoise(0.3, kSampleRate, 2);
  Limiter first = createEngagedLimiter();
  Limiter second = createEngagedLimiter();

  EXPECT_TRUE(processSignal(first, input, 7) == processSignal(second, input, 4096));
}

}  // namespace
}  // namespace undertone::test
