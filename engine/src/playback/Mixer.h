#pragma once

#include <cstddef>
#include <cstdint>
#include <memory>
#include <optional>
#include <span>

#include "dsp/EarBalance.h"
#include "dsp/Limiter.h"
#include "playback/LayerMixer.h"
#include "playback/MixerEvent.h"
#include "playback/SleepFade.h"
#include "playback/TrackVoice.h"

namespace undertone {

// The signal path that live playback and export share: track + layers, sleep fade, limiter, ear
// balance. Only the constructor allocates. Audio thread, unless a method says otherwise.
class Mixer {
 public:
  explicit Mixer(int sampleRate, double ceilingDecibels = Limiter::kCeilingDecibels);

  TrackVoice& getVoice() { return voice_; }
  LayerMixer& getLayers() { return layers_; }

  // Reports kTooManyLayers when the layer cannot be activated.
  void setLayer(const std::shared_ptr<LayerStream>& stream, double volume, bool isActive);
  void setSleepTimer(const std::optional<SleepTimer>& timer);
  std::optional<double> getSleepRemainingMs() const { return sleepFade_.getRemainingMs(); }

  // Counts time during which nothing was rendered towards the sleep timer.
  void advanceIdleTime(double elapsedMs);

  // Pauses the track and deactivates the layers without a fade, for an output that has stopped.
  void silenceImmediately();

  void renderFrames(std::span<StereoFrame> output);

  // Returns whether the track or a layer plays or is about to.
  bool isPlaying() const { return voice_.isPlaying() || layers_.hasActiveLayer(); }
  // Also true while a fade-out is still to be rendered.
  bool needsOutput() const { return isPlaying() || voice_.isAudible() || !layers_.isEmpty(); }

  // Any thread.
  int getLatencyFrames() const { return limiter_.getLatencyFrames(); }
  std::int64_t getUnderrunCount() const {
    return voice_.getUnderrunCount() + layers_.getUnderrunCount();
  }

  // Control thread.
  std::optional<MixerEvent> takeEvent() { return events_.popItem(); }

 private:
  void renderBlock(std::span<StereoFrame> block);
  void updateBalance(std::int64_t frameCount);
  void updateLimiter(std::int64_t frameCount);
  void updateSleepFade(double elapsedMs);
  void silenceAfterSleepFade();

  int sampleRate_;
  MixerEventQueue events_;
  TrackVoice voice_;
  LayerMixer layers_;
  SleepFade sleepFade_;
  Limiter limiter_;
  EarBalance balance_;
  // At the end of the previous block. A resumed voice counts as audible before it has rendered.
  bool wasVoiceAudible_ = false;
  std::int64_t limiterHoldFrameCount_ = 0;
  std::int64_t balanceHoldFrameCount_ = 0;
};

}  // namespace undertone
