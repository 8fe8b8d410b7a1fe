#include "dsp/stretch/GrainTransform.h"

#include <cmath>
#include <new>
#include <numbers>
#include <string>

#include "core/EngineError.h"
#include "dsp/stretch/KaiserWindow.h"

namespace undertone {
namespace {

// Lower values separate closer partials; higher values leak less between distant ones.
constexpr double kKaiserBeta = 5.3;

}  // namespace

ComplexBuffer allocateComplexBuffer(int size) {
  ComplexBuffer buffer(static_cast<Complex*>(av_calloc(size, sizeof(Complex))), av_free);
  if (!buffer) {
    throw std::bad_alloc();
  }
  return buffer;
}

GrainTransform::Plan::Plan(int size, bool isInverse)
    : context(nullptr, [](AVTXContext* owned) { av_tx_uninit(&owned); }) {
  constexpr float kScale = 1;
  AVTXContext* created = nullptr;
  if (av_tx_init(&created, &function, AV_TX_FLOAT_FFT, isInverse, size, &kScale, 0) < 0) {
    throw EngineError(ErrorCode::kInternal, "av_tx_init failed for size " + std::to_string(size));
  }
  context.reset(created);
}

void GrainTransform::Plan::transformBuffer(Complex* input, Complex* output) const noexcept {
  function(context.get(), output, input, sizeof(Complex));
}

GrainTransform::GrainTransform(int hopSize)
    : hopSize_(hopSize),
      forwardPlan_(getWindowSize(), false),
      inversePlan_(getWindowSize(), true),
      samples_(allocateComplexBuffer(getWindowSize())),
      analysisWindow_(getWindowSize()),
      synthesisGains_(2 * hopSize),
      crossfadeWeights_(hopSize) {
  const int windowSize = getWindowSize();
  const int center = windowSize / 2;
  for (int index = 0; index < center; ++index) {
    const auto value =
        static_cast<float>(evaluateKaiserWindow((index + 0.5) / center, kKaiserBeta));
    analysisWindow_[center + index] = analysisWindow_[center - 1 - index] = value;
  }
  for (int index = 0; index < 2 * hopSize; ++index) {
    // av_tx does not normalize: a round trip multiplies by the size.
    synthesisGains_[index] = 1 / (analysisWindow_[center - hopSize + index] * windowSize);
  }
  for (int index = 0; index < hopSize; ++index) {
    const double angle = std::numbers::pi * index / hopSize;
    crossfadeWeights_[index] = static_cast<float>(0.5 - 0.5 * std::cos(angle));
  }
}

void GrainTransform::analyzeFrames(std::span<const StereoFrame> frames,
                                   Complex* spectrum) noexcept {
  for (size_t index = 0; index < frames.size(); ++index) {
    const StereoFrame frame = frames[index] * analysisWindow_[index];
    samples_[index] = {frame.left, frame.right};
  }
  forwardPlan_.transformBuffer(samples_.get(), spectrum);
}

void GrainTransform::synthesizeFrames(Complex* spectrum, std::span<StereoFrame> frames) noexcept {
  inversePlan_.transformBuffer(spectrum, samples_.get());
  const Complex* samples = &samples_[getWindowSize() / 2 - hopSize_];
  for (size_t index = 0; index < frames.size(); ++index) {
    frames[index] = StereoFrame{samples[index].re, samples[index].im} * synthesisGains_[index];
  }
}

}  // namespace undertone
