#include "playback/OfflineRenderer.h"

#include <algorithm>
#include <utility>

#include "dsp/DenormalGuard.h"
#include "playback/Validation.h"

namespace undertone {
namespace {

constexpr double kChunkMs = 100;
// The stretcher's look-ahead, and one chunk and the vocoder thread's lead at the highest speed.
constexpr double kRequiredBufferMs =
    TrackSource::kStartBufferMs + 2 * (kChunkMs + 1000 * VocoderThread::kMaxLeadSeconds);

bool isNeutral(const EffectParameters& effect) {
  return effect == EffectParameters{.reverbRoom = effect.reverbRoom, .lowpassHz = std::nullopt};
}

bool leavesAudioUntouched(const OfflineSettings& settings) {
  const TrackSettings& track = settings.track;
  return isNeutral(track.effect) && track.balanceL == 1 && track.balanceR == 1 &&
         settings.layers.empty() &&
         std::all_of(track.segments.begin(), track.segments.end(), [](const Segment& segment) {
           return !segment.isSkip && isNeutral(segment.effect);
         });
}

int validateSettings(const OfflineSettings& settings) {
  validateRange("sampleRate", settings.sampleRate, 1000, 384000);
  validateFadeMs("crossfadeMs", settings.crossfadeMs);
  validateTrackSettings(settings.track);
  if (settings.layers.size() > LayerMixer::kMaxActiveLayerCount) {
    throw LayerMixer::createTooManyLayersError();
  }
  for (const OfflineLayer& layer : settings.layers) {
    validateGain("layer volume", layer.volume);
  }
  return settings.sampleRate;
}

}  // namespace

OfflineRenderer::OfflineRenderer(std::unique_ptr<Decoder> decoder, const OfflineSettings& settings)
    : sampleRate_(validateSettings(settings)), mixer_(sampleRate_, settings.ceilingDecibels) {
  const TrackSettings& track = settings.track;
  const auto segments = std::make_shared<const SegmentList>(track.segments);
  const Timeline timeline(*segments, decoder->getSampleRate(), decoder->measureFrameCount());
  frameCount_ = convertMsToFrames(timeline.measureOutputMs(0, track.effect.speed), sampleRate_);
  // A skip to the rounded duration may not cover the last frame itself.
  const std::int64_t tailFrame =
      timeline.getEndFrame() - timeline.convertToFrames(Timeline::kSpliceMs);
  if (timeline.findPlayableFrame(tailFrame) == timeline.getEndFrame()) {
    endFadeFrameCount_ = convertMsToFrames(Timeline::kSpliceMs, sampleRate_);
  }
  isAudioUntouched_ = decoder->getSampleRate() == sampleRate_ && leavesAudioUntouched(settings);

  // A std::function cannot hold a unique_ptr.
  const auto sharedDecoder = std::make_shared<std::unique_ptr<Decoder>>(std::move(decoder));
  const auto source = std::make_shared<TrackSource>(
      0, [sharedDecoder] { return std::move(*sharedDecoder); }, sampleRate_, segments, 0,
      [](const auto&) {});
  track_ = {source, segments, track.effect, track.balanceL, track.balanceR};
  for (const OfflineLayer& layer : settings.layers) {
    addLayer(layer);
  }
  source->getWorker().waitUntilIdle();

  TrackVoice& voice = mixer_.getVoice();
  voice.startVocoderThread();
  voice.setCrossfade(settings.crossfadeMs);
  voice.loadTrack(track_, 0);
  voice.startPlayback();
  std::vector<StereoFrame> latencyFrames(mixer_.getLatencyFrames());
  renderMix(latencyFrames);
}

std::size_t OfflineRenderer::renderFrames(std::span<StereoFrame> output) {
  output =
      output.first(std::min<std::int64_t>(std::ssize(output), frameCount_ - renderedFrameCount_));
  renderMix(output);
  applyEndFade(output);
  renderedFrameCount_ += std::ssize(output);
  return output.size();
}

void OfflineRenderer::addLayer(const OfflineLayer& layer) {
  std::optional<EngineError> openError;
  const auto stream = std::make_shared<LayerStream>(
      layer.path, sampleRate_, [&openError](const auto& error) { openError = error; });
  stream->getWorker().waitUntilIdle();
  if (openError) {
    throw *openError;
  }
  layers_.push_back(stream);
  mixer_.setLayer(stream, layer.volume, true);
}

void OfflineRenderer::renderMix(std::span<StereoFrame> output) {
  const DenormalGuard denormalGuard;
  const std::int64_t layerFadeStartFrame =
      frameCount_ - std::min(convertMsToFrames(LayerMixer::kFadeMs, sampleRate_), frameCount_ / 2);
  while (!output.empty()) {
    std::int64_t frameCount =
        std::min<std::int64_t>(std::ssize(output), convertMsToFrames(kChunkMs, sampleRate_));
    if (mixedFrameCount_ < layerFadeStartFrame) {
      frameCount = std::min(frameCount, layerFadeStartFrame - mixedFrameCount_);
    } else if (mixedFrameCount_ == layerFadeStartFrame) {
      mixer_.getLayers().fadeOutMaster(static_cast<int>(frameCount_ - layerFadeStartFrame));
    }
    waitForDecoders(frameCount);
    mixer_.renderFrames(output.first(frameCount));
    mixedFrameCount_ += frameCount;
    output = output.subspan(frameCount);
  }
}

// The stretcher and the filters spread the fade before a final skip past the end of the output.
void OfflineRenderer::applyEndFade(std::span<StereoFrame> output) const {
  const std::int64_t lastIndex = frameCount_ - renderedFrameCount_ - 1;
  for (std::int64_t index = std::max<std::int64_t>(lastIndex - endFadeFrameCount_ + 1, 0);
       index < std::ssize(output); ++index) {
    output[index] = output[index] * (static_cast<float>(lastIndex - index) / endFadeFrameCount_);
  }
}

void OfflineRenderer::waitForDecoders(std::size_t frameCount) {
  TrackSource& source = *track_.source;
  source.requestRefill();
  const double positionMs = mixer_.getVoice().getPositionMs();
  source.getWorker().waitUntil(
      [&] { return source.isBufferedAt(*track_.segments, positionMs, kRequiredBufferMs); });
  if (source.hasFailed()) {
    throw source.getError();
  }
  for (const std::shared_ptr<LayerStream>& layer : layers_) {
    layer->requestRefill();
    layer->getWorker().waitUntil([&] { return layer->getBufferedFrameCount() >= frameCount; });
    if (const std::optional<EngineError> error = layer->takeDecodeError()) {
      throw *error;
    }
  }
}

}  // namespace undertone
