#pragma once

#include <cstddef>
#include <limits>
#include <optional>
#include <span>
#include <vector>

#include "core/StereoFrame.h"
#include "dsp/stretch/FrameSource.h"
#include "dsp/stretch/Resampler.h"
#include "dsp/stretch/VocoderStage.h"
#include "dsp/stretch/VocoderThread.h"

namespace undertone {

// Changes speed and pitch independently, and converts the source's sample rate to the output's.
// Positions are in source frames, counted from the first frame read after resetState().
// Speed is clamped to [0.5, 2] and pitch to 12 semitones either way.
// Only the constructor and startVocoderThread() allocate. The methods belong to one thread, such as
// the audio thread.
class TimeStretcher {
 public:
  // Upper bound of the source audio that is read ahead of getSourcePosition().
  static constexpr double kMaxLookaheadSeconds = 0.75;
  static constexpr int kMaxSourceSampleRate = 384000;

  explicit TimeStretcher(int outputSampleRate);

  // For offline rendering, with identical output. From now on a second thread reads the source and
  // runs the vocoder, up to VocoderThread::kMaxLeadSeconds of output ahead and never past
  // `stopPosition`. Other than renderFrames() and getSourcePosition(), the methods below may then
  // be called only before the first frame or at a `stopPosition`.
  void startVocoderThread();
  bool hasVocoderThread() const noexcept { return vocoderThread_.has_value(); }

  // Discards all buffered audio. The next output frame is the next frame that the source returns.
  void resetState(int sourceSampleRate, double speed, double pitchSemitones) noexcept;

  // Ramps speed and pitch from their current values over `fadeMs`.
  void setRates(double speed, double pitchSemitones, double fadeMs) noexcept;

  // Like setRates(), but the position advances at `speed` at once and only the pitch is ramped, so
  // that a span that starts here lasts exactly its length divided by `speed`.
  void setRatesAtBoundary(double speed, double pitchSemitones, double fadeMs) noexcept;

  // Fills `output` and returns the frame count, which is less than `output.size()` only when
  // getSourcePosition() has reached `stopPosition`. Frames that `source` does not have count as
  // silence and are requested again later, so the end of a stream needs no flush.
  size_t renderFrames(FrameSource& source, std::span<StereoFrame> output,
                      double stopPosition = std::numeric_limits<double>::infinity()) noexcept;

  // Returns the source position of the next output frame.
  double getSourcePosition() const noexcept { return blockPosition_ + blockOffset_ * sourceStep_; }

  // Returns an upper bound of the frames that rendering `outputFrameCount` frames reads next.
  size_t getRequiredFrameCount(size_t outputFrameCount) const noexcept;

 private:
  void renderBlock(FrameSource& source, double stopPosition) noexcept;

  int outputSampleRate_;
  // Source frames per output frame at a speed of 1.
  double sampleRateRatio_ = 1;
  VocoderStage vocoderStage_;
  std::vector<StereoFrame> vocoderFrames_;
  std::optional<VocoderThread> vocoderThread_;
  Resampler resampler_;

  // Rendering in blocks of one size makes the output independent of the caller's sizes.
  Resampler::Block block_;
  size_t blockOffset_ = 0;
  // The source position is that of `block_`'s first frame plus `sourceStep_` per frame.
  double blockPosition_ = 0;
  double sourceStep_ = 1;
  double lastStopPosition_ = 0;
};

}  // namespace undertone
