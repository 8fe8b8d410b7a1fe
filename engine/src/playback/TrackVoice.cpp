#include "playback/TrackVoice.h"

#include <algorithm>
#include <cmath>
#include <limits>

#include "dsp/Gain.h"

namespace undertone {
namespace {

constexpr double kPauseRampMs = 10;
constexpr double kPositionIntervalMs = 50;
constexpr double kReverbFadeOutMs = 500;
// Position events leave this much of the queue to the events that must not be lost.
constexpr std::size_t kReservedEventCount = 256;

}  // namespace

TrackVoice::TrackVoice(int sampleRate, MixerEventQueue& events)
    : sampleRate_(sampleRate),
      events_(events),
      cursor_(tracks_, sampleRate),
      effects_(sampleRate),
      fadeOut_(convertMsToFrames(Timeline::kSpliceMs, sampleRate)) {}

void TrackVoice::loadTrack(const std::optional<Track>& track, double positionMs) {
  stopCursor();
  tracks_.current = track;
  tracks_.next.reset();
  pendingSegments_.reset();
  isPlaying_ = false;
  hasEnded_ = false;
  startPositionMs_ = positionMs;
  isPositionEventDue_ = true;
}

void TrackVoice::setNextTrack(const std::optional<Track>& track) {
  if (cursor_.isReadingSuccessor()) {
    stopCursor();
  }
  tracks_.next = track;
}

void TrackVoice::setStopsAfterCurrent(bool stopsAfterCurrent) {
  tracks_.stopsAfterCurrent = stopsAfterCurrent;
}

void TrackVoice::startPlayback() {
  if (!tracks_.current) {
    return;
  }
  if (hasEnded_) {
    seek(tracks_.current->source.get(), 0);
  }
  isPlaying_ = true;
  pauseGain_.setTarget(1, getRampFrameCount(kPauseRampMs, sampleRate_));
}

void TrackVoice::pausePlayback() {
  isPlaying_ = false;
  pauseGain_.setTarget(0, getRampFrameCount(kPauseRampMs, sampleRate_));
  isPositionEventDue_ = true;
}

void TrackVoice::pauseFromGain(float gain) {
  pauseGain_.jumpToValue(pauseGain_.getValue() * gain);
  if (gain == 0) {
    fadeOut_.discardFrames();
  } else {
    fadeOut_.scaleFrames(gain);
  }
  pausePlayback();
}

void TrackVoice::seek(const TrackSource* target, double positionMs) {
  if (!isCurrent(target)) {
    return;
  }
  stopCursor();
  adoptPendingSegments();
  hasEnded_ = false;
  startPositionMs_ = positionMs;
  isPositionEventDue_ = true;
}

void TrackVoice::setEffect(const TrackSource* target, const EffectParameters& effect,
                           double fadeMs) {
  if (isCurrent(target)) {
    tracks_.current->effect = effect;
    applyEditedEffect(fadeMs);
  }
}

void TrackVoice::setBalance(const TrackSource* target, double left, double right) {
  if (isCurrent(target)) {
    tracks_.current->balanceL = left;
    tracks_.current->balanceR = right;
  }
}

void TrackVoice::setSegments(const TrackSource* target,
                             const std::shared_ptr<const SegmentList>& segments) {
  if (isCurrent(target)) {
    pendingSegments_ = segments;
    adoptPendingSegments();
  }
}

void TrackVoice::renderFrames(std::span<StereoFrame> output) {
  adoptPendingSegments();
  while (!output.empty() && prepareCursor(output.size())) {
    std::span<StereoFrame> frames = output;
    if (!isPlaying_) {
      // Rendering past the end of the fade-out would drop audio.
      const float rampFrameCount =
          pauseGain_.getValue() * static_cast<float>(getRampFrameCount(kPauseRampMs, sampleRate_));
      frames = frames.first(std::clamp<std::size_t>(std::lround(rampFrameCount), 1, frames.size()));
    }
    fadeOutReverbNearEnd();
    frames = frames.first(cursor_.renderSpanFrames(frames));
    effects_.processFrames(frames);
    applyGain(frames, pauseGain_);
    fadeOut_.addTo(frames);
    framesUntilPositionEvent_ -= std::ssize(frames);
    output = output.subspan(frames.size());

    if (cursor_.isAtEnd()) {
      finishTrack();
    } else {
      applyBoundaryEffect();
    }
  }
  fadeOut_.addTo(output);
}

void TrackVoice::reportPosition() {
  if (!tracks_.current) {
    return;
  }
  const double positionMs = getPositionMs();
  tracks_.current->source->setPlayhead(positionMs);

  const std::int64_t intervalFrameCount = convertMsToFrames(kPositionIntervalMs, sampleRate_);
  if (isPositionEventDue_) {
    framesUntilPositionEvent_ = 0;
  } else if (!isPlaying_ || framesUntilPositionEvent_ > 0) {
    return;
  }
  isPositionEventDue_ = false;
  framesUntilPositionEvent_ += intervalFrameCount;
  if (events_.getWritableCount() > kReservedEventCount) {
    events_.pushItem({.type = MixerEvent::Type::kPosition,
                      .source = tracks_.current->source,
                      .positionMs = positionMs});
  }
}

bool TrackVoice::isProcessed() const {
  return isCursorAudible() &&
         (effects_.isActive() || appliedEffect_.speed != 1 || appliedEffect_.pitchSemitones != 0);
}

double TrackVoice::measureRemainingMs(double limitMs) const {
  if (!tracks_.current || !tracks_.current->source->isOpen()) {
    return std::numeric_limits<double>::infinity();
  }
  const Track& track = *tracks_.current;
  const Timeline timeline = track.source->getExpectedTimeline(*track.segments);
  return timeline.measureOutputMs(timeline.convertToFrames(getPositionMs()), track.effect.speed,
                                  limitMs);
}

bool TrackVoice::isCurrent(const TrackSource* target) const {
  return tracks_.current && tracks_.current->source.get() == target;
}

double TrackVoice::getPositionMs() const {
  const Track& track = *tracks_.current;
  if (isCursorStarted_) {
    return convertFramesToMs(static_cast<double>(cursor_.getFrame()),
                             track.source->getSampleRate());
  }
  return track.segments->findPlayablePositionMs(startPositionMs_);
}

// Returns whether the cursor has audio to render now.
bool TrackVoice::prepareCursor(std::size_t frameCount) {
  if (!isPlaying_ && !isCursorAudible()) {
    return false;
  }
  const std::shared_ptr<TrackSource>& source = tracks_.current->source;
  // Read first: a decoder may still deliver the audio and fail afterwards.
  const bool hasFailed = source->hasFailed();
  if (isCursorStarted_) {
    if (cursor_.canRender(frameCount + fadeOut_.getFrameCount())) {
      return true;
    }
    underrunCount_ += hasFailed ? 0 : 1;
    stopCursor();
    return false;
  }
  if (tracks_.current->isBufferedAt(startPositionMs_)) {
    startCursor();
    return true;
  }
  if (hasFailed) {
    pausePlayback();
    events_.pushItem({.type = MixerEvent::Type::kTrackFailed, .source = source});
  }
  return false;
}

void TrackVoice::startCursor() {
  cursor_.startAt(startPositionMs_, fadeOut_.isActive());
  appliedEffect_ = cursor_.getSpanEffect();
  effects_.setParameters(appliedEffect_, 0);
  effects_.resetState();
  pauseGain_.jumpToValue(1);
  isReverbFadingOut_ = false;
  isCursorStarted_ = true;
}

// Fades out what is audible. Playback starts again from the same position once that is decoded.
void TrackVoice::stopCursor() {
  if (!isCursorStarted_) {
    return;
  }
  startPositionMs_ = getPositionMs();
  if (isCursorAudible() && pauseGain_.getValue() > 0) {
    fadeOut_.captureFrames([this](std::span<StereoFrame> frames) {
      cursor_.renderFinalFrames(frames);
      effects_.processFrames(frames);
      applyGain(frames, pauseGain_);
    });
  }
  isCursorStarted_ = false;
}

// The old segments stay in force until the audio for the new ones is decoded, which avoids a gap.
void TrackVoice::adoptPendingSegments() {
  if (!pendingSegments_) {
    return;
  }
  if (isCursorStarted_) {
    if (isCursorAudible() &&
        !tracks_.current->source->isBufferedAt(*pendingSegments_, getPositionMs())) {
      return;
    }
    if (!cursor_.prepareForSegments(*pendingSegments_) || isReverbFadingOut_) {
      stopCursor();
    }
  }
  tracks_.current->segments = std::move(pendingSegments_);
  isPositionEventDue_ |= !isPlaying_;
  applyEditedEffect(crossfadeMs_);
}

void TrackVoice::applyEditedEffect(double fadeMs) {
  if (!isCursorStarted_ || cursor_.getSpanEffect() == appliedEffect_) {
    return;
  }
  if (!isCursorAudible()) {
    // Playback resumes with the new effect, not with a crossfade from the old one.
    stopCursor();
    return;
  }
  appliedEffect_ = cursor_.getSpanEffect();
  cursor_.getStretcher().setRates(appliedEffect_.speed, appliedEffect_.pitchSemitones, fadeMs);
  effects_.setParameters(appliedEffect_, fadeMs);
}

void TrackVoice::applyBoundaryEffect() {
  if (cursor_.getSpanEffect() == appliedEffect_) {
    return;
  }
  appliedEffect_ = cursor_.getSpanEffect();
  cursor_.getStretcher().setRatesAtBoundary(appliedEffect_.speed, appliedEffect_.pitchSemitones,
                                            crossfadeMs_);
  effects_.setParameters(appliedEffect_, crossfadeMs_);
}

void TrackVoice::fadeOutReverbNearEnd() {
  if (isReverbFadingOut_ || !effects_.isActive() || tracks_.getSuccessor() != nullptr) {
    return;
  }
  const double remainingMs = measureRemainingMs(kReverbFadeOutMs);
  if (remainingMs <= kReverbFadeOutMs) {
    effects_.fadeOutReverb(static_cast<int>(convertMsToFrames(remainingMs, sampleRate_)));
    isReverbFadingOut_ = true;
  }
}

void TrackVoice::finishTrack() {
  const Track* successor = tracks_.getSuccessor();
  if (tracks_.stopsAfterCurrent) {
    events_.pushItem({.type = MixerEvent::Type::kSleepTimerExpired});
  }
  events_.pushItem({.type = MixerEvent::Type::kEnded,
                    .source = tracks_.current->source,
                    .nextSource = successor != nullptr ? successor->source : nullptr});
  isPositionEventDue_ = successor != nullptr;

  if (successor == nullptr) {
    stopCursor();
    isPlaying_ = false;
    hasEnded_ = true;
    ++stopCount_;
    return;
  }
  // A reverb that has faded out only returns with a new start.
  if (isReverbFadingOut_ || !successor->isBufferedAt(0)) {
    stopCursor();
  }
  tracks_.current = std::exchange(tracks_.next, std::nullopt);
  pendingSegments_.reset();
  startPositionMs_ = 0;
  if (isCursorStarted_) {
    cursor_.continueWithSuccessor();
    applyBoundaryEffect();
  }
}

}  // namespace undertone
