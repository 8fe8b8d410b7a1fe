#pragma once

#include <memory>
#include <span>
#include <vector>

#include "core/StereoFrame.h"

extern "C" {
#include <libavutil/mem.h>
#include <libavutil/tx.h>
}

namespace undertone {

using Complex = AVComplexFloat;

// An array with the alignment that av_tx requires.
using ComplexBuffer = std::unique_ptr<Complex[], decltype(&av_free)>;

ComplexBuffer allocateComplexBuffer(int size);

// Converts one size of grain between frames and its spectrum. Both channels share one complex
// transform: left is the real part and right the imaginary part. Only the constructor allocates.
// Not thread-safe.
class GrainTransform {
 public:
  static constexpr int kHopsPerWindow = 5;

  explicit GrainTransform(int hopSize);

  int getHopSize() const noexcept { return hopSize_; }
  int getWindowSize() const noexcept { return kHopsPerWindow * hopSize_; }

  // Transforms a window of `frames`. `spectrum` is a ComplexBuffer of the same size.
  void analyzeFrames(std::span<const StereoFrame> frames, Complex* spectrum) noexcept;

  // Fills `frames` with the two hops at the window's center, with the window divided out.
  void synthesizeFrames(Complex* spectrum, std::span<StereoFrame> frames) noexcept;

  // Returns a raised cosine from 0 to 1, one hop long.
  std::span<const float> getCrossfadeWeights() const noexcept { return crossfadeWeights_; }

 private:
  struct Plan {
    Plan(int size, bool isInverse);
    void transformBuffer(Complex* input, Complex* output) const noexcept;

    std::unique_ptr<AVTXContext, void (*)(AVTXContext*)> context;
    av_tx_fn function = nullptr;
  };

  int hopSize_;
  Plan forwardPlan_;
  Plan inversePlan_;
  ComplexBuffer samples_;
  std::vector<float> analysisWindow_;
  std::vector<float> synthesisGains_;
  std::vector<float> crossfadeWeights_;
};

}  // namespace undertone
