#include <gmock/gmock.h>

#include "codec/Checksums.h"
#include "support/ErrorCodes.h"
#include "support/FileSizeLimit.h"
#include "support/FormatCases.h"
#include "tags/TagFixtures.h"
#include "tags/TagWriter.h"

namespace undertone::test {
namespace {

using testing::HasSubstr;

class TagFormatTest : public FormatTest {
 protected:
  static TagChanges createTextChanges() {
    return {"Émile 夜 🎧", "AC/DC", "Альбом", "First line\nsecond line", std::nullopt};
  }

  TagChanges createAllChanges() const {
    TagChanges changes = createTextChanges();
    changes.coverPath = writeImage(directory_.getPath("cover.png"));
    return changes;
  }

  std::string path_ = writeTrack(createNoise(1, kSampleRate));
};

TEST_P(TagFormatTest, ReadsAnUntaggedFile) {
  const TrackMetadata metadata = readTagsAt(path_);
  EXPECT_EQ(metadata.title, std::nullopt);
  EXPECT_FALSE(metadata.hasCover);
  EXPECT_NEAR(metadata.durationMs, 1000, GetParam().isGapless ? 0 : 60);
  EXPECT_EQ(metadata.sizeBytes, std::ssize(readBytes(path_)));
}

TEST_P(TagFormatTest, SavesTextAndCoverThatFfprobeReads) {
  writeTags(path_, createAllChanges());
  const std::string entries = probeEntries(path_, "format_tags:stream_tags:stream=width");
  for (const char* expected :
       {"=Émile 夜 🎧\n", "=AC/DC\n", "=Альбом\n", "=First line\nsecond line\n", "width=64\n"}) {
    EXPECT_THAT(entries, HasSubstr(expected));
  }
}

TEST_P(TagFormatTest, StoresTheSavedCover) {
  writeTags(path_, createAllChanges());
  const TrackMetadata metadata = readTags(openFileForReading(path_), directory_.getPath());
  ASSERT_TRUE(metadata.coverFileName);
  EXPECT_TRUE(std::filesystem::exists(directory_.getPath(*metadata.coverFileName)));
}

TEST_P(TagFormatTest, LeavesTheAudioUnchanged) {
  const auto describeAudio = [&] {
    return std::tuple(getAudioChecksum(openFileForReading(path_)),
                      readTagsAt(path_).audioFingerprint, decodeFile(path_));
  };
  const auto expected = describeAudio();
  writeTags(path_, createAllChanges());
  EXPECT_TRUE(describeAudio() == expected);
}

TEST_P(TagFormatTest, KeepsOmittedFields) {
  writeTags(path_, createAllChanges());
  writeTags(path_, {"New title", {}, {}, {}, {}});
  const TrackMetadata metadata = readTagsAt(path_);
  EXPECT_EQ(metadata.title, "New title");
  EXPECT_EQ(metadata.artist, "AC/DC");
  EXPECT_EQ(metadata.album, "Альбом");
  EXPECT_EQ(metadata.comment, "First line\nsecond line");
  EXPECT_TRUE(metadata.hasCover);
}

TEST_P(TagFormatTest, RemovesEmptiedFields) {
  writeTags(path_, createAllChanges());
  writeTags(path_, {"", "", "", "", ""});
  const TrackMetadata metadata = readTagsAt(path_);
  EXPECT_FALSE(metadata.title || metadata.artist || metadata.album || metadata.comment);
  EXPECT_FALSE(metadata.hasCover);
}

TEST_P(TagFormatTest, ReportsAFullDisk) {
  const TagChanges changes = {{}, {}, {}, std::string(50'000, 'x'), {}};
  const FileSizeLimit limit(std::filesystem::file_size(path_));
  EXPECT_EQ(catchErrorName([&] { writeTags(path_, changes); }), "DISK_FULL");
}

TEST_P(TagFormatTest, ThrowsOnlyEngineErrorsForCorruptedCopies) {
  writeTags(path_, createAllChanges());
  const std::string original = readBytes(path_);
  std::mt19937 random(2);
  for (int copyCount = 0; copyCount < 20; ++copyCount) {
    writeBytes(path_, corruptBytes(original, random));
    EXPECT_NO_THROW(catchErrorName([&] {
      readTags(openFileForReading(path_), directory_.getPath());
      writeTags(path_, createTextChanges());
    }));
  }
}

INSTANTIATE_TEST_SUITE_P(AllFormats, TagFormatTest, testing::ValuesIn(listFormatCases()));

}  // namespace
}  // namespace undertone::test
