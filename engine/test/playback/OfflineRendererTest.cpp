#include <random>

#include "playback/OfflineRenderer.h"
#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

class OfflineRendering : public PlayerFixture {
 protected:
  static OfflineSettings createOfflineSettings(TrackSettings track) {
    OfflineSettings settings;
    settings.track = std::move(track);
    return settings;
  }

  static std::unique_ptr<OfflineRenderer> createRenderer(const std::string& path,
                                                         const OfflineSettings& settings) {
    return std::make_unique<OfflineRenderer>(std::make_unique<Decoder>(openFileForReading(path)),
                                             settings);
  }

  static Signal renderFile(const std::string& path, const OfflineSettings& settings) {
    const auto renderer = createRenderer(path, settings);
    Signal output;
    Signal block(4096);
    while (const size_t frameCount = renderer->renderFrames(block)) {
      output.insert(output.end(), block.begin(), block.begin() + frameCount);
    }
    EXPECT_EQ(std::ssize(output), renderer->getFrameCount());
    EXPECT_EQ(std::ssize(output), renderer->getRenderedFrameCount());
    return output;
  }
};

TEST_F(OfflineRendering, LeavesNoneBitExactAtTheSourceRate) {
  const Signal noise = createNoise(8.123, 44100, 1);
  OfflineSettings settings;
  settings.sampleRate = 44100;
  const std::string path = writeFile(noise, 44100);
  EXPECT_EQ(measureDifference(renderFile(path, settings), noise), 0);
  EXPECT_TRUE(createRenderer(path, settings)->isAudioUntouched());
}

TEST_F(OfflineRendering, ReportsProcessedAudio) {
  const std::string path = writeFile(createTone(1));
  std::vector<OfflineSettings> variants(5);
  variants[0].track.effect = createReverb();
  variants[1].track.segments = {createSkip(0, 200)};
  variants[2].track.balanceL = 0.5;
  variants[3].layers = {{path, 1}};
  variants[4].sampleRate = 44100;
  for (const OfflineSettings& settings : variants) {
    EXPECT_FALSE(createRenderer(path, settings)->isAudioUntouched());
  }
}

TEST_F(OfflineRendering, FadesOutStretchedAudioBeforeAFinalSkip) {
  const auto settings =
      createOfflineSettings(createSettings(createEffect(0.8), {createSkip(601, 1000)}));
  const Signal output = renderFile(writeFile(createTone(1.0004)), settings);
  EXPECT_LT(measurePeak(SignalView(output).last(4)), 0.002);
}

TEST_F(OfflineRendering, IsEmptyForAWhollySkippedTrack) {
  const auto settings = createOfflineSettings(createSettings({}, {createSkip(0, 1000)}));
  EXPECT_EQ(renderFile(writeFile(createTone(1.0004)), settings).size(), 0u);
}

TEST_F(OfflineRendering, FadesTheReverbTailAndTheLayersInsideTheLength) {
  Signal burst = createNoise(1.5, kSampleRate);
  burst.resize(2 * kSampleRate);
  OfflineSettings settings = createOfflineSettings(createSettings(createReverb()));
  settings.layers = {{writeFile(createNoise(1, kSampleRate)), 1}};
  const Signal output = renderFile(writeFile(burst), settings);
  EXPECT_GT(measureRms(slicePlayback(output, 1.55, 1.6)), 0.05);
  EXPECT_LT(measurePeak(slicePlayback(output, 1.999, 2)), 0.002);
}

TEST_F(OfflineRendering, IsDeterministic) {
  const std::string path = writeFile(createNoise(8, 44100), 44100);
  const auto settings =
      createOfflineSettings(createSettings(createEffect(1.5, -2), {createSkip(2000, 5000)}));
  EXPECT_EQ(measureDifference(renderFile(path, settings), renderFile(path, settings)), 0);
}

TEST_F(OfflineRendering, MatchesLivePlayback) {
  const std::string path = writeFile(createTones({220, 277, 330}, 6, 44100), 44100);
  const Signal rain = createNoise(1, kSampleRate);
  OfflineSettings settings = createOfflineSettings(
      createSettings(createEffect(0.8, -2),
                     {createSkip(1000, 3000), createEffectSegment(3500, 4500, createReverb())}));
  settings.track.balanceL = 0.5;
  settings.layers = {{writeFile(rain), 0.5}};
  loadTrack(path, settings.track);
  player_.startPlayback();
  playLayer("rain", rain, 0.5);
  renderSeconds(4.1);
  EXPECT_LT(measureDifference(slicePlayback(renderFile(path, settings), 0, 4), getOutput(0, 4)),
            1e-3);
}

TEST_F(OfflineRendering, ThrowsForAMissingLayer) {
  OfflineSettings settings;
  settings.layers = {{directory_.getPath("missing.opus"), 1}};
  EXPECT_THROW(createRenderer(writeFile(createTone(1)), settings), EngineError);
}

// The renderer's length is the formula by construction, so the live player proves that the signal
// path takes that long, and the last frames prove that the renderer neither cut nor padded it.
class RandomSegments : public OfflineRendering, public testing::WithParamInterface<int> {};

TEST_P(RandomSegments, LastAsLongAsTheFormulaSays) {
  constexpr int kDurationMs = 8000;
  constexpr int kLastSpanMs = 400;
  std::mt19937 random(GetParam());
  const auto drawEffect = [&] {
    return createEffect(0.5 + (random() % 151) / 100.0, static_cast<int>(random() % 25) - 12);
  };
  TrackSettings track = createSettings(drawEffect());
  double expectedMs = kDurationMs / track.effect.speed;
  for (int startMs = random() % 2 * 300; startMs < kDurationMs - kLastSpanMs - 900;) {
    const int lengthMs = 200 + random() % 700;
    const Segment segment{static_cast<double>(startMs), static_cast<double>(startMs + lengthMs),
                          random() % 3 == 0, drawEffect()};
    track.segments.push_back(segment);
    expectedMs +=
        (segment.isSkip ? 0 : lengthMs / segment.effect.speed) - lengthMs / track.effect.speed;
    startMs += lengthMs + (random() % 2 == 0 ? 0 : random() % 500);
  }
  const std::string path = writeFile(createTone(kDurationMs / 1000.0, 44100), 44100);

  const Signal output = renderFile(path, createOfflineSettings(track));
  EXPECT_NEAR(convertFramesToMs(output.size(), kSampleRate), expectedMs, 1);
  EXPECT_GT(measurePeak(SignalView(output).last(kSampleRate / 100)), 0.02);

  loadTrack(path, track);
  player_.startPlayback();
  renderSeconds(expectedMs / 1000 - 0.002);
  EXPECT_THAT(listener_.getEvents(), testing::IsEmpty());
  renderSeconds(0.004);
  EXPECT_THAT(listener_.getEvents(), testing::ElementsAre("ended 1"));
}

INSTANTIATE_TEST_SUITE_P(Seeds, RandomSegments, testing::Range(1, 13));

}  // namespace
}  // namespace undertone::test
