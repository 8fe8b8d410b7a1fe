#include <gtest/gtest.h>

#include <limits>
#include <random>

#include "stretch/StretchHarness.h"

namespace undertone::test {
namespace {

TEST(RenderFramesTest, StartsWithTheFirstSourceFrames) {
  const Signal input = createNoise(0.5, kSampleRate);

  const Signal output = stretchSignal(input, {0.8, 0});

  EXPECT_TRUE(std::equal(input.begin(), input.begin() + 1000, output.begin()));
}

TEST(RenderFramesTest, GivesTheSameOutputForAnyBlockSize) {
  const Signal input = createNoise(1, kSampleRate);
  const auto renderWithBlockSize = [&](size_t blockSize) {
    StretchHarness harness(input, {0.8, 3, kSampleRate, 48000});
    harness.renderToPosition(20000, blockSize);
    harness.stretcher.setRatesAtBoundary(1.25, -2, 80);
    harness.renderToPosition(input.size(), blockSize);
    return harness.output;
  };

  const Signal expected = renderWithBlockSize(4096);

  EXPECT_TRUE(renderWithBlockSize(1) == expected);
  EXPECT_TRUE(renderWithBlockSize(96) == expected);
}

TEST(RenderFramesTest, ResumesAtTheRightPositionAfterTheSourceRanDry) {
  const Signal input = createNoise(3, kSampleRate);
  StretchHarness harness(input, {});
  harness.availableFrameCount = 1000;
  harness.renderSeconds(2);

  harness.availableFrameCount = input.size();
  harness.renderToPosition(input.size());

  EXPECT_EQ(measurePeak(sliceSeconds(harness.output, 0.1, 2, kSampleRate)), 0);
  EXPECT_TRUE(std::equal(input.end() - 10000, input.end(), harness.output.end() - 10000));
}

TEST(RenderFramesTest, RecoversFromASampleThatIsNotANumber) {
  Signal input = createTones({440}, 2, kSampleRate);
  input[kSampleRate / 2].left = std::numeric_limits<float>::quiet_NaN();

  const Signal output = stretchSignal(input, {0.8, 3});

  EXPECT_NEAR(measureRms(sliceSeconds(output, 1, 2, kSampleRate)), 0.2 / std::sqrt(2), 0.001);
}

TEST(ResetTest, LeavesNoTraceOfEarlierAudio) {
  const Signal input = createNoise(1, kSampleRate);
  StretchHarness harness(input, {2, -5, 96000, kSampleRate});
  harness.renderSeconds(0.2);

  harness.stretcher.resetState(kSampleRate, 0.8, 3);
  harness.readFrameCount = 0;
  harness.output.clear();
  harness.renderToPosition(input.size());

  EXPECT_TRUE(harness.output == stretchSignal(input, {0.8, 3}));
}

TEST(GetRequiredFrameCountTest, BoundsTheReadsWhileRatesJumpBetweenExtremes) {
  for (const auto& [sourceSampleRate, outputSampleRate] :
       {std::pair{8000, 8000}, {8000, 48000}, {32768, 48000}, {44100, 48000}, {384000, 8000}}) {
    StretchHarness harness(createNoise(8, sourceSampleRate),
                           {2, -12, sourceSampleRate, outputSampleRate});
    std::mt19937 random(1);
    const size_t blockSize = outputSampleRate / 500;

    for (int block = 0; block < 1500; ++block) {
      if (random() % 50 == 0) {
        harness.stretcher.setRatesAtBoundary(random() % 2 ? 0.5 : 2, random() % 2 ? -12 : 12, 0);
      }
      const size_t limit =
          harness.readFrameCount + harness.stretcher.getRequiredFrameCount(blockSize);
      harness.renderFrames(blockSize);

      ASSERT_LE(harness.readFrameCount, limit) << sourceSampleRate;
      ASSERT_LE(limit - harness.stretcher.getSourcePosition(),
                TimeStretcher::kMaxLookaheadSeconds * sourceSampleRate);
    }
  }
}

}  // namespace
}  // namespace undertone::test
