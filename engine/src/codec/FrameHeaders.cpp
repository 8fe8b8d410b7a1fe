#include "codec/FrameHeaders.h"

extern "C" {
#include <libavutil/intreadwrite.h>
}

#include <algorithm>
#include <array>
#include <string_view>

namespace undertone {
namespace {

constexpr size_t kAdtsHeaderBytes = 7;
constexpr int kMpegHeaderBytes = 4;
constexpr int kMp3DecoderDelaySamples = 529;

enum XingFlag { kHasFrameCount = 1, kHasByteCount = 2, kHasSeekTable = 4, kHasQuality = 8 };

struct MpegHeader {
  int sampleRate;
  int samplesPerFrame;
  int sideInformationBytes;
};

// ISO/IEC 11172-3 section 2.4.2.3, with the lower sample rates of MPEG-2 and MPEG-2.5.
std::optional<MpegHeader> parseMpegHeader(std::span<const uint8_t> bytes) {
  constexpr int kSampleRates[4][4] = {
      {11025, 12000, 8000}, {}, {22050, 24000, 16000}, {44100, 48000, 32000}};
  const int versionIndex = (bytes[1] >> 3) & 3;
  const int layer = 4 - ((bytes[1] >> 1) & 3);
  const int sampleRate = kSampleRates[versionIndex][(bytes[2] >> 2) & 3];
  if (AV_RB16(bytes.data()) < 0xFFE0 || layer > 3 || sampleRate == 0) {
    return std::nullopt;
  }
  const bool isMono = (bytes[3] >> 6) == 3;
  if (versionIndex == 3) {
    return MpegHeader{sampleRate, layer == 1 ? 384 : 1152, isMono ? 17 : 32};
  }
  constexpr int kSamplesPerFrameByLayer[] = {384, 1152, 576};
  return MpegHeader{sampleRate, kSamplesPerFrameByLayer[layer - 1], isMono ? 9 : 17};
}

// ISO/IEC 13818-7 section 6.2.
std::optional<int64_t> parseAdtsDuration(std::span<const uint8_t> bytes) {
  constexpr int kSampleRates[16] = {96000, 88200, 64000, 48000, 44100, 32000, 24000,
                                    22050, 16000, 12000, 11025, 8000,  7350};
  const int sampleRate = kSampleRates[(bytes[2] >> 2) & 15];
  if ((AV_RB16(bytes.data()) & 0xFFF6) != 0xFFF0 || sampleRate == 0) {
    return std::nullopt;
  }
  const int blockCount = (bytes[6] & 3) + 1;
  return blockCount * 1024 * (kRawStreamTickRate / sampleRate);
}

std::string_view getSignature(const uint8_t* bytes) {
  return {reinterpret_cast<const char*>(bytes), 4};
}

}  // namespace

std::optional<int64_t> parseFrameDuration(std::span<const uint8_t> bytes) {
  if (bytes.size() < kAdtsHeaderBytes) {
    return std::nullopt;
  }
  if (const auto header = parseMpegHeader(bytes)) {
    return header->samplesPerFrame * (kRawStreamTickRate / header->sampleRate);
  }
  return parseAdtsDuration(bytes);
}

// FFmpeg reads this header too, but exposes neither its byte count nor its padding.
std::optional<LameHeader> readLameHeader(const File& file, ByteRange audioRange) {
  std::array<uint8_t, 192> frame = {};
  file.readAt(audioRange.startOffset, frame);
  const auto mpegHeader = parseMpegHeader(frame);
  if (!mpegHeader) {
    return std::nullopt;
  }

  const uint8_t* xing = &frame[kMpegHeaderBytes + mpegHeader->sideInformationBytes];
  const uint32_t flags = AV_RB32(xing + 4);
  if ((getSignature(xing) != "Xing" && getSignature(xing) != "Info") || !(flags & kHasFrameCount) ||
      !(flags & kHasByteCount)) {
    return std::nullopt;
  }

  const uint8_t* lame =
      xing + 16 + (flags & kHasSeekTable ? 100 : 0) + (flags & kHasQuality ? 4 : 0);
  const std::string_view encoder = getSignature(lame);
  if (encoder != "LAME" && encoder != "Lavf" && encoder != "Lavc") {
    return std::nullopt;
  }
  const int delay = (AV_RB24(lame + 21) >> 12) + kMp3DecoderDelaySamples;
  const int padding = std::max<int>((AV_RB24(lame + 21) & 0xFFF) - kMp3DecoderDelaySamples, 0);
  const int64_t sampleCount =
      int64_t{AV_RB32(xing + 8)} * mpegHeader->samplesPerFrame - delay - padding;
  if (sampleCount <= 0) {
    return std::nullopt;
  }
  const int ticksPerSample = kRawStreamTickRate / mpegHeader->sampleRate;
  return LameHeader{delay * ticksPerSample, sampleCount * ticksPerSample, AV_RB32(xing + 12)};
}

}  // namespace undertone
