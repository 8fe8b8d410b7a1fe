#include "playback/WorkerThread.h"

#include <utility>

namespace undertone {

WorkerThread::WorkerThread(std::function<Delay()> runStep)
    : runStep_(std::move(runStep)), thread_([this] { runLoop(); }) {}

WorkerThread::~WorkerThread() {
  requestStop();
  thread_.join();
}

void WorkerThread::postTask(Task task) {
  const std::lock_guard lock(mutex_);
  tasks_.push_back(std::move(task));
  isStepRequested_ = true;
  workRequested_.notify_one();
}

void WorkerThread::requestStep() {
  const std::lock_guard lock(mutex_);
  isStepRequested_ = true;
  workRequested_.notify_one();
}

void WorkerThread::requestStop() {
  const std::lock_guard lock(mutex_);
  isStopRequested_ = true;
  workRequested_.notify_one();
}

bool WorkerThread::hasStopped() {
  const std::lock_guard lock(mutex_);
  return hasStopped_;
}

void WorkerThread::waitUntil(const std::function<bool()>& predicate) {
  std::unique_lock lock(mutex_);
  stepCompleted_.wait(
      lock, [&] { return hasStopped_ || (!isBusy_ && !isStepRequested_) || predicate(); });
}

void WorkerThread::waitUntilIdle() {
  waitUntil([] { return false; });
}

void WorkerThread::runLoop() {
  const auto hasRequest = [this] { return isStepRequested_ || isStopRequested_; };
  Delay delay;
  std::unique_lock lock(mutex_);
  while (!hasStopped_) {
    if (!delay) {
      workRequested_.wait(lock, hasRequest);
    } else if (delay != kNoDelay) {
      workRequested_.wait_for(lock, *delay, hasRequest);
    }
    const bool isStopping = isStopRequested_;
    std::vector<Task> tasks = std::exchange(tasks_, {});
    isStepRequested_ = false;
    isBusy_ = true;
    lock.unlock();

    for (Task& task : tasks) {
      std::exchange(task, nullptr)();
    }
    delay = isStopping ? std::nullopt : runStep_();

    lock.lock();
    isBusy_ = delay == kNoDelay;
    hasStopped_ = isStopping;
    stepCompleted_.notify_all();
  }
}

}  // namespace undertone
