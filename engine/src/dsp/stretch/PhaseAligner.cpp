#include "dsp/stretch/PhaseAligner.h"

#include <cmath>
#include <numbers>

namespace undertone {
namespace {

enum Term { kCrossReal, kCrossImaginary, kCurrentPower, kReferencePower };

constexpr Complex kNoRotation{1, 0};

// A region whose power rises by this factor within a hop is a new sound and keeps its own phase.
constexpr float kAttackPowerRatio = 10;
constexpr float kAttackPowerRatioAtOnset = 2;

// Below this, the cross-spectrum's squared magnitude has no precision left.
constexpr float kMinSquaredMagnitude = 1e-30F;

// A rotation is released by 45 degrees per hop, which lowers the level by at most 0.7 dB.
constexpr float kReleaseCosine = std::numbers::sqrt2_v<float> / 2;

Complex multiplyComplex(Complex a, Complex b) {
  return {a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re};
}

Complex conjugateComplex(Complex value) {
  return {value.re, -value.im};
}

float getPower(Complex value) {
  return value.re * value.re + value.im * value.im;
}

Complex releaseRotation(Complex rotation) {
  if (rotation.re >= kReleaseCosine) {
    return kNoRotation;
  }
  return multiplyComplex(rotation, {kReleaseCosine, std::copysign(kReleaseCosine, -rotation.im)});
}

// The cross-spectrum's angle is the rotation that best matches the reference to the previous
// output, in the least-squares sense. The grain continues the reference, so it needs the same.
Complex chooseRotation(const Grain& grain, Float4 terms) {
  const float attackRatio = grain.hasOnset ? kAttackPowerRatioAtOnset : kAttackPowerRatio;
  const Complex cross{terms[kCrossReal], terms[kCrossImaginary]};
  const float squaredMagnitude = getPower(cross);
  if (terms[kCurrentPower] > attackRatio * terms[kReferencePower] ||
      !(squaredMagnitude > kMinSquaredMagnitude)) {
    return kNoRotation;
  }
  const float gain = 1 / std::sqrt(squaredMagnitude);
  const Complex rotation{cross.re * gain, cross.im * gain};
  return grain.isUnstretched ? releaseRotation(rotation) : rotation;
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
  bool isRotated = false;
  for (int region = 0; region < regionCount; ++region) {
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
  for (size_t bin = 0; bin <= size / 2; ++bin) {
    const size_t mirror = bin == 0 ? 0 : size - bin;
    const Complex cross = multiplyComplex(previousOutput[bin], conjugateComplex(reference[bin]));
    const Complex mirrorCross =
        multiplyComplex(conjugateComplex(previousOutput[mirror]), reference[mirror]);
    const float currentPower = getPower(current[bin]) + getPower(current[mirror]);
    const float referencePower = getPower(reference[bin]) + getPower(reference[mirror]);
    binTerms_[bin] =
        Float4{cross.re + mirrorCross.re, cross.im + mirrorCross.im, currentPower, referencePower};
    powers_[bin] = currentPower + referencePower;
  }
}

// Each bin joins its stronger neighbor. Free of branches, which noise would make unpredictable.
int PhaseAligner::sumRegions(int binCount) noexcept {
  int region = 0;
  bool wasAscending = false;
  Float4 sum = regionTerms_[0] = binTerms_[0];
  for (int bin = 1; bin < binCount; ++bin) {
    const bool isAscending = powers_[bin + 1] > powers_[bin - 1];
    const bool startsRegion = isAscending && !wasAscending;
    wasAscending = isAscending;
    region += startsRegion;
    sum = sum * static_cast<float>(!startsRegion) + binTerms_[bin];
    regionTerms_[region] = sum;
    regionIndices_[bin] = region;
  }
  return region + 1;
}

void PhaseAligner::rotateBins(const Complex* current, std::span<Complex> output) const noexcept {
  const size_t size = output.size();
  // DC and the Nyquist frequency have no phase.
  output[0] = current[0];
  output[size / 2] = current[size / 2];
  for (size_t bin = 1; bin < size / 2; ++bin) {
    const Complex rotation = rotations_[regionIndices_[bin]];
    output[bin] = multiplyComplex(current[bin], rotation);
    output[size - bin] = multiplyComplex(current[size - bin], conjugateComplex(rotation));
  }
}

}  // namespace undertone
