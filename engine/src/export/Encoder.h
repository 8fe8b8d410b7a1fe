#pragma once

#include <atomic>
#include <cstdint>
#include <span>
#include <vector>

#include "codec/Ffmpeg.h"
#include "core/StereoFrame.h"
#include "export/ExportFormat.h"
#include "export/Quantizer.h"

namespace undertone {

using PacketList = std::vector<FfmpegPointer<AVPacket>>;

// Encodes stereo float frames to packets whose timestamps count frames. One thread at a time. Every
// method may throw EngineError.
class Encoder {
 public:
  // A multiple of the packet length of every format.
  static constexpr size_t kFrameCountAlignment = 9216;

  explicit Encoder(const OutputProperties& properties, int64_t firstFrameIndex = 0);

  const AVCodecContext& getContext() const { return *context_; }

  // Appends to `packets`. The size of `frames` is a multiple of the packet length in every call but
  // the last.
  void encodeFrames(std::span<const StereoFrame> frames, PacketList& packets,
                    const std::atomic<bool>& isCancelled);

  // Ends the stream, and appends the packets that the codec held back.
  void flushPackets(PacketList& packets) { sendFrame(nullptr, packets); }

 private:
  FfmpegPointer<AVFrame> createCodecFrame(std::span<const StereoFrame> frames);
  void sendFrame(const AVFrame* frame, PacketList& packets);

  FfmpegPointer<AVCodecContext> context_;
  Quantizer quantizer_;
  int64_t nextFrameIndex_;
};

}  // namespace undertone
