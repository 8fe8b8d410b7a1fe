#include <gtest/gtest.h>

#include <future>

#include "support/ErrorCodes.h"
#include "tags/CoverStore.h"
#include "tags/TagFixtures.h"

namespace undertone::test {
namespace {

class CoverStoreTest : public testing::Test {
 protected:
  // Returns the path of the stored cover without its extension.
  std::string storeImage(const std::string& imagePath) const {
    const std::string fileName = storeCover(*openFileForReading(imagePath), coverDirectory_);
    return coverDirectory_ / std::filesystem::path(fileName).stem();
  }

  std::string getStoreError(const std::string& bytes) const {
    writeBytes(directory_.getPath("image"), bytes);
    return catchErrorName([&] { storeImage(directory_.getPath("image")); });
  }

  static std::string probeImage(const std::string& path) {
    return probeEntries(path, "stream=codec_name,width,height");
  }

  TemporaryDirectory directory_;
  std::filesystem::path coverDirectory_ = directory_.getPath("covers");
};

TEST_F(CoverStoreTest, WritesTwoDownscaledCopies) {
  const std::string stem = storeImage(writeImage(directory_.getPath("large.jpg"), "3000x1500"));
  EXPECT_EQ(probeImage(stem + ".jpg"), "codec_name=mjpeg\nwidth=1024\nheight=512\n");
  EXPECT_EQ(probeImage(stem + "-small.jpg"), "codec_name=mjpeg\nwidth=192\nheight=96\n");
}

TEST_F(CoverStoreTest, ConvertsEveryImageFormatWithoutUpscaling) {
  for (const std::string extension : {"jpg", "png", "webp", "bmp", "gif"}) {
    const std::string stem = storeImage(writeImage(directory_.getPath("image." + extension)));
    EXPECT_EQ(probeImage(stem + ".jpg"), "codec_name=mjpeg\nwidth=64\nheight=48\n") << extension;
  }
}

TEST_F(CoverStoreTest, KeepsTheColors) {
  const std::string imagePath = directory_.getPath("color.png");
  runFfmpeg({"-f", "lavfi", "-i", "color=0xE03010:size=300x300,format=rgb24", "-frames:v", "1",
             imagePath});
  const std::string pixels = runFfmpeg(
      {"-i", storeImage(imagePath) + "-small.jpg", "-f", "rawvideo", "-pix_fmt", "rgb24", "-"});
  EXPECT_NEAR(static_cast<uint8_t>(pixels[0]), 0xE0, 5);
  EXPECT_NEAR(static_cast<uint8_t>(pixels[1]), 0x30, 5);
  EXPECT_NEAR(static_cast<uint8_t>(pixels[2]), 0x10, 5);
}

TEST_F(CoverStoreTest, LeavesExistingFilesAlone) {
  const std::string imagePath = writeImage(directory_.getPath("image.png"));
  const std::string coverPath = storeImage(imagePath) + ".jpg";
  writeBytes(coverPath, "marker");
  storeImage(imagePath);
  EXPECT_EQ(readBytes(coverPath), "marker");
}

TEST_F(CoverStoreTest, ConcurrentCallsLeaveExactlyTwoFiles) {
  const std::string imagePath = writeImage(directory_.getPath("image.png"), "600x600");
  std::vector<std::future<std::string>> results;
  for (int threadIndex = 0; threadIndex < 4; ++threadIndex) {
    results.push_back(std::async(std::launch::async, [&] { return storeImage(imagePath); }));
  }
  for (auto& result : results) {
    result.get();
  }
  EXPECT_EQ(std::distance(std::filesystem::directory_iterator(coverDirectory_), {}), 2);
}

TEST_F(CoverStoreTest, RefusesContentThatIsNotAnImage) {
  EXPECT_EQ(getStoreError(""), "INVALID_IMAGE");
  EXPECT_EQ(getStoreError("<html>Not found</html>"), "INVALID_IMAGE");
  EXPECT_EQ(getStoreError("\xFF\xD8\xFF and nothing more"), "INVALID_IMAGE");
}

TEST_F(CoverStoreTest, RefusesMoreThan32Megabytes) {
  EXPECT_EQ(getStoreError(std::string((32 << 20) + 1, 'x')), "COVER_TOO_LARGE");
}

TEST_F(CoverStoreTest, RefusesOversizedDimensions) {
  std::string bytes = readBytes(writeImage(directory_.getPath("image.jpg")));
  // The decoder treats a file that is too short for its dimensions as damaged.
  bytes.resize(1 << 20);
  const size_t dimensionsOffset = bytes.find("\xFF\xC0") + 5;
  EXPECT_EQ(getStoreError(bytes.replace(dimensionsOffset, 4, "\x24\x24\x24\x24")),
            "COVER_TOO_LARGE");
}

}  // namespace
}  // namespace undertone::test
