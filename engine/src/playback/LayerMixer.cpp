#include "playback/LayerMixer.h"

#include <algorithm>
#include <string>

#include "dsp/Gain.h"

namespace undertone {
namespace {

constexpr double kVolumeRampMs = 40;
// Room for the layers of several mixes that fade out at the same time.
constexpr std::size_t kMaxLayerCount = 4 * LayerMixer::kMaxActiveLayerCount;

void addFrames(std::span<const StereoFrame> input, std::span<StereoFrame> output) {
  for (std::size_t index = 0; index < input.size(); ++index) {
    output[index] = output[index] + input[index];
  }
}

}  // namespace

LayerMixer::LayerMixer(int sampleRate, std::size_t maxBlockFrameCount)
    : fadeFrameCount_(getRampFrameCount(kFadeMs, sampleRate)),
      volumeRampFrameCount_(getRampFrameCount(kVolumeRampMs, sampleRate)),
      layerFrames_(maxBlockFrameCount),
      sumFrames_(maxBlockFrameCount) {
  layers_.reserve(kMaxLayerCount);
}

bool LayerMixer::activateLayer(const std::shared_ptr<LayerStream>& stream, double volume) {
  Layer* layer = findLayer(stream.get());
  const bool isAlreadyActive = layer != nullptr && layer->isActive;
  if (!isAlreadyActive && countActiveLayers() == kMaxActiveLayerCount) {
    return false;
  }
  if (layer == nullptr) {
    if (layers_.size() == kMaxLayerCount) {
      layers_.erase(std::find_if(layers_.begin(), layers_.end(),
                                 [](const Layer& other) { return !other.isActive; }));
    }
    layer = &layers_.emplace_back(Layer{stream, LinearRamp(), LinearRamp()});
  }
  layer->isActive = true;
  layer->fade.setTarget(1, fadeFrameCount_);
  layer->volume.setTarget(static_cast<float>(volume),
                          layer->fade.getValue() > 0 ? volumeRampFrameCount_ : 0);
  return true;
}

void LayerMixer::deactivateLayer(const LayerStream* stream) {
  if (Layer* layer = findLayer(stream)) {
    layer->isActive = false;
    layer->fade.setTarget(0, fadeFrameCount_);
    removeSilentLayers();
  }
}

void LayerMixer::deactivateAllFromGain(float gain) {
  for (Layer& layer : layers_) {
    layer.isActive = false;
    layer.fade.jumpToValue(layer.fade.getValue() * gain);
    layer.fade.setTarget(0, fadeFrameCount_);
  }
  removeSilentLayers();
}

void LayerMixer::setMasterVolume(double volume) {
  const bool hasStarted = std::any_of(layers_.begin(), layers_.end(),
                                      [](const Layer& layer) { return layer.fade.getValue() > 0; });
  masterVolume_.setTarget(static_cast<float>(volume), hasStarted ? volumeRampFrameCount_ : 0);
}

void LayerMixer::addTo(std::span<StereoFrame> output) {
  if (layers_.empty()) {
    masterVolume_.jumpToValue(masterVolume_.getTarget());
    return;
  }
  const auto sum = std::span(sumFrames_).first(output.size());
  std::fill(sum.begin(), sum.end(), StereoFrame{});
  for (Layer& layer : layers_) {
    addLayerFrames(layer, sum);
  }
  applyGain(sum, masterVolume_);
  addFrames(sum, output);
  removeSilentLayers();
}

bool LayerMixer::isAudible() const {
  return !masterVolume_.isSettledAt(0) &&
         std::any_of(layers_.begin(), layers_.end(), [](const Layer& layer) {
           return layer.fade.getValue() > 0 && !layer.volume.isSettledAt(0);
         });
}

EngineError LayerMixer::createTooManyLayersError() {
  return {ErrorCode::kTooManyLayers,
          "active layer count exceeds the limit of " + std::to_string(kMaxActiveLayerCount)};
}

std::size_t LayerMixer::countActiveLayers() const {
  return std::count_if(layers_.begin(), layers_.end(),
                       [](const Layer& layer) { return layer.isActive; });
}

LayerMixer::Layer* LayerMixer::findLayer(const LayerStream* stream) {
  const auto match = std::find_if(layers_.begin(), layers_.end(), [stream](const Layer& layer) {
    return layer.stream.get() == stream;
  });
  return match == layers_.end() ? nullptr : &*match;
}

void LayerMixer::addLayerFrames(Layer& layer, std::span<StereoFrame> sum) {
  // Read first: a decoder may still deliver the audio and fail afterwards.
  const bool hasFailed = layer.stream->hasFailed();
  if (layer.stream->getBufferedFrameCount() < sum.size()) {
    underrunCount_ += layer.fade.getValue() > 0 && !hasFailed ? 1 : 0;
    layer.isActive = layer.isActive && !hasFailed;
    // The layer fades in again when its audio arrives.
    layer.fade.jumpToValue(0);
    layer.fade.setTarget(layer.isActive ? 1 : 0, fadeFrameCount_);
    return;
  }
  const auto frames = std::span(layerFrames_).first(sum.size());
  layer.stream->readFrames(frames);
  applyGain(frames, layer.volume);
  applyGain(frames, layer.fade);
  addFrames(frames, sum);
}

void LayerMixer::removeSilentLayers() {
  std::erase_if(layers_,
                [](const Layer& layer) { return !layer.isActive && layer.fade.getValue() <= 0; });
}

}  // namespace undertone
