#include <gmock/gmock.h>
#include <gtest/gtest.h>

#include <algorithm>
#include <array>
#include <atomic>
#include <cmath>
#include <future>
#include <mutex>
#include <random>
#include <set>

#include "../bindings/node/PullOutput.h"
#include "Engine.h"
#include "support/AudioFiles.h"

namespace undertone::test {
namespace {

constexpr int kSampleRate = 48000;
constexpr int kCommandCount = 100000;
constexpr int kBatchCommandCount = 20;
constexpr int kLayerCount = 14;
constexpr double kMaxPositionMs = 6000;

// Sends seeded commands to an Engine, and records which errors its requests end with.
class CommandGenerator {
 public:
  explicit CommandGenerator(const TemporaryDirectory& directory) : directory_(directory) {
    layerPaths_ = {
        writeWav(directory.getPath("loud.wav"), createNoise(5, 48000, 1), 48000),
        writeWav(directory.getPath("short.wav"), createNoise(0.05, 48000), 48000),
        writeEncodedFile(directory.getPath("a.opus"), createNoise(0.5, 48000), 48000),
        directory.getPath("missing.mp3"),
    };
    paths_ = {
        writeWav(directory.getPath("low.wav"), createNoise(5, 8000), 8000),
        writeEncodedFile(directory.getPath("a.mp3"), createNoise(1, 44100, 1), 44100),
        writeEncodedFile(directory.getPath("a.flac"), createTones({220}, 3, 44100, 1), 44100),
    };
    paths_.insert(paths_.end(), layerPaths_.begin(), layerPaths_.end());
  }

  void sendCommand(Engine& engine) {
    const auto request = [&](const char* name, Value::Array arguments) {
      ++pendingRequestCount_;
      engine.startRequest(name, std::move(arguments),
                          [this](const Outcome& outcome) { recordOutcome(outcome); });
    };
    const auto command = [&](const char* name, Value::Array arguments = {}) {
      engine.runCommand(name, std::move(arguments));
    };
    // Each case has a weight out of 1000.
    int choice = drawInteger(1000);
    const auto isChosen = [&](int weight) { return (choice -= weight) < 0; };

    if (isChosen(8)) {
      request("loadTrack", {drawTrack(), drawNumber(0, 1) < 0.5 ? 0 : drawNumber(0, 3000)});
    } else if (isChosen(12)) {
      request("setNextTrack", {drawInteger(5) == 0 ? Value() : drawTrack()});
    } else if (isChosen(3)) {
      request("replaceTrackSource", {static_cast<double>(playbackId_), drawSource()});
    } else if (isChosen(1)) {
      command("unloadTrack");
    } else if (isChosen(100)) {
      command("startPlayback");
    } else if (isChosen(20)) {
      command("pausePlayback");
    } else if (isChosen(40)) {
      command("seek", {drawNumber(0, kMaxPositionMs)});
    } else if (isChosen(30)) {
      command("setSegments", {drawSegments()});
    } else if (isChosen(100)) {
      command("setBalance", {drawGain(), drawGain()});
    } else if (isChosen(30)) {
      command("setCrossfade", {drawNumber(0, 300)});
    } else if (isChosen(5)) {
      request("loadLayer", {drawLayerId(), drawLayerPath()});
    } else if (isChosen(2)) {
      command("unloadLayer", {drawLayerId()});
    } else if (isChosen(200)) {
      command("setLayer", {drawLayerId(), drawGain(), drawInteger(4) != 0});
    } else if (isChosen(50)) {
      command("setMasterAmbientVolume", {drawGain()});
    } else if (isChosen(10)) {
      command("setSleepTimer", {drawSleepTimer()});
    } else if (isChosen(1)) {
      request("startExport", {drawExportRequest()});
    } else if (isChosen(10)) {
      command("cancelExport", {std::to_string(exportCount_ - drawInteger(2))});
    } else {
      command("setEffect", {drawEffect(), drawNumber(0, 300)});
    }
  }

  int getPendingRequestCount() const { return pendingRequestCount_; }
  const std::set<std::string>& getErrorNames() const { return errorNames_; }

 private:
  void recordOutcome(const Outcome& outcome) {
    const std::lock_guard lock(mutex_);
    if (const auto* error = std::get_if<EngineError>(&outcome)) {
      errorNames_.insert(getErrorCodeName(error->getCode()));
    }
    --pendingRequestCount_;
  }

  int drawInteger(size_t count) { return static_cast<int>(random_() % count); }
  // The bounds themselves are likely.
  double drawNumber(double minimum, double maximum) {
    return minimum + (maximum - minimum) * std::clamp((drawInteger(1201) - 100) / 1000.0, 0.0, 1.0);
  }
  double drawGain() { return drawNumber(0, 1); }
  std::string drawPath() { return paths_[drawInteger(paths_.size())]; }
  // Few layers need resampling, which would take most of the time under ThreadSanitizer.
  std::string drawLayerPath() {
    return drawInteger(20) == 0 ? drawPath() : layerPaths_[drawInteger(layerPaths_.size())];
  }
  std::string drawLayerId() { return std::to_string(drawInteger(kLayerCount)); }
  Value drawSource() { return Value::Object{{"path", drawPath()}}; }

  Value drawEffect() {
    const auto drawOr = [this](double neutral, double minimum, double maximum) {
      return drawInteger(2) == 0 ? neutral : drawNumber(minimum, maximum);
    };
    return Value::Object{{"speed", drawOr(1, 0.5, 2)},
                         {"pitchSemitones", drawOr(0, -12, 12)},
                         {"reverbMix", drawOr(0, 0, 100)},
                         {"reverbRoom", drawNumber(0, 100)},
                         {"lowpassHz", drawInteger(2) == 0 ? Value() : drawNumber(100, 20000)},
                         {"radio", drawInteger(4) == 0},
                         {"rotationHz", drawOr(0, 0, 1)}};
  }

  Value drawSegments() {
    Value::Array segments;
    for (double startMs = drawNumber(0, 3000); startMs < kMaxPositionMs;) {
      const double endMs = startMs + drawNumber(0.01, 2000);
      segments.push_back(Value::Object{{"startMs", startMs},
                                       {"endMs", endMs},
                                       {"isSkip", drawInteger(2) == 0},
                                       {"effect", drawEffect()}});
      startMs = endMs + drawNumber(0, 1500);
    }
    return segments;
  }

  Value::Object drawTrackSettings() {
    return {{"source", drawSource()},
            {"effect", drawEffect()},
            {"segments", drawSegments()},
            {"balanceL", drawGain()},
            {"balanceR", drawGain()}};
  }

  Value drawTrack() {
    Value::Object track = drawTrackSettings();
    track.push_back({"playbackId", static_cast<double>(++playbackId_)});
    return track;
  }

  Value drawSleepTimer() {
    const Value timers[] = {
        Value(), Value::Object{{"mode", "endOfTrack"}},
        Value::Object{{"mode", "duration"}, {"durationMs", drawNumber(0, 500)}}};
    return timers[drawInteger(3)];
  }

  Value drawExportRequest() {
    const std::string format = std::array{"wav", "flac", "mp3", "m4a"}[drawInteger(4)];
    const std::string jobId = std::to_string(++exportCount_);
    const Value layer = Value::Object{{"path", drawLayerPath()}, {"volume", drawGain()}};
    Value::Object request = drawTrackSettings();
    request.insert(request.end(),
                   {{"jobId", jobId},
                    {"outputPath", directory_.getPath("export" + jobId + "." + format)},
                    {"format", format},
                    {"bitrateKbps", format.front() == 'm' ? Value(128.0) : Value()},
                    {"crossfadeMs", 80.0},
                    {"layers", Value::Array(drawInteger(2), layer)},
                    {"tags", Value::Object()}});
    return request;
  }

  const TemporaryDirectory& directory_;
  std::vector<std::string> paths_;
  std::vector<std::string> layerPaths_;
  std::mt19937 random_{20240607};
  int playbackId_ = 0;
  int exportCount_ = 0;
  std::atomic<int> pendingRequestCount_ = 0;
  std::mutex mutex_;
  std::set<std::string> errorNames_;
};

bool isWithinFullScale(StereoFrame frame) {
  return std::abs(frame.left) <= 1 && std::abs(frame.right) <= 1;
}

TEST(RandomCommands, CauseNoCrashDeadlockNanOrSampleBeyondFullScale) {
  const TemporaryDirectory directory;
  CommandGenerator generator(directory);
  auto ownedOutput = std::make_unique<PullOutput>(kSampleRate);
  PullOutput& output = *ownedOutput;
  auto engine = std::make_unique<Engine>(std::move(ownedOutput), [](const Value&) {});

  constexpr int kBatchCount = kCommandCount / kBatchCommandCount;
  int audibleBatchCount = 0;
  for (int batchIndex = 0; batchIndex < kBatchCount; ++batchIndex) {
    Signal frames(batchIndex % 50 == 0 ? 4096 : 96 + batchIndex % 400);
    std::future<void> callback = std::async(std::launch::async, [&] { output.pullFrames(frames); });
    for (int index = 0; index < kBatchCommandCount; ++index) {
      generator.sendCommand(*engine);
    }
    callback.get();
    // In between, the callbacks race with the control and decoding threads.
    if (batchIndex % 3 == 0) {
      engine->waitUntilIdle();
    }
    ASSERT_TRUE(std::all_of(frames.begin(), frames.end(), isWithinFullScale)) << batchIndex;
    audibleBatchCount += measurePeak(frames) > 0 ? 1 : 0;
  }
  engine.reset();

  EXPECT_GT(audibleBatchCount, kBatchCount / 4);
  EXPECT_EQ(generator.getPendingRequestCount(), 0);
  // A replacement source is invalid when its sample rate differs.
  EXPECT_THAT(generator.getErrorNames(),
              testing::IsSubsetOf(
                  {"CANCELLED", "FILE_NOT_FOUND", "INVALID_ARGUMENT", "NOTHING_TO_EXPORT"}));
}

}  // namespace
}  // namespace undertone::test
