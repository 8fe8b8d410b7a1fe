#pragma once

#include <atomic>
#include <chrono>
#include <cstdint>
#include <functional>
#include <optional>
#include <string>

#include "core/AudioOutput.h"
#include "playback/CommandQueue.h"
#include "playback/Mixer.h"
#include "playback/WorkerThread.h"

namespace undertone {

// Connects a Mixer to an AudioOutput, and runs the stream only while there is something to hear.
// While the stream is stopped, the control thread stands in for the audio thread. Control thread,
// unless a method says otherwise.
class OutputDriver : private AudioRenderer {
 public:
  // Receives the message of a device failure, on any thread but the audio thread.
  using FailureHandler = std::function<void(const std::string& message)>;

  OutputDriver(AudioOutput& output, FailureHandler onFailure);

  // Any thread.
  int getSampleRate() const { return sampleRate_; }
  std::int64_t getUnderrunCount() const { return mixer_.getUnderrunCount(); }

  // `command` runs on the audio thread and must be real-time safe.
  void postCommand(std::function<void(Mixer&)> command);

  // Makes the next update restart a device that the system may have stopped.
  void requestRestart() { isRestartRequested_ = true; }

  // Starts or stops the stream as needed. Throws EngineError(kOutputFailed) after silencing the
  // mix.
  void updateStream();

  // Stops the stream, pauses the track and deactivates the layers.
  void stopAndSilence();

  std::optional<MixerEvent> takeEvent() { return mixer_.takeEvent(); }

  // Returns the time after which updateStream() is due.
  WorkerThread::Delay getUpdateDelay() const;

 private:
  void renderFrames(std::span<StereoFrame> output) noexcept override;
  void reportOutputFailure(const std::string& message) override { onFailure_(message); }

  void startStream();
  void stopStream();
  bool detectStall();
  void executeCommandsWhileStopped();

  AudioOutput& output_;
  FailureHandler onFailure_;
  int sampleRate_;
  Mixer mixer_;
  CommandQueue commands_;
  bool isStreaming_ = false;
  bool isRestartRequested_ = false;
  std::atomic<std::int64_t> silentFrameCount_ = 0;
  std::atomic<bool> hasRendered_ = false;
  std::chrono::steady_clock::time_point lastRenderTime_;
  // The system clock keeps running while the phone is suspended; the steady clock may not.
  std::chrono::system_clock::time_point idleStartTime_;
};

}  // namespace undertone
