#pragma once

namespace undertone {

// One sample per ear, with full scale at 1. An array of frames is interleaved stereo float PCM.
struct StereoFrame {
  float left = 0;
  float right = 0;

  bool operator==(const StereoFrame&) const = default;
};

inline StereoFrame operator+(StereoFrame a, StereoFrame b) {
  return {a.left + b.left, a.right + b.right};
}

inline StereoFrame operator-(StereoFrame a, StereoFrame b) {
  return {a.left - b.left, a.right - b.right};
}

inline StereoFrame operator*(StereoFrame frame, float gain) {
  return {frame.left * gain, frame.right * gain};
}

}  // namespace undertone
