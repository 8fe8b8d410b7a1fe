#pragma once

#include <functional>
#include <optional>

#include "core/EngineError.h"
#include "core/TrackSettings.h"
#include "io/File.h"
#include "playback/PlayerListener.h"

namespace undertone {

// Called exactly once, on an engine thread, with no error on success. Must not throw.
using CompletionCallback = std::function<void(const std::optional<EngineError>& error)>;

// Called at most once, on a decoding thread, and then destroyed. May block and throw EngineError.
using FileOpener = std::function<SharedFile()>;

struct PlaybackTrack {
  PlaybackId playbackId = 0;
  FileOpener openFile;
  TrackSettings settings;
};

struct SleepTimer {
  enum class Mode { kDuration, kEndOfTrack };

  Mode mode = Mode::kDuration;
  double durationMs = 0;
};

}  // namespace undertone
