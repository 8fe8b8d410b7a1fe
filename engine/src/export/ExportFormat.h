#pragma once

#include <optional>
#include <string_view>

#include "codec/AudioProperties.h"

namespace undertone {

enum class ExportFormat { kMp3, kM4a, kWav, kFlac };

// Accepts "mp3", "m4a", "wav" and "flac"; throws kInvalidArgument for any other `name`.
ExportFormat parseExportFormat(std::string_view name);

constexpr bool isLossless(ExportFormat format) {
  return format == ExportFormat::kWav || format == ExportFormat::kFlac;
}

// The parameters of an export's stereo stream.
struct OutputProperties {
  ExportFormat format = ExportFormat::kWav;
  int sampleRate = 0;
  // 0 for a lossless format.
  int bitrateKbps = 0;
  // 0 for a lossy format.
  int bitsPerSample = 0;
  bool isDithered = false;
};

// Keeps the source's sample rate and resolution where `format` allows it. A lossless format ignores
// `bitrateKbps`; a lossy one throws kInvalidArgument unless it is 128, 192 or 320.
OutputProperties chooseOutputProperties(ExportFormat format, std::optional<int> bitrateKbps,
                                        const AudioProperties& source);

}  // namespace undertone
