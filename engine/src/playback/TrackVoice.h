#pragma once

#include <atomic>
#include <cstdint>
#include <memory>
#include <optional>
#include <span>

#include "dsp/EffectChain.h"
#include "dsp/LinearRamp.h"
#include "playback/FadeOutBuffer.h"
#include "playback/MixerEvent.h"
#include "playback/Track.h"
#include "playback/TrackCursor.h"

namespace undertone {

// The transport: plays the current track with its effects, and continues with the next. Audio
// thread, apart from the constructor and getUnderrunCount().
//
// A command that names a `target` is ignored when that is no longer the current track's source,
// because its sender did not know yet that the track had ended.
class TrackVoice {
 public:
  TrackVoice(int sampleRate, MixerEventQueue& events);

  // For OfflineRenderer, which plays one track to its end with no further command.
  void startVocoderThread() { cursor_.getStretcher().startVocoderThread(); }

  void loadTrack(const std::optional<Track>& track, double positionMs);
  void setNextTrack(const std::optional<Track>& track);
  void setStopsAfterCurrent(bool stopsAfterCurrent);
  // Starts again from the beginning when the track has ended.
  void startPlayback();
  void pausePlayback();
  void seek(const TrackSource* target, double positionMs);
  void setEffect(const TrackSource* target, const EffectParameters& effect, double fadeMs);
  void setBalance(const TrackSource* target, double left, double right);
  void setSegments(const TrackSource* target, const std::shared_ptr<const SegmentList>& segments);
  void setCrossfade(double fadeMs) { crossfadeMs_ = fadeMs; }
  // Pauses with the fade-out starting at `gain`. A gain of 0 is silent at once.
  void pauseFromGain(float gain);

  // `output` must be silent on entry.
  void renderFrames(std::span<StereoFrame> output);
  // Publishes the playhead, and emits a position event when one is due.
  void reportPosition();

  const std::optional<Track>& getTrack() const { return tracks_.current; }
  // Source time. Requires a track.
  double getPositionMs() const;
  bool isPlaying() const { return isPlaying_; }
  // Also true during a fade-out, and false while playback waits for the decoder.
  bool isAudible() const { return isCursorAudible() || fadeOut_.isActive(); }
  bool isProcessed() const;
  // Returns the output time until the track ends, or a value above `limitMs`.
  double measureRemainingMs(double limitMs) const;
  std::int64_t getStopCount() const { return stopCount_; }
  std::int64_t getUnderrunCount() const { return underrunCount_; }

 private:
  bool isCurrent(const TrackSource* target) const;
  bool isCursorAudible() const { return isCursorStarted_ && !pauseGain_.isSettledAt(0); }
  bool prepareCursor(std::size_t frameCount);
  void startCursor();
  void stopCursor();
  void adoptPendingSegments();
  void applyEditedEffect(double fadeMs);
  void applyBoundaryEffect();
  void fadeOutReverbNearEnd();
  void finishTrack();

  int sampleRate_;
  MixerEventQueue& events_;
  TrackSequence tracks_;
  std::shared_ptr<const SegmentList> pendingSegments_;
  TrackCursor cursor_;
  EffectChain effects_;
  EffectParameters appliedEffect_;
  double crossfadeMs_ = 80;
  LinearRamp pauseGain_;
  FadeOutBuffer fadeOut_;
  bool isPlaying_ = false;
  bool hasEnded_ = false;
  bool isCursorStarted_ = false;
  bool isReverbFadingOut_ = false;
  // The position while the cursor is not started.
  double startPositionMs_ = 0;
  bool isPositionEventDue_ = false;
  std::int64_t framesUntilPositionEvent_ = 0;
  // How often playback has stopped at the end of a track.
  std::int64_t stopCount_ = 0;
  std::atomic<std::int64_t> underrunCount_ = 0;
};

}  // namespace undertone
