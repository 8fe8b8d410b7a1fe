#pragma once

#include <vector>

#include "codec/Ffmpeg.h"
#include "core/StereoFrame.h"

namespace undertone {

// Converts decoded frames of any sample format, channel layout and rate to finite stereo float
// frames at one rate. The input format may change between frames. One thread at a time.
class StereoConverter {
 public:
  explicit StereoConverter(int outputSampleRate) : outputSampleRate_(outputSampleRate) {}
  ~StereoConverter();
  StereoConverter(const StereoConverter&) = delete;
  StereoConverter& operator=(const StereoConverter&) = delete;

  // Replaces the content of `output`.
  void convertFrame(const AVFrame& input, std::vector<StereoFrame>& output);

  // Drops the resampler's history, for a seek.
  void resetState() { resampler_.reset(); }

 private:
  bool isConfiguredFor(const AVFrame& input) const;
  void configureFor(const AVFrame& input);

  int outputSampleRate_;
  int inputSampleRate_ = 0;
  int inputSampleFormat_ = AV_SAMPLE_FMT_NONE;
  AVChannelLayout inputLayout_ = {};
  FfmpegPointer<SwrContext> resampler_;
};

}  // namespace undertone
