#pragma once

#include <string>

#include "support/AudioFiles.h"
#include "tags/TrackMetadata.h"

namespace undertone::test {

// Writes a test pattern of `size`, such as "64x48", in the format of the extension. Returns `path`.
inline std::string writeImage(const std::string& path, const std::string& size = "64x48") {
  runFfmpeg({"-f", "lavfi", "-i", "testsrc2=size=" + size, "-frames:v", "1", path});
  return path;
}

inline TrackMetadata readTagsAt(const std::string& path) {
  return readTags(openFileForReading(path), std::nullopt);
}

// Returns ffprobe's `entries`, such as "stream=width", as "key=value" lines.
inline std::string probeEntries(const std::string& path, const std::string& entries) {
  return runProgram(
      {"ffprobe", "-v", "error", "-show_entries", entries, "-of", "default=nw=1", path});
}

inline std::string probeTags(const std::string& path) {
  return probeEntries(path, "format_tags:stream_tags");
}

}  // namespace undertone::test
