#pragma once

#include <cstdint>
#include <optional>
#include <string>

#include "codec/AudioProperties.h"
#include "io/File.h"

namespace undertone {

// The fields are documented in src/services/audioEngine/audioEngine.ts. Text is UTF-8.
struct TrackMetadata {
  std::optional<std::string> title;
  std::optional<std::string> artist;
  std::optional<std::string> album;
  std::optional<std::string> comment;
  std::optional<std::string> lyrics;
  bool hasCover = false;
  std::optional<std::string> coverFileName;
  int64_t durationMs = 0;
  AudioProperties properties;
  int64_t sizeBytes = 0;
  std::string audioFingerprint;
};

// Any thread. Stores the cover in `coverDirectory` when that is set.
TrackMetadata readTags(const SharedFile& file, const std::optional<std::string>& coverDirectory);

}  // namespace undertone
