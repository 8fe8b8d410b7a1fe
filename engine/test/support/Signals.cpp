#include "support/Signals.h"

#include <algorithm>
#include <cmath>
#include <complex>
#include <numbers>
#include <random>
#include <stdexcept>
#include <string>

namespace undertone::test {
namespace {

constexpr double kTwoPi = 2 * std::numbers::pi;

size_t convertToFrameCount(double seconds, int sampleRate) {
  return static_cast<size_t>(std::llround(seconds * sampleRate));
}

}  // namespace

Signal createTones(const std::vector<double>& frequenciesHz, double durationSeconds, int sampleRate,
                   double amplitude) {
  Signal signal(convertToFrameCount(durationSeconds, sampleRate));
  for (size_t index = 0; index < signal.size(); ++index) {
    double sum = 0;
    for (double frequencyHz : frequenciesHz) {
      sum += amplitude * std::sin(kTwoPi * frequencyHz * index / sampleRate);
    }
    signal[index] = {static_cast<float>(sum), static_cast<float>(sum)};
  }
  return signal;
}

Signal createNoise(double durationSeconds, int sampleRate, double amplitude, unsigned seed) {
  std::mt19937 generator(seed);
  std::uniform_real_distribution<float> distribution(-amplitude, amplitude);
  Signal signal(convertToFrameCount(durationSeconds, sampleRate));
  for (StereoFrame& frame : signal) {
    frame = {distribution(generator), distribution(generator)};
  }
  return signal;
}

SignalView sliceSeconds(SignalView signal, double startSeconds, double endSeconds, int sampleRate) {
  const size_t startIndex = convertToFrameCount(startSeconds, sampleRate);
  const size_t endIndex = convertToFrameCount(endSeconds, sampleRate);
  if (endIndex > signal.size()) {
    throw std::out_of_range("endIndex " + std::to_string(endIndex) + " exceeds the signal size " +
                            std::to_string(signal.size()));
  }
  return signal.subspan(startIndex, endIndex - startIndex);
}

double convertToDecibels(double amplitudeRatio) {
  return 20 * std::log10(amplitudeRatio);
}

double measureRms(SignalView signal, Channel channel) {
  double energy = 0;
  for (const StereoFrame& frame : signal) {
    energy += static_cast<double>(frame.*channel) * frame.*channel;
  }
  return std::sqrt(energy / signal.size());
}

double measurePeak(SignalView signal) {
  float peak = 0;
  for (const StereoFrame& frame : signal) {
    peak = std::max({peak, std::abs(frame.left), std::abs(frame.right)});
  }
  return peak;
}

double measureAmplitude(SignalView signal, double frequencyHz, int sampleRate, Channel channel) {
  std::complex<double> sum;
  for (size_t index = 0; index < signal.size(); ++index) {
    const double window = 1 - std::cos(kTwoPi * index / signal.size());
    sum += window * signal[index].*channel *
           std::polar(1.0, -kTwoPi * frequencyHz * index / sampleRate);
  }
  return 2 * std::abs(sum) / signal.size();
}

double measureFrequency(SignalView signal, int sampleRate) {
  std::vector<double> crossings;
  for (size_t index = 1; index < signal.size(); ++index) {
    const double previous = signal[index - 1].left;
    const double current = signal[index].left;
    if (previous < 0 && current >= 0) {
      crossings.push_back(index - current / (current - previous));
    }
  }
  if (crossings.size() < 2) {
    return 0;
  }
  return (crossings.size() - 1) * sampleRate / (crossings.back() - crossings.front());
}

double measureDiscontinuity(SignalView signal) {
  float largest = 0;
  for (size_t index = 2; index < signal.size(); ++index) {
    const StereoFrame difference = signal[index] - signal[index - 1] * 2 + signal[index - 2];
    largest = std::max({largest, std::abs(difference.left), std::abs(difference.right)});
  }
  return largest;
}

}  // namespace undertone::test
