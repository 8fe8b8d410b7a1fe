#include "codec/Checksums.h"

extern "C" {
#include <libavutil/hash.h>
}

#include <algorithm>
#include <limits>
#include <vector>

#include "codec/Demuxer.h"

namespace undertone {
namespace {

constexpr size_t kReadBufferBytes = 1 << 20;
constexpr size_t kFingerprintExcerptBytes = 32 * 1024;

class Hasher {
 public:
  Hasher() {
    checkFfmpegResult(av_hash_alloc(&context_, "murmur3"), ErrorCode::kInternal, "av_hash_alloc");
    av_hash_init(context_);
  }
  ~Hasher() { av_hash_freep(&context_); }
  Hasher(const Hasher&) = delete;
  Hasher& operator=(const Hasher&) = delete;

  void addBytes(std::span<const uint8_t> bytes) {
    av_hash_update(context_, bytes.data(), bytes.size());
  }

  void addPackets(Demuxer& demuxer, size_t maxByteCount) {
    while (const AVPacket* packet = maxByteCount > 0 ? demuxer.readPacket() : nullptr) {
      const size_t byteCount = std::min<size_t>(packet->size, maxByteCount);
      addBytes({packet->data, byteCount});
      maxByteCount -= byteCount;
    }
  }

  std::string finishHash() {
    uint8_t digits[2 * AV_HASH_MAX_SIZE + 1];
    av_hash_final_hex(context_, digits, sizeof(digits));
    return reinterpret_cast<const char*>(digits);
  }

 private:
  AVHashContext* context_ = nullptr;
};

}  // namespace

std::string getBytesChecksum(std::span<const uint8_t> bytes) {
  Hasher hasher;
  hasher.addBytes(bytes);
  return hasher.finishHash();
}

std::string getFileChecksum(const File& file) {
  Hasher hasher;
  std::vector<uint8_t> buffer(kReadBufferBytes);
  int64_t offset = 0;
  while (const size_t readCount = file.readAt(offset, buffer)) {
    hasher.addBytes(std::span(buffer).first(readCount));
    offset += readCount;
  }
  return hasher.finishHash();
}

std::string getAudioChecksum(const SharedFile& file) {
  Hasher hasher;
  Demuxer demuxer(file);
  hasher.addPackets(demuxer, std::numeric_limits<size_t>::max());
  return hasher.finishHash();
}

std::string getAudioFingerprint(const SharedFile& file, int64_t frameCount) {
  Hasher hasher;
  hasher.addBytes({reinterpret_cast<const uint8_t*>(&frameCount), sizeof(frameCount)});
  Demuxer demuxer(file);
  hasher.addPackets(demuxer, kFingerprintExcerptBytes);
  // Two mixes of a song often share their length and their first seconds.
  if (demuxer.seekToMiddle()) {
    hasher.addPackets(demuxer, kFingerprintExcerptBytes);
  }
  return hasher.finishHash();
}

}  // namespace undertone
