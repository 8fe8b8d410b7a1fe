#include <gmock/gmock.h>

#include <numeric>

#include "support/ErrorCodes.h"
#include "tags/TagFixtures.h"
#include "tags/TagWriter.h"

namespace undertone::test {
namespace {

using namespace std::string_literals;
using testing::HasSubstr;
using testing::Not;

std::string encodeSyncsafeSize(size_t size) {
  return {0, static_cast<char>(size >> 14), static_cast<char>((size >> 7) & 0x7F),
          static_cast<char>(size & 0x7F)};
}

// Returns an ID3v2.4 frame in Latin-1; one under 128 bytes is valid in ID3v2.3 too.
std::string createFrame(const std::string& frameId, const std::string& body) {
  return frameId + encodeSyncsafeSize(body.size() + 1) + "\0\0\0"s + body;
}

std::string createSyncedEntry(const std::string& text, uint16_t timeMs) {
  return text + "\0\0\0"s + static_cast<char>(timeMs >> 8) + static_cast<char>(timeMs);
}

std::string createId3v1Tag(const std::string& title, const std::string& artist) {
  return ("TAG" + title).append(30 - title.size(), 0) + artist + std::string(95 - artist.size(), 0);
}

class Id3TagTest : public testing::Test {
 protected:
  void writeMp3(const std::string& frames, const std::string& trailer = "",
                char version = 4) const {
    writeEncodedFile(path_, createNoise(0.3, 44100), 44100, {"-id3v2_version", "0"});
    writeBytes(path_, "ID3"s + version + "\0\0"s + encodeSyncsafeSize(frames.size()) + frames +
                          readBytes(path_) + trailer);
  }

  TemporaryDirectory directory_;
  std::string path_ = directory_.getPath("track.mp3");
};

TEST_F(Id3TagTest, JoinsSeveralArtists) {
  writeMp3(createFrame("TPE1", "One\0Two"s));
  EXPECT_EQ(readTagsAt(path_).artist, "One; Two");
}

TEST_F(Id3TagTest, PrefersId3v2PerField) {
  writeMp3(createFrame("TIT2", "New title"), createId3v1Tag("Old title", "Old artist"));
  const TrackMetadata metadata = readTagsAt(path_);
  EXPECT_EQ(metadata.title, "New title");
  EXPECT_EQ(metadata.artist, "Old artist");
}

TEST_F(Id3TagTest, RemovesAFieldFromId3v1Too) {
  writeMp3(createFrame("TIT2", "New title"), createId3v1Tag("Old title", "Old artist"));
  writeTags(path_, {"", {}, {}, {}, {}});
  EXPECT_EQ(readTagsAt(path_).title, std::nullopt);
}

TEST_F(Id3TagTest, AddsNoId3v1Tag) {
  writeMp3(createFrame("TIT2", "Title"));
  const std::string original = readBytes(path_);
  writeTags(path_, {{}, "Artist", {}, {}, {}});
  EXPECT_TRUE(readBytes(path_).ends_with(original.substr(original.size() - 128)));
}

TEST_F(Id3TagTest, KeepsVersion3WithUnicodeText) {
  writeMp3(createFrame("TIT2", "Title"), "", 3);
  writeTags(path_, {"夜", {}, {}, {}, {}});
  EXPECT_TRUE(readBytes(path_).starts_with("ID3\x03"));
  EXPECT_THAT(probeTags(path_), HasSubstr("title=夜\n"));
}

TEST_F(Id3TagTest, IgnoresADescribedComment) {
  writeMp3(createFrame("COMM", "engiTunNORM\0 0000 0001"s));
  EXPECT_EQ(readTagsAt(path_).comment, std::nullopt);
}

TEST_F(Id3TagTest, ReplacesACommentThatFfmpegWrote) {
  writeMp3(createFrame("TXXX", "comment\0Old comment"s));
  ASSERT_EQ(readTagsAt(path_).comment, "Old comment");
  writeTags(path_, {{}, {}, {}, "New comment", {}});
  EXPECT_THAT(readBytes(path_), Not(HasSubstr("Old comment")));
}

TEST_F(Id3TagTest, KeepsUntouchedFramesByteForByte) {
  const std::string frames[] = {
      createFrame("TPE1", "One\0Two"s),
      createFrame("TRCK", "3/12"),
      createFrame("COMM", "engiTunNORM\0 0000 0001"s),
      createFrame("TXXX", "replaygain_track_gain\0-6.5 dB"s),
      createFrame("USLT", "deu\0Strophe"s),
      createFrame("APIC", "image/png\0\x04\0back cover bytes"s),
      createFrame("XABC", "unknown frame"),
  };
  writeMp3(std::accumulate(std::begin(frames), std::end(frames), ""s));
  writeTags(path_, {"Title", {}, {}, "Comment", writeImage(directory_.getPath("cover.jpg"))});
  const std::string saved = readBytes(path_);
  for (const std::string& frame : frames) {
    EXPECT_NE(saved.find(frame), std::string::npos) << frame;
  }
}

TEST_F(Id3TagTest, ImportsATrackWhoseCoverIsDamaged) {
  writeMp3(createFrame("APIC", "image/png\0\x03\0not an image"s));
  const TrackMetadata metadata = readTags(openFileForReading(path_), directory_.getPath());
  EXPECT_TRUE(metadata.hasCover);
  EXPECT_EQ(metadata.coverFileName, std::nullopt);
}

TEST_F(Id3TagTest, ReadsPlainLyrics) {
  writeMp3(createFrame("USLT", "engVerse\0Low sun\nLong road"s));
  EXPECT_EQ(readTagsAt(path_).lyrics, "Low sun\nLong road");
}

TEST_F(Id3TagTest, PrefersSynchronizedLyricsAsLrc) {
  writeMp3(createFrame("USLT", "eng\0Plain"s) +
           createFrame("SYLT", "eng\x02\x01\0"s + createSyncedEntry("Low sun", 1500) +
                                   createSyncedEntry("Long road", 61'005)));
  EXPECT_EQ(readTagsAt(path_).lyrics, "[00:01.500]Low sun\n[01:01.005]Long road");
}

TEST_F(Id3TagTest, JoinsSynchronizedSyllablesIntoLines) {
  writeMp3(createFrame("SYLT", "eng\x02\x01\0"s + createSyncedEntry("Low", 1000) +
                                   createSyncedEntry(" sun", 1500) +
                                   createSyncedEntry("\nRoad", 3000)));
  EXPECT_EQ(readTagsAt(path_).lyrics, "[00:01.000]Low sun\n[00:03.000]Road");
}

TEST_F(Id3TagTest, LeavesTheFileAloneWhenTheNewCoverIsInvalid) {
  writeMp3(createFrame("TIT2", "Title"));
  const std::string original = readBytes(path_);
  EXPECT_EQ(catchErrorName([&] { writeTags(path_, {"New", {}, {}, {}, path_}); }), "INVALID_IMAGE");
  EXPECT_TRUE(readBytes(path_) == original);
}

}  // namespace
}  // namespace undertone::test
