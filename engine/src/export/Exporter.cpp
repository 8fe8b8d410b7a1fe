#include "export/Exporter.h"

#include <fcntl.h>
#include <unistd.h>

#include <algorithm>
#include <cerrno>

#include "codec/Decoder.h"
#include "dsp/Limiter.h"
#include "export/Cancellation.h"
#include "export/EncodingPipeline.h"
#include "export/Mp3Splice.h"

namespace undertone {
namespace {

// RIFF sizes have 32 bits, and cover the tags and a cover of up to 32 MB as well.
constexpr int64_t kMaxWavAudioBytes = (int64_t{1} << 32) - (34 << 20);
// Bounds the time between two checks for cancellation.
constexpr size_t kRenderFrameCount = 8192;
constexpr double kProgressStep = 0.005;
// Lower rates use MPEG-2 packets, which spliceMp3Packets does not parse.
constexpr int kMinMpeg1SampleRate = 32000;

// Below 320 kbps the AAC encoder overshoots by more than the limiter's usual headroom.
double getCeilingDecibels(const OutputProperties& properties) {
  const bool needsHeadroom =
      properties.format == ExportFormat::kM4a && properties.bitrateKbps < 320;
  return needsHeadroom ? Limiter::kCeilingDecibels - 1 : Limiter::kCeilingDecibels;
}

void validateLength(int64_t frameCount, const OutputProperties& properties) {
  // An MP3 file with a single packet of audio cannot be recognized by its content.
  const int minimumFrameCount =
      properties.format == ExportFormat::kMp3 ? kMp3PacketFrameCount + 1 : 1;
  if (frameCount < minimumFrameCount) {
    throw EngineError(
        ErrorCode::kNothingToExport,
        "The output has only " + std::to_string(frameCount) + " frames after its skips");
  }
  const int64_t audioBytes = frameCount * 2 * properties.bitsPerSample / 8;
  if (properties.format == ExportFormat::kWav && audioBytes > kMaxWavAudioBytes) {
    throw EngineError(ErrorCode::kWavTooLarge, "The audio needs " + std::to_string(audioBytes) +
                                                   " bytes, but a WAV file holds " +
                                                   std::to_string(kMaxWavAudioBytes));
  }
}

// Fails when `path` exists.
SharedFile createNewFile(const std::string& path) {
  const int descriptor = open(path.c_str(), O_WRONLY | O_CREAT | O_EXCL | O_CLOEXEC, 0644);
  if (descriptor < 0) {
    throwSystemError(errno, "create " + path);
  }
  return adoptFileDescriptor(descriptor);
}

FrameReader createFrameReader(OfflineRenderer& renderer, const std::atomic<bool>& isCancelled,
                              const ExportProgressCallback& onProgress) {
  return [&, reportedProgress = 0.0](std::span<StereoFrame> output) mutable {
    size_t totalCount = 0;
    size_t frameCount = 0;
    do {
      throwIfCancelled(isCancelled);
      const auto remainder = output.subspan(totalCount);
      frameCount =
          renderer.renderFrames(remainder.first(std::min(remainder.size(), kRenderFrameCount)));
      totalCount += frameCount;

      // 1 is reserved for the finished file.
      const double progress = (1 - kProgressStep) *
                              static_cast<double>(renderer.getRenderedFrameCount()) /
                              static_cast<double>(renderer.getFrameCount());
      if (progress - reportedProgress >= kProgressStep) {
        reportedProgress = progress;
        onProgress(progress);
      }
    } while (frameCount > 0 && totalCount < output.size());
    return totalCount;
  };
}

}  // namespace

ExportResult exportTrack(const ExportRequest& request, const std::atomic<bool>& isCancelled,
                         const ExportProgressCallback& onProgress) {
  auto decoder = std::make_unique<Decoder>(request.source);
  OutputProperties properties =
      chooseOutputProperties(request.format, request.bitrateKbps, decoder->getProperties());
  OfflineRenderer renderer(std::move(decoder), {.track = request.track,
                                                .crossfadeMs = request.crossfadeMs,
                                                .layers = request.layers,
                                                .sampleRate = properties.sampleRate,
                                                .ceilingDecibels = getCeilingDecibels(properties)});
  validateLength(renderer.getFrameCount(), properties);
  properties.isDithered = properties.bitsPerSample == 16 && !renderer.isAudioUntouched();

  const SharedFile output = createNewFile(request.outputPath);
  try {
    const bool isMpeg1 =
        request.format == ExportFormat::kMp3 && properties.sampleRate >= kMinMpeg1SampleRate;
    const auto encode = isMpeg1 ? encodeMp3InParallel : encodeSerially;
    encode(createFrameReader(renderer, isCancelled, onProgress), properties, *output, isCancelled);
    copyTagsToExport(request.source, request.outputPath, request.tags);
    throwIfCancelled(isCancelled);
    onProgress(1);
    return {.durationMs = 1000.0 * renderer.getRenderedFrameCount() / properties.sampleRate,
            .sizeBytes = output->getSize()};
  } catch (...) {
    unlink(request.outputPath.c_str());
    throw;
  }
}

}  // namespace undertone
