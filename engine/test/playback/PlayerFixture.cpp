#include "playback/PlayerFixture.h"

#include "playback/AllocationCounter.h"

namespace undertone::test {

void TestOutput::startStream(AudioRenderer& renderer) {
  if (failsToStart) {
    throw EngineError(ErrorCode::kOutputFailed, "failsToStart is set");
  }
  device.startStream(renderer);
  activeRenderer = &renderer;
  ++startCount;
}

void TestOutput::stopStream() {
  device.stopStream();
  activeRenderer = nullptr;
  activeRenderer.notify_all();
}

void RecordingListener::onPosition(PlaybackId playbackId, double positionMs) {
  const std::lock_guard lock(mutex_);
  positions_.push_back({playbackId, positionMs});
}

void RecordingListener::onEnded(PlaybackId playbackId, std::optional<PlaybackId> nextPlaybackId) {
  recordEvent("ended " + std::to_string(playbackId) +
              (nextPlaybackId ? " next " + std::to_string(*nextPlaybackId) : ""));
}

void RecordingListener::onSleepTimerExpired() {
  recordEvent("expired");
}

void RecordingListener::onError(const EngineError& error, std::optional<PlaybackId> playbackId) {
  const std::string codeName = getErrorCodeName(error.getCode());
  recordEvent(playbackId ? codeName + " " + std::to_string(*playbackId) : codeName);
}

void RecordingListener::onLayerError(const EngineError& error, const std::string& layerId) {
  recordEvent(std::string(getErrorCodeName(error.getCode())) + " " + layerId);
}

std::vector<RecordingListener::Position> RecordingListener::getPositions() const {
  const std::lock_guard lock(mutex_);
  return positions_;
}

std::vector<std::string> RecordingListener::getEvents() const {
  const std::lock_guard lock(mutex_);
  return events_;
}

void RecordingListener::waitForEvent() const {
  std::unique_lock lock(mutex_);
  eventRecorded_.wait_for(lock, std::chrono::minutes(1), [this] { return !events_.empty(); });
}

void RecordingListener::recordEvent(const std::string& event) {
  const std::lock_guard lock(mutex_);
  events_.push_back(event);
  eventRecorded_.notify_all();
}

void PlayerFixture::TearDown() {
  EXPECT_EQ(heapOperationCount_, 0) << "the audio callback used the heap";
}

std::string PlayerFixture::writeFile(SignalView signal, int sampleRate) {
  return writeWav(directory_.getPath(std::to_string(++fileCount_) + ".wav"), signal, sampleRate);
}

PlaybackTrack PlayerFixture::createTrack(PlaybackId playbackId, const std::string& path,
                                         TrackSettings settings) {
  return {playbackId, [path] { return openFileForReading(path); }, std::move(settings)};
}

CompletionCallback PlayerFixture::createCallback(Completion& completion) {
  const auto promise = std::make_shared<std::promise<std::string>>();
  completion = promise->get_future();
  return [promise](const std::optional<EngineError>& error) {
    promise->set_value(error ? getErrorCodeName(error->getCode()) : "OK");
  };
}

PlayerFixture::Completion PlayerFixture::loadTrack(const std::string& path, TrackSettings settings,
                                                   double positionMs) {
  Completion completion;
  player_.loadTrack(createTrack(1, path, std::move(settings)), positionMs,
                    createCallback(completion));
  return completion;
}

PlayerFixture::Completion PlayerFixture::setNextTrack(const std::string& path,
                                                      TrackSettings settings) {
  Completion completion;
  player_.setNextTrack(createTrack(2, path, std::move(settings)), createCallback(completion));
  return completion;
}

PlayerFixture::Completion PlayerFixture::loadLayer(const std::string& id, const std::string& path) {
  Completion completion;
  player_.loadLayer(id, path, createCallback(completion));
  return completion;
}

void PlayerFixture::playSignal(SignalView signal, TrackSettings settings) {
  loadTrack(writeFile(signal), std::move(settings));
  player_.startPlayback();
}

void PlayerFixture::playLayer(const std::string& id, SignalView signal, double volume) {
  loadLayer(id, writeFile(signal));
  player_.setLayer(id, volume, true);
}

void PlayerFixture::renderSeconds(double durationSeconds) {
  const size_t batchFrameCount = kSampleRate / 5 / callbackFrameCount_ * callbackFrameCount_;
  const size_t endIndex = recording_.size() + std::lround(durationSeconds * kSampleRate);
  player_.waitUntilIdle();
  while (recording_.size() < endIndex) {
    pullFrames(std::min(batchFrameCount, endIndex - recording_.size()));
    player_.waitUntilIdle();
  }
}

void PlayerFixture::pullFrames(size_t frameCount) {
  recording_.resize(recording_.size() + frameCount);
  std::span<StereoFrame> remaining = std::span(recording_).last(frameCount);
  heapOperationCount_ += countHeapOperations([&] {
    while (!remaining.empty()) {
      const auto frames = remaining.first(std::min(remaining.size(), callbackFrameCount_));
      output_.device.pullFrames(frames);
      remaining = remaining.subspan(frames.size());
    }
  });
}

SignalView PlayerFixture::getOutput(double startSeconds, double endSeconds) const {
  static const int latencyFrameCount = Limiter(kSampleRate).getLatencyFrames();
  return slicePlayback(SignalView(recording_).subspan(latencyFrameCount), startSeconds, endSeconds);
}

}  // namespace undertone::test
