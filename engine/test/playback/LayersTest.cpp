#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

using testing::ElementsAre;
using testing::IsEmpty;

using Layers = PlayerFixture;

double measureTone(SignalView signal, double frequencyHz, Channel channel = &StereoFrame::left) {
  return measureAmplitude(signal, frequencyHz, kSampleRate, channel);
}

TEST_F(Layers, IsAudibleWithin100MsWithoutATrack) {
  playLayer("rain", createTone(1));
  renderSeconds(0.5);
  EXPECT_GT(measurePeak(slicePlayback(recording_, 0, 0.1)), 0.04);
  EXPECT_LT(measureDiscontinuity(recording_), kClickThreshold);
}

TEST_F(Layers, StaysSilentUntilActivated) {
  EXPECT_EQ(loadLayer("rain", writeFile(createTone(1))).get(), "OK");
  renderSeconds(0.1);
  EXPECT_EQ(output_.startCount, 0);
}

TEST_F(Layers, RepeatsBitForBitForFiveMinutes) {
  const Signal loop = createNoise(7.3, kSampleRate);
  playLayer("rain", loop);
  renderSeconds(7.3);
  for (int index = 0; index < 41; ++index) {
    recording_.clear();
    renderSeconds(7.3);
    std::rotate(recording_.begin(), recording_.begin() + Limiter(kSampleRate).getLatencyFrames(),
                recording_.end());
    ASSERT_EQ(measureDifference(recording_, loop), 0) << "repetition " << index;
  }
  EXPECT_EQ(player_.getUnderrunCount(), 0);
}

TEST_F(Layers, LoopsAnOpusFileWithoutDrift) {
  const std::string path = writeEncodedFile(directory_.getPath("rain.opus"),
                                            createNoise(1.31, kSampleRate), kSampleRate);
  loadLayer("rain", path);
  player_.setLayer("rain", 1, true);
  renderSeconds(5.3);
  EXPECT_LT(measureDifference(getOutput(3.93, 5.24), decodeFile(path)), 1e-4);
}

TEST_F(Layers, LoopsAFileOfAnotherSampleRateWithoutAClick) {
  loadLayer("hum", writeFile(createTone(0.5, 22050), 22050));
  player_.setLayer("hum", 1, true);
  renderSeconds(3);
  EXPECT_LT(measureDiscontinuity(getOutput(0.4, 2.9)), kClickThreshold);
  EXPECT_NEAR(measureFrequency(getOutput(0.4, 2.9), kSampleRate), 220, 0.01);
}

TEST_F(Layers, MultipliesLayerAndMasterVolumeWithoutAClick) {
  playLayer("rain", createTone(1));
  renderSeconds(0.501);
  player_.setLayer("rain", 0.5, true);
  player_.setMasterAmbientVolume(0.5);
  renderSeconds(0.5);
  EXPECT_NEAR(measureTone(getOutput(0.6, 0.9), 220), 0.05, 0.001);
  EXPECT_LT(measureDiscontinuity(recording_), kClickThreshold);
}

TEST_F(Layers, FadesOutWhenUnloadedAndThenStopsTheStream) {
  playLayer("rain", createTone(1));
  renderSeconds(0.501);
  player_.unloadLayer("rain");
  renderSeconds(1.5);
  EXPECT_GT(measurePeak(getOutput(0.6, 0.7)), 0.05);
  EXPECT_EQ(measurePeak(getOutput(0.85, 1.5)), 0);
  EXPECT_LT(measureDiscontinuity(recording_), kClickThreshold);
  EXPECT_EQ(output_.activeRenderer, nullptr);
}

TEST_F(Layers, KeepsPlayingWhenTheTrackPauses) {
  playSignal(createTones({1000}, 3, kSampleRate));
  playLayer("rain", createTone(1));
  renderSeconds(0.5);
  player_.pausePlayback();
  renderSeconds(2);
  EXPECT_NEAR(measureTone(getOutput(2, 2.4), 220), 0.2, 0.001);
  EXPECT_LT(measureTone(getOutput(2, 2.4), 1000), 1e-4);
}

TEST_F(Layers, FollowsTheBalanceOnlyWhileTheTrackPlays) {
  TrackSettings settings;
  settings.balanceL = 0;
  playLayer("rain", createTone(1));
  renderSeconds(0.5);
  playSignal(createTones({1000}, 3, kSampleRate), settings);
  renderSeconds(0.5);
  player_.pausePlayback();
  renderSeconds(0.5);
  EXPECT_EQ(measureRms(getOutput(0.53, 1.01), &StereoFrame::left), 0);
  EXPECT_NEAR(measureTone(getOutput(1.1, 1.4), 220, &StereoFrame::left), 0.2, 0.001);
}

TEST_F(Layers, KeepsATrackOutOfAMutedEarAsItStartsAndPauses) {
  TrackSettings settings;
  settings.balanceL = 0;
  playLayer("silence", Signal(kSampleRate));
  renderSeconds(0.5);
  playSignal(createNoise(3, kSampleRate), settings);
  renderSeconds(0.5);
  player_.pausePlayback();
  renderSeconds(0.5);
  EXPECT_EQ(measureRms(recording_, &StereoFrame::left), 0);
}

TEST_F(Layers, KeepsATrackOutOfAMutedEarAsItResumes) {
  TrackSettings settings;
  settings.balanceL = 0;
  playLayer("silence", Signal(kSampleRate));
  playSignal(createNoise(3, kSampleRate), settings);
  renderSeconds(0.5);
  player_.pausePlayback();
  renderSeconds(0.5);
  player_.startPlayback();
  renderSeconds(0.5);
  EXPECT_EQ(measureRms(recording_, &StereoFrame::left), 0);
  EXPECT_GT(measureRms(getOutput(1.05, 1.1), &StereoFrame::right), 0.01);
}

TEST_F(Layers, LimitsALoudMasterWithALayer) {
  playSignal(createTones({1000}, 2, kSampleRate, 1));
  playLayer("rain", createNoise(1, kSampleRate, 0.8));
  renderSeconds(1.5);
  EXPECT_LE(convertToDecibels(measurePeak(recording_)), Limiter::kCeilingDecibels + 0.01);
}

TEST_F(Layers, MixesTwelveAndRefusesAThirteenth) {
  for (int index = 1; index <= 13; ++index) {
    playLayer(std::to_string(index), createTones({200.0 * index}, 0.5, kSampleRate), 0.2);
  }
  renderSeconds(1);
  for (int index = 1; index <= 13; ++index) {
    EXPECT_NEAR(measureTone(getOutput(0.4, 0.9), 200.0 * index), index <= 12 ? 0.04 : 0, 0.001);
  }
  EXPECT_THAT(listener_.getEvents(), ElementsAre("TOO_MANY_LAYERS"));
}

TEST_F(Layers, DoesNotCountFadingLayersTowardsTheLimit) {
  const std::string path = writeFile(createTone(0.5));
  for (int index = 0; index < 60; ++index) {
    player_.unloadLayer(std::to_string(index - 12));
    loadLayer(std::to_string(index), path);
    player_.setLayer(std::to_string(index), 0.1, true);
    renderSeconds(0.002);
  }
  EXPECT_THAT(listener_.getEvents(), IsEmpty());
}

TEST_F(Layers, ReportsAFileThatDoesNotDecode) {
  const std::string path = directory_.getPath("rain.opus");
  writeBytes(path, "This is not audio.");
  Completion completion = loadLayer("rain", path);
  player_.setLayer("rain", 1, true);
  renderSeconds(1.2);
  EXPECT_EQ(completion.get(), "UNSUPPORTED_FORMAT");
  EXPECT_EQ(output_.activeRenderer, nullptr);
}

TEST_F(Layers, NamesALayerThatFailsWhileItPlays) {
  const std::string path = writeFile(createTone(5));
  loadLayer("rain", path);
  player_.setLayer("rain", 1, true);
  renderSeconds(0.5);
  writeBytes(path, "");
  renderSeconds(3);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("UNSUPPORTED_FORMAT rain"));
}

TEST_F(Layers, RefusesToActivateALayerThatIsNotLoaded) {
  player_.setLayer("rain", 1, true);
  player_.waitUntilIdle();
  EXPECT_THAT(listener_.getEvents(), ElementsAre("INVALID_ARGUMENT"));
}

}  // namespace
}  // namespace undertone::test
