#pragma once

#include <span>
#include <vector>

#include "dsp/stretch/Float4.h"
#include "dsp/stretch/GrainScheduler.h"
#include "dsp/stretch/GrainTransform.h"

namespace undertone {

// Rotates a grain's spectrum so that it continues the previous grain's output. All bins of one
// spectral peak, in both channels, share one rotation, which keeps the peak's envelope and the
// stereo image. Only the constructor allocates. Not thread-safe.
class PhaseAligner {
 public:
  explicit PhaseAligner(int maxWindowSize);

  // `current` is the grain's spectrum and `reference` the source's one hop earlier. `output` holds
  // the previous grain's result and receives this one's. Returns false when no bin was rotated.
  bool alignSpectrum(const Grain& grain, const Complex* current, const Complex* reference,
                     std::span<Complex> output) noexcept;

 private:
  void measureBins(const Complex* current, const Complex* reference,
                   std::span<const Complex> previousOutput) noexcept;
  // Groups bins into regions of one peak each and returns the region count.
  int sumRegions(int binCount) noexcept;
  void rotateBins(const Complex* current, std::span<Complex> output) const noexcept;

  // Per bin and per region: the cross-spectrum of the previous output and the reference (real and
  // imaginary part), the current power and the reference's power.
  std::vector<Float4> binTerms_;
  std::vector<Float4> regionTerms_;
  // Per bin: the sum of the two powers.
  std::vector<float> powers_;
  std::vector<int> regionIndices_;
  std::vector<Complex> rotations_;
};

}  // namespace undertone
