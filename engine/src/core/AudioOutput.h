#pragma once

#include <span>
#include <string>

#include "core/StereoFrame.h"

namespace undertone {

// What an AudioOutput pulls from.
class AudioRenderer {
 public:
  virtual ~AudioRenderer() = default;

  // Audio thread. Fills `output`, of any size, without allocating, locking or doing I/O.
  virtual void renderFrames(std::span<StereoFrame> output) noexcept = 0;

  // Any thread but the audio thread. The device stopped and could not be reopened.
  virtual void reportOutputFailure(const std::string& message) = 0;
};

// A sound device. Its sample rate is constant: when the route changes, the implementation reopens
// the device and lets the platform convert to the device's rate.
class AudioOutput {
 public:
  virtual ~AudioOutput() = default;

  virtual int getSampleRate() const = 0;

  // Control thread. Starts pulling from `renderer`; throws EngineError(kOutputFailed). It is also
  // called while started, and then restarts a device that the system has stopped.
  virtual void startStream(AudioRenderer& renderer) = 0;

  // Control thread. No callback runs after this returns. Does nothing when already stopped.
  virtual void stopStream() = 0;
};

}  // namespace undertone
