#pragma once

#include <memory>
#include <mutex>
#include <optional>
#include <vector>

#include "codec/Demuxer.h"

namespace undertone {

// The byte offset of one packet per second of a raw stream, built incrementally. Any thread.
class SeekIndex {
 public:
  explicit SeekIndex(SharedFile file) : file_(std::move(file)) {}

  // Scans the next packets, and returns whether more remain.
  bool scanNextPackets();

  // Returns the last point at or before `timestamp`, scanning up to it first if necessary.
  std::optional<SeekPoint> findPoint(int64_t timestamp);

 private:
  void scanNextPacketsLocked();

  SharedFile file_;
  std::mutex mutex_;
  std::unique_ptr<Demuxer> scanner_;
  std::vector<SeekPoint> points_;
  bool isComplete_ = false;
};

}  // namespace undertone
