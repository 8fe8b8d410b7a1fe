#pragma once

#include <algorithm>
#include <mutex>

#include "core/AudioOutput.h"

namespace undertone {

// An output without a device: the thread that calls pullFrames acts as the audio thread.
class PullOutput final : public AudioOutput {
 public:
  explicit PullOutput(int sampleRate) : sampleRate_(sampleRate) {}

  int getSampleRate() const override { return sampleRate_; }

  void startStream(AudioRenderer& renderer) override {
    const std::lock_guard lock(mutex_);
    renderer_ = &renderer;
  }

  void stopStream() override {
    const std::lock_guard lock(mutex_);
    renderer_ = nullptr;
  }

  // Any one thread. Gives silence while the stream is stopped.
  void pullFrames(std::span<StereoFrame> output) {
    const std::lock_guard lock(mutex_);
    if (renderer_ != nullptr) {
      renderer_->renderFrames(output);
    } else {
      std::fill(output.begin(), output.end(), StereoFrame());
    }
  }

 private:
  const int sampleRate_;
  std::mutex mutex_;
  AudioRenderer* renderer_ = nullptr;
};

}  // namespace undertone
