#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

using testing::ElementsAre;

class Gapless : public PlayerFixture {
 protected:
  const Signal first_ = createNoise(1, kSampleRate, 0.2, 1);
  const Signal second_ = createNoise(2, kSampleRate, 0.2, 2);
};

TEST_F(Gapless, JoinsTwoTracksBitForBit) {
  playSignal(first_);
  setNextTrack(writeFile(second_));
  render(3.1);
  EXPECT_EQ(measureDifference(getOutput(0, 1), first_), 0);
  EXPECT_EQ(measureDifference(getOutput(1, 3), second_), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1 next 2", "ended 2"));
}

TEST_F(Gapless, ReportsPositionsOfTheNextTrackAndTakesCommandsForIt) {
  playSignal(first_);
  setNextTrack(writeFile(second_));
  render(1.2);
  player_.seek(1500);
  render(0.3);
  EXPECT_EQ(listener_.getPositions().back().playbackId, 2);
  EXPECT_EQ(measureDifference(getOutput(1.21, 1.4), slice(second_, 1.51, 1.7)), 0);
}

TEST_F(Gapless, AppliesTheEffectSegmentsAndBalanceOfTheNextTrack) {
  TrackSettings settings = createSettings(createEffect(2, 12), {createSkip(0, 2000)});
  settings.balanceR = 0;
  playSignal(createTone(1));
  setNextTrack(writeFile(createTone(4)), settings);
  render(2.02);
  EXPECT_NEAR(measureFrequency(getOutput(1.3, 1.9), kSampleRate), 440, 0.5);
  EXPECT_EQ(measureRms(getOutput(1.05, 2), &StereoFrame::right), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1 next 2", "ended 2"));
}

TEST_F(Gapless, ContinuesAtAnotherSampleRate) {
  playSignal(createTone(1));
  setNextTrack(writeFile(createTone(1, 44100), 44100));
  render(2);
  EXPECT_GT(measureMinimumRms(getOutput(0.1, 1.9)), 0.13);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 1.9)), kClickThreshold);
  EXPECT_NEAR(measureFrequency(getOutput(1.1, 1.9), kSampleRate), 220, 0.05);
}

TEST_F(Gapless, CarriesTheReverbTailIntoTheNextTrack) {
  playSignal(first_, createSettings(createReverb()));
  setNextTrack(writeFile(Signal(kSampleRate * 2)));
  render(1.5);
  EXPECT_GT(measureRms(getOutput(1.2, 1.3)), 0.005);
}

TEST_F(Gapless, PlaysANextTrackThatIsReplacedJustBeforeTheEnd) {
  playSignal(first_);
  setNextTrack(writeFile(createTone(1)));
  render(0.99);
  setNextTrack(writeFile(second_));
  render(1);
  EXPECT_EQ(measureDifference(getOutput(1, 1.9), slice(second_, 0, 0.9)), 0);
}

TEST_F(Gapless, SeeksBackJustBeforeTheEndAndStillJoinsTheTracks) {
  playSignal(first_);
  setNextTrack(writeFile(second_));
  render(0.99);
  player_.seek(500);
  render(1.1);
  EXPECT_EQ(measureDifference(getOutput(1.49, 1.99), slice(second_, 0, 0.5)), 0);
}

TEST_F(Gapless, StopsWhenTheNextTrackHasBeenCleared) {
  playSignal(first_);
  setNextTrack(writeFile(second_));
  render(0.99);
  Completion completion;
  player_.setNextTrack(std::nullopt, createCallback(completion));
  render(0.3);
  EXPECT_EQ(completion.get(), "OK");
  EXPECT_EQ(measurePeak(getOutput(1, 1.2)), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
}

TEST_F(Gapless, StopsWhenTheNextTrackIsMissing) {
  playSignal(first_);
  EXPECT_EQ(setNextTrack(directory_.getPath("missing.flac")).get(), "FILE_NOT_FOUND");
  render(1.1);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
}

TEST_F(Gapless, EndsAWhollySkippedNextTrackAtOnce) {
  playSignal(first_);
  setNextTrack(writeFile(second_), createSettings({}, {createSkip(0, 2000)}));
  render(1.01);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1 next 2", "ended 2"));
}

struct SplitToneCase {
  const char* extension;
  double speed;
  // A lossy encoder distorts the abrupt start and end of each half.
  double clickThreshold;
};

class SplitTone : public PlayerFixture, public testing::WithParamInterface<SplitToneCase> {};

TEST_P(SplitTone, PlaysThroughWithoutAGap) {
  constexpr int kFileSampleRate = 44100;
  constexpr size_t kSplitIndex = 44100 + 37;
  const auto [extension, speed, clickThreshold] = GetParam();
  const Signal tone = createTone(3, kFileSampleRate);
  const auto writeHalf = [&](const std::string& name, SignalView half) {
    return writeEncodedFile(directory_.getPath(name + GetParam().extension), half, kFileSampleRate,
                            {"-b:a", "256k"});
  };
  const TrackSettings settings = createSettings(createEffect(speed));
  loadTrack(writeHalf("first", SignalView(tone).first(kSplitIndex)), settings);
  setNextTrack(writeHalf("second", SignalView(tone).subspan(kSplitIndex)), settings);
  player_.startPlayback();
  render(2.1);

  EXPECT_GT(measureMinimumRms(getOutput(0.5, 2)), 0.12);
  EXPECT_LT(measureDiscontinuity(getOutput(0.5, 2)), clickThreshold);
  EXPECT_NEAR(measureFrequency(getOutput(0.5, 2), kSampleRate), 220, 0.02);
}

INSTANTIATE_TEST_SUITE_P(Gapless, SplitTone,
                         testing::Values(SplitToneCase{".flac", 1, kClickThreshold},
                                         SplitToneCase{".flac", 0.8, kClickThreshold},
                                         SplitToneCase{".mp3", 1, 0.03}),
                         [](const auto& info) {
                           return (info.param.extension + 1) + std::to_string(info.index);
                         });

}  // namespace
}  // namespace undertone::test
