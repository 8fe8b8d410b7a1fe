#include "waveform/Waveform.h"

#include <algorithm>
#include <cmath>
#include <numbers>

#include "codec/Decoder.h"

namespace undertone {
namespace {

constexpr double kMinBucketDurationMs = 1;
constexpr size_t kBlockFrameCount = 4096;

// Reports start small, so that drawing starts at once, and grow, so that a long track sends few.
constexpr double kMinReportDurationMs = 10'000;
constexpr size_t kReportGrowthDivisor = 8;

// The level is the peak of a sine with the bucket's RMS. True sample peaks would draw a limited
// master as a solid block, since nearly every bucket of it touches full scale.
uint8_t convertToLevel(double squareSum, int64_t frameCount) {
  const double rms = std::sqrt(squareSum / (2 * frameCount));
  return static_cast<uint8_t>(std::lround(255 * std::min(rms * std::numbers::sqrt2, 1.0)));
}

float sumSquares(std::span<const StereoFrame> frames) {
  StereoFrame sum;
  for (const StereoFrame& frame : frames) {
    sum = sum + StereoFrame{frame.left * frame.left, frame.right * frame.right};
  }
  return sum.left + sum.right;
}

// Returns the level of the frames up to `endFrameIndex`, or nothing at the end of the file.
std::optional<uint8_t> readBucket(Decoder& decoder, int64_t endFrameIndex,
                                  std::span<StereoFrame> block,
                                  const std::atomic<bool>& isCancelled) {
  const int64_t startFrameIndex = decoder.getPosition();
  double squareSum = 0;
  size_t readCount = 0;
  do {
    if (isCancelled) {
      throw EngineError(ErrorCode::kCancelled, "The waveform request was cancelled");
    }
    const int64_t remainingCount = endFrameIndex - decoder.getPosition();
    readCount = decoder.readFrames(block.first(std::min<int64_t>(remainingCount, block.size())));
    squareSum += sumSquares(block.first(readCount));
  } while (readCount > 0);

  const int64_t frameCount = decoder.getPosition() - startFrameIndex;
  return frameCount > 0 ? std::optional(convertToLevel(squareSum, frameCount)) : std::nullopt;
}

}  // namespace

std::vector<uint8_t> computeWaveform(const SharedFile& file, double bucketDurationMs,
                                     const std::atomic<bool>& isCancelled,
                                     const WaveformListener& onProgress) {
  if (!(bucketDurationMs >= kMinBucketDurationMs && bucketDurationMs <= kMaxTrackDurationMs)) {
    throw EngineError(ErrorCode::kInvalidArgument,
                      "bucketDurationMs must be between 1 ms and 24 hours, but is " +
                          std::to_string(bucketDurationMs));
  }
  Decoder decoder(file);
  const double bucketFrameCount = bucketDurationMs * decoder.getSampleRate() / 1000;
  const auto minReportCount =
      static_cast<size_t>(std::ceil(kMinReportDurationMs / bucketDurationMs));

  std::vector<StereoFrame> block(kBlockFrameCount);
  std::vector<uint8_t> levels;
  size_t reportedCount = 0;
  const auto reportNewLevels = [&] {
    onProgress(reportedCount, std::span(levels).subspan(reportedCount));
    reportedCount = levels.size();
  };
  while (const auto level = readBucket(
             decoder, std::llround((levels.size() + 1) * bucketFrameCount), block, isCancelled)) {
    levels.push_back(*level);
    if (levels.size() - reportedCount >=
        std::max(minReportCount, reportedCount / kReportGrowthDivisor)) {
      reportNewLevels();
    }
  }
  if (reportedCount < levels.size()) {
    reportNewLevels();
  }
  return levels;
}

}  // namespace undertone
