#include <gmock/gmock.h>

#include <algorithm>
#include <cmath>

#include "support/AudioFiles.h"
#include "support/ErrorCodes.h"
#include "waveform/Waveform.h"

namespace undertone::test {
namespace {

constexpr int kSampleRate = 11025;

class WaveformTest : public testing::Test {
 protected:
  std::vector<uint8_t> computeLevels(
      SignalView signal, double bucketDurationMs,
      const WaveformListener& onProgress = [](size_t, std::span<const uint8_t>) {}) const {
    const std::string path = writeWav(directory_.getPath("track.wav"), signal, kSampleRate);
    return computeWaveform(openFileForReading(path), bucketDurationMs, isCancelled_, onProgress);
  }

  TemporaryDirectory directory_;
  std::atomic<bool> isCancelled_ = false;
};

TEST_F(WaveformTest, FollowsTheAmplitudeOfATone) {
  Signal signal = createTones({400}, 3, kSampleRate, 1);
  for (size_t index = kSampleRate; index < signal.size(); ++index) {
    signal[index] = signal[index] * (index < 2 * kSampleRate ? 0.2f : 0);
  }
  EXPECT_THAT(computeLevels(signal, 1000), testing::ElementsAre(255, 51, 0));
}

TEST_F(WaveformTest, SeparatesPassagesThatBothReachFullScale) {
  Signal signal = createNoise(2, kSampleRate, 1);
  std::transform(signal.begin(), signal.begin() + kSampleRate, signal.begin(),
                 [](StereoFrame frame) { return frame * 0.3f; });
  signal[100] = {1, 1};
  const auto levels = computeLevels(signal, 1000);
  EXPECT_LT(levels[0], levels[1] / 2);
}

TEST_F(WaveformTest, DoesNotDriftWithAFractionalBucketLength) {
  EXPECT_EQ(computeLevels(Signal(60 * kSampleRate), 10).size(), 6000u);
}

TEST_F(WaveformTest, EndsWithAPartialBucket) {
  EXPECT_EQ(computeLevels(Signal(kSampleRate + 1), 500).size(), 3u);
}

TEST_F(WaveformTest, ReportsEveryLevelInOrder) {
  std::vector<uint8_t> reportedLevels;
  int reportCount = 0;
  const auto levels =
      computeLevels(createNoise(35, kSampleRate), 100, [&](size_t startIndex, auto peaks) {
        EXPECT_EQ(startIndex, reportedLevels.size());
        reportedLevels.insert(reportedLevels.end(), peaks.begin(), peaks.end());
        ++reportCount;
      });
  EXPECT_EQ(reportedLevels, levels);
  EXPECT_GT(reportCount, 1);
}

TEST_F(WaveformTest, StopsWhenCancelled) {
  const auto cancelRequest = [&](size_t, auto) { EXPECT_FALSE(isCancelled_.exchange(true)); };
  EXPECT_EQ(catchErrorName([&] { computeLevels(Signal(35 * kSampleRate), 100, cancelRequest); }),
            "CANCELLED");
}

TEST_F(WaveformTest, RefusesAnInvalidBucketDuration) {
  for (const double bucketDurationMs : {0.0, -5.0, std::nan(""), HUGE_VAL}) {
    EXPECT_EQ(catchErrorName([&] { computeLevels(Signal(100), bucketDurationMs); }),
              "INVALID_ARGUMENT");
  }
}

}  // namespace
}  // namespace undertone::test
