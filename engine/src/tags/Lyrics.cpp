#include "tags/Lyrics.h"

#include <synchronizedlyricsframe.h>

#include <algorithm>
#include <cstdio>
#include <vector>

namespace undertone {
namespace {

using TagLib::String;
using TagLib::ID3v2::SynchronizedLyricsFrame;

constexpr size_t kMaxLyricsBytes = 1 << 20;

String formatLrcTimestamp(double timeMs) {
  const auto totalMs = static_cast<long long>(timeMs + 0.5);
  char text[48];
  std::snprintf(text, sizeof(text), "[%02lld:%02lld.%03lld]", totalMs / 60'000, totalMs / 1000 % 60,
                totalMs % 1000);
  return text;
}

double getTimestampUnitMs(const SynchronizedLyricsFrame& frame, int sampleRate) {
  if (frame.timestampFormat() != SynchronizedLyricsFrame::AbsoluteMpegFrames) {
    return 1;
  }
  const int samplesPerMp3Frame = sampleRate >= 32000 ? 1152 : 576;
  return 1000.0 * samplesPerMp3Frame / sampleRate;
}

bool startsWithLineBreak(const SynchronizedLyricsFrame::SynchedText& entry) {
  return entry.text.startsWith("\n") || entry.text.startsWith("\r");
}

// The entries are syllables when line breaks mark where lines start, and whole lines otherwise.
String convertToLrc(const SynchronizedLyricsFrame& frame, int sampleRate) {
  const auto entries = frame.synchedText();
  const bool hasSyllables = std::any_of(entries.begin(), entries.end(), startsWithLineBreak);
  String lrc;
  for (const auto& entry : entries) {
    if (lrc.isEmpty() || !hasSyllables || startsWithLineBreak(entry)) {
      lrc += "\n" + formatLrcTimestamp(entry.time * getTimestampUnitMs(frame, sampleRate));
    }
    for (const wchar_t character : entry.text) {
      if (character != '\n' && character != '\r') {
        lrc += character;
      }
    }
  }
  return lrc.stripWhiteSpace();
}

bool isLyricsFrame(const SynchronizedLyricsFrame& frame) {
  return frame.type() <= SynchronizedLyricsFrame::TextTranscription &&
         !frame.synchedText().isEmpty();
}

}  // namespace

bool isLyricsKey(const String& propertyKey) {
  // TagLib appends a frame's description after a colon, and FFmpeg its language after a hyphen.
  return propertyKey.startsWith("LYRICS:") || propertyKey.startsWith("LYRICS-") ||
         propertyKey == "LYRICS" || propertyKey == "USLT" || propertyKey == "SYNCEDLYRICS" ||
         propertyKey == "UNSYNCEDLYRICS" || propertyKey == "UNSYNCED LYRICS";
}

bool hasLrcTimestamp(const String& text) {
  const TagLib::StringList lines = text.split("\n");
  return std::any_of(lines.begin(), lines.end(), [](const String& line) {
    char firstSecondsDigit[2];
    return std::sscanf(line.to8Bit(true).c_str(), " [%*[0-9]:%1[0-9]", firstSecondsDigit) == 1;
  });
}

std::optional<std::string> findLyrics(const TagLib::PropertyMap& properties,
                                      const TagLib::ID3v2::Tag* id3v2Tag, int sampleRate) {
  std::vector<String> candidates;
  if (id3v2Tag != nullptr) {
    for (const TagLib::ID3v2::Frame* frame : id3v2Tag->frameList("SYLT")) {
      const auto* lyricsFrame = dynamic_cast<const SynchronizedLyricsFrame*>(frame);
      if (lyricsFrame != nullptr && isLyricsFrame(*lyricsFrame)) {
        candidates.push_back(convertToLrc(*lyricsFrame, sampleRate));
      }
    }
  }
  for (const auto& [key, values] : properties) {
    if (isLyricsKey(key)) {
      candidates.insert(candidates.end(), values.begin(), values.end());
    }
  }
  std::stable_partition(candidates.begin(), candidates.end(), hasLrcTimestamp);
  for (const String& candidate : candidates) {
    std::string text = candidate.to8Bit(/*unicode=*/true);
    if (text.size() <= kMaxLyricsBytes) {
      return text;
    }
  }
  return std::nullopt;
}

}  // namespace undertone
