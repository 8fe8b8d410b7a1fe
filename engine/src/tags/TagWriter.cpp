#include "tags/TagWriter.h"

#include <algorithm>

#include "codec/Decoder.h"
#include "tags/Lyrics.h"
#include "tags/TaggedFile.h"

namespace undertone {
namespace {

using TagLib::String;

// Loudness, length, tempo, key, time marks and encoder details do not hold for a rendered copy.
constexpr const char* kAudioDependentKeyParts[] = {
    "REPLAYGAIN",   "R128_",      "MP3GAIN",     "ITUNNORM",      "ITUNSMPB",          "LENGTH",
    "BPM",          "INITIALKEY", "ACOUSTID",    "CUESHEET",      "CHAPTER",           "ENCOD",
    "CHANNEL_MASK", "FILETYPE",   "MAJOR_BRAND", "MINOR_VERSION", "COMPATIBLE_BRANDS",
};

// TagChanges with its text converted and its cover loaded, so that invalid input fails before a
// write.
struct PreparedChanges {
  std::vector<std::pair<TextField, String>> texts;
  bool isCoverChanged = false;
  std::optional<EmbeddableCover> cover;
};

PreparedChanges prepareChanges(const TagChanges& changes) {
  PreparedChanges prepared;
  const auto addText = [&](TextField field, const std::optional<std::string>& text) {
    if (text) {
      prepared.texts.emplace_back(field, String(*text, String::UTF8).stripWhiteSpace());
    }
  };
  addText(TextField::kTitle, changes.title);
  addText(TextField::kArtist, changes.artist);
  addText(TextField::kAlbum, changes.album);
  addText(TextField::kComment, changes.comment);
  prepared.isCoverChanged = changes.coverPath.has_value();
  if (changes.coverPath && !changes.coverPath->empty()) {
    prepared.cover = prepareCover(readImageFile(*openFileForReading(*changes.coverPath)));
  }
  return prepared;
}

void verifyChanges(const TaggedFile& savedFile, const PreparedChanges& changes) {
  const TagLib::PropertyMap properties = savedFile.getProperties();
  for (const auto& [field, text] : changes.texts) {
    if (findTextField(properties, field).value_or("") != text.to8Bit(/*unicode=*/true)) {
      throw EngineError(ErrorCode::kTagWriteFailed, "A text field differs after saving");
    }
  }
  if (changes.cover && savedFile.getCover() != changes.cover->bytes) {
    throw EngineError(ErrorCode::kTagWriteFailed, "The cover differs after saving");
  }
}

void saveChanges(const std::string& path, const PreparedChanges& changes,
                 const std::optional<TagLib::PropertyMap>& baseProperties) {
  const SharedFile file = openFileForUpdate(path);
  const AudioProperties audioProperties = Decoder(file).getProperties();
  TaggedFile taggedFile(file, audioProperties, TagAccess::kWrite);
  if (baseProperties) {
    taggedFile.setProperties(*baseProperties);
  }
  for (const auto& [field, text] : changes.texts) {
    taggedFile.setTextField(field, text);
  }
  if (changes.isCoverChanged) {
    taggedFile.setCover(changes.cover);
  }
  taggedFile.saveTags();
  file->flushToStorage();
  verifyChanges(TaggedFile(file, audioProperties, TagAccess::kRead), changes);
}

bool dependsOnAudio(const String& key) {
  return std::any_of(std::begin(kAudioDependentKeyParts), std::end(kAudioDependentKeyParts),
                     [&](const char* keyPart) { return key.find(keyPart) >= 0; });
}

TagLib::PropertyMap selectInheritedProperties(const TagLib::PropertyMap& sourceProperties) {
  TagLib::PropertyMap properties;
  for (const auto& [key, values] : sourceProperties) {
    if (isLyricsKey(key)) {
      if (!hasLrcTimestamp(values.front())) {
        properties.replace("LYRICS", values.front());
      }
    } else if (!dependsOnAudio(key)) {
      properties.insert(key, values);
    }
  }
  return properties;
}

// An unusable cover in the source does not fail the export.
std::optional<EmbeddableCover> prepareInheritedCover(const TaggedFile& source) {
  const auto cover = source.getCover();
  try {
    return cover ? std::optional(prepareCover(viewBytes(*cover))) : std::nullopt;
  } catch (const EngineError& error) {
    if (isImageError(error)) {
      return std::nullopt;
    }
    throw;
  }
}

}  // namespace

void writeTags(const std::string& path, const TagChanges& changes) {
  saveChanges(path, prepareChanges(changes), std::nullopt);
}

void copyTagsToExport(const SharedFile& source, const std::string& outputPath,
                      const TagChanges& changes) {
  const TaggedFile taggedSource(source, Decoder(source).getProperties(), TagAccess::kRead);
  PreparedChanges prepared = prepareChanges(changes);
  if (!prepared.isCoverChanged) {
    prepared.isCoverChanged = true;
    prepared.cover = prepareInheritedCover(taggedSource);
  }
  saveChanges(outputPath, prepared, selectInheritedProperties(taggedSource.getProperties()));
}

}  // namespace undertone
