#include "export/Exporter.h"
#include "playback/PlayerFixture.h"

namespace undertone::test {
namespace {

using ExportMatch = PlayerFixture;

TEST_F(ExportMatch, AnExportedFileEqualsARecordingOfLivePlayback) {
  const std::string path = writeFile(createTones({220, 277, 330}, 6, kSampleRate, 0.3));
  const EffectParameters segmentEffect = {
      .reverbMix = 40, .lowpassHz = 2000, .radio = true, .rotationHz = 0.5};
  ExportRequest request;
  request.source = openFileForReading(path);
  request.outputPath = directory_.getPath("export.flac");
  request.format = ExportFormat::kFlac;
  request.track =
      createSettings(createEffect(0.8, -2),
                     {createSkip(1000, 3000), createEffectSegment(3500, 4500, segmentEffect)});
  request.track.balanceL = 0.5;

  exportTrack(request, false, [](double) {});
  loadTrack(path, request.track);
  player_.startPlayback();
  renderSeconds(4.1);

  EXPECT_LT(measureDifference(slicePlayback(decodeFile(request.outputPath), 0, 4), getOutput(0, 4)),
            1e-6);
}

}  // namespace
}  // namespace undertone::test
