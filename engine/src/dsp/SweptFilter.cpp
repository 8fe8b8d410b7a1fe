#include "dsp/SweptFilter.h"

#include "dsp/Gain.h"

namespace undertone {
namespace {

// A Butterworth response.
constexpr std::array<float, 2> kSectionQualities = {0.5412f, 1.3066f};

float getLog2Cutoff(FilterType type, std::optional<double> cutoffHz) {
  const double bypassCutoffHz = type == FilterType::kLowPass ? 20000 : 20;
  return static_cast<float>(std::log2(cutoffHz.value_or(bypassCutoffHz)));
}

}  // namespace

SweptFilter::SweptFilter(FilterType type, int sampleRate)
    : type_(type), sampleRate_(sampleRate), log2Cutoff_(getLog2Cutoff(type, std::nullopt)) {}

void SweptFilter::setCutoff(std::optional<double> cutoffHz, int rampFrameCount) {
  if (!isActive()) {
    resetState();
  }
  log2Cutoff_.setTarget(getLog2Cutoff(type_, cutoffHz), rampFrameCount);
  mix_.setTarget(cutoffHz ? 1 : 0, rampFrameCount);
}

void SweptFilter::resetState() {
  log2Cutoff_.jumpToValue(log2Cutoff_.getTarget());
  mix_.jumpToValue(mix_.getTarget());
  updateCoefficients(log2Cutoff_.getValue());
  for (StateVariableFilter& section : sections_) {
    section.resetState();
  }
}

void SweptFilter::processFrames(std::span<StereoFrame> frames) {
  if (!isActive()) {
    return;
  }
  for (StereoFrame& frame : frames) {
    if (log2Cutoff_.isRamping()) {
      updateCoefficients(log2Cutoff_.advanceFrames());
    }
    const StereoFrame filtered =
        sections_[1].filterFrame(sections_[0].filterFrame(frame, type_), type_);
    frame = interpolateFrames(frame, filtered, mix_.advanceFrames());
  }
}

void SweptFilter::updateCoefficients(float log2Cutoff) {
  for (size_t index = 0; index < sections_.size(); ++index) {
    sections_[index].setCutoff(std::exp2(log2Cutoff), kSectionQualities[index], sampleRate_);
  }
}

}  // namespace undertone
