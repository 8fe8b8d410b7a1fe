#pragma once

#include <algorithm>
#include <cmath>

#include "dsp/EffectChain.h"
#include "support/Signals.h"

namespace undertone::test {

inline constexpr int kSampleRate = 48000;

inline Signal createSilence(double durationSeconds, int sampleRate = kSampleRate) {
  return Signal(static_cast<size_t>(durationSeconds * sampleRate));
}

template <typename Processor>
Signal processSignal(Processor& processor, Signal signal, size_t blockFrameCount = 256) {
  for (size_t index = 0; index < signal.size(); index += blockFrameCount) {
    processor.processFrames(
        std::span(signal).subspan(index, std::min(blockFrameCount, signal.size() - index)));
  }
  return signal;
}

inline EffectChain createSettledChain(const EffectParameters& effect,
                                      int sampleRate = kSampleRate) {
  EffectChain chain(sampleRate);
  chain.setParameters(effect, 0);
  chain.resetState();
  return chain;
}

inline Signal applyEffect(const EffectParameters& effect, Signal signal,
                          int sampleRate = kSampleRate) {
  EffectChain chain = createSettledChain(effect, sampleRate);
  return processSignal(chain, std::move(signal));
}

// Returns the steady-state gain of `effect` for a quiet tone.
inline double measureGainDecibels(const EffectParameters& effect, double frequencyHz,
                                  int sampleRate = kSampleRate) {
  constexpr double kAmplitude = 0.01;
  const Signal output =
      applyEffect(effect, createTones({frequencyHz}, 0.5, sampleRate, kAmplitude), sampleRate);
  const SignalView settled = sliceSeconds(output, 0.25, 0.5, sampleRate);
  return convertToDecibels(measureAmplitude(settled, frequencyHz, sampleRate) / kAmplitude);
}

// Returns the power of both channels together.
inline double measurePowerDecibels(SignalView signal) {
  return convertToDecibels(std::hypot(measureRms(signal), measureRms(signal, &StereoFrame::right)));
}

// Returns the correlation between the left channel, delayed by `lagFrames`, and the right one.
inline double measureCorrelation(SignalView signal, size_t lagFrames = 0) {
  double sum = 0;
  for (size_t index = lagFrames; index < signal.size(); ++index) {
    sum += signal[index - lagFrames].left * signal[index].right;
  }
  return sum / signal.size() / measureRms(signal) / measureRms(signal, &StereoFrame::right);
}

}  // namespace undertone::test
