#include "playback/PlaybackSignals.h"

#include <algorithm>
#include <limits>

namespace undertone::test {

Signal createTone(double durationSeconds, int sampleRate) {
  return createTones({220}, durationSeconds, sampleRate);
}

SignalView slicePlayback(SignalView signal, double startSeconds, double endSeconds) {
  return sliceSeconds(signal, startSeconds, endSeconds, kSampleRate);
}

double measureDifference(SignalView actual, SignalView expected) {
  if (actual.size() != expected.size()) {
    return std::numeric_limits<double>::infinity();
  }
  Signal difference(actual.size());
  std::transform(actual.begin(), actual.end(), expected.begin(), difference.begin(), std::minus());
  return measurePeak(difference);
}

double measureMinimumRms(SignalView signal) {
  constexpr size_t kWindowFrameCount = kSampleRate / 100;
  double minimumRms = std::numeric_limits<double>::infinity();
  for (size_t index = 0; index + kWindowFrameCount <= signal.size();
       index += kWindowFrameCount / 4) {
    minimumRms = std::min(minimumRms, measureRms(signal.subspan(index, kWindowFrameCount)));
  }
  return minimumRms;
}

EffectParameters createEffect(double speed, double pitchSemitones) {
  EffectParameters effect;
  effect.speed = speed;
  effect.pitchSemitones = pitchSemitones;
  return effect;
}

EffectParameters createReverb() {
  EffectParameters effect;
  effect.reverbMix = 60;
  effect.reverbRoom = 80;
  return effect;
}

Segment createSkip(double startMs, double endMs) {
  return {startMs, endMs, true, {}};
}

Segment createEffectSegment(double startMs, double endMs, const EffectParameters& effect) {
  return {startMs, endMs, false, effect};
}

TrackSettings createSettings(const EffectParameters& effect, std::vector<Segment> segments) {
  return {effect, std::move(segments)};
}

}  // namespace undertone::test
