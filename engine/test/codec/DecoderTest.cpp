#include <gtest/gtest.h>

#include <limits>

#include "codec/Decoder.h"
#include "support/AudioFiles.h"
#include "support/ErrorCodes.h"

namespace undertone::test {
namespace {

constexpr int kSampleRate = 44100;

class DecoderTest : public testing::Test {
 protected:
  std::string writeTone(const std::string& fileName, const std::vector<std::string>& options = {},
                        double durationSeconds = 0.5) const {
    return writeEncodedFile(directory_.getPath(fileName),
                            createTones({440}, durationSeconds, kSampleRate), kSampleRate, options);
  }

  // `expressions` has one expression per channel, separated by "|".
  std::string writeChannels(const std::string& expressions) const {
    const std::string path = directory_.getPath("channels.wav");
    runFfmpeg({"-f", "lavfi", "-i", "aevalsrc=d=0.5:exprs=" + expressions, path});
    return path;
  }

  std::string getDecodeError(const std::string& bytes) const {
    const std::string path = directory_.getPath("input.mp3");
    writeBytes(path, bytes);
    return catchErrorName([&] { decodeFile(path); });
  }

  TemporaryDirectory directory_;
};

TEST_F(DecoderTest, SendsMonoToBothEarsAtFullLevel) {
  const Signal decoded = decodeFile(writeChannels("0.5*sin(2*PI*440*t)"));
  EXPECT_NEAR(measureAmplitude(decoded, 440, kSampleRate, &StereoFrame::left), 0.5, 0.001);
  EXPECT_NEAR(measureAmplitude(decoded, 440, kSampleRate, &StereoFrame::right), 0.5, 0.001);
}

TEST_F(DecoderTest, DownmixesSurroundByChannelPosition) {
  const Signal decoded =
      decodeFile(writeChannels("sin(2*PI*300*t)|sin(2*PI*500*t)|sin(2*PI*700*t)|sin(2*PI*60*t)|"
                               "sin(2*PI*900*t)|sin(2*PI*1100*t):c=5.1"));
  const auto listAudibleTones = [&](Channel channel) {
    std::vector<int> frequencies = {300, 500, 700, 60, 900, 1100};
    std::erase_if(frequencies, [&](int frequencyHz) {
      return measureAmplitude(decoded, frequencyHz, kSampleRate, channel) < 0.1;
    });
    return frequencies;
  };
  EXPECT_EQ(listAudibleTones(&StereoFrame::left), (std::vector{300, 700, 900}));
  EXPECT_EQ(listAudibleTones(&StereoFrame::right), (std::vector{500, 700, 1100}));
}

TEST_F(DecoderTest, DownmixesFullScaleSurroundWithoutClipping) {
  EXPECT_NEAR(measurePeak(decodeFile(writeChannels("1|1|1|1|1|1|1|1:c=7.1"))), 1, 0.001);
}

TEST_F(DecoderTest, KeepsThePitchAtEverySampleRateAndSampleFormat) {
  const std::tuple<int, const char*, int> cases[] = {{8000, "pcm_u8", 8},
                                                     {96000, "pcm_s24le", 24},
                                                     {192000, "pcm_s32le", 32},
                                                     {384000, "pcm_f64le", 64}};
  for (const auto& [sampleRate, codec, bitsPerSample] : cases) {
    const std::string path =
        writeTone("tone.wav", {"-ar", std::to_string(sampleRate), "-c:a", codec});
    const AudioProperties properties = Decoder(openFileForReading(path)).getProperties();
    EXPECT_EQ(properties.bitsPerSample, bitsPerSample);
    EXPECT_NEAR(measureFrequency(decodeFile(path), properties.sampleRate), 440, 0.5) << codec;
  }
}

TEST_F(DecoderTest, ReplacesNonFiniteSamplesWithSilence) {
  Signal source(1000, {0.5f, 0.5f});
  source[10] = {std::numeric_limits<float>::quiet_NaN(), std::numeric_limits<float>::infinity()};
  const Signal decoded = decodeFile(writeWav(directory_.getPath("nan.wav"), source, kSampleRate));
  source[10] = {};
  EXPECT_EQ(decoded, source);
}

TEST_F(DecoderTest, KeepsThePitchAndLengthWhenTheFormatChangesMidStream) {
  const std::string path = writeTone("first.mp3", {"-ar", "22050", "-ac", "1"}, 1);
  writeBytes(path, readBytes(path) + readBytes(writeTone("second.mp3", {}, 1)));
  const Signal decoded = decodeFile(path);
  ASSERT_NEAR(decoded.size(), 2.1 * 22050, 0.1 * 22050);
  EXPECT_NEAR(measureFrequency(sliceSeconds(decoded, 1.3, 1.9, 22050), 22050), 440, 0.5);
}

TEST_F(DecoderTest, JoinsAToneSplitAcrossTwoMp3Files) {
  const Signal tone = createTones({440}, 1, kSampleRate);
  const auto encodeAndDecode = [&](SignalView part) {
    return decodeFile(
        writeEncodedFile(directory_.getPath("part.mp3"), part, kSampleRate, {"-b:a", "320k"}));
  };
  Signal joined = encodeAndDecode(SignalView(tone).first(20001));
  const Signal secondPart = encodeAndDecode(SignalView(tone).subspan(20001));
  joined.insert(joined.end(), secondPart.begin(), secondPart.end());
  EXPECT_EQ(joined.size(), tone.size());
  EXPECT_LT(measureDiscontinuity(sliceSeconds(joined, 0.1, 0.9, kSampleRate)), 0.02);
}

TEST_F(DecoderTest, MeasuresTheDecodedLengthOfAnMp3FileThatEndsInZeros) {
  const std::string path = writeTone("partial.mp3", {}, 4);
  std::string bytes = readBytes(path);
  std::fill(bytes.begin() + bytes.size() / 2, bytes.end(), 0);
  writeBytes(path, bytes);
  EXPECT_NEAR(Decoder(openFileForReading(path)).measureFrameCount(), 2 * kSampleRate,
              0.1 * kSampleRate);
}

TEST_F(DecoderTest, SiblingsShareTheSeekIndex) {
  Decoder decoder(openFileForReading(writeTone("long.mp3", {"-ar", "8000"}, 80)));
  const auto sibling = decoder.createSibling();
  ASSERT_TRUE(decoder.extendSeekIndex());
  EXPECT_FALSE(sibling->extendSeekIndex());
}

TEST_F(DecoderTest, OpensAFileBehindAnId3TagLargerThanTheProbe) {
  const std::string twoMegabyteTag =
      std::string("ID3\x04\0\0\x01\0\0\0", 10) + std::string(1 << 21, 0);
  EXPECT_EQ(getDecodeError(twoMegabyteTag + readBytes(writeTone("tone.flac"))), "");
}

TEST_F(DecoderTest, RefusesAnEmptyFile) {
  EXPECT_EQ(getDecodeError(""), "FILE_EMPTY");
}

TEST_F(DecoderTest, RefusesText) {
  EXPECT_EQ(getDecodeError("These are liner notes, not audio."), "UNSUPPORTED_FORMAT");
}

TEST_F(DecoderTest, RefusesAPlaylistThatNamesAnotherFile) {
  EXPECT_EQ(getDecodeError("ffconcat version 1.0\nfile " + writeTone("tone.wav") + "\n"),
            "UNSUPPORTED_FORMAT");
}

TEST_F(DecoderTest, RefusesACodecOutsideTheAllowList) {
  EXPECT_EQ(getDecodeError(readBytes(writeTone("tone.wav", {"-c:a", "adpcm_ms"}))),
            "UNSUPPORTED_FORMAT");
}

TEST_F(DecoderTest, NamesCommonEncryptionAsDrm) {
  const std::string key(32, '1');
  const std::string path = writeTone("tone.m4a", {"-encryption_scheme", "cenc-aes-ctr",
                                                  "-encryption_key", key, "-encryption_kid", key});
  EXPECT_EQ(getDecodeError(readBytes(path)), "DRM_PROTECTED");
}

TEST_F(DecoderTest, NamesFairPlayAsDrm) {
  std::string bytes = readBytes(writeTone("tone.m4a"));
  EXPECT_EQ(getDecodeError(bytes.replace(bytes.rfind("mp4a"), 4, "drms")), "DRM_PROTECTED");
}

TEST_F(DecoderTest, RefusesMoreThanEightChannels) {
  EXPECT_EQ(getDecodeError(readBytes(writeChannels("0|0|0|0|0|0|0|0|0:c=7.1+TC"))),
            "TOO_MANY_CHANNELS");
}

TEST_F(DecoderTest, RefusesASampleRateAboveTheLimit) {
  const std::string path = writeWav(directory_.getPath("fast.wav"), Signal(1000), 384'001);
  EXPECT_EQ(getDecodeError(readBytes(path)), "SAMPLE_RATE_TOO_HIGH");
}

TEST_F(DecoderTest, RefusesMoreThan24Hours) {
  const std::string path = writeWav(directory_.getPath("long.wav"), Signal(86'401), 1);
  EXPECT_EQ(getDecodeError(readBytes(path)), "TRACK_TOO_LONG");
}

}  // namespace
}  // namespace undertone::test
