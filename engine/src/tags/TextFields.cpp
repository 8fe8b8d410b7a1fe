#include "tags/TextFields.h"

#include <commentsframe.h>
#include <textidentificationframe.h>

#include <memory>
#include <vector>

namespace undertone {
namespace {

using TagLib::String;

constexpr const char* kArtistSeparator = "; ";
constexpr const char* kVorbisDescriptionKey = "DESCRIPTION";

struct FieldNames {
  const char* propertyKey;
  const char* id3v2FrameId;
  void (TagLib::Tag::*setter)(const String&);
};

FieldNames getFieldNames(TextField field) {
  constexpr FieldNames kNames[] = {
      {"TITLE", "TIT2", &TagLib::Tag::setTitle},
      {"ARTIST", "TPE1", &TagLib::Tag::setArtist},
      {"ALBUM", "TALB", &TagLib::Tag::setAlbum},
      {"COMMENT", "COMM", &TagLib::Tag::setComment},
  };
  return kNames[static_cast<int>(field)];
}

std::unique_ptr<TagLib::ID3v2::Frame> createFrame(TextField field) {
  if (field != TextField::kComment) {
    return std::make_unique<TagLib::ID3v2::TextIdentificationFrame>(
        getFieldNames(field).id3v2FrameId, String::UTF8);
  }
  auto frame = std::make_unique<TagLib::ID3v2::CommentsFrame>(String::UTF8);
  // Apple's players show a comment in this language only.
  frame->setLanguage("eng");
  return frame;
}

// FFmpeg writes a comment as a user text frame named "comment".
bool holdsField(const TagLib::ID3v2::Frame& frame, TextField field) {
  const FieldNames names = getFieldNames(field);
  if (const auto* userText =
          dynamic_cast<const TagLib::ID3v2::UserTextIdentificationFrame*>(&frame)) {
    return userText->description().upper() == names.propertyKey;
  }
  const auto* comment = dynamic_cast<const TagLib::ID3v2::CommentsFrame*>(&frame);
  const bool isDescribed = comment != nullptr && !comment->description().isEmpty() &&
                           comment->description().upper() != names.propertyKey;
  return frame.frameID() == names.id3v2FrameId && !isDescribed;
}

void writeField(TagLib::Tag* tag, TextField field, const String& text) {
  (tag->*getFieldNames(field).setter)(text);
}

// TagLib's setComment would overwrite a described frame such as iTunNORM.
void writeField(TagLib::ID3v2::Tag* tag, TextField field, const String& text) {
  const std::vector<TagLib::ID3v2::Frame*> frames(tag->frameList().begin(), tag->frameList().end());
  for (TagLib::ID3v2::Frame* frame : frames) {
    if (holdsField(*frame, field)) {
      tag->removeFrame(frame);
    }
  }
  if (!text.isEmpty()) {
    auto frame = createFrame(field);
    frame->setText(text);
    tag->addFrame(frame.release());
  }
}

void writeField(TagLib::Ogg::XiphComment* tag, TextField field, const String& text) {
  const char* key = getFieldNames(field).propertyKey;
  if (field == TextField::kComment && tag->contains(kVorbisDescriptionKey)) {
    tag->addField(kVorbisDescriptionKey, text);
    if (!tag->contains(key)) {
      return;
    }
  }
  tag->addField(key, text);
}

}  // namespace

TagLib::PropertyMap readProperties(AnyTag tag) {
  const auto rawProperties = std::visit([](auto* typedTag) { return typedTag->properties(); }, tag);
  TagLib::PropertyMap properties;
  for (const auto& [key, values] : rawProperties) {
    for (const String& value : values) {
      const String text = value.stripWhiteSpace();
      if (!text.isEmpty() && !properties[key].contains(text)) {
        properties[key].append(text);
      }
    }
  }
  const char* commentKey = getFieldNames(TextField::kComment).propertyKey;
  if (std::holds_alternative<TagLib::Ogg::XiphComment*>(tag) &&
      properties.contains(kVorbisDescriptionKey) && !properties.contains(commentKey)) {
    properties.insert(commentKey, properties[kVorbisDescriptionKey]);
    properties.erase(kVorbisDescriptionKey);
  }
  return properties;
}

std::optional<std::string> findTextField(const TagLib::PropertyMap& properties, TextField field) {
  const auto entry = properties.find(getFieldNames(field).propertyKey);
  if (entry == properties.end()) {
    return std::nullopt;
  }
  const TagLib::StringList& values = entry->second;
  const String text =
      field == TextField::kArtist ? values.toString(kArtistSeparator) : values.front();
  return text.to8Bit(/*unicode=*/true);
}

void writeTextField(AnyTag tag, TextField field, const String& text) {
  std::visit([&](auto* typedTag) { writeField(typedTag, field, text); }, tag);
}

}  // namespace undertone
