#include "dsp/stretch/VocoderThread.h"

#include "dsp/DenormalGuard.h"

namespace undertone {
namespace {

constexpr size_t kBatchFrameCount = 16384;

}  // namespace

VocoderThread::VocoderThread(VocoderStage& stage, int outputSampleRate, size_t maxNewFrameCount)
    : stage_(stage),
      maxBlockCount_(static_cast<size_t>(kMaxLeadSeconds * outputSampleRate / kBatchCount /
                                         ResamplingPlan::kOutputFrameCount)),
      maxNewFrameCount_(maxNewFrameCount) {
  for (Batch& batch : batches_) {
    batch.blocks.reserve(maxBlockCount_);
    batch.frames.resize(kBatchFrameCount + maxNewFrameCount);
  }
  thread_ = std::thread([this] { runLoop(); });
}

VocoderThread::~VocoderThread() {
  {
    const std::lock_guard lock(mutex_);
    isStopRequested_ = true;
  }
  stateChanged_.notify_all();
  thread_.join();
}

StretchedBlock VocoderThread::takeBlock(FrameSource& source, double stopPosition) {
  if (unreadBlocks_.empty()) {
    waitForNextBatch({&source, stopPosition});
  }
  const StretchedBlock block = unreadBlocks_.front();
  unreadBlocks_ = unreadBlocks_.subspan(1);
  return block;
}

void VocoderThread::waitForNextBatch(const Job& job) {
  const auto hasBatch = [this] { return filledBatchCount_ > takenBatchCount_; };
  std::unique_lock lock(mutex_);
  releasedBatchCount_ = takenBatchCount_;
  if (!job_ && !hasBatch()) {
    job_ = job;
  }
  stateChanged_.notify_all();
  stateChanged_.wait(lock, hasBatch);
  unreadBlocks_ = batches_[takenBatchCount_++ % kBatchCount].blocks;
}

void VocoderThread::runLoop() {
  const DenormalGuard denormalGuard;
  std::unique_lock lock(mutex_);
  while (true) {
    stateChanged_.wait(lock, [this] {
      return isStopRequested_ || (job_ && filledBatchCount_ - releasedBatchCount_ < kBatchCount);
    });
    if (isStopRequested_) {
      return;
    }
    const Job job = *job_;
    Batch& batch = batches_[filledBatchCount_ % kBatchCount];
    lock.unlock();
    fillBatch(job, batch);
    lock.lock();

    if (stage_.getSourcePosition() >= job.stopPosition) {
      job_.reset();
    }
    ++filledBatchCount_;
    stateChanged_.notify_all();
  }
}

void VocoderThread::fillBatch(const Job& job, Batch& batch) {
  batch.blocks.clear();
  std::span<StereoFrame> storage = batch.frames;
  do {
    batch.blocks.push_back(stage_.renderBlock(*job.source, storage));
    storage = storage.subspan(batch.blocks.back().newFrames.size());
  } while (stage_.getSourcePosition() < job.stopPosition && batch.blocks.size() < maxBlockCount_ &&
           storage.size() >= maxNewFrameCount_);
}

}  // namespace undertone
