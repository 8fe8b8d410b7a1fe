#include <gtest/gtest.h>

#include "codec/Checksums.h"
#include "support/AudioFiles.h"

namespace undertone::test {
namespace {

constexpr int kSampleRate = 44100;

class ChecksumsTest : public testing::Test {
 protected:
  SharedFile writeSignal(const std::string& fileName, SignalView signal) const {
    return openFileForReading(writeWav(directory_.getPath(fileName), signal, kSampleRate));
  }

  TemporaryDirectory directory_;
  Signal signal_ = createNoise(4, kSampleRate);
};

TEST_F(ChecksumsTest, FileChecksumEqualsTheChecksumOfTheBytes) {
  const SharedFile file = writeSignal("noise.wav", signal_);
  std::vector<uint8_t> bytes(file->getSize());
  file->readAt(0, bytes);
  EXPECT_EQ(getFileChecksum(*file), getBytesChecksum(bytes));
}

TEST_F(ChecksumsTest, AudioChecksumCoversTheLastSample) {
  const std::string checksum = getAudioChecksum(writeSignal("original.wav", signal_));
  signal_.back() = {};
  EXPECT_NE(getAudioChecksum(writeSignal("changed.wav", signal_)), checksum);
}

TEST_F(ChecksumsTest, FingerprintSeparatesTracksThatShareAnIntro) {
  const std::string fingerprint = getAudioFingerprint(writeSignal("first.wav", signal_), 1);
  std::fill(signal_.begin() + kSampleRate, signal_.end(), StereoFrame{});
  EXPECT_NE(getAudioFingerprint(writeSignal("second.wav", signal_), 1), fingerprint);
}

}  // namespace
}  // namespace undertone::test
