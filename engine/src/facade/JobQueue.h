#pragma once

#include <atomic>
#include <condition_variable>
#include <functional>
#include <list>
#include <mutex>
#include <string>
#include <thread>
#include <vector>

#include "facade/Outcome.h"

namespace undertone {

// A thread pool whose jobs start in submission order and can be cancelled by id. Any thread may
// call the methods. Threads start on demand.
class JobQueue {
 public:
  using Task = std::function<Value(const std::atomic<bool>& isCancelled)>;

  explicit JobQueue(size_t maxThreadCount) : maxThreadCount_(maxThreadCount) {}

  // Cancels every job and waits for the running ones.
  ~JobQueue();

  // `task` is destroyed, which closes its files, before `onOutcome` is called.
  void submitJob(Task task, OutcomeCallback onOutcome, std::string id = {});

  // A waiting job fails with kCancelled at once; a running one sees `isCancelled`. An unknown id
  // is ignored, since the job may just have finished.
  void cancelJob(const std::string& id);

 private:
  struct Job {
    std::string id;
    Task task;
    OutcomeCallback onOutcome;
    std::atomic<bool> isCancelled = false;
  };

  void cancelMatchingJobs(const std::function<bool(const Job&)>& isMatch);
  void runWorker();

  const size_t maxThreadCount_;
  std::mutex mutex_;
  std::condition_variable stateChanged_;
  std::list<Job> waitingJobs_;
  std::list<Job> runningJobs_;
  bool isStopping_ = false;
  std::vector<std::thread> threads_;
};

}  // namespace undertone
