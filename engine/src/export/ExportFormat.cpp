#include "export/ExportFormat.h"

#include <algorithm>
#include <array>
#include <string>

#include "core/EngineError.h"

namespace undertone {
namespace {

constexpr std::array kBitratesKbps = {128, 192, 320};

struct SampleRateSupport {
  int sampleRate;
  // The highest of kBitratesKbps that each encoder reaches at this rate, or 0.
  int maxMp3BitrateKbps;
  int maxAacBitrateKbps;
};

constexpr SampleRateSupport kLossySampleRates[] = {
    {16000, 128, 128}, {22050, 128, 192}, {24000, 128, 192}, {32000, 320, 320}, {44100, 320, 320},
    {48000, 320, 320}, {64000, 0, 320},   {88200, 0, 320},   {96000, 0, 320},
};

// Falls back to the member of the source's family of rates: 44.1 kHz or 48 kHz.
int chooseSampleRate(ExportFormat format, int bitrateKbps, int sourceRate) {
  for (const auto& [sampleRate, maxMp3BitrateKbps, maxAacBitrateKbps] : kLossySampleRates) {
    const int maxBitrateKbps = format == ExportFormat::kMp3 ? maxMp3BitrateKbps : maxAacBitrateKbps;
    if (sampleRate == sourceRate && bitrateKbps <= maxBitrateKbps) {
      return sourceRate;
    }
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
  const int sampleRate = chooseSampleRate(format, *bitrateKbps, source.sampleRate);
  return {.format = format, .sampleRate = sampleRate, .bitrateKbps = *bitrateKbps};
}

}  // namespace undertone
