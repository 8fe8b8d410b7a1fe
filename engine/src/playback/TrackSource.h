#pragma once

#include <atomic>
#include <cstdint>
#include <functional>
#include <memory>
#include <optional>
#include <span>
#include <vector>

#include "codec/Decoder.h"
#include "playback/BlockCache.h"
#include "playback/DecimatingDecoder.h"
#include "playback/PlayerTypes.h"
#include "playback/Timeline.h"
#include "playback/WorkerThread.h"

namespace undertone {

// Opens a track's file on a thread of its own, and keeps the audio that follows the playhead and
// the latest seek target decoded, passing over skips.
class TrackSource {
 public:
  using DecoderFactory = std::function<std::unique_ptr<Decoder>()>;

  // The playable audio that must be decoded before playback starts from a position.
  static constexpr double kStartBufferMs = 1000;

  TrackSource(PlaybackId playbackId, DecoderFactory createDecoder, int outputSampleRate,
              std::shared_ptr<const SegmentList> segments, double positionMs,
              CompletionCallback onOpened);

  // Control thread.
  void prefetchSeekTarget(double positionMs);
  void setSegments(std::shared_ptr<const SegmentList> segments);
  // The new decoder must return the same audio. On failure the old one stays in use.
  void replaceDecoder(DecoderFactory createDecoder, CompletionCallback onComplete);
  // Wakes the decoding thread if the playhead has moved far enough.
  void requestRefill();
  WorkerThread& getWorker() { return worker_; }

  // Any thread.
  PlaybackId getPlaybackId() const { return playbackId_; }
  bool isOpen() const { return sampleRate_ != 0; }
  bool hasFailed() const { return hasFailed_; }
  // Requires hasFailed().
  const EngineError& getError() const { return *error_; }
  // Returns false until the file is open.
  bool isBufferedAt(const SegmentList& segments, double positionMs,
                    double durationMs = kStartBufferMs) const;

  // Any thread, once the file is open. Frames count at the rate of DecimatingDecoder.
  int getSampleRate() const { return sampleRate_; }
  Timeline getTimeline(const SegmentList& segments) const;
  // Ends at the file's stated length, which is known long before the decoder reaches the end.
  Timeline getExpectedTimeline(const SegmentList& segments) const;
  bool hasFrames(const SegmentList& segments, std::int64_t frame, std::int64_t frameCount) const;

  // Audio thread.
  void setPlayhead(double positionMs) { playheadMs_ = positionMs; }
  // Returns false when part of the range is not decoded.
  bool copyFrames(std::int64_t frame, std::span<StereoFrame> output) const;

 private:
  std::int64_t getBlockFrameCount() const;

  // Decoding thread.
  void recordFailure(const EngineError& error);
  WorkerThread::Delay runDecodeStep();
  bool decodeMissingBlocks();
  std::vector<std::int64_t> listRequiredBlocks() const;
  void decodeBlock(std::int64_t blockIndex, const std::vector<std::int64_t>& requiredBlockIndexes);
  bool measureLengthStep();

  const PlaybackId playbackId_;
  const int outputSampleRate_;
  BlockCache cache_;
  std::atomic<int> sampleRate_ = 0;
  std::atomic<std::int64_t> endFrame_ = Timeline::kUnknownEndFrame;
  std::atomic<std::int64_t> expectedEndFrame_ = Timeline::kUnknownEndFrame;
  std::atomic<double> playheadMs_;
  std::atomic<bool> hasFailed_ = false;
  std::optional<EngineError> error_;

  // Control thread.
  double refillPlayheadMs_;

  // Decoding thread.
  std::optional<DecimatingDecoder> decoder_;
  std::shared_ptr<const SegmentList> segments_;
  double seekTargetMs_;
  std::vector<StereoFrame> block_;

  WorkerThread worker_;
};

}  // namespace undertone
