#include <gmock/gmock.h>

#include "tags/TagFixtures.h"
#include "tags/TagWriter.h"

namespace undertone::test {
namespace {

using testing::HasSubstr;
using testing::Not;

class TagWriterTest : public testing::Test {
 protected:
  // Each of `tags` has the form "key=value".
  std::string writeTrack(const std::string& fileName,
                         const std::vector<std::string>& tags = {}) const {
    std::vector<std::string> options;
    for (const std::string& tag : tags) {
      options.insert(options.end(), {"-metadata", tag});
    }
    return writeEncodedFile(directory_.getPath(fileName), createNoise(0.3, 44100), 44100, options);
  }

  std::string exportFrom(const std::string& sourcePath, const std::string& extension,
                         const TagChanges& changes = {}) const {
    const std::string outputPath = writeTrack("output." + extension);
    copyTagsToExport(openFileForReading(sourcePath), outputPath, changes);
    return outputPath;
  }

  TemporaryDirectory directory_;
};

TEST_F(TagWriterTest, TreatsAVorbisDescriptionAsTheComment) {
  const std::string path = writeTrack("track.ogg", {"DESCRIPTION=Old comment"});
  ASSERT_EQ(readTagsAt(path).comment, "Old comment");
  writeTags(path, {{}, {}, {}, "New comment", {}});
  EXPECT_THAT(readBytes(path), Not(HasSubstr("Old comment")));
}

TEST_F(TagWriterTest, KeepsOtherFieldsInFlacAndM4a) {
  for (const char* fileName : {"track.flac", "track.m4a"}) {
    const std::string path = writeTrack(fileName, {"track=3", "lyrics=Low sun"});
    writeTags(path, {"Title", {}, {}, {}, {}});
    EXPECT_THAT(probeTags(path), HasSubstr("track=3\n"));
    EXPECT_EQ(readTagsAt(path).lyrics, "Low sun");
  }
}

TEST_F(TagWriterTest, ReplacesOnlyTheFirstOfSeveralPictures) {
  const std::string pictures[] = {writeImage(directory_.getPath("1.jpg"), "10x10"),
                                  writeImage(directory_.getPath("2.jpg"), "20x20")};
  const std::string coverPath = writeImage(directory_.getPath("3.jpg"), "30x30");
  for (const std::string extension : {"mp3", "flac", "m4a"}) {
    const std::string path = directory_.getPath("pictures." + extension);
    runFfmpeg({"-i", writeTrack("track." + extension), "-i", pictures[0], "-i", pictures[1], "-map",
               "0", "-map", "1", "-map", "2", "-c", "copy", "-disposition:v", "attached_pic",
               path});
    writeTags(path, {{}, {}, {}, {}, coverPath});
    EXPECT_EQ(probeEntries(path, "stream=width"), "width=30\nwidth=20\n") << extension;
  }
}

TEST_F(TagWriterTest, EmbedsAWebpCoverAsJpeg) {
  const std::string path = writeTrack("track.m4a");
  writeTags(path, {{}, {}, {}, {}, writeImage(directory_.getPath("cover.webp"))});
  EXPECT_THAT(probeEntries(path, "stream=codec_name"), HasSubstr("mjpeg"));
}

TEST_F(TagWriterTest, ExportInheritsTagsAndCoverUnderTheChanges) {
  const std::string sourcePath =
      writeTrack("source.ogg",
                 {"title=Title", "artist=Émile", "comment=Note", "genre=Folk", "lyrics=Low sun"});
  writeTags(sourcePath, {{}, {}, {}, {}, writeImage(directory_.getPath("cover.jpg"))});
  for (const char* extension : {"mp3", "m4a", "wav", "flac"}) {
    SCOPED_TRACE(extension);
    const std::string path = exportFrom(sourcePath, extension, {"Title (Slowed)", {}, {}, {}, {}});
    const TrackMetadata metadata = readTagsAt(path);
    EXPECT_EQ(metadata.title, "Title (Slowed)");
    EXPECT_EQ(metadata.artist, "Émile");
    EXPECT_EQ(metadata.comment, "Note");
    EXPECT_EQ(metadata.lyrics, "Low sun");
    EXPECT_TRUE(metadata.hasCover);
    EXPECT_THAT(probeTags(path), HasSubstr("=Folk\n"));
  }
}

TEST_F(TagWriterTest, ExportDropsTagsThatDescribeTheUnprocessedAudio) {
  const std::string sourcePath =
      writeTrack("source.flac", {"REPLAYGAIN_TRACK_GAIN=stale", "iTunSMPB=stale", "BPM=stale",
                                 "lyrics=[ar:Name]\n[00:01.00]stale"});
  EXPECT_THAT(probeTags(exportFrom(sourcePath, "mp3")), Not(HasSubstr("stale")));
}

}  // namespace
}  // namespace undertone::test
