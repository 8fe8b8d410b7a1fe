#pragma once

#include <algorithm>
#include <cstddef>
#include <span>
#include <vector>

#include "core/StereoFrame.h"
#include "playback/FadeCurve.h"

namespace undertone {

// Holds the last few milliseconds of interrupted audio and plays them with a fade-out, so that a
// seek or a load can discard the old state at once. Audio thread, apart from the constructor.
class FadeOutBuffer {
 public:
  explicit FadeOutBuffer(std::size_t frameCount)
      : frames_(frameCount), scratch_(frameCount), readIndex_(frameCount) {}

  std::size_t getFrameCount() const { return frames_.size(); }
  bool isActive() const { return readIndex_ < frames_.size(); }

  // `render(frames)` fills in how the audio would have continued.
  template <typename Renderer>
  void captureFrames(Renderer&& render) {
    render(std::span(scratch_));
    addTo(scratch_);
    for (std::int64_t index = 0; index < std::ssize(frames_); ++index) {
      frames_[index] = scratch_[index] * (1 - getFadeInGain(index, std::ssize(frames_)));
    }
    readIndex_ = 0;
  }

  void addTo(std::span<StereoFrame> output) {
    for (std::size_t index = 0; isActive() && index < output.size(); ++index) {
      output[index] = output[index] + frames_[readIndex_++];
    }
  }

  void scaleFrames(float gain) {
    for (StereoFrame& frame : frames_) {
      frame = frame * gain;
    }
  }

  void discardFrames() { readIndex_ = frames_.size(); }

 private:
  std::vector<StereoFrame> frames_;
  std::vector<StereoFrame> scratch_;
  std::size_t readIndex_;
};

}  // namespace undertone
