#include "facade/JobQueue.h"

namespace undertone {

JobQueue::~JobQueue() {
  {
    const std::lock_guard lock(mutex_);
    isStopping_ = true;
  }
  cancelMatchingJobs([](const Job&) { return true; });
  stateChanged_.notify_all();
  for (std::thread& thread : threads_) {
    thread.join();
  }
}

void JobQueue::submitJob(Task task, OutcomeCallback onOutcome, std::string id) {
  const std::lock_guard lock(mutex_);
  const bool hasIdleThread = threads_.size() > waitingJobs_.size() + runningJobs_.size();
  if (!hasIdleThread && threads_.size() < maxThreadCount_) {
    threads_.emplace_back(&JobQueue::runWorker, this);
  }
  Job& job = waitingJobs_.emplace_back();
  job.id = std::move(id);
  job.task = std::move(task);
  job.onOutcome = std::move(onOutcome);
  stateChanged_.notify_one();
}

void JobQueue::cancelJob(const std::string& id) {
  cancelMatchingJobs([&](const Job& job) { return job.id == id; });
}

void JobQueue::cancelMatchingJobs(const std::function<bool(const Job&)>& isMatch) {
  std::list<Job> cancelledJobs;
  {
    const std::lock_guard lock(mutex_);
    for (Job& job : runningJobs_) {
      if (isMatch(job)) {
        job.isCancelled = true;
      }
    }
    for (auto next = waitingJobs_.begin(); next != waitingJobs_.end();) {
      const auto job = next++;
      if (isMatch(*job)) {
        cancelledJobs.splice(cancelledJobs.end(), waitingJobs_, job);
      }
    }
  }
  for (Job& job : cancelledJobs) {
    job.task = nullptr;
    job.onOutcome(EngineError(ErrorCode::kCancelled, "The job was cancelled before it started"));
  }
}

void JobQueue::runWorker() {
  std::unique_lock lock(mutex_);
  while (true) {
    stateChanged_.wait(lock, [this] { return isStopping_ || !waitingJobs_.empty(); });
    if (isStopping_) {
      return;
    }
    const auto job = waitingJobs_.begin();
    runningJobs_.splice(runningJobs_.end(), waitingJobs_, job);
    lock.unlock();

    Outcome outcome = captureOutcome([&] { return job->task(job->isCancelled); });
    job->task = nullptr;
    job->onOutcome(std::move(outcome));

    lock.lock();
    runningJobs_.erase(job);
  }
}

}  // namespace undertone
