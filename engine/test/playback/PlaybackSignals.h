#pragma once

#include <optional>

#include "core/TrackSettings.h"
#include "support/Signals.h"

namespace undertone::test {

constexpr int kSampleRate = 48000;
// Above the second difference of a ramped low tone, and far below that of a cut through it.
constexpr double kClickThreshold = 0.002;

// Returns a 220 Hz tone with an amplitude of 0.2.
Signal createTone(double durationSeconds, int sampleRate = kSampleRate);

SignalView slicePlayback(SignalView signal, double startSeconds, double endSeconds);

// Returns the largest absolute difference of two signals, or infinity when their lengths differ.
double measureDifference(SignalView actual, SignalView expected);

// Returns the smallest RMS of any 10 ms window.
double measureMinimumRms(SignalView signal);

EffectParameters createEffect(double speed, double pitchSemitones = 0);
EffectParameters createReverb();
Segment createSkip(double startMs, double endMs);
Segment createEffectSegment(double startMs, double endMs, const EffectParameters& effect);
TrackSettings createSettings(const EffectParameters& effect, std::vector<Segment> segments = {});

}  // namespace undertone::test
