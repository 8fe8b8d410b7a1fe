#include "export/ExportFormat.h"

#include <algorithm>
#include <array>
#include <span>
#include <string>

#include "core/EngineError.h"

namespace undertone {
namespace {

constexpr std::array kBitratesKbps = {128, 192, 320};
// The rates at which each codec supports all of kBitratesKbps.
constexpr std::array kMp3SampleRates = {32000, 44100, 48000};
constexpr std::array kAacSampleRates = {32000, 44100, 48000, 64000, 88200, 96000};

// Falls back to the member of the source's family of rates: 44.1 kHz or 48 kHz.
int chooseSampleRate(std::span<const int> supportedRates, int sourceRate) {
  if (std::find(supportedRates.begin(), supportedRates.end(), sourceRate) != supportedRates.end()) {
    return sourceRate;
  }
  return sourceRate % 11025 == 0 ? 44100 : 48000;
}

}  // namespace

ExportFormat parseExportFormat(std::string_view name) {
  constexpr std::array<std::string_view, 4> kNames = {"mp3", "m4a", "wav", "flac"};
  const auto match = std::find(kNames.begin(), kNames.end(), name);
  if (match == kNames.end()) {
    throw EngineError(ErrorCode::kInvalidArgument,
                      "format must be mp3, m4a, wav or flac, but is " + std::string(name));
  }
  return static_cast<ExportFormat>(match - kNames.begin());
}

OutputProperties chooseOutputProperties(ExportFormat format, std::optional<int> bitrateKbps,
                                        const AudioProperties& source) {
  if (isLossless(format)) {
    return {.format = format,
            .sampleRate = source.sampleRate,
            .bitsPerSample = source.bitsPerSample > 16 ? 24 : 16};
  }
  if (std::find(kBitratesKbps.begin(), kBitratesKbps.end(), bitrateKbps) == kBitratesKbps.end()) {
    throw EngineError(ErrorCode::kInvalidArgument,
                      "bitrateKbps must be 128, 192 or 320 for a lossy format, but is " +
                          (bitrateKbps ? std::to_string(*bitrateKbps) : "null"));
  }
  const int sampleRate = format == ExportFormat::kMp3
                             ? chooseSampleRate(kMp3SampleRates, source.sampleRate)
                             : chooseSampleRate(kAacSampleRates, source.sampleRate);
  return {.format = format, .sampleRate = sampleRate, .bitrateKbps = *bitrateKbps};
}

}  // namespace undertone
