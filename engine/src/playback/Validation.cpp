#include "playback/Validation.h"

#include <sstream>

#include "core/EngineError.h"

namespace undertone {
namespace {

constexpr double kMaxDurationMs = 24 * 60 * 60 * 1000;
constexpr double kMaxFadeMs = 10000;

}  // namespace

void validateRange(const char* name, double value, double minimum, double maximum) {
  if (value >= minimum && value <= maximum) {
    return;
  }
  std::ostringstream message;
  message.precision(10);
  message << name << " is " << value << ", expected " << minimum << " to " << maximum;
  throw EngineError(ErrorCode::kInvalidArgument, message.str());
}

void validateGain(const char* name, double gain) {
  validateRange(name, gain, 0, 1);
}

void validateDurationMs(const char* name, double durationMs) {
  validateRange(name, durationMs, 0, kMaxDurationMs);
}

void validateFadeMs(const char* name, double fadeMs) {
  validateRange(name, fadeMs, 0, kMaxFadeMs);
}

void validateEffect(const EffectParameters& effect) {
  validateRange("speed", effect.speed, 0.5, 2);
  validateRange("pitchSemitones", effect.pitchSemitones, -12, 12);
  validateRange("reverbMix", effect.reverbMix, 0, 100);
  validateRange("reverbRoom", effect.reverbRoom, 0, 100);
  validateRange("rotationHz", effect.rotationHz, 0, 1);
  if (effect.lowpassHz) {
    validateRange("lowpassHz", *effect.lowpassHz, 100, 20000);
  }
}

void validateTrackSettings(const TrackSettings& settings) {
  validateEffect(settings.effect);
  validateGain("balanceL", settings.balanceL);
  validateGain("balanceR", settings.balanceR);
}

}  // namespace undertone
