#include "codec/SeekIndex.h"

#include <algorithm>

#include "codec/FrameHeaders.h"

namespace undertone {
namespace {

constexpr int kPacketsPerScan = 1000;
constexpr int64_t kPointInterval = kRawStreamTickRate;

}  // namespace

bool SeekIndex::scanNextPackets() {
  const std::lock_guard lock(mutex_);
  if (!isComplete_) {
    scanNextPacketsLocked();
  }
  return !isComplete_;
}

std::optional<SeekPoint> SeekIndex::findPoint(int64_t timestamp) {
  const std::lock_guard lock(mutex_);
  while (!isComplete_ && (points_.empty() || points_.back().timestamp < timestamp)) {
    scanNextPacketsLocked();
  }
  const auto nextPoint =
      std::partition_point(points_.begin(), points_.end(),
                           [&](const SeekPoint& point) { return point.timestamp <= timestamp; });
  return nextPoint == points_.begin() ? std::nullopt : std::optional(*std::prev(nextPoint));
}

void SeekIndex::scanNextPacketsLocked() {
  if (!scanner_) {
    scanner_ = std::make_unique<Demuxer>(file_);
  }
  for (int packetCount = 0; packetCount < kPacketsPerScan; ++packetCount) {
    const AVPacket* packet = scanner_->readPacket();
    if (packet == nullptr) {
      isComplete_ = true;
      scanner_.reset();
      return;
    }
    const bool isPointDue =
        points_.empty() || packet->pts >= points_.back().timestamp + kPointInterval;
    if (isPointDue && parseFrameDuration(std::span(packet->data, packet->size))) {
      points_.push_back({packet->pos, packet->pts});
    }
  }
}

}  // namespace undertone
