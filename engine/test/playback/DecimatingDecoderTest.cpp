#include <gtest/gtest.h>

#include <algorithm>

#include "playback/DecimatingDecoder.h"
#include "support/AudioFiles.h"

namespace undertone::test {
namespace {

constexpr int kFileSampleRate = 384000;
constexpr int kDecimatedSampleRate = 96000;

class DecimatingDecoderTest : public testing::Test {
 protected:
  DecimatingDecoder createDecoder(SignalView signal, int fileSampleRate = kFileSampleRate,
                                  int outputSampleRate = 48000) {
    const std::string name = std::to_string(fileCount_++) + ".wav";
    const std::string path = writeWav(directory_.getPath(name), signal, fileSampleRate);
    return {std::make_unique<Decoder>(openFileForReading(path)), outputSampleRate};
  }

  Signal decodeSignal(SignalView signal) {
    DecimatingDecoder decoder = createDecoder(signal);
    Signal output;
    Signal block(4800);
    while (const size_t frameCount = decoder.readFrames(std::ssize(output), block)) {
      output.insert(output.end(), block.begin(), block.begin() + frameCount);
    }
    return output;
  }

 private:
  TemporaryDirectory directory_;
  int fileCount_ = 0;
};

TEST_F(DecimatingDecoderTest, HalvesRatesDownTo88200Hertz) {
  const Signal silence(100);

  EXPECT_EQ(createDecoder(silence, 384000).getSampleRate(), 96000);
  EXPECT_EQ(createDecoder(silence, 176400).getSampleRate(), 88200);
  EXPECT_EQ(createDecoder(silence, 96000).getSampleRate(), 96000);
}

TEST_F(DecimatingDecoderTest, KeepsTheRateOfTheOutput) {
  EXPECT_EQ(createDecoder(Signal(100), 384000, 384000).getSampleRate(), 384000);
}

TEST_F(DecimatingDecoderTest, ReturnsTheMeasuredLength) {
  const Signal input(40001);

  EXPECT_EQ(createDecoder(input).measureFrameCount(), 10001);
  EXPECT_EQ(decodeSignal(input).size(), 10001u);
}

TEST_F(DecimatingDecoderTest, KeepsLevelAndPhaseUpTo39Kilohertz) {
  const Signal expected = createTones({440, 39000}, 0.2, kDecimatedSampleRate);

  const Signal output = decodeSignal(createTones({440, 39000}, 0.2, kFileSampleRate));

  for (size_t index = 100; index < expected.size() - 100; ++index) {
    ASSERT_NEAR(output.at(index).left, expected[index].left, 1e-3);
  }
}

TEST_F(DecimatingDecoderTest, RemovesWhatWouldAlias) {
  const Signal output = decodeSignal(createTones({95000}, 0.2, kFileSampleRate, 1));

  const SignalView middle = sliceSeconds(output, 0.01, 0.19, kDecimatedSampleRate);
  EXPECT_LT(convertToDecibels(measurePeak(middle)), -80);
}

TEST_F(DecimatingDecoderTest, ReturnsTheSameFramesAfterASeek) {
  const Signal input = createNoise(0.3, kFileSampleRate);
  const Signal expected = decodeSignal(input);
  DecimatingDecoder decoder = createDecoder(input);
  Signal block(4800);

  for (const int64_t startFrame : {19200, 4800, 0, 5}) {
    decoder.readFrames(startFrame, block);

    EXPECT_TRUE(std::equal(block.begin(), block.end(), expected.begin() + startFrame));
  }
}

TEST_F(DecimatingDecoderTest, JoinsTwoHalvesOfAToneWithoutAClick) {
  const Signal tone = createTones({440}, 0.2, kFileSampleRate);

  Signal output = decodeSignal(SignalView(tone).first(38600));
  const Signal secondHalf = decodeSignal(SignalView(tone).subspan(38600));
  output.insert(output.end(), secondHalf.begin(), secondHalf.end());

  EXPECT_LT(measureDiscontinuity(output), 0.002);
}

}  // namespace
}  // namespace undertone::test
