#include <gtest/gtest.h>

#include <optional>

#include "stretch/StretchHarness.h"

namespace undertone::test {
namespace {

TEST(VocoderThreadTest, GivesTheSameOutputAcrossBoundaries) {
  const Signal input = createNoise(4, kSampleRate);
  const auto renderSpans = [&](bool usesThread) {
    StretchHarness harness(input, {0.8, -2, kSampleRate, 48000});
    if (usesThread) {
      harness.stretcher.startVocoderThread();
    }
    harness.renderToPosition(60000);
    harness.stretcher.setRatesAtBoundary(2, 12, 80);
    harness.renderToPosition(60010);
    harness.stretcher.setRatesAtBoundary(1, 0, 80);
    harness.renderToPosition(input.size());
    return harness.output;
  };

  EXPECT_TRUE(renderSpans(true) == renderSpans(false));
}

TEST(VocoderThreadTest, StopsWhenDestroyedBeforeTheStopPosition) {
  std::optional<TimeStretcher> stretcher(kSampleRate);
  StretchHarness source(createNoise(4, kSampleRate), {});
  stretcher->startVocoderThread();
  Signal output(100);
  stretcher->renderFrames(source, output);

  stretcher.reset();

  EXPECT_LT(source.readFrameCount,
            (VocoderThread::kMaxLeadSeconds + TimeStretcher::kMaxLookaheadSeconds) * kSampleRate);
}

}  // namespace
}  // namespace undertone::test
