#pragma once

#include <apetag.h>
#include <id3v1tag.h>
#include <id3v2tag.h>
#include <infotag.h>
#include <mp4tag.h>
#include <tpropertymap.h>
#include <xiphcomment.h>

#include <optional>
#include <string>
#include <variant>

namespace undertone {

// A variant, because Tag::properties is not virtual in TagLib 1.
using AnyTag = std::variant<TagLib::ID3v2::Tag*, TagLib::Ogg::XiphComment*, TagLib::MP4::Tag*,
                            TagLib::APE::Tag*, TagLib::RIFF::Info::Tag*, TagLib::ID3v1::Tag*>;

enum class TextField { kTitle, kArtist, kAlbum, kComment };

// Returns the tag's values that are not blank, without surrounding whitespace.
TagLib::PropertyMap readProperties(AnyTag tag);

std::optional<std::string> findTextField(const TagLib::PropertyMap& properties, TextField field);

// Replaces every value of `field` and nothing else. An empty `text` removes the field.
void writeTextField(AnyTag tag, TextField field, const TagLib::String& text);

}  // namespace undertone
