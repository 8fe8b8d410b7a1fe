#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

using testing::ElementsAre;
using testing::IsEmpty;

constexpr SleepTimer kEndOfTrackTimer{SleepTimer::Mode::kEndOfTrack, 0};

class SleepTimers : public PlayerFixture {
 protected:
  // A running stream is the timer's clock, which keeps wall-clock time out of the test.
  void startDurationTimer(double durationMs) {
    player_.waitUntilIdle();
    player_.setSleepTimer(SleepTimer{SleepTimer::Mode::kDuration, durationMs});
  }
};

TEST_F(SleepTimers, FadesOverTheLast30Seconds) {
  playLayer("rain", createTone(1));
  startDurationTimer(70000);
  renderSeconds(69.9);
  EXPECT_NEAR(measurePeak(getOutput(39, 40)), 0.2, 0.001);
  EXPECT_NEAR(measurePeak(getOutput(55, 55.1)), 0.05, 0.002);
  EXPECT_LT(measurePeak(getOutput(69, 69.8)), 0.001);
  EXPECT_THAT(listener_.getEvents(), IsEmpty());
}

TEST_F(SleepTimers, PausesTheTrackAndDeactivatesTheLayers) {
  playSignal(createTone(10));
  playLayer("rain", createTones({330}, 1, kSampleRate));
  startDurationTimer(4000);
  renderSeconds(5.6);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("expired"));
  EXPECT_LT(measurePeak(getOutput(4, 5.5)), 0.001);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 5.5)), kClickThreshold);
  EXPECT_NEAR(getPositionMs(), 4000, 20);
  EXPECT_EQ(output_.activeRenderer, nullptr);
}

TEST_F(SleepTimers, ResumesOnlyTheTrackAtFullLevelAfterExpiry) {
  playSignal(createTone(10));
  playLayer("rain", createTones({330}, 1, kSampleRate));
  startDurationTimer(1000);
  renderSeconds(1.5);
  player_.startPlayback();
  renderSeconds(0.5);
  EXPECT_NEAR(measurePeak(getOutput(1.55, 1.9)), 0.2, 0.001);
}

TEST_F(SleepTimers, RestoresTheLevelWhenCancelledDuringTheFade) {
  playLayer("rain", createTone(1));
  startDurationTimer(2000);
  renderSeconds(1.8);
  player_.setSleepTimer(std::nullopt);
  renderSeconds(1);
  EXPECT_NEAR(measurePeak(getOutput(2.2, 2.7)), 0.2, 0.001);
  EXPECT_LT(measureDiscontinuity(recording_), kClickThreshold);
  EXPECT_THAT(listener_.getEvents(), IsEmpty());
}

TEST_F(SleepTimers, ExpiresWhileEverythingIsPaused) {
  startDurationTimer(20);
  listener_.waitForEvent();
  EXPECT_THAT(listener_.getEvents(), ElementsAre("expired"));
  EXPECT_EQ(output_.startCount, 0);
}

TEST_F(SleepTimers, FadesTowardsTheEndOfTheTrackAndOmitsTheNext) {
  playSignal(createTone(12));
  setNextTrack(writeFile(createTone(2)));
  player_.setSleepTimer(kEndOfTrackTimer);
  renderSeconds(12.5);
  EXPECT_NEAR(measurePeak(getOutput(1, 2)), 0.2, 0.001);
  EXPECT_NEAR(measurePeak(getOutput(7, 7.05)), 0.05, 0.003);
  EXPECT_LT(measurePeak(getOutput(11.9, 12.4)), 0.001);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("expired", "ended 1"));
}

TEST_F(SleepTimers, FadesTheLayersWhenASeekEndsTheTrack) {
  playSignal(createTone(20));
  playLayer("rain", createTones({330}, 1, kSampleRate));
  player_.setSleepTimer(kEndOfTrackTimer);
  renderSeconds(0.501);
  player_.seek(20000);
  renderSeconds(1);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 1.4)), kClickThreshold);
  EXPECT_EQ(measurePeak(getOutput(1, 1.4)), 0);
}

}  // namespace
}  // namespace undertone::test
