#pragma once

#include <cstdint>
#include <optional>

namespace undertone {

constexpr int64_t kMaxTrackDurationMs = 24 * 60 * 60 * 1000;
constexpr int kMaxChannelCount = 8;
constexpr int kMaxSampleRate = 384'000;

enum class FileFormat { kMp3, kM4a, kAac, kFlac, kWav, kAiff, kOgg, kOpus };

// Returns the format's name in TypeScript, such as "mp3".
constexpr const char* getFileFormatName(FileFormat format) {
  constexpr const char* kNames[] = {"mp3", "m4a", "aac", "flac", "wav", "aiff", "ogg", "opus"};
  return kNames[static_cast<int>(format)];
}

struct AudioProperties {
  FileFormat fileFormat = FileFormat::kMp3;
  int sampleRate = 0;
  // Of the file; decoded frames are always stereo.
  int channelCount = 0;
  // Empty for a lossy codec.
  std::optional<int> bitsPerSample;
};

}  // namespace undertone
