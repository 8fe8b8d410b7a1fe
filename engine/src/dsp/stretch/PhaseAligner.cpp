#include "dsp/stretch/PhaseAligner.h"

#include <algorithm>
#include <cmath>
#include <numbers>

#include "dsp/stretch/Complex4.h"

namespace undertone {
namespace {

enum Term { kCrossReal, kCrossImaginary, kCurrentPower, kReferencePower };

constexpr Complex kNoRotation{1, 0};

// Near an onset, a region whose power rises by this factor within a hop belongs to the attack. It
// keeps its own phase, so that the attack stays sharp while held notes continue.
constexpr float kAttackPowerRatio = 2;

// A rotation is released by 45 degrees per hop, which lowers the level by at most 0.7 dB.
constexpr float kReleaseCosine = std::numbers::sqrt2_v<float> / 2;

Complex releaseRotation(Complex rotation) {
  if (rotation.re >= kReleaseCosine) {
    return kNoRotation;
  }
  return multiplyComplex(rotation,
                         Complex{kReleaseCosine, std::copysign(kReleaseCosine, -rotation.im)});
}

// The cross-spectrum's angle is the rotation that best matches the reference to the previous
// output, in the least-squares sense. The grain continues the reference, so it needs the same.
Complex chooseRotation(const Grain& grain, Float4 terms) {
  const bool isAttack =
      grain.hasOnset && terms[kCurrentPower] > kAttackPowerRatio * terms[kReferencePower];
  const Complex cross{terms[kCrossReal], terms[kCrossImaginary]};
  const float squaredMagnitude = getPower(cross);
  if (isAttack || !std::isnormal(squaredMagnitude)) {
    return kNoRotation;
  }
  const float gain = 1 / std::sqrt(squaredMagnitude);
  const Complex rotation{cross.re * gain, cross.im * gain};
  return grain.isUnstretched ? releaseRotation(rotation) : rotation;
}

// Returns the mirror images of the four bins from `bin` on.
Complex4 loadMirrorBins(const Complex* spectrum, size_t size, size_t bin) {
  return reverseLanes(loadComplex4(spectrum + size - bin - 3));
}

}  // namespace

PhaseAligner::PhaseAligner(int maxWindowSize)
    : binTerms_(maxWindowSize / 2 + 1),
      regionTerms_(binTerms_.size()),
      powers_(binTerms_.size()),
      regionIndices_(binTerms_.size()),
      rotations_(binTerms_.size()) {}

bool PhaseAligner::alignSpectrum(const Grain& grain, const Complex* current,
                                 const Complex* reference, std::span<Complex> output) noexcept {
  measureBins(current, reference, output);
  const int regionCount = sumRegions(static_cast<int>(output.size() / 2));
  // The first region is the slope of a peak at DC, which has no phase to continue.
  rotations_[0] = kNoRotation;
  bool isRotated = false;
  for (int region = 1; region < regionCount; ++region) {
    rotations_[region] = chooseRotation(grain, regionTerms_[region]);
    isRotated |= rotations_[region].re != 1;
  }
  rotateBins(current, output);
  return isRotated;
}

// A bin and its mirror image together hold both channels at one frequency, so the sums over the
// pair are the sums over the channels.
void PhaseAligner::measureBins(const Complex* current, const Complex* reference,
                               std::span<const Complex> previousOutput) noexcept {
  const size_t size = previousOutput.size();
  powers_[0] = 2 * (getPower(current[0]) + getPower(reference[0]));
  for (size_t bin = 1; bin < size / 2; bin += 4) {
    const Complex4 referenceBins = loadComplex4(reference + bin);
    const Complex4 referenceMirror = loadMirrorBins(reference, size, bin);
    const Complex4 cross =
        multiplyComplex(loadComplex4(&previousOutput[bin]), conjugateComplex(referenceBins));
    const Complex4 mirrorCross = multiplyComplex(
        conjugateComplex(loadMirrorBins(previousOutput.data(), size, bin)), referenceMirror);
    const Float4 crossReal = cross.re + mirrorCross.re;
    const Float4 crossImaginary = cross.im + mirrorCross.im;
    const Float4 currentPower =
        getPower(loadComplex4(current + bin)) + getPower(loadMirrorBins(current, size, bin));
    const Float4 referencePower = getPower(referenceBins) + getPower(referenceMirror);

    storeFloat4(currentPower + referencePower, &powers_[bin]);
    for (int lane = 0; lane < 4; ++lane) {
      binTerms_[bin + lane] =
          Float4{crossReal[lane], crossImaginary[lane], currentPower[lane], referencePower[lane]};
    }
  }
}

// Each bin joins its stronger neighbor. Free of branches, which noise would make unpredictable.
int PhaseAligner::sumRegions(int binCount) noexcept {
  std::fill_n(regionTerms_.begin(), binCount / 2 + 1, Float4{});
  int region = 0;
  bool wasAscending = false;
  for (int bin = 1; bin < binCount; ++bin) {
    const bool isAscending = powers_[bin + 1] > powers_[bin - 1];
    region += isAscending & !wasAscending;
    wasAscending = isAscending;
    regionTerms_[region] += binTerms_[bin];
    regionIndices_[bin] = region;
  }
  return region + 1;
}

void PhaseAligner::rotateBins(const Complex* current, std::span<Complex> output) const noexcept {
  const size_t size = output.size();
  for (size_t bin = 1; bin < size / 2; bin += 4) {
    const int* regions = &regionIndices_[bin];
    const Complex4 rotation = packComplex4(rotations_[regions[0]], rotations_[regions[1]],
                                           rotations_[regions[2]], rotations_[regions[3]]);
    const Complex4 mirror =
        multiplyComplex(loadMirrorBins(current, size, bin), conjugateComplex(rotation));
    storeComplex4(multiplyComplex(loadComplex4(current + bin), rotation), &output[bin]);
    storeComplex4(reverseLanes(mirror), &output[size - bin - 3]);
  }
  output[0] = current[0];
  output[size / 2] = current[size / 2];
}

}  // namespace undertone
