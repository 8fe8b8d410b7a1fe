#pragma once

#include <vector>

#include "support/Signals.h"

namespace undertone::test {

// Returns the share of the left channel's energy more than 5 Hz from every partial, in dB.
// `signal` lasts at least a second, or the measurement's own window leaks that far.
double measureSpuriousEnergy(SignalView signal, const std::vector<double>& partialsHz,
                             int sampleRate);

// Returns the largest deviation, in dB, of a tone's peak per 10 ms from `amplitude`.
double measureLevelDeviation(SignalView signal, double amplitude, int sampleRate);

// Returns the frame index of each burst above `threshold`; bursts are at least 2 ms apart.
std::vector<int> findClicks(SignalView signal, double threshold, int sampleRate);

}  // namespace undertone::test
