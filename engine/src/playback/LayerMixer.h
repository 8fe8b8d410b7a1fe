#pragma once

#include <atomic>
#include <cstddef>
#include <cstdint>
#include <memory>
#include <span>
#include <vector>

#include "dsp/LinearRamp.h"
#include "playback/LayerStream.h"

namespace undertone {

// Sums the ambient layers that are active or fading out. Audio thread, apart from the constructor
// and getUnderrunCount(). The caller keeps a further reference to each stream.
class LayerMixer {
 public:
  static constexpr std::size_t kMaxActiveLayerCount = 12;
  static constexpr double kFadeMs = 300;

  LayerMixer(int sampleRate, std::size_t maxBlockFrameCount);

  // Returns false, and changes nothing, when that would exceed kMaxActiveLayerCount.
  bool activateLayer(const std::shared_ptr<LayerStream>& stream, double volume);
  void deactivateLayer(const LayerStream* stream);
  // Deactivates every layer with its fade-out scaled by `gain`. A gain of 0 is silent at once.
  void deactivateAllFromGain(float gain);
  void setMasterVolume(double volume);
  void fadeOutMaster(int frameCount) { masterVolume_.setTarget(0, frameCount); }

  void addTo(std::span<StereoFrame> output);

  bool isEmpty() const { return layers_.empty(); }
  bool hasActiveLayer() const { return countActiveLayers() > 0; }
  bool isAudible() const;
  std::int64_t getUnderrunCount() const { return underrunCount_; }

  static EngineError createTooManyLayersError();

 private:
  struct Layer {
    std::shared_ptr<LayerStream> stream;
    LinearRamp volume;
    LinearRamp fade;
    bool isActive = false;
  };

  std::size_t countActiveLayers() const;
  Layer* findLayer(const LayerStream* stream);
  void addLayerFrames(Layer& layer, std::span<StereoFrame> sum);
  void removeSilentLayers();

  int fadeFrameCount_;
  int volumeRampFrameCount_;
  std::vector<Layer> layers_;
  LinearRamp masterVolume_{1};
  std::vector<StereoFrame> layerFrames_;
  std::vector<StereoFrame> sumFrames_;
  std::atomic<std::int64_t> underrunCount_ = 0;
};

}  // namespace undertone
