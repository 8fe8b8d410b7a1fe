#pragma once

#include <span>
#include <vector>

#include "core/StereoFrame.h"

namespace undertone::test {

using Signal = std::vector<StereoFrame>;
using SignalView = std::span<const StereoFrame>;
using Channel = float StereoFrame::*;

// Returns the sum of one sine per frequency, each of `amplitude`, equal in both channels.
Signal createTones(const std::vector<double>& frequenciesHz, double durationSeconds, int sampleRate,
                   double amplitude = 0.2);

// Returns uniform white noise that is independent between the channels.
Signal createNoise(double durationSeconds, int sampleRate, double amplitude = 0.2,
                   unsigned seed = 1);

SignalView sliceSeconds(SignalView signal, double startSeconds, double endSeconds, int sampleRate);

double convertToDecibels(double amplitudeRatio);

double measureRms(SignalView signal, Channel channel = &StereoFrame::left);

// Returns the largest absolute sample of either channel.
double measurePeak(SignalView signal);

// Returns the amplitude of the sinusoid at `frequencyHz`, measured through a Hann window.
double measureAmplitude(SignalView signal, double frequencyHz, int sampleRate,
                        Channel channel = &StereoFrame::left);

// Returns the frequency of a single tone from its interpolated rising zero crossings.
double measureFrequency(SignalView signal, int sampleRate);

// Returns the largest absolute second difference of either channel. It is small for a low tone, and
// about the size of the step at a click.
double measureDiscontinuity(SignalView signal);

}  // namespace undertone::test
