#pragma once

#include <optional>
#include <vector>

namespace undertone {

// Ranges are documented in src/domain/effect.ts. The defaults are the effect "None".
struct EffectParameters {
  double speed = 1;
  double pitchSemitones = 0;
  double reverbMix = 0;
  double reverbRoom = 50;
  std::optional<double> lowpassHz;
  bool radio = false;
  double rotationHz = 0;

  bool operator==(const EffectParameters&) const = default;
};

// The half-open span [startMs, endMs) in source time.
struct Segment {
  double startMs = 0;
  double endMs = 0;
  bool isSkip = false;
  EffectParameters effect;
};

struct TrackSettings {
  EffectParameters effect;
  std::vector<Segment> segments;
  double balanceL = 1;
  double balanceR = 1;
};

}  // namespace undertone
