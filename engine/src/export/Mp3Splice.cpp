#include "export/Mp3Splice.h"

#include <algorithm>
#include <iterator>

namespace undertone {
namespace {

constexpr int kHeaderBytes = 4;
constexpr int kSideInformationBytes = 32;
// Reservoirs that differ by less lead the encoders to nearly the same decisions.
constexpr int kReservoirToleranceBytes = 16;

// Returns main_data_begin: how many bytes of the packet's audio lie in the packets before it.
int getReservoirBytes(const AVPacket& packet) {
  return packet.data[kHeaderBytes] << 1 | packet.data[kHeaderBytes + 1] >> 7;
}

// Copies the reservoir of the packet at `source` into the packets before `destination`.
void copyReservoir(PacketList::iterator source, PacketList::iterator destination) {
  int remainingBytes = getReservoirBytes(**source);
  while (remainingBytes > 0) {
    const AVPacket& from = **--source;
    AVPacket& to = **--destination;
    const int byteCount = std::min(remainingBytes, to.size - kHeaderBytes - kSideInformationBytes);
    std::copy_n(from.data + from.size - byteCount, byteCount, to.data + to.size - byteCount);
    remainingBytes -= byteCount;
  }
}

}  // namespace

bool spliceMp3Packets(PacketList& packets, PacketList& continuation) {
  const int64_t offset = (continuation.front()->pts - packets.front()->pts) / kMp3PacketFrameCount;
  const int64_t overlapCount =
      std::min<int64_t>(std::ssize(packets) - offset, std::ssize(continuation));
  for (int64_t index = overlapCount - 1; index >= kMp3WarmUpPacketCount; --index) {
    const auto replaced = packets.begin() + (offset + index);
    const auto replacement = continuation.begin() + index;
    const int spareBytes = getReservoirBytes(**replaced) - getReservoirBytes(**replacement);
    if (spareBytes >= 0 && spareBytes <= kReservoirToleranceBytes) {
      copyReservoir(replacement, replaced);
      packets.erase(replaced, packets.end());
      std::move(replacement, continuation.end(), std::back_inserter(packets));
      continuation.clear();
      return true;
    }
  }
  return false;
}

}  // namespace undertone
