#pragma once

#include <chrono>
#include <condition_variable>
#include <functional>
#include <mutex>
#include <optional>
#include <thread>
#include <vector>

namespace undertone {

// A thread that runs posted tasks in order, then a step function, and sleeps in between. Any thread
// but the audio thread may call the methods. Tasks and the step function must not throw.
class WorkerThread {
 public:
  using Task = std::function<void()>;
  // The time until the next step. Without one, the thread sleeps until it is woken.
  using Delay = std::optional<std::chrono::milliseconds>;

  static constexpr Delay kNoDelay = std::chrono::milliseconds(0);

  // The thread starts asleep.
  explicit WorkerThread(std::function<Delay()> runStep);
  ~WorkerThread();

  void postTask(Task task);
  void requestStep();

  // Tasks that are already posted still run.
  void requestStop();
  bool hasStopped();

  // Blocks until `predicate`, which is checked after each step, holds or the thread has no work.
  void waitUntil(const std::function<bool()>& predicate);
  void waitUntilIdle();

 private:
  void runLoop();

  std::function<Delay()> runStep_;
  std::mutex mutex_;
  std::condition_variable workRequested_;
  std::condition_variable stepCompleted_;
  std::vector<Task> tasks_;
  bool isStepRequested_ = false;
  bool isStopRequested_ = false;
  bool isBusy_ = false;
  bool hasStopped_ = false;
  std::thread thread_;
};

}  // namespace undertone
