#include "codec/Checksums.h"
#include "codec/IntactDuration.h"
#include "facade/ArgumentParsing.h"
#include "facade/Methods.h"
#include "facade/ValueCreation.h"
#include "io/PartialOverwrite.h"
#include "tags/CoverStore.h"
#include "tags/TrackMetadata.h"
#include "waveform/Waveform.h"

namespace undertone {
namespace {

Value createMetadataValue(const TrackMetadata& metadata) {
  return Value::Object{
      {"title", createValue(metadata.title)},
      {"artist", createValue(metadata.artist)},
      {"album", createValue(metadata.album)},
      {"comment", createValue(metadata.comment)},
      {"lyrics", createValue(metadata.lyrics)},
      {"hasCover", metadata.hasCover},
      {"coverFileName", createValue(metadata.coverFileName)},
      {"durationMs", createValue(metadata.durationMs)},
      {"fileFormat", getFileFormatName(metadata.properties.fileFormat)},
      {"sampleRate", createValue(metadata.properties.sampleRate)},
      {"channelCount", createValue(metadata.properties.channelCount)},
      {"bitsPerSample", createValue(metadata.properties.bitsPerSample)},
      {"sizeBytes", createValue(metadata.sizeBytes)},
      {"audioFingerprint", metadata.audioFingerprint},
  };
}

void startReadTags(EngineContext& context, const Arguments& arguments,
                   const OutcomeCallback& onOutcome) {
  const FileOpener openSource = parseFileSource(arguments.getArgument(0, "source"));
  const Argument directory = arguments.getArgument(1, "coverDirectory");
  const auto coverDirectory =
      directory.isNull() ? std::nullopt : std::optional(directory.getPath());
  context.metadataJobs.submitJob(
      [=](const auto&) { return createMetadataValue(readTags(openSource(), coverDirectory)); },
      onOutcome);
}

void startStoreCover(EngineContext& context, const Arguments& arguments,
                     const OutcomeCallback& onOutcome) {
  const FileOpener openImage = parseFileSource(arguments.getArgument(0, "image"));
  const std::string coverDirectory = arguments.getArgument(1, "coverDirectory").getPath();
  context.metadataJobs.submitJob(
      [=](const auto&) { return storeCover(*openImage(), coverDirectory); }, onOutcome);
}

void startWriteTags(EngineContext& context, const Arguments& arguments,
                    const OutcomeCallback& onOutcome) {
  const std::string path = arguments.getArgument(0, "path").getPath();
  const TagChanges changes = parseTagChanges(arguments.getArgument(1, "changes"));
  context.wholeFileJobs.submitJob(
      [=](const auto&) {
        writeTags(path, changes);
        return Value();
      },
      onOutcome);
}

void startAudioChecksum(EngineContext& context, const Arguments& arguments,
                        const OutcomeCallback& onOutcome) {
  const FileOpener openSource = parseFileSource(arguments.getArgument(0, "source"));
  context.wholeFileJobs.submitJob([=](const auto&) { return getAudioChecksum(openSource()); },
                                  onOutcome);
}

void startFileChecksum(EngineContext& context, const Arguments& arguments,
                       const OutcomeCallback& onOutcome) {
  const FileOpener openSource = parseFileSource(arguments.getArgument(0, "source"));
  context.wholeFileJobs.submitJob([=](const auto&) { return getFileChecksum(*openSource()); },
                                  onOutcome);
}

void startIntactDuration(EngineContext& context, const Arguments& arguments,
                         const OutcomeCallback& onOutcome) {
  const FileOpener openSource = parseFileSource(arguments.getArgument(0, "source"));
  context.metadataJobs.submitJob([=](const auto&) { return measureIntactDurationMs(openSource()); },
                                 onOutcome);
}

void startCopyFile(EngineContext& context, const Arguments& arguments,
                   const OutcomeCallback& onOutcome) {
  const FileOpener openSource = parseFileSource(arguments.getArgument(0, "source"));
  const FileOpener openDestination =
      parseFileSource(arguments.getArgument(1, "destination"), openFileForWriting);
  context.wholeFileJobs.submitJob(
      [=](const auto&) {
        // Opened first, so that a missing source creates no destination.
        const SharedFile source = openSource();
        copyFile(*source, *openDestination());
        return Value();
      },
      onOutcome);
}

void startPartialOverwriteCheck(EngineContext& context, const Arguments& arguments,
                                const OutcomeCallback& onOutcome) {
  const FileOpener openSource = parseFileSource(arguments.getArgument(0, "source"));
  const std::string originalPath = arguments.getArgument(1, "originalPath").getPath();
  const std::string replacementPath = arguments.getArgument(2, "replacementPath").getPath();
  context.wholeFileJobs.submitJob(
      [=](const auto&) {
        return Value(isPartialOverwrite(*openSource(), *openFileForReading(originalPath),
                                        *openFileForReading(replacementPath)));
      },
      onOutcome);
}

void startWaveform(EngineContext& context, const Arguments& arguments,
                   const OutcomeCallback& onOutcome) {
  const std::int64_t requestId = arguments.getArgument(0, "requestId").getInteger();
  const FileOpener openSource = parseFileSource(arguments.getArgument(1, "source"));
  const double bucketDurationMs = arguments.getArgument(2, "bucketDurationMs").getNumber();
  const WaveformListener onProgress = [&context, requestId](size_t startIndex, auto peaks) {
    context.events.onWaveformProgress(requestId, startIndex, peaks);
  };
  context.waveformJobs.submitJob(
      [=](const std::atomic<bool>& isCancelled) {
        return createValue(
            computeWaveform(openSource(), bucketDurationMs, isCancelled, onProgress));
      },
      onOutcome, std::to_string(requestId));
}

void cancelWaveform(EngineContext& context, const Arguments& arguments) {
  context.waveformJobs.cancelJob(
      std::to_string(arguments.getArgument(0, "requestId").getInteger()));
}

}  // namespace

void addFileMethods(MethodTable& table) {
  table.requests.insert({
      {"readTags", startReadTags},
      {"storeCover", startStoreCover},
      {"writeTags", startWriteTags},
      {"getAudioChecksum", startAudioChecksum},
      {"getFileChecksum", startFileChecksum},
      {"measureIntactDuration", startIntactDuration},
      {"copyFile", startCopyFile},
      {"isPartialOverwrite", startPartialOverwriteCheck},
      {"getWaveform", startWaveform},
  });
  table.commands.insert({"cancelWaveform", cancelWaveform});
}

}  // namespace undertone
