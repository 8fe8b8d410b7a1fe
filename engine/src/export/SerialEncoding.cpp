#include <future>
#include <vector>

#include "export/Encoder.h"
#include "export/EncodingPipeline.h"
#include "export/Muxer.h"

namespace undertone {
namespace {

constexpr size_t kChunkFrameCount = 8 * Encoder::kFrameCountAlignment;

}  // namespace

void encodeSerially(const FrameReader& readFrames, const OutputProperties& properties,
                    const File& output, const std::atomic<bool>& isCancelled) {
  Encoder encoder(properties);
  Muxer muxer(output, properties.format, encoder.getContext());
  std::vector<StereoFrame> readBuffer(kChunkFrameCount);
  std::vector<StereoFrame> encodeBuffer(kChunkFrameCount);

  size_t frameCount = readFrames(encodeBuffer);
  while (frameCount > 0) {
    auto encoding = std::async(std::launch::async, [&, frameCount] {
      PacketList packets;
      encoder.encodeFrames(std::span(encodeBuffer).first(frameCount), packets, isCancelled);
      muxer.writePackets(packets);
    });
    frameCount = readFrames(readBuffer);
    encoding.get();
    std::swap(readBuffer, encodeBuffer);
  }

  PacketList packets;
  encoder.flushPackets(packets);
  muxer.writePackets(packets);
  muxer.writeTrailer();
}

}  // namespace undertone
