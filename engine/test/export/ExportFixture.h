#pragma once

#include <gtest/gtest.h>

#include <filesystem>

#include "core/EngineError.h"
#include "export/Exporter.h"
#include "support/AudioFiles.h"

namespace undertone::test {

inline constexpr int kSourceRate = 44100;

// Returns one ffprobe field of the audio stream, such as "codec_name".
inline std::string probeStream(const std::string& path, const std::string& field) {
  const std::string line =
      runProgram({"ffprobe", "-v", "error", "-select_streams", "a", "-show_entries",
                  "stream=" + field, "-of", "default=nk=1:nw=1", path});
  return line.substr(0, line.find('\n'));
}

class ExportFixture : public testing::Test {
 protected:
  // Returns a request to export `signal`, stored as a WAV file with `codecName`, unprocessed.
  ExportRequest createRequest(const std::string& formatName, SignalView signal,
                              int sampleRate = kSourceRate,
                              const std::string& codecName = "pcm_s16le") const {
    writeEncodedFile(sourcePath_, signal, sampleRate, {"-c:a", codecName});
    ExportRequest request;
    request.source = openFileForReading(sourcePath_);
    request.outputPath = directory_.getPath("output." + formatName);
    request.format = parseExportFormat(formatName);
    request.bitrateKbps = isLossless(request.format) ? std::nullopt : std::optional(192);
    return request;
  }

  ExportResult runExport(
      const ExportRequest& request,
      const ExportProgressCallback& onProgress = [](double) {}) const {
    return exportTrack(request, isCancelled_, onProgress);
  }

  Signal exportAndDecode(const ExportRequest& request) const {
    runExport(request);
    return decodeFile(request.outputPath);
  }

  // Returns the name of the error code, or "" when the export succeeds.
  std::string getExportError(
      const ExportRequest& request,
      const ExportProgressCallback& onProgress = [](double) {}) const {
    try {
      runExport(request, onProgress);
    } catch (const EngineError& error) {
      return getErrorCodeName(error.getCode());
    }
    return "";
  }

  TemporaryDirectory directory_;
  std::string sourcePath_ = directory_.getPath("source.wav");
  std::atomic<bool> isCancelled_ = false;
};

}  // namespace undertone::test
