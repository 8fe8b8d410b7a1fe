#pragma once

#include <tfile.h>

#include <functional>
#include <memory>
#include <vector>

#include "codec/AudioProperties.h"
#include "tags/Pictures.h"
#include "tags/TagStream.h"
#include "tags/TextFields.h"

namespace undertone {

enum class TagAccess { kRead, kWrite };

// The tags of a file of any supported format. A file whose tags TagLib cannot parse reads as
// untagged, and cannot be saved. One thread at a time.
class TaggedFile {
 public:
  TaggedFile(SharedFile file, const AudioProperties& audioProperties, TagAccess access);

  // Merges the file's tags; for each key the tag of the highest priority wins.
  TagLib::PropertyMap getProperties() const;
  std::optional<TagLib::ByteVector> getCover() const;
  // Null for a format without ID3v2.
  const TagLib::ID3v2::Tag* getId3v2Tag() const;

  // Replaces the text of every tag, as far as it supports the keys.
  void setProperties(const TagLib::PropertyMap& properties);
  // Writes to every tag, so that no older value shows through.
  void setTextField(TextField field, const TagLib::String& text);
  void setCover(const std::optional<EmbeddableCover>& cover);

  // Throws kTagsUnsupported, kTagWriteFailed or the error of the failed write.
  void saveTags();

 private:
  template <typename FileType>
  FileType* openAs();

  void openMpeg();
  void openAdts(TagAccess access);
  void openMp4();
  void openFlac();
  void openWav();
  void openAiff();
  template <typename FileType>
  void openOgg();

  TagStream stream_;
  std::unique_ptr<TagLib::File> file_;
  // In order of priority. The first, the primary tag, is created on saving if the file lacks it.
  std::vector<AnyTag> tags_;
  std::vector<PictureContainer> pictureContainers_;
  std::function<bool()> save_;
};

}  // namespace undertone
