#include "export/ExportFixture.h"
#include "support/TruePeak.h"
#include "tags/TrackMetadata.h"

namespace undertone::test {
namespace {

struct FormatCase {
  std::string formatName;
  std::optional<int> bitrateKbps;
  std::string codecName;
};

std::string getCaseName(const FormatCase& format) {
  return format.formatName + (format.bitrateKbps ? std::to_string(*format.bitrateKbps) : "");
}

void PrintTo(const FormatCase& format, std::ostream* stream) {
  *stream << getCaseName(format);
}

class ExportEveryFormat : public ExportFixture, public testing::WithParamInterface<FormatCase> {
 protected:
  ExportRequest createFormatRequest(SignalView signal) const {
    ExportRequest request = createRequest(GetParam().formatName, signal);
    request.bitrateKbps = GetParam().bitrateKbps;
    return request;
  }
};

INSTANTIATE_TEST_SUITE_P(
    , ExportEveryFormat,
    testing::Values(FormatCase{"mp3", 128, "mp3"}, FormatCase{"mp3", 192, "mp3"},
                    FormatCase{"mp3", 320, "mp3"}, FormatCase{"m4a", 128, "aac"},
                    FormatCase{"m4a", 192, "aac"}, FormatCase{"m4a", 320, "aac"},
                    FormatCase{"wav", {}, "pcm_s16le"}, FormatCase{"flac", {}, "flac"}),
    [](const auto& info) { return getCaseName(info.param); });

TEST_P(ExportEveryFormat, HasTheRequestedCodecAndBitRate) {
  const ExportRequest request = createFormatRequest(createNoise(4, kSourceRate));

  runExport(request);

  EXPECT_EQ(probeStream(request.outputPath, "codec_name"), GetParam().codecName);
  if (const auto expectedKbps = GetParam().bitrateKbps) {
    EXPECT_NEAR(std::stod(probeStream(request.outputPath, "bit_rate")) / 1000, *expectedKbps,
                0.05 * *expectedKbps);
  }
}

TEST_P(ExportEveryFormat, KeepsALowSampleRateWhereTheBitRateAllowsIt) {
  ExportRequest request = createFormatRequest(createNoise(1, kSourceRate));
  request.source =
      openFileForReading(writeWav(directory_.getPath("low.wav"), createNoise(4, 22050), 22050));
  const int maxBitrateKbps = GetParam().formatName == "mp3" ? 128 : 192;
  const int expectedRate = request.bitrateKbps > maxBitrateKbps ? 44100 : 22050;

  runExport(request);

  EXPECT_EQ(std::stoi(probeStream(request.outputPath, "sample_rate")), expectedRate);
  EXPECT_EQ(std::ssize(decodeFile(request.outputPath)), 4 * expectedRate);
}

TEST_P(ExportEveryFormat, HasTheLengthOfItsSpansAtTheirSpeeds) {
  ExportRequest request = createFormatRequest(createTones({440}, 4, kSourceRate));
  request.track.effect.speed = 0.8;
  request.track.effect.reverbMix = 40;
  request.track.segments = {{500, 1500, true, {}}, {2000, 3000, false, {}}};
  request.track.segments[1].effect.speed = 2;
  const double expectedMs = 2000 / 0.8 + 1000 / 2.0;

  const ExportResult result = runExport(request);

  EXPECT_NEAR(result.durationMs, expectedMs, 1);
  EXPECT_NEAR(1000.0 * decodeFile(request.outputPath).size() / kSourceRate, expectedMs, 30);
}

TEST_P(ExportEveryFormat, DoesNotClipALoudMasterWithReverbAndALayer) {
  Signal master = createTones({55, 220, 660, 1900, 5200}, 3, kSourceRate, 0.4);
  for (StereoFrame& frame : master) {
    frame.left = frame.right = std::clamp(frame.left, -1.0f, 1.0f);
  }
  ExportRequest request = createFormatRequest(master);
  request.track.effect.reverbMix = 40;
  const std::string layerPath = directory_.getPath("layer.wav");
  request.layers = {{writeWav(layerPath, createNoise(1, kSourceRate, 0.3), kSourceRate), 1}};

  runExport(request);

  EXPECT_LT(measureTruePeakDecibels(request.outputPath), 0);
}

TEST_P(ExportEveryFormat, ExportsAVeryShortTrack) {
  const ExportRequest request = createFormatRequest(createTones({440}, 0.03, kSourceRate));

  EXPECT_NEAR(1000.0 * exportAndDecode(request).size() / kSourceRate, 30, 2);
}

TEST_P(ExportEveryFormat, CarriesTheTagsAndTheCover) {
  ExportRequest request = createFormatRequest(createTones({440}, 0.5, kSourceRate));
  TagChanges sourceTags;
  sourceTags.title = "Evening Tide";
  sourceTags.artist = "Émile";
  sourceTags.coverPath = directory_.getPath("cover.png");
  runFfmpeg({"-f", "lavfi", "-i", "color=red:size=32x32", "-frames:v", "1", *sourceTags.coverPath});
  writeTags(sourcePath_, sourceTags);
  request.tags.title = "Evening Tide (Radio)";

  const ExportResult result = runExport(request);

  const TrackMetadata metadata = readTags(openFileForReading(request.outputPath), std::nullopt);
  EXPECT_EQ(metadata.title, "Evening Tide (Radio)");
  EXPECT_EQ(metadata.artist, "Émile");
  EXPECT_TRUE(metadata.hasCover);
  EXPECT_EQ(result.sizeBytes, metadata.sizeBytes);
}

int getChosenSampleRate(ExportFormat format, int sourceRate) {
  AudioProperties source;
  source.sampleRate = sourceRate;
  return chooseOutputProperties(format, 320, source).sampleRate;
}

int getChosenBitsPerSample(std::optional<int> sourceBitsPerSample) {
  AudioProperties source;
  source.bitsPerSample = sourceBitsPerSample;
  return chooseOutputProperties(ExportFormat::kFlac, std::nullopt, source).bitsPerSample;
}

TEST(ChooseOutputProperties, KeepsASampleRateThatTheFormatSupports) {
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kMp3, 32000), 32000);
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kM4a, 96000), 96000);
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kWav, 8000), 8000);
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kFlac, 384000), 384000);
}

TEST(ChooseOutputProperties, ReplacesAnotherSampleRateWithinItsFamily) {
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kMp3, 22050), 44100);
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kMp3, 96000), 48000);
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kM4a, 8000), 48000);
  EXPECT_EQ(getChosenSampleRate(ExportFormat::kM4a, 176400), 44100);
}

TEST(ChooseOutputProperties, Uses24BitsOnlyForAHighResolutionSource) {
  EXPECT_EQ(getChosenBitsPerSample(std::nullopt), 16);
  EXPECT_EQ(getChosenBitsPerSample(16), 16);
  EXPECT_EQ(getChosenBitsPerSample(24), 24);
  EXPECT_EQ(getChosenBitsPerSample(32), 24);
}

TEST(ParseExportFormat, RejectsAnUnknownName) {
  EXPECT_THROW(parseExportFormat("ogg"), EngineError);
}

}  // namespace
}  // namespace undertone::test
