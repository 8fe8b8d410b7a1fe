#include <fcntl.h>
#include <gtest/gtest.h>

#include "io/File.h"
#include "support/AudioFiles.h"
#include "support/ErrorCodes.h"
#include "support/FileSizeLimit.h"

namespace undertone::test {
namespace {

class FileTest : public testing::Test {
 protected:
  std::string writeFile(const std::string& fileName, const std::string& bytes) const {
    writeBytes(directory_.getPath(fileName), bytes);
    return directory_.getPath(fileName);
  }

  TemporaryDirectory directory_;
};

TEST_F(FileTest, ReportsAMissingPath) {
  EXPECT_EQ(catchErrorName([&] { openFileForReading(directory_.getPath("missing")); }),
            "FILE_NOT_FOUND");
}

TEST_F(FileTest, ReadsFewerBytesAtTheEnd) {
  std::vector<uint8_t> buffer(8);
  EXPECT_EQ(openFileForReading(writeFile("file", "abcdef"))->readAt(4, buffer), 2u);
  EXPECT_EQ(buffer[0], 'e');
}

TEST_F(FileTest, ClosesAnAdoptedDescriptorWithTheLastReference) {
  const int descriptor = open(writeFile("file", "abc").c_str(), O_RDONLY);
  SharedFile file = adoptFileDescriptor(descriptor);
  file.reset();
  EXPECT_EQ(fcntl(descriptor, F_GETFD), -1);
}

TEST_F(FileTest, MapsErrorNumbersToCodes) {
  EXPECT_EQ(catchErrorName([] { throwSystemError(ENOSPC, "write"); }), "DISK_FULL");
  EXPECT_EQ(catchErrorName([] { throwSystemError(EROFS, "write"); }), "FILE_READ_ONLY");
  EXPECT_EQ(catchErrorName([] { throwSystemError(EIO, "write"); }), "IO_FAILED");
}

TEST_F(FileTest, CopyFileTruncatesALongerDestination) {
  const std::string content(3'000'000, 'a');
  const std::string destinationPath = writeFile("destination", content + "surplus");
  copyFile(*openFileForReading(writeFile("source", content)), *openFileForWriting(destinationPath));
  EXPECT_TRUE(readBytes(destinationPath) == content);
}

TEST_F(FileTest, CopyFileRefusesToCopyAFileOntoItself) {
  const std::string path = writeFile("file", "abc");
  EXPECT_EQ(catchErrorName([&] { copyFile(*openFileForReading(path), *openFileForWriting(path)); }),
            "INVALID_ARGUMENT");
}

TEST_F(FileTest, CopyFileReportsAFullDisk) {
  const SharedFile source = openFileForReading(writeFile("source", std::string(2000, 'a')));
  const SharedFile destination = openFileForWriting(directory_.getPath("destination"));
  const FileSizeLimit limit(1000);
  EXPECT_EQ(catchErrorName([&] { copyFile(*source, *destination); }), "DISK_FULL");
}

}  // namespace
}  // namespace undertone::test
