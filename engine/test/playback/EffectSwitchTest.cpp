#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

using EffectSwitch = PlayerFixture;

EffectParameters createMuffled() {
  EffectParameters effect;
  effect.lowpassHz = 300;
  return effect;
}

TEST_F(EffectSwitch, FilterIsHeardWithin50MsAndCompleteAfterTheFade) {
  playSignal(createTones({4000}, 2, kSampleRate));
  renderSeconds(0.5);
  player_.setEffect(createMuffled(), 80);
  renderSeconds(0.5);
  EXPECT_LT(measureRms(getOutput(0.54, 0.55)), 0.9 * measureRms(getOutput(0.4, 0.5)));
  EXPECT_LT(measureRms(getOutput(0.6, 0.7)), 0.02 * measureRms(getOutput(0.4, 0.5)));
}

TEST_F(EffectSwitch, PitchIsHeardWithin50MsAndKeepsTheSpeed) {
  playSignal(createTones({1000}, 3, kSampleRate));
  renderSeconds(0.5);
  player_.setEffect(createEffect(1, 3), 80);
  renderSeconds(1);
  EXPECT_GT(measureFrequency(getOutput(0.54, 0.55), kSampleRate), 1010);
  EXPECT_NEAR(measureFrequency(getOutput(0.8, 1.4), kSampleRate), 1189.2, 1);
  EXPECT_NEAR(getPositionMs(), 1500, 55);
}

TEST_F(EffectSwitch, ResumesWithAnEffectThatWasSetWhilePaused) {
  playSignal(createTones({4000}, 2, kSampleRate));
  renderSeconds(0.2);
  player_.pausePlayback();
  renderSeconds(0.1);
  player_.setEffect(createMuffled(), 300);
  player_.startPlayback();
  renderSeconds(0.2);
  EXPECT_LT(measurePeak(getOutput(0.3, 0.4)), 0.01);
}

TEST_F(EffectSwitch, LetsTheReverbTailDecayAfterASwitchToNone) {
  Signal burst = createNoise(0.5, kSampleRate);
  burst.resize(3 * kSampleRate);
  playSignal(burst, createSettings(createReverb()));
  renderSeconds(0.5);
  player_.setEffect({}, 80);
  renderSeconds(0.5);
  EXPECT_GT(measureRms(getOutput(0.8, 0.9)), 0.005);
}

TEST_F(EffectSwitch, LimitsALoudMasterWithReverb) {
  playSignal(createTones({220}, 2, kSampleRate, 1), createSettings(createReverb()));
  renderSeconds(2);
  EXPECT_LE(convertToDecibels(measurePeak(recording_)), Limiter::kCeilingDecibels + 0.01);
}

TEST_F(EffectSwitch, MutesOneEarFromTheFirstFrame) {
  TrackSettings settings = createSettings(createReverb());
  settings.balanceL = 0;
  playSignal(createTone(2), settings);
  renderSeconds(0.5);
  player_.pausePlayback();
  renderSeconds(0.2);
  EXPECT_EQ(measureRms(recording_, &StereoFrame::left), 0);
  EXPECT_GT(measureRms(recording_, &StereoFrame::right), 0.05);
}

class CallbackSize : public PlayerFixture, public testing::WithParamInterface<int> {};

TEST_P(CallbackSize, SwitchesInQuickSuccessionWithoutSilenceClickOrJump) {
  callbackFrameCount_ = GetParam();
  playSignal(createTone(10));
  renderSeconds(0.3);
  for (int round = 0; round < 3; ++round) {
    for (const EffectParameters& effect :
         {createEffect(0.8, -2), createMuffled(), createEffect(1, 3), createEffect(1.25),
          EffectParameters()}) {
      player_.setEffect(effect, 80);
      renderSeconds(0.03 + 0.04 * round);
    }
  }
  renderSeconds(0.5);

  EXPECT_GT(measureMinimumRms(getOutput(0.1, 1.8)), 0.05);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 1.8)), kClickThreshold);
  EXPECT_EQ(player_.getUnderrunCount(), 0);
  const std::vector<RecordingListener::Position> positions = listener_.getPositions();
  for (size_t index = 2; index < positions.size(); ++index) {
    EXPECT_NEAR(positions[index].positionMs - positions[index - 1].positionMs, 52, 20);
  }
}

INSTANTIATE_TEST_SUITE_P(Player, CallbackSize, testing::Values(96, 441, 1024, 4096));

}  // namespace
}  // namespace undertone::test
