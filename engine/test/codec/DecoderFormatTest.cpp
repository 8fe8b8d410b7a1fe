#include <algorithm>
#include <cmath>
#include <random>

#include "codec/Decoder.h"
#include "support/ErrorCodes.h"
#include "support/FormatCases.h"

namespace undertone::test {
namespace {

// Noise bursts make the encoders vary their bitrate and block size.
Signal createBursts(double durationSeconds, int sampleRate) {
  Signal signal = createTones({440, 1230}, durationSeconds, sampleRate);
  const Signal noise = createNoise(durationSeconds, sampleRate);
  for (size_t index = 0; index < signal.size(); ++index) {
    if (index % 7001 < 900) {
      signal[index] = signal[index] + noise[index];
    }
  }
  return signal;
}

void expectExactSeek(Decoder& decoder, SignalView expected, size_t frameIndex) {
  Signal block(2000);
  decoder.seekToFrame(frameIndex);
  block.resize(decoder.readFrames(block));
  ASSERT_EQ(block.size(), std::min<size_t>(2000, expected.size() - frameIndex));
  std::transform(block.begin(), block.end(), expected.begin() + frameIndex, block.begin(),
                 std::minus());
  EXPECT_LT(measurePeak(block), 1e-4) << "frameIndex " << frameIndex;
}

using DecoderFormatTest = FormatTest;

TEST_P(DecoderFormatTest, DetectsThePropertiesFromTheContent) {
  const std::string misnamedPath = directory_.getPath("track.TXT");
  std::filesystem::rename(writeTrack(createTones({440}, 0.5, kSampleRate)), misnamedPath);
  const AudioProperties properties = Decoder(openFileForReading(misnamedPath)).getProperties();
  EXPECT_EQ(getFileFormatName(properties.fileFormat), GetParam().fileFormat);
  EXPECT_EQ(properties.sampleRate, kSampleRate);
  EXPECT_EQ(properties.channelCount, 2);
  EXPECT_EQ(properties.bitsPerSample, GetParam().bitsPerSample);
}

TEST_P(DecoderFormatTest, DecodesTheSourceSignal) {
  const Signal source = createTones({440}, 1.5, kSampleRate);
  Signal decoded = decodeFile(writeTrack(source));
  EXPECT_NEAR(measureAmplitude(decoded, 440, kSampleRate), 0.2, 0.02);
  if (GetParam().isGapless) {
    ASSERT_EQ(decoded.size(), source.size());
    std::transform(decoded.begin(), decoded.end(), source.begin(), decoded.begin(), std::minus());
    EXPECT_LT(measureRms(decoded), 0.007);
  }
}

TEST_P(DecoderFormatTest, KeepsTheLengthOfAShortLoopToTheSample) {
  const Signal tone = createTones({440}, 1, kSampleRate);
  for (const int64_t frameCount : {10'007, 40'990}) {
    const std::string path = writeTrack(SignalView(tone).first(frameCount));
    const int64_t decodedCount = std::ssize(decodeFile(path));
    EXPECT_EQ(Decoder(openFileForReading(path)).measureFrameCount(), decodedCount);
    if (GetParam().isGapless) {
      EXPECT_EQ(decodedCount, frameCount);
    }
  }
}

TEST_P(DecoderFormatTest, SeeksExactly) {
  const std::string path = writeTrack(createBursts(8, kSampleRate));
  const Signal expected = decodeFile(path);
  Decoder decoder(openFileForReading(path));
  std::mt19937 random(1);
  for (int seekCount = 0; seekCount < 30; ++seekCount) {
    expectExactSeek(decoder, expected, random() % expected.size());
  }
  for (const size_t frameIndex : {size_t{0}, expected.size() - 100, size_t{1}, expected.size()}) {
    expectExactSeek(decoder, expected, frameIndex);
  }
}

TEST_P(DecoderFormatTest, ReadsNothingAfterASeekPastTheEnd) {
  Decoder decoder(openFileForReading(writeTrack(createTones({440}, 1, kSampleRate))));
  Signal block(100);
  decoder.seekToFrame(60 * kSampleRate);
  EXPECT_EQ(decoder.readFrames(block), 0u);
}

TEST_P(DecoderFormatTest, MeasuresTheDecodedLength) {
  const std::string path = writeTrack(createBursts(5, kSampleRate));
  EXPECT_EQ(Decoder(openFileForReading(path)).measureFrameCount(), std::ssize(decodeFile(path)));
}

TEST_P(DecoderFormatTest, MeasuresTheDecodedLengthOfATruncatedFile) {
  const std::string path = writeTrack(createBursts(5, kSampleRate));
  std::filesystem::resize_file(path, std::filesystem::file_size(path) / 2);
  const int64_t frameCount = Decoder(openFileForReading(path)).measureFrameCount();
  EXPECT_EQ(frameCount, std::ssize(decodeFile(path)));
  EXPECT_NEAR(frameCount, 2.5 * kSampleRate, 0.7 * kSampleRate);
}

TEST_P(DecoderFormatTest, ContinuesAfterDamageInTheMiddle) {
  const std::string path = writeTrack(createTones({440}, 4, kSampleRate));
  std::string bytes = readBytes(path);
  writeBytes(path, bytes.replace(bytes.size() * 3 / 5, 100, 100, 'x'));
  const Signal decoded = decodeFile(path);
  ASSERT_NEAR(decoded.size(), 4 * kSampleRate, 0.1 * kSampleRate);
  EXPECT_NEAR(measureAmplitude(sliceSeconds(decoded, 3.3, 3.8, kSampleRate), 440, kSampleRate), 0.2,
              0.02);
}

TEST_P(DecoderFormatTest, DecodesFiniteSamplesOrThrowsForCorruptedCopies) {
  const std::string path = writeTrack(createBursts(1, kSampleRate));
  const std::string original = readBytes(path);
  std::mt19937 random(1);
  for (int copyCount = 0; copyCount < 40; ++copyCount) {
    writeBytes(path, corruptBytes(original, random));
    const std::string errorName = catchErrorName([&] {
      Decoder decoder(openFileForReading(path));
      decoder.seekToFrame(decoder.measureFrameCount() / 2);
      Signal block(kSampleRate);
      decoder.readFrames(block);
      EXPECT_TRUE(std::isfinite(measureRms(block)));
    });
    EXPECT_NE(errorName, "INTERNAL");
  }
}

INSTANTIATE_TEST_SUITE_P(AllFormats, DecoderFormatTest, testing::ValuesIn(listFormatCases()));

}  // namespace
}  // namespace undertone::test
