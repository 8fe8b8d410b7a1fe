#include "tags/TaggedFile.h"

#include <aifffile.h>
#include <id3v2framefactory.h>
#include <id3v2header.h>
#include <mp4file.h>
#include <mpegfile.h>
#include <oggflacfile.h>
#include <opusfile.h>
#include <vorbisfile.h>
#include <wavfile.h>

#include <algorithm>

namespace undertone {
namespace {

// ID3v2.3 stays, since some players read nothing newer, unless TagLib would drop a frame from it.
TagLib::ID3v2::Version selectVersion(const TagLib::ID3v2::Tag& tag) {
  constexpr const char* kVersion4FrameIds[] = {"ASPI", "EQU2", "RVA2", "SEEK", "SIGN",
                                               "TDRL", "TDTG", "TMOO", "TPRO", "TSST"};
  const bool hasVersion4Frame =
      std::any_of(std::begin(kVersion4FrameIds), std::end(kVersion4FrameIds),
                  [&](const char* frameId) { return tag.frameListMap().contains(frameId); });
  return tag.header()->majorVersion() < 4 && !hasVersion4Frame ? TagLib::ID3v2::v3
                                                               : TagLib::ID3v2::v4;
}

}  // namespace

// Returns null when TagLib cannot parse the file.
template <typename FileType>
FileType* TaggedFile::openAs() {
  std::unique_ptr<FileType> file;
  if constexpr (std::is_constructible_v<FileType, TagLib::IOStream*, bool>) {
    file = std::make_unique<FileType>(&stream_, /*readProperties=*/false);
  } else {
    // TagLib 1 requires a frame factory for MPEG and FLAC files.
    file = std::make_unique<FileType>(&stream_, TagLib::ID3v2::FrameFactory::instance(), false);
  }
  FileType* validFile = file->isValid() ? file.get() : nullptr;
  file_ = std::move(file);
  return validFile;
}

template <typename FileType>
void TaggedFile::openOgg() {
  if (auto* file = openAs<FileType>()) {
    tags_ = {file->tag()};
    pictureContainers_ = {file->tag()};
    save_ = [file] { return file->save(); };
  }
}

TaggedFile::TaggedFile(SharedFile file, const AudioProperties& audioProperties, TagAccess access)
    : stream_(std::move(file)) {
  switch (audioProperties.fileFormat) {
    case FileFormat::kMp3:
      openMpeg();
      break;
    case FileFormat::kAac:
      openAdts(access);
      break;
    case FileFormat::kM4a:
      openMp4();
      break;
    case FileFormat::kFlac:
      openFlac();
      break;
    case FileFormat::kWav:
      openWav();
      break;
    case FileFormat::kAiff:
      openAiff();
      break;
    case FileFormat::kOpus:
      openOgg<TagLib::Ogg::Opus::File>();
      break;
    case FileFormat::kOgg:
      // FLAC is the one lossless codec in Ogg.
      if (audioProperties.bitsPerSample) {
        openOgg<TagLib::Ogg::FLAC::File>();
      } else {
        openOgg<TagLib::Ogg::Vorbis::File>();
      }
      break;
  }
}

TagLib::PropertyMap TaggedFile::getProperties() const {
  TagLib::PropertyMap properties;
  for (const AnyTag tag : tags_) {
    for (const auto& [key, values] : readProperties(tag)) {
      if (!properties.contains(key)) {
        properties.insert(key, values);
      }
    }
  }
  return properties;
}

std::optional<TagLib::ByteVector> TaggedFile::getCover() const {
  for (const PictureContainer container : pictureContainers_) {
    if (auto cover = findCover(container)) {
      return cover;
    }
  }
  return std::nullopt;
}

const TagLib::ID3v2::Tag* TaggedFile::getId3v2Tag() const {
  for (const AnyTag tag : tags_) {
    if (const auto* id3v2Tag = std::get_if<TagLib::ID3v2::Tag*>(&tag)) {
      return *id3v2Tag;
    }
  }
  return nullptr;
}

void TaggedFile::setProperties(const TagLib::PropertyMap& properties) {
  for (const AnyTag tag : tags_) {
    std::visit([&](auto* typedTag) { typedTag->setProperties(properties); }, tag);
  }
}

void TaggedFile::setTextField(TextField field, const TagLib::String& text) {
  for (const AnyTag tag : tags_) {
    writeTextField(tag, field, text);
  }
}

void TaggedFile::setCover(const std::optional<EmbeddableCover>& cover) {
  for (size_t index = 0; index < pictureContainers_.size(); ++index) {
    replaceCover(pictureContainers_[index], index == 0 ? cover : std::nullopt);
  }
}

void TaggedFile::saveTags() {
  if (!save_) {
    throw EngineError(ErrorCode::kTagsUnsupported, "TagLib cannot parse the file's structure");
  }
  if (!save_()) {
    throw EngineError(ErrorCode::kTagWriteFailed, "TagLib could not save the file");
  }
}

void TaggedFile::openMpeg() {
  using TagLib::MPEG::File;
  auto* file = openAs<File>();
  if (file == nullptr) {
    return;
  }
  TagLib::ID3v2::Tag* id3v2Tag = file->ID3v2Tag(/*create=*/true);
  tags_ = {id3v2Tag};
  pictureContainers_ = {id3v2Tag};
  int tagTypes = File::ID3v2;
  if (file->hasAPETag()) {
    tags_.push_back(file->APETag());
    tagTypes |= File::APE;
  }
  if (file->hasID3v1Tag()) {
    tags_.push_back(file->ID3v1Tag());
    tagTypes |= File::ID3v1;
  }
  save_ = [=] {
    return file->save(tagTypes, File::StripNone, selectVersion(*id3v2Tag), File::DoNotDuplicate);
  };
}

// Without a leading tag, TagLib 1 searches the whole stream and may take audio data for one.
void TaggedFile::openAdts(TagAccess access) {
  if (stream_.readBlock(3) != "ID3") {
    if (access == TagAccess::kRead) {
      return;
    }
    stream_.insert(TagLib::ID3v2::Tag().render(), 0, 0);
  }
  openMpeg();
}

void TaggedFile::openMp4() {
  if (auto* file = openAs<TagLib::MP4::File>()) {
    tags_ = {file->tag()};
    pictureContainers_ = {file->tag()};
    save_ = [file] { return file->save(); };
  }
}

void TaggedFile::openFlac() {
  auto* file = openAs<TagLib::FLAC::File>();
  if (file == nullptr) {
    return;
  }
  TagLib::Ogg::XiphComment* xiphComment = file->xiphComment(/*create=*/true);
  tags_ = {xiphComment};
  pictureContainers_ = {file, xiphComment};
  if (file->hasID3v2Tag()) {
    tags_.push_back(file->ID3v2Tag());
    pictureContainers_.push_back(file->ID3v2Tag());
  }
  if (file->hasID3v1Tag()) {
    tags_.push_back(file->ID3v1Tag());
  }
  save_ = [file] { return file->save(); };
}

void TaggedFile::openWav() {
  using TagLib::RIFF::WAV::File;
  auto* file = openAs<File>();
  if (file == nullptr) {
    return;
  }
  tags_ = {file->ID3v2Tag()};
  pictureContainers_ = {file->ID3v2Tag()};
  // Many readers prefer INFO to ID3v2, so a new, partial INFO tag would hide the fields of ID3v2.
  if (file->hasInfoTag() || !file->hasID3v2Tag()) {
    tags_.push_back(file->InfoTag());
  }
  save_ = [file] {
    return file->save(File::AllTags, File::StripNone, selectVersion(*file->ID3v2Tag()));
  };
}

void TaggedFile::openAiff() {
  if (auto* file = openAs<TagLib::RIFF::AIFF::File>()) {
    tags_ = {file->tag()};
    pictureContainers_ = {file->tag()};
    save_ = [file] { return file->save(selectVersion(*file->tag())); };
  }
}

}  // namespace undertone
