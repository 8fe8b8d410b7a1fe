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
  renderSeconds(3.1);
  EXPECT_EQ(measureDifference(getOutput(0, 1), first_), 0);
  EXPECT_EQ(measureDifference(getOutput(1, 3), second_), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1 next 2", "ended 2"));
}

TEST_F(Gapless, ReportsPositionsOfTheNextTrackAndTakesCommandsForIt) {
  playSignal(first_);
  setNextTrack(writeFile(second_));
  renderSeconds(1.2);
  player_.seek(1500);
  renderSeconds(0.3);
  EXPECT_EQ(listener_.getPositions().back().playbackId, 2);
  EXPECT_EQ(measureDifference(getOutput(1.21, 1.4), slicePlayback(second_, 1.51, 1.7)), 0);
}

TEST_F(Gapless, AppliesTheEffectSegmentsAndBalanceOfTheNextTrack) {
  TrackSettings settings = createSettings(createEffect(2, 12), {createSkip(0, 2000)});
  settings.balanceR = 0;
  playSignal(createTone(1));
  setNextTrack(writeFile(createTone(4)), settings);
  renderSeconds(2.02);
  EXPECT_NEAR(measureFrequency(getOutput(1.3, 1.9), kSampleRate), 440, 0.5);
  EXPECT_EQ(measureRms(getOutput(1.05, 2), &StereoFrame::right), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1 next 2", "ended 2"));
}

TEST_F(Gapless, ContinuesAtAnotherSampleRate) {
  playSignal(createTone(1));
  setNextTrack(writeFile(createTone(1, 44100), 44100));
  renderSeconds(2);
  EXPECT_GT(measureMinimumRms(getOutput(0.1, 1.9)), 0.13);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 1.9)), kClickThreshold);
  EXPECT_NEAR(measureFrequency(getOutput(1.1, 1.9), kSampleRate), 220, 0.05);
}

TEST_F(Gapless, CarriesTheReverbTailIntoTheNextTrack) {
  playSignal(first_, createSettings(createReverb()));
  setNextTrack(writeFile(Signal(kSampleRate * 2)));
  renderSeconds(1.5);
  EXPECT_GT(measureRms(getOutput(1.2, 1.3)), 0.005);
}

TEST_F(Gapless, PlaysANextTrackThatIsReplacedJustBeforeTheEnd) {
  playSignal(first_);
  setNextTrack(writeFile(createTone(1)));
  renderSeconds(0.99);
  setNextTrack(writeFile(second_));
  renderSeconds(1);
  EXPECT_EQ(measureDifference(getOutput(1, 1.9), slicePlayback(second_, 0, 0.9)), 0);
}

TEST_F(Gapless, SeeksBackJustBeforeTheEndAndStillJoinsTheTracks) {
  playSignal(first_);
  setNextTrack(writeFile(second_));
  renderSeconds(0.99);
  player_.seek(500);
  renderSeconds(1.1);
  EXPECT_EQ(measureDifference(getOutput(1.49, 1.99), slicePlayback(second_, 0, 0.5)), 0);
}

TEST_F(Gapless, StopsWhenTheNextTrackHasBeenCleared) {
  playSignal(first_);
  setNextTrack(writeFile(second_));
  renderSeconds(0.99);
  Completion completion;
  player_.setNextTrack(std::nullopt, createCallback(completion));
  renderSeconds(0.3);
  EXPECT_EQ(completion.get(), "OK");
  EXPECT_EQ(measurePeak(getOutput(1, 1.2)), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
}

TEST_F(Gapless, StopsWhenTheNextTrackIsMissing) {
  playSignal(first_);
  EXPECT_EQ(setNextTrack(directory_.getPath("missing.flac")).get(), "FILE_NOT_FOUND");
  renderSeconds(1.1);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
}

TEST_F(Gapless, EndsAWhollySkippedNextTrackAtOnce) {
  playSignal(first_);
  setNextTrack(writeFile(second_), createSettings({}, {createSkip(0, 2000)}));
  renderSeconds(1.01);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1 next 2", "ended 2"));
}

class SplitTone : public PlayerFixture,
                  public testing::WithParamInterface<std::tuple<std::string, double>> {};

TEST_P(SplitTone, PlaysThroughWithoutAGap) {
  constexpr int kFileSampleRate = 44100;
  constexpr size_t kSplitIndex = 44100 + 37;
  const auto [extension, speed] = GetParam();
  const Signal tone = createTone(3, kFileSampleRate);
  const std::string firstPath =
      writeEncodedFile(directory_.getPath("first" + extension), SignalView(tone).first(kSplitIndex),
                       kFileSampleRate, {"-b:a", "256k"});
  const std::string secondPath =
      writeEncodedFile(directory_.getPath("second" + extension),
                       SignalView(tone).subspan(kSplitIndex), kFileSampleRate, {"-b:a", "256k"});
  loadTrack(firstPath, createSettings(createEffect(speed)));
  setNextTrack(secondPath, createSettings(createEffect(speed)));
  player_.startPlayback();
  renderSeconds(2.1);

  // A lossy encoder distorts the abrupt edges of each half, so the reference is the joined files.
  Signal joined = decodeFile(firstPath);
  const Signal secondHalf = decodeFile(secondPath);
  joined.insert(joined.end(), secondHalf.begin(), secondHalf.end());
  const Signal output(getOutput(0.5, 2).begin(), getOutput(0.5, 2).end());
  player_.unloadTrack();
  renderSeconds(0.1);
  recording_.clear();
  loadTrack(writeFile(joined, kFileSampleRate), createSettings(createEffect(speed)));
  player_.startPlayback();
  renderSeconds(2.1);

  EXPECT_EQ(joined.size(), tone.size());
  EXPECT_LT(measureDifference(output, getOutput(0.5, 2)), 1e-4);
  EXPECT_GT(measureMinimumRms(output), 0.12);
}

INSTANTIATE_TEST_SUITE_P(Gapless, SplitTone,
                         testing::Combine(testing::Values(".flac", ".mp3"),
                                          testing::Values(1.0, 0.8)));

}  // namespace
}  // namespace undertone::test
