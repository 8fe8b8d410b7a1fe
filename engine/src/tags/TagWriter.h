#pragma once

#include <optional>
#include <string>

#include "io/File.h"

namespace undertone {

// An omitted field stays as it is; an empty string removes the field or the front cover.
struct TagChanges {
  std::optional<std::string> title;
  std::optional<std::string> artist;
  std::optional<std::string> album;
  std::optional<std::string> comment;
  std::optional<std::string> coverPath;
};

// Any thread. Edits the file in place and verifies the result by reading it back. A failure may
// leave the file damaged, so callers pass a copy.
void writeTags(const std::string& path, const TagChanges& changes);

// Any thread. Gives the untagged, closed export at `outputPath` the tags and front cover of
// `source`, with `changes` on top. Tags that describe the unprocessed audio are left out.
void copyTagsToExport(const SharedFile& source, const std::string& outputPath,
                      const TagChanges& changes);

}  // namespace undertone
