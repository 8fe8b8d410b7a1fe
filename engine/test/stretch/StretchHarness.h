#pragma once

#include <algorithm>
#include <cmath>
#include <ostream>
#include <utility>

#include "dsp/stretch/TimeStretcher.h"
#include "support/Signals.h"

namespace undertone::test {

inline constexpr int kSampleRate = 44100;

struct StretchSettings {
  double speed = 1;
  double pitchSemitones = 0;
  int sourceSampleRate = kSampleRate;
  int outputSampleRate = kSampleRate;

  double getPitchRatio() const { return std::exp2(pitchSemitones / 12); }
};

inline std::ostream& operator<<(std::ostream& stream, const StretchSettings& settings) {
  return stream << "speed " << settings.speed << ", pitch " << settings.pitchSemitones << ", "
                << settings.sourceSampleRate << " to " << settings.outputSampleRate << " Hz";
}

// Returns the settings at which pitch follows speed.
inline StretchSettings createResamplingSettings(double speed) {
  return {speed, 12 * std::log2(speed)};
}

inline double convertToCents(double frequencyRatio) {
  return 1200 * std::log2(frequencyRatio);
}

// Plays a signal through a TimeStretcher and collects the output.
class StretchHarness final : public FrameSource {
 public:
  StretchHarness(Signal input, const StretchSettings& settings)
      : stretcher(settings.outputSampleRate),
        availableFrameCount(input.size()),
        input_(std::move(input)),
        outputSampleRate_(settings.outputSampleRate) {
    stretcher.resetState(settings.sourceSampleRate, settings.speed, settings.pitchSemitones);
  }

  size_t readFrames(std::span<StereoFrame> destination) noexcept override {
    const size_t frameCount = std::min(destination.size(), availableFrameCount - readFrameCount);
    std::copy_n(input_.data() + readFrameCount, frameCount, destination.begin());
    readFrameCount += frameCount;
    return frameCount;
  }

  void renderFrames(size_t frameCount) {
    output.resize(output.size() + frameCount);
    stretcher.renderFrames(*this, std::span(output).last(frameCount));
  }

  void renderSeconds(double seconds) { renderFrames(std::lround(seconds * outputSampleRate_)); }

  void renderToPosition(double stopPosition, size_t blockSize = 480) {
    Signal block(blockSize);
    while (const size_t frameCount = stretcher.renderFrames(*this, block, stopPosition)) {
      output.insert(output.end(), block.data(), block.data() + frameCount);
    }
  }

  TimeStretcher stretcher;
  Signal output;
  size_t availableFrameCount;
  size_t readFrameCount = 0;

 private:
  Signal input_;
  int outputSampleRate_;
};

inline Signal stretchSignal(const Signal& input, const StretchSettings& settings) {
  StretchHarness harness(input, settings);
  harness.renderToPosition(input.size());
  return harness.output;
}

// Drops the first and last 0.25 s, which hold the edges of a test signal.
inline SignalView trimEdges(SignalView signal, int sampleRate = kSampleRate) {
  return signal.subspan(sampleRate / 4, signal.size() - sampleRate / 2);
}

}  // namespace undertone::test
