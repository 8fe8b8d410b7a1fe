#include "playback/TrackSource.h"

#include <algorithm>
#include <cmath>
#include <string>
#include <utility>

#include "dsp/stretch/TimeStretcher.h"
#include "playback/CaptureError.h"

namespace undertone {
namespace {

constexpr double kBlockMs = 50;
constexpr double kPlayheadBufferMs = 3000;
constexpr double kSeekTargetBufferMs = 1500;
constexpr double kRefillDistanceMs = 250;
// Bounds the time until the decoding thread notices a seek.
constexpr int kMaxBlockCountPerStep = 4;

static_assert(TrackSource::kStartBufferMs > TimeStretcher::kMaxLookaheadSeconds * 1000);

}  // namespace

TrackSource::TrackSource(PlaybackId playbackId, DecoderFactory createDecoder, int outputSampleRate,
                         std::shared_ptr<const SegmentList> segments, double positionMs,
                         CompletionCallback onOpened)
    : playbackId_(playbackId),
      outputSampleRate_(outputSampleRate),
      playheadMs_(positionMs),
      refillPlayheadMs_(positionMs),
      segments_(std::move(segments)),
      seekTargetMs_(positionMs),
      worker_([this] { return runDecodeStep(); }) {
  worker_.postTask([this, createDecoder = std::move(createDecoder), onOpened] {
    const std::optional<EngineError> error =
        captureError([&] { decoder_.emplace(createDecoder(), outputSampleRate_); });
    if (error) {
      recordFailure(*error);
    } else {
      sampleRate_ = decoder_->getSampleRate();
    }
    onOpened(error);
  });
}

void TrackSource::prefetchSeekTarget(double positionMs) {
  worker_.postTask([this, positionMs] { seekTargetMs_ = positionMs; });
}

void TrackSource::setSegments(std::shared_ptr<const SegmentList> segments) {
  worker_.postTask([this, segments = std::move(segments)] { segments_ = segments; });
}

void TrackSource::replaceDecoder(DecoderFactory createDecoder, CompletionCallback onComplete) {
  worker_.postTask([this, createDecoder = std::move(createDecoder), onComplete] {
    onComplete(captureError([&] {
      DecimatingDecoder decoder(createDecoder(), outputSampleRate_);
      if (decoder.getSampleRate() != sampleRate_) {
        throw EngineError(ErrorCode::kInvalidArgument,
                          "replacement sample rate is " + std::to_string(decoder.getSampleRate()) +
                              " Hz, expected " + std::to_string(sampleRate_) + " Hz");
      }
      decoder_ = std::move(decoder);
    }));
  });
}

void TrackSource::requestRefill() {
  const double playheadMs = playheadMs_;
  if (std::abs(playheadMs - refillPlayheadMs_) >= kRefillDistanceMs) {
    refillPlayheadMs_ = playheadMs;
    worker_.requestStep();
  }
}

bool TrackSource::isBufferedAt(const SegmentList& segments, double positionMs,
                               double durationMs) const {
  return isOpen() && hasFrames(segments, convertMsToFrames(positionMs, sampleRate_),
                               convertMsToFrames(durationMs, sampleRate_));
}

Timeline TrackSource::getTimeline(const SegmentList& segments) const {
  return {segments, sampleRate_, endFrame_};
}

Timeline TrackSource::getExpectedTimeline(const SegmentList& segments) const {
  return {segments, sampleRate_, std::min<std::int64_t>(endFrame_, expectedEndFrame_)};
}

bool TrackSource::hasFrames(const SegmentList& segments, std::int64_t frame,
                            std::int64_t frameCount) const {
  const std::int64_t blockFrameCount = getBlockFrameCount();
  bool hasAllBlocks = true;
  getTimeline(segments).visitRequiredRanges(
      frame, frameCount, [&](std::int64_t startFrame, std::int64_t endFrame) {
        for (std::int64_t index = startFrame / blockFrameCount;
             hasAllBlocks && index * blockFrameCount < endFrame; ++index) {
          hasAllBlocks = cache_.hasBlock(index);
        }
      });
  return hasAllBlocks;
}

bool TrackSource::copyFrames(std::int64_t frame, std::span<StereoFrame> output) const {
  const std::int64_t blockFrameCount = getBlockFrameCount();
  while (!output.empty()) {
    const std::int64_t offset = frame % blockFrameCount;
    const std::int64_t count = std::min<std::int64_t>(std::ssize(output), blockFrameCount - offset);
    if (!cache_.copyFrames(frame / blockFrameCount, offset, output.first(count))) {
      return false;
    }
    frame += count;
    output = output.subspan(count);
  }
  return true;
}

std::int64_t TrackSource::getBlockFrameCount() const {
  return std::max<std::int64_t>(convertMsToFrames(kBlockMs, sampleRate_), 1);
}

void TrackSource::recordFailure(const EngineError& error) {
  error_ = error;
  hasFailed_ = true;
}

WorkerThread::Delay TrackSource::runDecodeStep() {
  if (hasFailed_) {
    return std::nullopt;
  }
  bool hasMoreWork = false;
  if (const auto error =
          captureError([&] { hasMoreWork = decodeMissingBlocks() || measureLengthStep(); })) {
    recordFailure(*error);
  }
  return hasMoreWork ? WorkerThread::kNoDelay : std::nullopt;
}

// Returns whether a block was missing.
bool TrackSource::decodeMissingBlocks() {
  const std::vector<std::int64_t> requiredBlockIndexes = listRequiredBlocks();
  int decodedBlockCount = 0;
  for (const std::int64_t index : requiredBlockIndexes) {
    if (index * getBlockFrameCount() < endFrame_ && !cache_.hasBlock(index)) {
      decodeBlock(index, requiredBlockIndexes);
      if (++decodedBlockCount == kMaxBlockCountPerStep) {
        break;
      }
    }
  }
  return decodedBlockCount > 0;
}

// The most urgent block comes first.
std::vector<std::int64_t> TrackSource::listRequiredBlocks() const {
  const std::int64_t blockFrameCount = getBlockFrameCount();
  std::vector<std::int64_t> indexes;
  const auto appendBlocks = [&](std::int64_t startFrame, std::int64_t endFrame) {
    for (std::int64_t index = startFrame / blockFrameCount; index * blockFrameCount < endFrame;
         ++index) {
      if (std::find(indexes.begin(), indexes.end(), index) == indexes.end()) {
        indexes.push_back(index);
      }
    }
  };
  const Timeline timeline = getTimeline(*segments_);
  timeline.visitRequiredRanges(timeline.convertToFrames(seekTargetMs_),
                               timeline.convertToFrames(kSeekTargetBufferMs), appendBlocks);
  timeline.visitRequiredRanges(timeline.convertToFrames(playheadMs_),
                               timeline.convertToFrames(kPlayheadBufferMs), appendBlocks);
  return indexes;
}

void TrackSource::decodeBlock(std::int64_t blockIndex,
                              const std::vector<std::int64_t>& requiredBlockIndexes) {
  const std::int64_t startFrame = blockIndex * getBlockFrameCount();
  block_.resize(getBlockFrameCount());
  const std::size_t frameCount = decoder_->readFrames(startFrame, block_);
  if (frameCount < block_.size()) {
    // Published before the block, so that no reader takes the block's padding for audio.
    endFrame_ = startFrame + static_cast<std::int64_t>(frameCount);
    std::fill(block_.begin() + static_cast<std::ptrdiff_t>(frameCount), block_.end(),
              StereoFrame{});
  }
  cache_.storeBlock(blockIndex, block_, requiredBlockIndexes);
}

// Indexes the file in short steps, which makes later seeks fast. Returns whether more remains.
bool TrackSource::measureLengthStep() {
  if (decoder_->extendSeekIndex()) {
    return true;
  }
  if (expectedEndFrame_ == Timeline::kUnknownEndFrame) {
    expectedEndFrame_ = decoder_->measureFrameCount();
  }
  return false;
}

}  // namespace undertone
