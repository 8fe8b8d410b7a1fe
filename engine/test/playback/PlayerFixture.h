#pragma once

#include <gmock/gmock.h>
#include <gtest/gtest.h>

#include <atomic>
#include <future>
#include <mutex>
#include <string>
#include <vector>

#include "../bindings/node/PullOutput.h"
#include "playback/PlaybackSignals.h"
#include "playback/Player.h"
#include "support/AudioFiles.h"

namespace undertone::test {

// A PullOutput that can fail, and tells whether its stream runs.
class TestOutput : public AudioOutput {
 public:
  int getSampleRate() const override { return kSampleRate; }
  void startStream(AudioRenderer& renderer) override;
  void stopStream() override;

  PullOutput device{kSampleRate};
  std::atomic<AudioRenderer*> activeRenderer = nullptr;
  std::atomic<bool> failsToStart = false;
  std::atomic<int> startCount = 0;
};

class RecordingListener : public PlayerListener {
 public:
  struct Position {
    PlaybackId playbackId;
    double positionMs;
  };

  void onPosition(PlaybackId playbackId, double positionMs) override;
  void onEnded(PlaybackId playbackId, std::optional<PlaybackId> nextPlaybackId) override;
  void onSleepTimerExpired() override;
  void onError(const EngineError& error, std::optional<PlaybackId> playbackId) override;
  void onLayerError(const EngineError& error, const std::string& layerId) override;

  std::vector<Position> getPositions() const;
  // Returns the other events, such as "ended 1", "ended 1 next 2", "expired" and "IO_FAILED 1".
  std::vector<std::string> getEvents() const;
  void waitForEvent() const;

 private:
  void recordEvent(const std::string& event);

  mutable std::mutex mutex_;
  mutable std::condition_variable eventRecorded_;
  std::vector<Position> positions_;
  std::vector<std::string> events_;
};

// Pulls a Player faster than real time. Every test also asserts that no callback uses the heap.
class PlayerFixture : public testing::Test {
 protected:
  // Resolves to "OK" or the name of the error code.
  using Completion = std::future<std::string>;

  void TearDown() override;

  std::string writeFile(SignalView signal, int sampleRate = kSampleRate);
  static PlaybackTrack createTrack(PlaybackId playbackId, const std::string& path,
                                   TrackSettings settings = {});
  static CompletionCallback createCallback(Completion& completion);

  // The current track has the ID 1, and the next one 2.
  Completion loadTrack(const std::string& path, TrackSettings settings = {}, double positionMs = 0);
  Completion setNextTrack(const std::string& path, TrackSettings settings = {});
  Completion loadLayer(const std::string& id, const std::string& path);
  void playSignal(SignalView signal, TrackSettings settings = {});
  void playLayer(const std::string& id, SignalView signal, double volume = 1);

  // Appends to the recording, and lets decoding and events catch up.
  void renderSeconds(double durationSeconds);
  // Appends to the recording without waiting for the engine's threads.
  void pullFrames(size_t frameCount);

  // Returns part of the recording, without the limiter's latency.
  SignalView getOutput(double startSeconds, double endSeconds) const;
  double getPositionMs() const { return listener_.getPositions().back().positionMs; }

  TemporaryDirectory directory_;
  TestOutput output_;
  RecordingListener listener_;
  Player player_{output_, listener_};
  Signal recording_;
  size_t callbackFrameCount_ = 480;

 private:
  int fileCount_ = 0;
  int heapOperationCount_ = 0;
};

}  // namespace undertone::test
