#include <algorithm>
#include <deque>
#include <future>
#include <thread>
#include <vector>

#include "export/Encoder.h"
#include "export/EncodingPipeline.h"
#include "export/Mp3Splice.h"
#include "export/Muxer.h"

namespace undertone {
namespace {

constexpr size_t kOverlapPacketCount = kMp3WarmUpPacketCount + 32;
constexpr size_t kOverlapFrameCount = kOverlapPacketCount * kMp3PacketFrameCount;
constexpr size_t kStrideFrameCount = 8 * kMp3PaddingPeriod * kMp3PacketFrameCount;
// Three encoders keep up with the renderer, and each holds a chunk of 4.4 MB.
constexpr unsigned kMaxThreadCount = 3;

// A stride of frames, preceded by the last kOverlapFrameCount frames of the chunk before it.
struct EncodedChunk {
  std::vector<StereoFrame> frames;
  Encoder encoder;
  PacketList packets;
};

EncodedChunk encodeChunk(std::vector<StereoFrame> frames, int64_t firstFrameIndex,
                         const OutputProperties& properties, const std::atomic<bool>& isCancelled) {
  EncodedChunk chunk{std::move(frames), Encoder(properties, firstFrameIndex), {}};
  chunk.encoder.encodeFrames(chunk.frames, chunk.packets, isCancelled);
  return chunk;
}

// Joins chunks, in order, into one file.
class ChunkWriter {
 public:
  ChunkWriter(std::span<const StereoFrame> firstOverlap, const OutputProperties& properties,
              const File& output, const std::atomic<bool>& isCancelled)
      : isCancelled_(isCancelled),
        encoder_(properties),
        muxer_(output, properties.format, encoder_.getContext()) {
    encoder_.encodeFrames(firstOverlap, packets_, isCancelled);
  }

  void appendChunk(EncodedChunk chunk) {
    if (spliceMp3Packets(packets_, chunk.packets)) {
      encoder_ = std::move(chunk.encoder);
    } else {
      const auto stride = std::span(chunk.frames).subspan(kOverlapFrameCount);
      encoder_.encodeFrames(stride, packets_, isCancelled_);
    }
    const auto nextOverlap = packets_.end() - std::min(packets_.size(), kOverlapPacketCount);
    muxer_.writePackets({packets_.begin(), nextOverlap});
    packets_.erase(packets_.begin(), nextOverlap);
  }

  void finishFile() {
    encoder_.flushPackets(packets_);
    muxer_.writePackets(packets_);
    muxer_.writeTrailer();
  }

 private:
  const std::atomic<bool>& isCancelled_;
  // The encoder that produced the last of `packets_`. It takes over a chunk that has no seam.
  Encoder encoder_;
  Muxer muxer_;
  // Not yet written, because the next seam may fall among them.
  PacketList packets_;
};

}  // namespace

void encodeMp3InParallel(const FrameReader& readFrames, const OutputProperties& properties,
                         const File& output, const std::atomic<bool>& isCancelled) {
  const size_t threadCount = std::clamp(std::thread::hardware_concurrency(), 1u, kMaxThreadCount);
  std::vector<StereoFrame> overlap(kOverlapFrameCount);
  overlap.resize(readFrames(overlap));
  ChunkWriter writer(overlap, properties, output, isCancelled);

  std::deque<std::future<EncodedChunk>> pendingChunks;
  for (int64_t firstFrameIndex = 0;; firstFrameIndex += kStrideFrameCount) {
    std::vector<StereoFrame> frames(kOverlapFrameCount + kStrideFrameCount);
    const size_t frameCount = readFrames(std::span(frames).subspan(kOverlapFrameCount));
    if (frameCount == 0) {
      break;
    }
    frames.resize(kOverlapFrameCount + frameCount);
    std::copy(overlap.begin(), overlap.end(), frames.begin());
    overlap.assign(frames.end() - kOverlapFrameCount, frames.end());

    if (pendingChunks.size() == threadCount) {
      writer.appendChunk(pendingChunks.front().get());
      pendingChunks.pop_front();
    }
    pendingChunks.push_back(std::async(std::launch::async, encodeChunk, std::move(frames),
                                       firstFrameIndex, properties, std::cref(isCancelled)));
  }
  for (auto& pendingChunk : pendingChunks) {
    writer.appendChunk(pendingChunk.get());
  }
  writer.finishFile();
}

}  // namespace undertone
