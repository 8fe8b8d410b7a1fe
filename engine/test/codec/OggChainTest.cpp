#include <gtest/gtest.h>

#include <algorithm>

#include "codec/Decoder.h"
#include "support/AudioFiles.h"

namespace undertone::test {
namespace {

constexpr int kSampleRate = 48000;

// The parameter is the extension, which selects the codec.
class OggChainTest : public testing::TestWithParam<std::string> {
 protected:
  // Appends a stream to the chain, and what it decodes to by itself to `expected_`.
  void appendLink(double frequencyHz, double durationSeconds,
                  const std::vector<std::string>& options = {}) {
    const std::string path = writeEncodedFile(
        directory_.getPath("link." + GetParam()),
        createTones({frequencyHz}, durationSeconds, kSampleRate), kSampleRate, options);
    const Signal decoded = decodeFile(path);
    expected_.insert(expected_.end(), decoded.begin(), decoded.end());
    chainBytes_ += readBytes(path);
  }

  std::string writeChain() const {
    writeBytes(directory_.getPath("chain"), chainBytes_);
    return directory_.getPath("chain");
  }

  TemporaryDirectory directory_;
  std::string chainBytes_;
  Signal expected_;
};

TEST_P(OggChainTest, DecodesAndMeasuresEveryLink) {
  appendLink(440, 1.5);
  appendLink(660, 4, {"-ac", "1"});
  appendLink(880, 0.5);
  EXPECT_TRUE(decodeFile(writeChain()) == expected_);
  EXPECT_EQ(Decoder(openFileForReading(writeChain())).measureFrameCount(), 6 * kSampleRate);
}

TEST_P(OggChainTest, SeeksExactlyInEveryLink) {
  appendLink(441.3, 1.5);
  appendLink(663.7, 6);
  Decoder decoder(openFileForReading(writeChain()));
  for (const int64_t frameIndex : {330'000, 100, 71'500, 72'000, 200'000}) {
    Signal block(1000);
    decoder.seekToFrame(frameIndex);
    decoder.readFrames(block);
    EXPECT_EQ(decoder.getPosition(), frameIndex + 1000);
    std::transform(block.begin(), block.end(), expected_.begin() + frameIndex, block.begin(),
                   std::minus());
    EXPECT_LT(measurePeak(block), 1e-4) << "frameIndex " << frameIndex;
  }
}

TEST_P(OggChainTest, ConvertsALinkToTheFirstSampleRate) {
  appendLink(440, 1);
  appendLink(660, 1, {"-ar", "24000"});
  const Signal decoded = decodeFile(writeChain());
  EXPECT_NEAR(decoded.size(), 2 * kSampleRate, 0.001 * kSampleRate);
  EXPECT_NEAR(measureFrequency(sliceSeconds(decoded, 1.1, 1.9, kSampleRate), kSampleRate), 660, 1);
}

TEST_P(OggChainTest, LeavesOutALinkThatIsTruncatedInItsHeaders) {
  appendLink(440, 1.5);
  const size_t firstLinkBytes = chainBytes_.size();
  appendLink(660, 1);
  chainBytes_.resize(firstLinkBytes + 80);
  EXPECT_EQ(decodeFile(writeChain()).size(), 1.5 * kSampleRate);
}

INSTANTIATE_TEST_SUITE_P(, OggChainTest, testing::Values("ogg", "opus"));

}  // namespace
}  // namespace undertone::test
