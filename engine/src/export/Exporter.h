#pragma once

#include <atomic>
#include <cstdint>
#include <functional>
#include <optional>
#include <string>
#include <vector>

#include "core/TrackSettings.h"
#include "export/ExportFormat.h"
#include "io/File.h"
#include "playback/OfflineRenderer.h"
#include "tags/TagWriter.h"

namespace undertone {

// The fields are documented in src/services/audioEngine/audioEngine.ts.
struct ExportRequest {
  SharedFile source;
  std::string outputPath;
  ExportFormat format = ExportFormat::kWav;
  std::optional<int> bitrateKbps;
  TrackSettings track;
  double crossfadeMs = 80;
  std::vector<OfflineLayer> layers;
  TagChanges tags;
};

struct ExportResult {
  double durationMs = 0;
  int64_t sizeBytes = 0;
};

// Receives at most 200 increasing values, of which the last is 1, on the thread of exportTrack.
using ExportProgressCallback = std::function<void(double progress)>;

// Any thread but the audio thread. Blocks until the file is complete.
// Throws EngineError, with kCancelled soon after `isCancelled` is set. After a failure no output
// remains, and a file that already existed at `outputPath` is untouched.
ExportResult exportTrack(const ExportRequest& request, const std::atomic<bool>& isCancelled,
                         const ExportProgressCallback& onProgress);

}  // namespace undertone
