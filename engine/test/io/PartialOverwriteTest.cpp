#include <gtest/gtest.h>

#include "io/PartialOverwrite.h"
#include "support/AudioFiles.h"

namespace undertone::test {
namespace {

bool checkBytes(const std::string& file, const std::string& original,
                const std::string& replacement) {
  const TemporaryDirectory directory;
  const auto openBytes = [&](const std::string& fileName, const std::string& bytes) {
    writeBytes(directory.getPath(fileName), bytes);
    return openFileForReading(directory.getPath(fileName));
  };
  return isPartialOverwrite(*openBytes("file", file), *openBytes("original", original),
                            *openBytes("replacement", replacement));
}

TEST(PartialOverwriteTest, AcceptsAnInterruptedCopy) {
  EXPECT_TRUE(checkBytes("ABcd", "abcd", "ABCDEF"));
  EXPECT_TRUE(checkBytes("ABCDE", "abcd", "ABCDEF"));
}

TEST(PartialOverwriteTest, AcceptsACopyThatWasNotTruncated) {
  EXPECT_TRUE(checkBytes("ABcd", "abcd", "AB"));
}

TEST(PartialOverwriteTest, AcceptsAnInterruptedRestore) {
  EXPECT_TRUE(checkBytes("aBCd", "abcd", "ABCD"));
}

TEST(PartialOverwriteTest, AcceptsUnwrittenBlocks) {
  EXPECT_TRUE(checkBytes(std::string("ABCD\0\0", 6), "abcd", "ABCDEF"));
}

TEST(PartialOverwriteTest, RejectsAFileLongerThanBoth) {
  EXPECT_FALSE(checkBytes(std::string("abcd\0", 5), "abcd", "ABCD"));
}

TEST(PartialOverwriteTest, RejectsOneOtherByteInALaterBlock) {
  const std::string prefix(1'000'000, 'a');
  EXPECT_FALSE(checkBytes(prefix + "x", prefix + "b", prefix + "B"));
}

}  // namespace
}  // namespace undertone::test
