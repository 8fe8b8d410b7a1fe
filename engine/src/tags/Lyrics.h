#pragma once

#include <id3v2tag.h>
#include <tpropertymap.h>

#include <optional>
#include <string>

namespace undertone {

bool isLyricsKey(const TagLib::String& propertyKey);

// Returns whether a line of `text` starts with an LRC timestamp.
bool hasLrcTimestamp(const TagLib::String& text);

// Returns the embedded lyrics, synchronized ones by preference. `id3v2Tag` may be null.
std::optional<std::string> findLyrics(const TagLib::PropertyMap& properties,
                                      const TagLib::ID3v2::Tag* id3v2Tag, int sampleRate);

}  // namespace undertone
