#include "export/ExportFixture.h"

namespace undertone::test {
namespace {

using ExportAudio = ExportFixture;

TEST_F(ExportAudio, NoneFrom16BitWavToFlacIsBitExact) {
  const ExportRequest request = createRequest("flac", createNoise(4, kSourceRate, 1));

  EXPECT_TRUE(exportAndDecode(request) == decodeFile(sourcePath_));
}

TEST_F(ExportAudio, NoneFromAHighResolutionSourceIsBitExact) {
  for (const char* formatName : {"wav", "flac"}) {
    const ExportRequest request =
        createRequest(formatName, createNoise(0.5, 96000, 1), 96000, "pcm_s24le");

    EXPECT_TRUE(exportAndDecode(request) == decodeFile(sourcePath_)) << formatName;
    EXPECT_EQ(probeStream(request.outputPath, "sample_rate"), "96000");
  }
}

TEST_F(ExportAudio, FlacHeaderStatesTheExactLength) {
  const ExportRequest request = createRequest("flac", createNoise(1, kSourceRate));

  runExport(request);

  EXPECT_EQ(probeStream(request.outputPath, "duration_ts"), "44100");
}

TEST_F(ExportAudio, ResamplingForMp3KeepsThePitch) {
  const ExportRequest request = createRequest("mp3", createTones({1000}, 1, 96000), 96000);

  const Signal output = exportAndDecode(request);

  EXPECT_EQ(probeStream(request.outputPath, "sample_rate"), "48000");
  EXPECT_NEAR(measureFrequency(sliceSeconds(output, 0.2, 0.8, 48000), 48000), 1000, 0.5);
}

TEST_F(ExportAudio, AppliesTheEffect) {
  ExportRequest request = createRequest("m4a", createTones({440}, 2, kSourceRate));
  request.track.effect.pitchSemitones = 12;

  const Signal output = exportAndDecode(request);

  EXPECT_NEAR(measureFrequency(sliceSeconds(output, 0.5, 1.5, kSourceRate), kSourceRate), 880, 1);
}

TEST_F(ExportAudio, MixesALayerAtItsVolume) {
  ExportRequest request = createRequest("wav", createTones({440}, 3, kSourceRate));
  const std::string layerPath = directory_.getPath("layer.wav");
  request.layers = {{writeWav(layerPath, createTones({1000}, 1, 48000, 0.4), 48000), 0.5}};

  const Signal output = exportAndDecode(request);

  EXPECT_NEAR(measureAmplitude(sliceSeconds(output, 1.2, 1.7, kSourceRate), 1000, kSourceRate), 0.2,
              0.01);
}

TEST_F(ExportAudio, DitherPreservesProcessedAudioBelowTheLeastSignificantBit) {
  ExportRequest request = createRequest("wav", createTones({1000}, 2, kSourceRate, 0.001));
  request.track.balanceL = 0.01;

  const Signal output = exportAndDecode(request);

  EXPECT_NEAR(measureAmplitude(output, 1000, kSourceRate), 1e-5, 1e-6);
}

TEST_F(ExportAudio, AMutedEarIsDigitalSilence) {
  ExportRequest request = createRequest("wav", createTones({440}, 1, kSourceRate));
  request.track.balanceL = 0;

  const Signal output = exportAndDecode(request);

  EXPECT_EQ(measureRms(output), 0);
  EXPECT_GT(measureRms(output, &StereoFrame::right), 0.1);
}

TEST_F(ExportAudio, ClampsAFloatSourceBeyondFullScale) {
  const ExportRequest request =
      createRequest("flac", Signal(4410, {1.5, -1.5}), kSourceRate, "pcm_f32le");

  const Signal output = exportAndDecode(request);

  EXPECT_NEAR(output[100].left, 1, 1e-6);
  EXPECT_EQ(output[100].right, -1);
}

}  // namespace
}  // namespace undertone::test
