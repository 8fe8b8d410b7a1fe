#include <limits>

#include "export/Exporter.h"
#include "facade/ArgumentParsing.h"
#include "facade/Methods.h"
#include "facade/ValueCreation.h"

namespace undertone {
namespace {

std::optional<int> parseBitrate(const Argument& bitrateKbps) {
  if (bitrateKbps.isNull()) {
    return std::nullopt;
  }
  const std::int64_t bitrate = bitrateKbps.getInteger();
  if (bitrate <= 0 || bitrate > std::numeric_limits<int>::max()) {
    bitrateKbps.throwInvalid("a positive 32-bit integer");
  }
  return static_cast<int>(bitrate);
}

// Leaves `source` empty, since opening a file may block.
ExportRequest parseExportRequest(const Argument& request) {
  ExportRequest result;
  result.outputPath = request.getProperty("outputPath").getPath();
  result.format = parseExportFormat(request.getProperty("format").getString());
  result.bitrateKbps = parseBitrate(request.getProperty("bitrateKbps"));
  result.track = parseTrackSettings(request);
  result.crossfadeMs = request.getProperty("crossfadeMs").getNumber();
  for (const Argument& layer : request.getProperty("layers").getElements()) {
    result.layers.push_back(
        {layer.getProperty("path").getPath(), layer.getProperty("volume").getNumber()});
  }
  result.tags = parseTagChanges(request.getProperty("tags"));
  return result;
}

void startExport(EngineContext& context, const Arguments& arguments,
                 const OutcomeCallback& onOutcome) {
  const Argument argument = arguments.getArgument(0, "request");
  const std::string jobId = argument.getProperty("jobId").getString();
  const FileOpener openSource = parseFileSource(argument.getProperty("source"));
  ExportRequest request = parseExportRequest(argument);
  const ExportProgressCallback onProgress = [&context, jobId](double progress) {
    context.events.onExportProgress(jobId, progress);
  };
  context.exportJobs.submitJob(
      [=](const std::atomic<bool>& isCancelled) mutable {
        request.source = openSource();
        const ExportResult result = exportTrack(request, isCancelled, onProgress);
        return Value::Object{{"durationMs", result.durationMs},
                             {"sizeBytes", createValue(result.sizeBytes)}};
      },
      onOutcome, jobId);
}

void cancelExport(EngineContext& context, const Arguments& arguments) {
  context.exportJobs.cancelJob(arguments.getArgument(0, "jobId").getString());
}

}  // namespace

void addExportMethods(MethodTable& table) {
  table.requests.insert({"startExport", startExport});
  table.commands.insert({"cancelExport", cancelExport});
}

}  // namespace undertone
