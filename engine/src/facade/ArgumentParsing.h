#pragma once

#include <optional>
#include <string>
#include <vector>

#include "core/TrackSettings.h"
#include "facade/Arguments.h"
#include "playback/PlayerTypes.h"
#include "tags/TagWriter.h"

// Converts the types of src/services/audioEngine/audioEngine.ts. Each function may run on any
// thread, does no I/O, and throws kInvalidArgument for another shape.
namespace undertone {

using PathOpener = SharedFile (*)(const std::string& path);

FileOpener parseFileSource(const Argument& source, PathOpener openPath = openFileForReading);
EffectParameters parseEffect(const Argument& effect);
std::vector<Segment> parseSegments(const Argument& segments);
TrackSettings parseTrackSettings(const Argument& settings);
PlaybackTrack parsePlaybackTrack(const Argument& track);
std::optional<SleepTimer> parseSleepTimer(const Argument& timer);
TagChanges parseTagChanges(const Argument& changes);

}  // namespace undertone
