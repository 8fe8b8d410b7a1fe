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
  ~OfflineRenderer();

  // Returns the exact output length: the sum of span length / speed over the spans that are not
  // skipped. It is 0 for a wholly skipped track.
  std::int64_t getFrameCount() const;

  std::int64_t getRenderedFrameCount() const;

  // Returns whether the output equals the decoded source bit for bit.
  bool isAudioUntouched() const;

  // Returns the number of frames written, which is less than output.size() only at the end. Throws
  // EngineError when decoding fails.
  std::size_t renderFrames(std::span<StereoFrame> output);

 private:
  class Implementation;
  std::unique_ptr<Implementation> implementation_;
};

}  // namespace undertone
