#pragma once

#include <atomic>
#include <cstddef>
#include <memory>
#include <optional>
#include <span>
#include <string>
#include <vector>

#include "playback/LoopDecoder.h"
#include "playback/PlayerTypes.h"
#include "playback/SpscRing.h"
#include "playback/WorkerThread.h"

namespace undertone {

// Opens an ambient loop on a thread of its own, and keeps a ring filled with it.
class LayerStream {
 public:
  LayerStream(std::string path, int sampleRate, CompletionCallback onOpened);

  // Control thread. Wakes the decoding thread if enough of the ring is free.
  void requestRefill();
  WorkerThread& getWorker() { return worker_; }

  // Control thread. Returns, once, an error that occurred after the file was opened.
  std::optional<EngineError> takeDecodeError();

  // Any thread.
  bool hasFailed() const { return hasFailed_; }

  // Audio thread.
  std::size_t getBufferedFrameCount() const { return ring_.getReadableCount(); }
  std::size_t readFrames(std::span<StereoFrame> output) { return ring_.readItems(output); }

 private:
  // Decoding thread.
  void decodeBlock();
  WorkerThread::Delay runDecodeStep();

  SpscRing<StereoFrame> ring_;
  std::vector<StereoFrame> block_;
  std::unique_ptr<LoopDecoder> decoder_;
  // Belongs to the decoding thread until hasFailed_ is set, and then to the control thread.
  std::optional<EngineError> decodeError_;
  std::atomic<bool> hasFailed_ = false;
  WorkerThread worker_;
};

}  // namespace undertone
