#pragma once

#include <array>
#include <condition_variable>
#include <cstddef>
#include <mutex>
#include <optional>
#include <span>
#include <thread>
#include <vector>

#include "dsp/stretch/FrameSource.h"
#include "dsp/stretch/VocoderStage.h"

namespace undertone {

// Runs a VocoderStage ahead of its consumer, for offline rendering. One thread calls the methods,
// which lock and wait, so never the audio thread.
class VocoderThread {
 public:
  // Upper bound of the output that is rendered beyond the latest block taken.
  static constexpr double kMaxLeadSeconds = 0.5;

  // `maxNewFrameCount` is the storage that VocoderStage::renderBlock needs.
  VocoderThread(VocoderStage& stage, int outputSampleRate, size_t maxNewFrameCount);
  ~VocoderThread();

  // Returns the next block, whose frames stay valid until the next call. From the first call until
  // the block that reaches `stopPosition` is taken, the stage and `source` belong to the thread,
  // and the arguments of further calls are ignored.
  StretchedBlock takeBlock(FrameSource& source, double stopPosition);

 private:
  static constexpr size_t kBatchCount = 4;

  struct Job {
    FrameSource* source;
    double stopPosition;
  };

  // Blocks change threads in batches, because one block takes less time than waking a thread.
  struct Batch {
    std::vector<StretchedBlock> blocks;
    std::vector<StereoFrame> frames;
  };

  void waitForNextBatch(const Job& job);
  void runLoop();
  void fillBatch(const Job& job, Batch& batch);

  VocoderStage& stage_;
  const size_t maxBlockCount_;
  const size_t maxNewFrameCount_;
  std::array<Batch, kBatchCount> batches_;

  // Consumer thread.
  std::span<const StretchedBlock> unreadBlocks_;
  size_t takenBatchCount_ = 0;

  // Guarded by `mutex_`.
  std::optional<Job> job_;
  size_t filledBatchCount_ = 0;
  size_t releasedBatchCount_ = 0;
  bool isStopRequested_ = false;

  std::mutex mutex_;
  std::condition_variable stateChanged_;
  std::thread thread_;
};

}  // namespace undertone
