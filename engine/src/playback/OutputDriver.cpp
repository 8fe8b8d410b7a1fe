#include "playback/OutputDriver.h"

#include <algorithm>
#include <cmath>
#include <utility>

#include "dsp/DenormalGuard.h"

namespace undertone {
namespace {

using std::chrono::milliseconds;

constexpr milliseconds kStreamingUpdateInterval(10);
constexpr double kMaxSleepTimerUpdateIntervalMs = 1000;
// Lets the device play out its buffers, and spares a short pause the cost of reopening it.
constexpr double kSilenceBeforeStopMs = 1000;
// iOS stops the device during an interruption, sometimes without notice.
constexpr milliseconds kStallTimeout(3000);

}  // namespace

OutputDriver::OutputDriver(AudioOutput& output, FailureHandler onFailure)
    : output_(output),
      onFailure_(std::move(onFailure)),
      sampleRate_(output.getSampleRate()),
      mixer_(sampleRate_),
      idleStartTime_(std::chrono::system_clock::now()) {}

void OutputDriver::postCommand(std::function<void(Mixer&)> command) {
  commands_.postCommand([this, command = std::move(command)] { command(mixer_); });
}

void OutputDriver::updateStream() {
  const bool isRestartRequested = std::exchange(isRestartRequested_, false);
  if (isStreaming_) {
    if (isRestartRequested) {
      startStream();
    } else if (detectStall()) {
      stopStream();
      executeCommandsWhileStopped();
      if (!mixer_.isPlaying()) {
        mixer_.silenceImmediately();
      }
    } else if (silentFrameCount_ >= convertMsToFrames(kSilenceBeforeStopMs, sampleRate_)) {
      stopStream();
    }
  }
  if (!isStreaming_) {
    executeCommandsWhileStopped();
    if (mixer_.needsOutput()) {
      silentFrameCount_ = 0;
      startStream();
    }
  }
  commands_.freeExecutedCommands();
}

void OutputDriver::stopAndSilence() {
  stopStream();
  executeCommandsWhileStopped();
  mixer_.silenceImmediately();
  mixer_.getVoice().reportPosition();
}

WorkerThread::Delay OutputDriver::getUpdateDelay() const {
  if (isStreaming_) {
    return kStreamingUpdateInterval;
  }
  if (const std::optional<double> remainingMs = mixer_.getSleepRemainingMs()) {
    return milliseconds(std::lround(std::clamp(*remainingMs, 1.0, kMaxSleepTimerUpdateIntervalMs)));
  }
  return std::nullopt;
}

void OutputDriver::renderFrames(std::span<StereoFrame> output) noexcept {
  const DenormalGuard denormalGuard;
  commands_.executeCommands();
  mixer_.renderFrames(output);
  // A lossy or floating-point file can exceed full scale, and "None" bypasses the limiter.
  for (StereoFrame& frame : output) {
    frame = {std::clamp(frame.left, -1.0f, 1.0f), std::clamp(frame.right, -1.0f, 1.0f)};
  }
  silentFrameCount_ = mixer_.needsOutput() ? 0 : silentFrameCount_ + std::ssize(output);
  hasRendered_ = true;
}

void OutputDriver::startStream() {
  try {
    output_.startStream(*this);
  } catch (...) {
    stopAndSilence();
    throw;
  }
  isStreaming_ = true;
  lastRenderTime_ = std::chrono::steady_clock::now();
}

void OutputDriver::stopStream() {
  output_.stopStream();
  if (std::exchange(isStreaming_, false)) {
    idleStartTime_ = std::chrono::system_clock::now();
  }
}

bool OutputDriver::detectStall() {
  const auto now = std::chrono::steady_clock::now();
  if (hasRendered_.exchange(false)) {
    lastRenderTime_ = now;
  }
  return now - lastRenderTime_ > kStallTimeout;
}

void OutputDriver::executeCommandsWhileStopped() {
  const auto now = std::chrono::system_clock::now();
  const std::chrono::duration<double, std::milli> elapsed =
      now - std::exchange(idleStartTime_, now);
  mixer_.advanceIdleTime(std::max(elapsed.count(), 0.0));
  commands_.executeCommands();
  mixer_.getVoice().reportPosition();
}

}  // namespace undertone
