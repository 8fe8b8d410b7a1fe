#pragma once

#include "core/TrackSettings.h"

namespace undertone {

// Each function throws EngineError(kInvalidArgument) with the parameter's name and value.

void validateRange(const char* name, double value, double minimum, double maximum);
void validateGain(const char* name, double gain);
void validateDurationMs(const char* name, double durationMs);
void validateFadeMs(const char* name, double fadeMs);
void validateEffect(const EffectParameters& effect);

// Checks the effect and the balance; SegmentList checks the segments.
void validateTrackSettings(const TrackSettings& settings);

}  // namespace undertone
