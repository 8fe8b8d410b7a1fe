#include "stretch/StretchMeasurements.h"

#include <algorithm>
#include <bit>
#include <cmath>
#include <numbers>

extern "C" {
#include <libavutil/tx.h>
}

namespace undertone::test {
namespace {

std::vector<AVComplexDouble> transformSamples(std::vector<AVComplexDouble> samples) {
  AVTXContext* context = nullptr;
  av_tx_fn transform = nullptr;
  const double scale = 1;
  av_tx_init(&context, &transform, AV_TX_DOUBLE_FFT, 0, samples.size(), &scale, AV_TX_UNALIGNED);
  std::vector<AVComplexDouble> spectrum(samples.size());
  transform(context, spectrum.data(), samples.data(), sizeof(AVComplexDouble));
  av_tx_uninit(&context);
  return spectrum;
}

}  // namespace

double measureSpuriousEnergy(SignalView signal, const std::vector<double>& partialsHz,
                             int sampleRate) {
  constexpr double kPartialWidthHz = 5;
  constexpr size_t kMaxTransformSize = 131072;
  signal = signal.first(std::min(signal.size(), kMaxTransformSize));
  std::vector<AVComplexDouble> samples(std::bit_ceil(signal.size()));
  for (size_t index = 0; index < signal.size(); ++index) {
    const double window = std::pow(std::sin(std::numbers::pi * index / signal.size()), 6);
    samples[index].re = signal[index].left * window;
  }
  const std::vector<AVComplexDouble> spectrum = transformSamples(samples);

  double totalEnergy = 0;
  double spuriousEnergy = 0;
  for (size_t bin = 0; bin <= spectrum.size() / 2; ++bin) {
    const double frequencyHz = static_cast<double>(bin) * sampleRate / spectrum.size();
    const double energy = spectrum[bin].re * spectrum[bin].re + spectrum[bin].im * spectrum[bin].im;
    const bool isPartial = std::any_of(partialsHz.begin(), partialsHz.end(), [&](double partialHz) {
      return std::abs(frequencyHz - partialHz) <= kPartialWidthHz;
    });
    totalEnergy += energy;
    spuriousEnergy += isPartial ? 0 : energy;
  }
  return convertToDecibels(std::sqrt(spuriousEnergy / totalEnergy));
}

double measureLevelDeviation(SignalView signal, double amplitude, int sampleRate) {
  const size_t windowSize = sampleRate / 100;
  double deviation = 0;
  for (size_t start = 0; start + windowSize <= signal.size(); start += windowSize) {
    const double level = measurePeak(signal.subspan(start, windowSize)) / amplitude;
    deviation = std::max(deviation, std::abs(convertToDecibels(level)));
  }
  return deviation;
}

std::vector<int> findClicks(SignalView signal, double threshold, int sampleRate) {
  std::vector<int> clickIndices;
  for (int index = 0; index < std::ssize(signal); ++index) {
    const bool isNewBurst = clickIndices.empty() || index - clickIndices.back() > sampleRate / 500;
    if (isNewBurst && std::abs(signal[index].left) > threshold) {
      clickIndices.push_back(index);
    }
  }
  return clickIndices;
}

}  // namespace undertone::test
