#include "dsp/reverb/Reverb.h"

#include <numbers>

#include "dsp/Gain.h"

namespace undertone {
namespace {

constexpr double kShortestDecaySeconds = 0.4;
constexpr double kLongestDecaySeconds = 8;
// The angle of the constant-power pan from dry to wet at a mix of 100: the dry signal is at -10 dB.
constexpr double kMaximumMixRadians = 0.4 * std::numbers::pi;
// Reverberant bass masks the beat, and reverberant treble hisses.
constexpr float kSendHighPassHz = 70;
constexpr float kSendLowPassHz = 9000;
constexpr float kSendFilterQuality = 0.7071f;
// Restores the power that typical music loses in the send filters and the damping.
constexpr double kSendMakeUpGain = 1.1;
constexpr double kTailEndDecibels = -96;

}  // namespace

double getReverbDecaySeconds(double room) {
  return kShortestDecaySeconds * std::pow(kLongestDecaySeconds / kShortestDecaySeconds, room / 100);
}

Reverb::Reverb(int sampleRate) : sampleRate_(sampleRate), network_(sampleRate) {
  sendHighPass_.setCutoff(kSendHighPassHz, kSendFilterQuality, sampleRate);
  sendLowPass_.setCutoff(kSendLowPassHz, kSendFilterQuality, sampleRate);
}

void Reverb::setParameters(double mix, double room, int rampFrameCount) {
  if (mix > 0) {
    room_.setTarget(static_cast<float>(room), rampFrameCount);
    if (!isActive()) {
      resetState();
    }
  } else if (sendGain_.getTarget() > 0) {
    const double tailSeconds = getReverbDecaySeconds(room_.getTarget()) * kTailEndDecibels / -60;
    remainingTailFrameCount_ = rampFrameCount + static_cast<size_t>(tailSeconds * sampleRate_);
  }
  const double mixRadians = mix / 100 * kMaximumMixRadians;
  dryGain_.setTarget(static_cast<float>(std::cos(mixRadians)), rampFrameCount);
  sendGain_.setTarget(static_cast<float>(std::sin(mixRadians) * kSendMakeUpGain), rampFrameCount);
}

void Reverb::resetState() {
  dryGain_.jumpToValue(dryGain_.getTarget());
  sendGain_.jumpToValue(sendGain_.getTarget());
  wetGain_.jumpToValue(1);
  room_.jumpToValue(room_.getTarget());
  remainingTailFrameCount_ = 0;
  blockAdapter_ = {};
  sendHighPass_.resetState();
  sendLowPass_.resetState();
  network_.resetState();
  network_.setDecayTime(getReverbDecaySeconds(room_.getValue()));
}

void Reverb::processFrames(std::span<StereoFrame> frames) {
  if (sendGain_.getTarget() == 0) {
    frames = frames.first(std::min(frames.size(), remainingTailFrameCount_));
    remainingTailFrameCount_ -= frames.size();
  }
  while (!frames.empty()) {
    const size_t frameCount = std::min<size_t>(frames.size(), kDspBlockFrameCount);
    addReverberation(frames.first(frameCount));
    frames = frames.subspan(frameCount);
  }
}

// `frames` holds one block at most.
void Reverb::addReverberation(std::span<StereoFrame> frames) {
  FrameBlock wetBlock;
  const std::span<StereoFrame> wet(wetBlock.data(), frames.size());
  std::copy(frames.begin(), frames.end(), wet.begin());
  applyGain(wet, sendGain_);
  blockAdapter_.processFrames(wet, [this](FrameBlock& block) { processWetBlock(block); });
  applyGain(wet, wetGain_);
  applyGain(frames, dryGain_);
  for (size_t index = 0; index < frames.size(); ++index) {
    frames[index] = frames[index] + wet[index];
  }
}

void Reverb::processWetBlock(FrameBlock& block) {
  if (room_.isRamping()) {
    network_.setDecayTime(getReverbDecaySeconds(room_.advanceFrames(kDspBlockFrameCount)));
  }
  // Copies cannot alias `block`, so their state stays in registers.
  StateVariableFilter highPass = sendHighPass_;
  StateVariableFilter lowPass = sendLowPass_;
  for (StereoFrame& frame : block) {
    const StereoFrame highPassed = highPass.filterFrame(frame, FilterType::kHighPass);
    frame = lowPass.filterFrame(highPassed, FilterType::kLowPass);
  }
  sendHighPass_ = highPass;
  sendLowPass_ = lowPass;
  network_.processBlock(block);
}

}  // namespace undertone
