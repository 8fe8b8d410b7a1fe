#include "tags/TrackMetadata.h"

#include "codec/Checksums.h"
#include "codec/Decoder.h"
#include "tags/CoverStore.h"
#include "tags/Lyrics.h"
#include "tags/TaggedFile.h"

namespace undertone {
namespace {

// A track with an unusable cover still imports.
std::optional<std::string> storeEmbeddedCover(const TagLib::ByteVector& cover,
                                              const std::string& coverDirectory) {
  try {
    return storeCover(viewBytes(cover), coverDirectory);
  } catch (const EngineError& error) {
    if (isImageError(error)) {
      return std::nullopt;
    }
    throw;
  }
}

}  // namespace

TrackMetadata readTags(const SharedFile& file, const std::optional<std::string>& coverDirectory) {
  TrackMetadata metadata;
  Decoder decoder(file);
  const int64_t frameCount = decoder.measureFrameCount();
  metadata.properties = decoder.getProperties();
  metadata.durationMs = av_rescale(frameCount, 1000, decoder.getSampleRate());
  metadata.sizeBytes = file->getSize();
  metadata.audioFingerprint = getAudioFingerprint(file, frameCount);

  const TaggedFile taggedFile(file, metadata.properties, TagAccess::kRead);
  const TagLib::PropertyMap tags = taggedFile.getProperties();
  metadata.title = findTextField(tags, TextField::kTitle);
  metadata.artist = findTextField(tags, TextField::kArtist);
  metadata.album = findTextField(tags, TextField::kAlbum);
  metadata.comment = findTextField(tags, TextField::kComment);
  metadata.lyrics = findLyrics(tags, taggedFile.getId3v2Tag(), decoder.getSampleRate());

  const auto cover = taggedFile.getCover();
  metadata.hasCover = cover.has_value();
  if (cover && coverDirectory) {
    metadata.coverFileName = storeEmbeddedCover(*cover, *coverDirectory);
  }
  return metadata;
}

}  // namespace undertone
