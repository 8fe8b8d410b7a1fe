#include <gtest/gtest.h>

#include <future>

#include "facade/JobQueue.h"

namespace undertone {
namespace {

std::future<Outcome> submitTask(JobQueue& queue, JobQueue::Task task, const std::string& id = {}) {
  const auto promise = std::make_shared<std::promise<Outcome>>();
  queue.submitJob(
      std::move(task), [promise](Outcome outcome) { promise->set_value(outcome); }, id);
  return promise->get_future();
}

// Returns once the job runs. The job ends, successfully, when it is cancelled.
std::future<Outcome> startEndlessJob(JobQueue& queue, const std::string& id) {
  const auto started = std::make_shared<std::promise<void>>();
  const auto runUntilCancelled = [started](const std::atomic<bool>& isCancelled) {
    started->set_value();
    while (!isCancelled) {
      std::this_thread::sleep_for(std::chrono::milliseconds(1));
    }
    return Value();
  };
  const std::future<void> start = started->get_future();
  std::future<Outcome> outcome = submitTask(queue, runUntilCancelled, id);
  start.wait();
  return outcome;
}

Value returnSeven(const std::atomic<bool>&) {
  return 7.0;
}

ErrorCode getFailureCode(std::future<Outcome> outcome) {
  return std::get<EngineError>(outcome.get()).getCode();
}

TEST(JobQueueTest, RunsAJobBesideARunningOne) {
  JobQueue queue(2);
  startEndlessJob(queue, "endless");

  const Outcome outcome = submitTask(queue, returnSeven).get();

  EXPECT_EQ(std::get<double>(std::get<Value>(outcome).data), 7);
}

TEST(JobQueueTest, ReportsAForeignExceptionAsInternal) {
  JobQueue queue(1);

  auto outcome = submitTask(queue, [](const auto&) -> Value { throw std::bad_alloc(); });

  EXPECT_EQ(getFailureCode(std::move(outcome)), ErrorCode::kInternal);
}

TEST(JobQueueTest, SignalsCancellationToARunningJob) {
  JobQueue queue(1);
  std::future<Outcome> outcome = startEndlessJob(queue, "endless");

  queue.cancelJob("endless");

  EXPECT_TRUE(std::holds_alternative<Value>(outcome.get()));
}

TEST(JobQueueTest, CancelsAWaitingJobWithoutWaitingForAThread) {
  JobQueue queue(1);
  startEndlessJob(queue, "endless");
  std::future<Outcome> outcome = submitTask(queue, returnSeven, "waiting");

  queue.cancelJob("waiting");

  EXPECT_EQ(getFailureCode(std::move(outcome)), ErrorCode::kCancelled);
}

TEST(JobQueueTest, CancelsWaitingJobsOnDestruction) {
  std::future<Outcome> outcome;
  {
    JobQueue queue(1);
    startEndlessJob(queue, "endless");
    outcome = submitTask(queue, returnSeven);
  }

  EXPECT_EQ(getFailureCode(std::move(outcome)), ErrorCode::kCancelled);
}

TEST(JobQueueTest, DestroysTheTaskBeforeReportingItsOutcome) {
  std::promise<bool> isReleased;
  JobQueue queue(1);
  auto resource = std::make_shared<int>();
  const std::weak_ptr<int> observer = resource;
  JobQueue::Task task = [resource = std::move(resource)](const auto&) { return Value(); };

  queue.submitJob(std::move(task), [&](Outcome) { isReleased.set_value(observer.expired()); });

  EXPECT_TRUE(isReleased.get_future().get());
}

}  // namespace
}  // namespace undertone
