#include <fcntl.h>
#include <unistd.h>

#include "playback/AllocationCounter.h"
#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

using testing::ElementsAre;
using testing::IsEmpty;

using Transport = PlayerFixture;

TEST(CountHeapOperations, DetectsAnAllocationAndItsRelease) {
  static std::unique_ptr<int> value;
  EXPECT_EQ(countHeapOperations([] { value = std::make_unique<int>(1); }), 1);
  EXPECT_EQ(countHeapOperations([] { value.reset(); }), 1);
}

TEST_F(Transport, PlaysALoudTrackBitForBitFromTheFirstCallback) {
  const Signal noise = createNoise(4, kSampleRate, 1);
  playSignal(noise);
  renderSeconds(4.1);
  EXPECT_EQ(measureDifference(getOutput(0, 4), noise), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
  EXPECT_EQ(player_.getUnderrunCount(), 0);
}

TEST_F(Transport, LoadsPausedAndReportsThePosition) {
  EXPECT_EQ(loadTrack(writeFile(createTone(2)), {}, 700).get(), "OK");
  renderSeconds(0.1);
  EXPECT_EQ(measurePeak(recording_), 0);
  EXPECT_EQ(getPositionMs(), 700);
  EXPECT_EQ(output_.startCount, 0);
}

TEST_F(Transport, ReportsSourceTimeEvery50Ms) {
  playSignal(createTone(3), createSettings(createEffect(2)));
  renderSeconds(1);
  EXPECT_NEAR(listener_.getPositions().size(), 21, 1);
  EXPECT_NEAR(getPositionMs(), 2000, 100);
}

TEST_F(Transport, SeeksToTheExactFrame) {
  const Signal noise = createNoise(20, kSampleRate);
  playSignal(noise);
  renderSeconds(0.5);
  player_.seek(15250);
  renderSeconds(1);
  EXPECT_EQ(measureDifference(getOutput(0.51, 1.4), slicePlayback(noise, 15.26, 16.15)), 0);
}

TEST_F(Transport, SeeksInQuickSuccessionWithoutAClick) {
  playSignal(createTone(10));
  renderSeconds(0.2);
  for (const double positionMs : {7001.0, 0.0, 3002.0, 9003.0, 1.0}) {
    player_.seek(positionMs);
    renderSeconds(0.003);
  }
  renderSeconds(0.2);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 0.4)), kClickThreshold);
}

TEST_F(Transport, PausesAndResumesWithoutAClick) {
  playSignal(createTone(3));
  renderSeconds(0.501);
  player_.pausePlayback();
  renderSeconds(0.3);
  player_.startPlayback();
  renderSeconds(0.3);
  EXPECT_EQ(measurePeak(getOutput(0.52, 0.8)), 0);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 1)), kClickThreshold);
}

TEST_F(Transport, ResumesAtTheFrameWhereTheFadeOutEnded) {
  const Signal noise = createNoise(3, kSampleRate);
  playSignal(noise);
  renderSeconds(0.5);
  player_.pausePlayback();
  renderSeconds(2.5);
  player_.startPlayback();
  renderSeconds(0.5);
  EXPECT_EQ(measureDifference(getOutput(3.01, 3.4), slicePlayback(noise, 0.52, 0.91)), 0);
}

TEST_F(Transport, ReplacesAPlayingTrackWithoutAClick) {
  playSignal(createTone(2));
  renderSeconds(0.501);
  playSignal(createTones({330}, 2, kSampleRate));
  renderSeconds(0.5);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 0.9)), kClickThreshold);
  EXPECT_NEAR(measureFrequency(getOutput(0.6, 0.9), kSampleRate), 330, 0.1);
}

TEST_F(Transport, PlaysAgainAfterASeekFromTheEnd) {
  const Signal noise = createNoise(1, kSampleRate);
  playSignal(noise);
  renderSeconds(1.5);
  player_.seek(500);
  player_.startPlayback();
  renderSeconds(0.6);
  EXPECT_EQ(measureDifference(getOutput(1.51, 2), slicePlayback(noise, 0.51, 1)), 0);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1", "ended 1"));
}

TEST_F(Transport, StartsFromTheBeginningAfterTheEnd) {
  const Signal noise = createNoise(1, kSampleRate);
  playSignal(noise);
  renderSeconds(1.5);
  player_.startPlayback();
  renderSeconds(0.6);
  EXPECT_EQ(measureDifference(getOutput(1.5, 2), slicePlayback(noise, 0, 0.5)), 0);
}

TEST_F(Transport, EndsAfterASeekPastTheEnd) {
  playSignal(createTone(10));
  renderSeconds(0.1);
  player_.seek(60000);
  renderSeconds(0.1);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
}

TEST_F(Transport, AppliesCallsMadeWhileTheFileIsOpening) {
  const Signal noise = createNoise(3, kSampleRate);
  const std::string path = writeFile(noise);
  std::promise<void> openGate;
  PlaybackTrack track = createTrack(1, path);
  track.openFile = [path, gate = openGate.get_future().share()] {
    gate.wait();
    return openFileForReading(path);
  };
  Completion completion;
  player_.loadTrack(track, 0, createCallback(completion));
  player_.seek(1000);
  player_.setBalance(1, 0);
  player_.startPlayback();
  EXPECT_EQ(loadLayer("rain", path).get(), "OK");
  openGate.set_value();
  renderSeconds(0.5);

  EXPECT_EQ(completion.get(), "OK");
  EXPECT_EQ(getOutput(0.25, 0.3)[0].left, slicePlayback(noise, 1.25, 1.3)[0].left);
  EXPECT_EQ(measureRms(recording_, &StereoFrame::right), 0);
}

TEST_F(Transport, KeepsAMutedEarSilentAcrossAPause) {
  TrackSettings settings;
  settings.balanceL = 0;
  playSignal(createNoise(3, kSampleRate), settings);
  renderSeconds(0.2);
  player_.pausePlayback();
  renderSeconds(0.2);
  player_.startPlayback();
  renderSeconds(0.2);
  EXPECT_EQ(measureRms(recording_, &StereoFrame::left), 0);
  EXPECT_GT(measureRms(getOutput(0.41, 0.42), &StereoFrame::right), 0.01);
}

TEST_F(Transport, ReportsAMissingFileOnlyThroughTheCallback) {
  Completion completion = loadTrack(directory_.getPath("missing.mp3"));
  player_.startPlayback();
  renderSeconds(1.2);
  EXPECT_EQ(completion.get(), "FILE_NOT_FOUND");
  EXPECT_THAT(listener_.getEvents(), IsEmpty());
  EXPECT_EQ(output_.activeRenderer, nullptr);
}

TEST_F(Transport, ReportsAReadErrorAndStops) {
  const std::string path = writeFile(createTone(10));
  const SharedFile file = openFileForReading(path);
  Completion completion;
  player_.loadTrack({1, [file] { return file; }, {}}, 0, createCallback(completion));
  player_.startPlayback();
  renderSeconds(0.1);
  // Reading from a descriptor that refers to a directory fails.
  const File directory(open(directory_.getPath().c_str(), O_RDONLY));
  dup2(directory.getDescriptor(), file->getDescriptor());
  renderSeconds(6);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("IO_FAILED 1"));
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 6)), kClickThreshold);
  EXPECT_EQ(measurePeak(getOutput(5, 6)), 0);
}

TEST_F(Transport, ReplacesTheSourceWithoutInterruptionAndClosesTheOldFile) {
  const Signal noise = createNoise(8, kSampleRate);
  SharedFile oldFile = openFileForReading(writeFile(noise));
  Completion completion;
  player_.loadTrack({1, [oldFile] { return oldFile; }, {}}, 0, createCallback(completion));
  player_.startPlayback();
  renderSeconds(1);
  player_.replaceTrackSource(1, createTrack(1, writeFile(noise)).openFile,
                             createCallback(completion));
  EXPECT_EQ(completion.get(), "OK");
  EXPECT_EQ(oldFile.use_count(), 1);
  renderSeconds(7.1);
  EXPECT_EQ(measureDifference(getOutput(0, 8), noise), 0);
}

TEST_F(Transport, KeepsTheOldSourceWhenItsReplacementFails) {
  const Signal noise = createNoise(5, kSampleRate);
  playSignal(noise);
  Completion completion;
  player_.replaceTrackSource(1, createTrack(1, directory_.getPath("missing.wav")).openFile,
                             createCallback(completion));
  renderSeconds(5.1);
  EXPECT_EQ(completion.get(), "FILE_NOT_FOUND");
  EXPECT_EQ(measureDifference(getOutput(0, 5), noise), 0);
}

TEST_F(Transport, CountsAnUnderrunAndContinuesWithoutAClick) {
  const std::string path = writeFile(createTone(10));
  loadTrack(path);
  player_.startPlayback();
  renderSeconds(0.1);
  std::promise<void> hasBlocked;
  std::promise<void> openGate;
  const FileOpener blockDecoder = [&] {
    hasBlocked.set_value();
    openGate.get_future().wait();
    return openFileForReading(path);
  };
  Completion completion;
  player_.replaceTrackSource(1, blockDecoder, createCallback(completion));
  hasBlocked.get_future().wait();
  pullFrames(4 * kSampleRate);
  openGate.set_value();
  renderSeconds(1);

  EXPECT_EQ(player_.getUnderrunCount(), 1);
  EXPECT_LT(measureDiscontinuity(getOutput(0.1, 5)), kClickThreshold);
  EXPECT_GT(measureMinimumRms(getOutput(4.2, 5)), 0.1);
}

TEST_F(Transport, StopsTheStreamWhenSilentAndRestartsItOnDemand) {
  playSignal(createTone(3));
  renderSeconds(0.2);
  player_.pausePlayback();
  renderSeconds(1.2);
  EXPECT_EQ(output_.activeRenderer, nullptr);
  player_.startPlayback();
  renderSeconds(0.2);
  EXPECT_GT(measureMinimumRms(getOutput(1.42, 1.55)), 0.1);
}

TEST_F(Transport, StopsAPausedStreamWhoseCallbacksHaveCeased) {
  playSignal(createTone(1));
  renderSeconds(0.3);
  AudioRenderer* const renderer = output_.activeRenderer;
  player_.pausePlayback();
  output_.activeRenderer.wait(renderer);
  player_.waitUntilIdle();
  EXPECT_EQ(output_.activeRenderer, nullptr);
  EXPECT_EQ(getPositionMs(), 300);
}

TEST_F(Transport, StartsTheDeviceAgainOnEveryPlay) {
  playSignal(createTone(1));
  renderSeconds(0.1);
  const int startCount = output_.startCount;
  player_.startPlayback();
  renderSeconds(0.1);
  EXPECT_GT(output_.startCount, startCount);
}

TEST_F(Transport, ReportsAnOutputThatDoesNotStartAndRecovers) {
  output_.failsToStart = true;
  playSignal(createTone(1));
  renderSeconds(0.1);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("OUTPUT_FAILED"));
  output_.failsToStart = false;
  player_.startPlayback();
  renderSeconds(0.2);
  EXPECT_GT(measureMinimumRms(getOutput(0.12, 0.25)), 0.1);
}

TEST_F(Transport, PausesWhenTheOutputFails) {
  playSignal(createTone(1));
  renderSeconds(0.3);
  output_.activeRenderer.load()->reportOutputFailure("device lost");
  renderSeconds(0.1);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("OUTPUT_FAILED"));
  EXPECT_EQ(output_.activeRenderer, nullptr);
  EXPECT_EQ(getPositionMs(), 300);
}

TEST_F(Transport, RefusesAnInvalidArgumentAndKeepsPlaying) {
  const Signal noise = createNoise(1, kSampleRate);
  playSignal(noise);
  player_.setEffect(createEffect(3), 80);
  player_.setBalance(2, 1);
  player_.seek(std::nan(""));
  renderSeconds(0.6);
  EXPECT_THAT(listener_.getEvents(),
              ElementsAre("INVALID_ARGUMENT", "INVALID_ARGUMENT", "INVALID_ARGUMENT"));
  EXPECT_EQ(measureDifference(getOutput(0, 0.5), slicePlayback(noise, 0, 0.5)), 0);
}

class SourceSampleRate : public PlayerFixture, public testing::WithParamInterface<int> {};

TEST_P(SourceSampleRate, PlaysAtTheRightPitchAndLength) {
  loadTrack(writeFile(createTone(1, GetParam()), GetParam()));
  player_.startPlayback();
  renderSeconds(0.99);
  EXPECT_THAT(listener_.getEvents(), IsEmpty());
  renderSeconds(0.02);
  EXPECT_THAT(listener_.getEvents(), ElementsAre("ended 1"));
  EXPECT_NEAR(measureFrequency(getOutput(0.1, 0.9), kSampleRate), 220, 0.05);
}

INSTANTIATE_TEST_SUITE_P(Player, SourceSampleRate, testing::Values(8000, 44100, 384000));

}  // namespace
}  // namespace undertone::test
