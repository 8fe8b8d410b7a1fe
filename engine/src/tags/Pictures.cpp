#include "tags/Pictures.h"

#include <attachedpictureframe.h>
#include <flacpicture.h>

#include <vector>

namespace undertone {
namespace {

using TagLib::ByteVector;
using TagLib::ID3v2::AttachedPictureFrame;
using OptionalCover = std::optional<EmbeddableCover>;

// A FLAC metadata block has a 24-bit length, and the picture's header takes part of it.
constexpr size_t kMaxEmbeddedBytes = (1 << 24) - 1024;
constexpr int kConvertedSidePx = 2048;

constexpr const char* kMp4CoverKey = "covr";

const char* getMimeType(const EmbeddableCover& cover) {
  return cover.format == ImageFormat::kPng ? "image/png" : "image/jpeg";
}

ByteVector copyBytes(std::span<const uint8_t> bytes) {
  return {reinterpret_cast<const char*>(bytes.data()), static_cast<unsigned>(bytes.size())};
}

template <typename Picture>
Picture* selectCover(const std::vector<Picture*>& pictures) {
  for (const auto type : {Picture::FrontCover, Picture::Other}) {
    for (Picture* picture : pictures) {
      if (picture->type() == type) {
        return picture;
      }
    }
  }
  return nullptr;
}

// ID3v2

std::vector<AttachedPictureFrame*> listPictures(TagLib::ID3v2::Tag* tag) {
  std::vector<AttachedPictureFrame*> pictures;
  for (TagLib::ID3v2::Frame* frame : tag->frameList("APIC")) {
    if (auto* picture = dynamic_cast<AttachedPictureFrame*>(frame)) {
      pictures.push_back(picture);
    }
  }
  return pictures;
}

ByteVector readCoverBytes(TagLib::ID3v2::Tag* tag) {
  const AttachedPictureFrame* picture = selectCover(listPictures(tag));
  return picture != nullptr ? picture->picture() : ByteVector();
}

void writeCover(TagLib::ID3v2::Tag* tag, const OptionalCover& cover) {
  if (AttachedPictureFrame* oldCover = selectCover(listPictures(tag))) {
    tag->removeFrame(oldCover);
  }
  if (!cover) {
    return;
  }
  const auto otherPictures = listPictures(tag);
  auto picture = std::make_unique<AttachedPictureFrame>();
  picture->setType(AttachedPictureFrame::FrontCover);
  picture->setMimeType(getMimeType(*cover));
  picture->setPicture(cover->bytes);
  tag->addFrame(picture.release());
  for (AttachedPictureFrame* otherPicture : otherPictures) {
    tag->removeFrame(otherPicture, /*del=*/false);
    tag->addFrame(otherPicture);
  }
}

// FLAC and Ogg, whose owners of pictures have the same methods

template <typename Owner>
std::vector<TagLib::FLAC::Picture*> listPictures(Owner* owner) {
  const auto pictures = owner->pictureList();
  return {pictures.begin(), pictures.end()};
}

template <typename Owner>
ByteVector readCoverBytes(Owner* owner) {
  const TagLib::FLAC::Picture* picture = selectCover(listPictures(owner));
  return picture != nullptr ? picture->data() : ByteVector();
}

template <typename Owner>
void writeCover(Owner* owner, const OptionalCover& cover) {
  if (TagLib::FLAC::Picture* oldCover = selectCover(listPictures(owner))) {
    owner->removePicture(oldCover);
  }
  if (!cover) {
    return;
  }
  const auto otherPictures = listPictures(owner);
  auto picture = std::make_unique<TagLib::FLAC::Picture>();
  picture->setType(TagLib::FLAC::Picture::FrontCover);
  picture->setMimeType(getMimeType(*cover));
  picture->setWidth(cover->size.width);
  picture->setHeight(cover->size.height);
  picture->setColorDepth(24);
  picture->setData(cover->bytes);
  owner->addPicture(picture.release());
  for (TagLib::FLAC::Picture* otherPicture : otherPictures) {
    owner->removePicture(otherPicture, /*del=*/false);
    owner->addPicture(otherPicture);
  }
}

// MP4, whose pictures have no type: the first is the cover

ByteVector readCoverBytes(TagLib::MP4::Tag* tag) {
  const auto pictures = tag->item(kMp4CoverKey).toCoverArtList();
  return pictures.isEmpty() ? ByteVector() : pictures.front().data();
}

void writeCover(TagLib::MP4::Tag* tag, const OptionalCover& cover) {
  using TagLib::MP4::CoverArt;
  const auto oldPictures = tag->item(kMp4CoverKey).toCoverArtList();
  TagLib::MP4::CoverArtList pictures;
  if (cover) {
    const auto format = cover->format == ImageFormat::kPng ? CoverArt::PNG : CoverArt::JPEG;
    pictures.append(CoverArt(format, cover->bytes));
  }
  for (unsigned index = 1; index < oldPictures.size(); ++index) {
    pictures.append(oldPictures[index]);
  }
  if (pictures.isEmpty()) {
    tag->removeItem(kMp4CoverKey);
  } else {
    tag->setItem(kMp4CoverKey, pictures);
  }
}

}  // namespace

EmbeddableCover prepareCover(std::span<const uint8_t> imageBytes) {
  const DecodedImage image = decodeImage(imageBytes, kConvertedSidePx);
  const bool isPortable = image.format == ImageFormat::kJpeg || image.format == ImageFormat::kPng;
  if (isPortable && imageBytes.size() <= kMaxEmbeddedBytes) {
    return {copyBytes(imageBytes), image.format, image.size};
  }
  const auto pixels = scaleImage(*image.pixels, kConvertedSidePx);
  return {copyBytes(encodeJpeg(*pixels)), ImageFormat::kJpeg, {pixels->width, pixels->height}};
}

std::optional<ByteVector> findCover(PictureContainer container) {
  const ByteVector bytes = std::visit([](auto* owner) { return readCoverBytes(owner); }, container);
  return bytes.isEmpty() ? std::nullopt : std::optional(bytes);
}

void replaceCover(PictureContainer container, const OptionalCover& cover) {
  std::visit([&](auto* owner) { writeCover(owner, cover); }, container);
}

}  // namespace undertone
