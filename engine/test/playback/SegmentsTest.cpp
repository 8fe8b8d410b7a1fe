#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

using testing::ElementsAre;
using testing::IsEmpty;

class Segments : public PlayerFixture {
 protected:
  const Signal noise_ = createNoise(12, kSampleRate);
};

TEST_F(Segments, SkipIsSampleAccurate) {
  playSignal(noise_, createSettings({}, {createSkip(1000, 9000)}));
  renderSeconds(2.1);
  EXPECT_EQ(measureDifference(getOutput(0, 0.995), slicePlayback(noise_, 0, 0.995)), 0);
  EXPECT_EQ(measureDifference(getOutput(1, 2), slicePlayback(noise_, 9, 10)), 0);
  EXPECT_NEAR(getPositionMs(), 10100, 55);
}

TEST_F(Segments, SkipHasNoGapOrClick) {
  playSignal(createTone(5), createSettings({}, {createSkip(1001, 3003.3)}));
  renderSeconds(2);
  EXPECT_LT(measureDiscontinuity(getOutput(0.5, 1.5)), kClickThreshold);
  EXPECT_GT(measureMinimumRms(getOutput(0.5, 1.5)), 0.1);
}

TEST_F(Segments, SkipInAVbrMp3LandsOnTheExactFrame) {
  Signal signal = createTone(10);
  signal.insert(signal.end(), noise_.begin(), noise_.end());
  const std::string path =
      writeEncodedFile(directory_.getPath("vbr.mp3"), signal, kSampleRate, {"-q:a", "4"});
  loadTrack(path, createSettings({}, {createSkip(1000, 17000)}));
  player_.startPlayback();
  renderSeconds(2.1);
  EXPECT_LT(measureDifference(getOutput(1, 2), slicePlayback(decodeFile(path), 17, 18)), 1e-4);
}

TEST_F(Segments, AdjacentSkipsActAsOne) {
  playSignal(noise_, createSettings({}, {createSkip(3000, 7000), createSkip(1000, 3000)}));
  renderSeconds(2.1);
  EXPECT_EQ(measureDifference(getOutput(1, 2), slicePlayback(noise_, 7, 8)), 0);
}

TEST_F(Segments, SkipAtZeroStartsAtItsEnd) {
  playSignal(noise_, createSettings({}, {createSkip(0, 5000)}));
  renderSeconds(1.1);
  EXPECT_EQ(listener_.getPositions().front().positionMs, 5000);
  EXPECT_EQ(measureDifference(getOutput(0.005, 1), slicePlayback(noise_, 5.005, 6)), 0);
}

TEST_F(Segments, SkipToTheRoundedEndEndsTheTrackWithoutAClick) {
  playSignal(createTone(8.0014), createSettings({}, {createSkip(1001, 8001)}));
  renderSeconds(1.02);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
  EXPECT_LT(measureDiscontinuity(getOutput(0.5, 1.01)), kClickThreshold);
}

TEST_F(Segments, WhollySkippedTrackEndsAtOnce) {
  playSignal(noise_, createSettings({}, {createSkip(0, 12000)}));
  renderSeconds(0.01);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
  EXPECT_EQ(measurePeak(recording_), 0);
}

TEST_F(Segments, SeekIntoASkipLandsAtItsEnd) {
  playSignal(noise_, createSettings({}, {createSkip(4000, 9000)}));
  renderSeconds(0.5);
  player_.seek(5000);
  renderSeconds(0.6);
  EXPECT_EQ(measureDifference(getOutput(0.51, 1), slicePlayback(noise_, 9.01, 9.5)), 0);
}

TEST_F(Segments, SkipsInSourceTimeAtAnotherSpeed) {
  playSignal(createTone(12), createSettings(createEffect(2), {createSkip(2000, 10000)}));
  renderSeconds(1.99);
  EXPECT_THAT(listener_.getEvents(), IsEmpty());
  renderSeconds(0.02);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
}

TEST_F(Segments, PlaysThroughHundredsOfSkipsThatAreAMillisecondApart) {
  std::vector<Segment> skips;
  for (int index = 0; index < 500; ++index) {
    skips.push_back(createSkip(index * 201 + 1, index * 201 + 201));
  }
  loadTrack(writeFile(createTone(101, 8000), 8000), createSettings(createEffect(1, 3), skips));
  player_.startPlayback();
  renderSeconds(1.01);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
  EXPECT_EQ(player_.getUnderrunCount(), 0);
}

TEST_F(Segments, SegmentEffectReplacesTheTrackEffect) {
  playSignal(createTone(4), createSettings(createEffect(1, -12),
                                           {createEffectSegment(1000, 2000, createEffect(1, 12))}));
  renderSeconds(3);
  EXPECT_NEAR(measureFrequency(getOutput(0.3, 0.9), kSampleRate), 110, 0.5);
  EXPECT_NEAR(measureFrequency(getOutput(1.3, 1.9), kSampleRate), 440, 0.5);
  EXPECT_NEAR(measureFrequency(getOutput(2.3, 2.9), kSampleRate), 110, 0.5);
}

TEST_F(Segments, TrackEffectSetInsideASegmentAppliesAfterIt) {
  playSignal(createTone(3), createSettings({}, {createEffectSegment(0, 1000, {})}));
  renderSeconds(0.2);
  player_.setEffect(createEffect(1, 12), 80);
  renderSeconds(1.8);
  EXPECT_NEAR(measureFrequency(getOutput(0.4, 0.9), kSampleRate), 220, 0.5);
  EXPECT_NEAR(measureFrequency(getOutput(1.3, 1.9), kSampleRate), 440, 0.5);
}

TEST_F(Segments, SegmentShorterThanTheCrossfadeDoesNotClick) {
  player_.setCrossfade(300);
  playSignal(createTone(3), createSettings({}, {createEffectSegment(500, 700, createEffect(0.8, 2)),
                                                createEffectSegment(700, 900, createEffect(1.5))}));
  renderSeconds(2.1);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 2)), kClickThreshold);
  EXPECT_NEAR(measureFrequency(getOutput(1.5, 2), kSampleRate), 220, 0.1);
}

TEST_F(Segments, EditAheadOfThePlayheadLeavesTheAudioIntact) {
  playSignal(noise_);
  renderSeconds(0.5);
  player_.setSegments({createSkip(1500, 9000)});
  renderSeconds(2.1);
  EXPECT_EQ(measureDifference(getOutput(0, 1.495), slicePlayback(noise_, 0, 1.495)), 0);
  EXPECT_EQ(measureDifference(getOutput(1.5, 2.5), slicePlayback(noise_, 9, 10)), 0);
}

TEST_F(Segments, SkipAddedJustAheadOfThePlayheadIsExact) {
  playSignal(noise_);
  renderSeconds(0.5);
  player_.setSegments({createSkip(520, 9000)});
  renderSeconds(1);
  EXPECT_EQ(measureDifference(getOutput(0.52, 1.02), slicePlayback(noise_, 9, 9.5)), 0);
}

TEST_F(Segments, SkipRemovedJustAheadOfThePlayheadIsPlayed) {
  playSignal(noise_, createSettings({}, {createSkip(520, 9000)}));
  renderSeconds(0.5);
  player_.setSegments({});
  renderSeconds(1);
  EXPECT_LT(measureDifference(getOutput(0, 1.4), slicePlayback(noise_, 0, 1.4)), 1e-6);
}

TEST_F(Segments, SkipAddedOverThePlayheadJumpsWithoutAGapOrClick) {
  playSignal(createTone(12));
  renderSeconds(0.501);
  player_.setSegments({createSkip(200, 9000)});
  renderSeconds(0.5);
  EXPECT_NEAR(getPositionMs(), 9500, 55);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 0.9)), kClickThreshold);
  EXPECT_GT(measureMinimumRms(getOutput(0.1, 0.9)), 0.08);
}

TEST_F(Segments, EffectSegmentAddedOverThePlayheadIsHeardAtOnce) {
  playSignal(createTone(3));
  renderSeconds(0.5);
  player_.setSegments({createEffectSegment(0, 3000, createEffect(1, 12))});
  renderSeconds(0.7);
  EXPECT_NEAR(measureFrequency(getOutput(0.75, 1.15), kSampleRate), 440, 1);
}

TEST_F(Segments, RefusesOverlappingAndEmptySegments) {
  const std::string path = writeFile(noise_);
  EXPECT_EQ(loadTrack(path, createSettings({}, {createSkip(0, 900), createSkip(800, 2000)})).get(),
            "INVALID_ARGUMENT");
  EXPECT_EQ(loadTrack(path, createSettings({}, {createSkip(900, 900)})).get(), "INVALID_ARGUMENT");
}

TEST_F(Segments, RefusesMoreThan500Segments) {
  std::vector<Segment> skips;
  for (int index = 0; index < 501; ++index) {
    skips.push_back(createSkip(index * 400, index * 400 + 200));
  }
  player_.setSegments(skips);
  player_.waitUntilIdle();
  EXPECT_THAT(listener_.getEvents(), ElementsAre("TOO_MANY_SEGMENTS"));
}

}  // namespace
}  // namespace undertone::test
