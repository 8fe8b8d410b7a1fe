#pragma once

#include <optional>

namespace undertone {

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
