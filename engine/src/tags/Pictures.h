#pragma once

#include <flacfile.h>
#include <id3v2tag.h>
#include <mp4tag.h>
#include <xiphcomment.h>

#include <optional>
#include <variant>

#include "tags/Image.h"

namespace undertone {

// The part of a file that holds its pictures.
using PictureContainer = std::variant<TagLib::ID3v2::Tag*, TagLib::FLAC::File*,
                                      TagLib::Ogg::XiphComment*, TagLib::MP4::Tag*>;

// A JPEG or PNG image that fits in every format.
struct EmbeddableCover {
  TagLib::ByteVector bytes;
  ImageFormat format;
  ImageSize size;
};

// Converts the image to JPEG if necessary. Throws kInvalidImage or kCoverTooLarge.
EmbeddableCover prepareCover(std::span<const uint8_t> imageBytes);

// The cover is the first picture of type "front cover", or else the first of type "other".
std::optional<TagLib::ByteVector> findCover(PictureContainer container);

// Removes the picture that findCover returns, and puts `cover`, if any, before all the others.
void replaceCover(PictureContainer container, const std::optional<EmbeddableCover>& cover);

}  // namespace undertone
