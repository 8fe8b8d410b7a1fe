#pragma once

#include "export/Encoder.h"

namespace undertone {

// LAME's psychoacoustic model and bit reservoir need about a second to forget where it started.
inline constexpr int kMp3WarmUpPacketCount = 48;
inline constexpr int kMp3PacketFrameCount = 1152;
// The pattern of padding bytes repeats after this many packets.
inline constexpr int kMp3PaddingPeriod = 49;

// Continues `packets` with `continuation`: a second constant-bit-rate MPEG-1 stereo encoding of the
// same audio that starts later, by a multiple of kMp3PaddingPeriod, and overlaps it. The seam is a
// packet after the warm-up at which both bit reservoirs agree. Returns false and changes nothing
// when there is no such packet.
bool spliceMp3Packets(PacketList& packets, PacketList& continuation);

}  // namespace undertone
