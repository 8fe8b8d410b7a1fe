#include <sys/resource.h>

#include <csignal>

#include "export/ExportFixture.h"

namespace undertone::test {
namespace {

// Makes writes past `sizeBytes` fail in this process, as on a full disk.
class FileSizeLimit {
 public:
  explicit FileSizeLimit(rlim_t sizeBytes) : savedHandler_(std::signal(SIGXFSZ, SIG_IGN)) {
    getrlimit(RLIMIT_FSIZE, &savedLimit_);
    const rlimit limit = {sizeBytes, savedLimit_.rlim_max};
    setrlimit(RLIMIT_FSIZE, &limit);
  }
  ~FileSizeLimit() {
    setrlimit(RLIMIT_FSIZE, &savedLimit_);
    std::signal(SIGXFSZ, savedHandler_);
  }

 private:
  void (*savedHandler_)(int);
  rlimit savedLimit_{};
};

class ExportLifecycle : public ExportFixture {
 protected:
  ExportRequest createNoiseRequest(const std::string& formatName, double durationSeconds = 1) {
    return createRequest(formatName, createNoise(durationSeconds, kSourceRate));
  }

  void expectFailureWithoutOutput(const ExportRequest& request, const std::string& errorName) {
    EXPECT_EQ(getExportError(request), errorName) << request.outputPath;
    EXPECT_FALSE(std::filesystem::exists(request.outputPath));
  }
};

TEST_F(ExportLifecycle, ReportsIncreasingProgressUpTo1) {
  std::vector<double> values;

  runExport(createNoiseRequest("flac", 5), [&](double progress) { values.push_back(progress); });

  EXPECT_GT(values.size(), 10);
  EXPECT_TRUE(std::is_sorted(values.begin(), values.end()));
  EXPECT_EQ(values.back(), 1);
}

TEST_F(ExportLifecycle, CancellingStopsAtOnceAndDeletesThePartialFile) {
  for (const char* formatName : {"mp3", "m4a"}) {
    const ExportRequest request = createNoiseRequest(formatName, 20);
    isCancelled_ = false;
    double lastProgress = 0;

    const std::string errorName = getExportError(request, [&](double progress) {
      lastProgress = progress;
      isCancelled_ = progress > 0.8;
    });

    EXPECT_EQ(errorName, "CANCELLED");
    EXPECT_LT(lastProgress, 0.82);
    EXPECT_FALSE(std::filesystem::exists(request.outputPath));
  }
}

TEST_F(ExportLifecycle, NeverOverwritesAFile) {
  const ExportRequest request = createNoiseRequest("wav");
  writeBytes(request.outputPath, "existing");

  EXPECT_EQ(getExportError(request), "IO_FAILED");
  EXPECT_EQ(readBytes(request.outputPath), "existing");
}

TEST_F(ExportLifecycle, ReportsAFullDisk) {
  for (const char* formatName : {"mp3", "m4a", "wav", "flac"}) {
    const ExportRequest request = createNoiseRequest(formatName, 3);
    const FileSizeLimit limit(20'000);

    expectFailureWithoutOutput(request, "DISK_FULL");
  }
}

TEST_F(ExportLifecycle, ReportsAMissingLayer) {
  ExportRequest request = createNoiseRequest("wav");
  request.layers = {{directory_.getPath("missing.opus"), 1}};

  expectFailureWithoutOutput(request, "FILE_NOT_FOUND");
}

TEST_F(ExportLifecycle, RefusesAWhollySkippedTrack) {
  ExportRequest request = createNoiseRequest("wav");
  request.track.segments = {{0, 1000, true, {}}};

  expectFailureWithoutOutput(request, "NOTHING_TO_EXPORT");
}

TEST_F(ExportLifecycle, RefusesAnMp3OfASinglePacket) {
  expectFailureWithoutOutput(createNoiseRequest("mp3", 0.02), "NOTHING_TO_EXPORT");
}

TEST_F(ExportLifecycle, RefusesAnUnsupportedBitRate) {
  ExportRequest request = createNoiseRequest("mp3");
  request.bitrateKbps = 64;

  expectFailureWithoutOutput(request, "INVALID_ARGUMENT");
}

TEST_F(ExportLifecycle, RefusesAWavPast4GbBeforeRendering) {
  // A sparse 2.2 GB source, which doubles at half speed.
  ExportRequest request = createNoiseRequest("wav");
  std::string bytes = readBytes(sourcePath_);
  const size_t sizeOffset = bytes.find("data") + 4;
  writeBytes(sourcePath_, bytes.replace(sizeOffset, 4, "\x00\x00\x00\x84", 4));
  std::filesystem::resize_file(sourcePath_, sizeOffset + 4 + 0x84000000);
  request.track.effect.speed = 0.5;

  expectFailureWithoutOutput(request, "WAV_TOO_LARGE");
}

}  // namespace
}  // namespace undertone::test
