#pragma once

#include <cstddef>
#include <cstdint>
#include <memory>
#include <span>
#include <string>
#include <vector>

#include "codec/Decoder.h"
#include "core/StereoFrame.h"
#include "core/TrackSettings.h"
#include "playback/LayerStream.h"
#include "playback/Mixer.h"
#include "playback/Track.h"

namespace undertone {

struct OfflineLayer {
  std::string path;
  // Linear gain, including the master ambient volume.
  double volume = 1;
};

struct OfflineSettings {
  TrackSettings track;
  double crossfadeMs = 80;
  std::vector<OfflineLayer> layers;
  int sampleRate = 48000;
  double ceilingDecibels = Limiter::kCeilingDecibels;
};

// Renders one track through the signal path of live playback, deterministically and as fast as the
// caller pulls, while other threads decode. Output frame 0 is the first source frame that is not
// skipped, and the reverb tail and the layers fade out inside getFrameCount().
//
// One thread at a time may call the methods.
class OfflineRenderer {
 public:
  // Throws EngineError for invalid settings and for a layer that cannot be opened.
  OfflineRenderer(std::unique_ptr<Decoder> decoder, const OfflineSettings& settings);

  // Returns the exact output length: the sum of span length / speed over the spans that are not
  // skipped. It is 0 for a wholly skipped track.
  std::int64_t getFrameCount() const { return frameCount_; }

  std::int64_t getRenderedFrameCount() const { return renderedFrameCount_; }

  // Returns whether the output equals the decoded source bit for bit.
  bool isAudioUntouched() const { return isAudioUntouched_; }

  // Returns the number of frames written, which is less than output.size() only at the end. Throws
  // EngineError when decoding fails.
  std::size_t renderFrames(std::span<StereoFrame> output);

 private:
  void addLayer(const OfflineLayer& layer);
  void renderMix(std::span<StereoFrame> output);
  void applyEndFade(std::span<StereoFrame> output) const;
  void waitForDecoders(std::size_t frameCount);

  int sampleRate_;
  Track track_;
  std::vector<std::shared_ptr<LayerStream>> layers_;
  Mixer mixer_;
  std::int64_t frameCount_ = 0;
  // 0 unless the track ends in a skip.
  std::int64_t endFadeFrameCount_ = 0;
  std::int64_t renderedFrameCount_ = 0;
  std::int64_t mixedFrameCount_ = 0;
  bool isAudioUntouched_ = false;
};

}  // namespace undertone
