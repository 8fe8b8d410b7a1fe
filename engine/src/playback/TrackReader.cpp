#include "playback/TrackReader.h"

#include <algorithm>

#include "dsp/Gain.h"
#include "dsp/stretch/TimeStretcher.h"
#include "playback/FadeCurve.h"

namespace undertone {

TrackReader::TrackReader(const TrackSequence& tracks)
    : tracks_(tracks),
      leadIn_(convertMsToFrames(Timeline::kSpliceMs, TimeStretcher::kMaxSourceSampleRate)) {}

void TrackReader::startAt(std::int64_t frame, bool fadesIn) {
  isReadingSuccessor_ = false;
  frame_ = frame;
  runStartFrame_ = frame;
  isFadingIn_ = fadesIn;
  fadeInFrameIndex_ = 0;
}

size_t TrackReader::readFrames(std::span<StereoFrame> destination) noexcept {
  std::span<StereoFrame> remaining = destination;
  while (!remaining.empty()) {
    const Timeline timeline = getTrack().getTimeline();
    if (frame_ >= timeline.getEndFrame()) {
      if (enterSuccessor()) {
        continue;
      }
      break;
    }
    const std::int64_t skipFrame = timeline.findNextSkipFrame(frame_);
    const auto frames =
        remaining.first(std::clamp<std::int64_t>(skipFrame - frame_, 0, std::ssize(remaining)));
    if (!getTrack().source->copyFrames(frame_, frames) ||
        !crossfadeAcrossSkip(timeline, skipFrame, frames)) {
      break;
    }
    applyFadeIn(timeline.convertToFrames(Timeline::kSpliceMs), frames);
    remaining = remaining.subspan(frames.size());
    frame_ += std::ssize(frames);
    if (frame_ >= skipFrame) {
      frame_ = timeline.findPlayableFrame(frame_);
      runStartFrame_ = frame_;
    }
  }
  return destination.size() - remaining.size();
}

bool TrackReader::hasFrames(std::int64_t frameCount) const {
  return getTrack().source->hasFrames(*getTrack().segments, frame_, frameCount);
}

std::int64_t TrackReader::getCommittedEndFrame() const {
  const Timeline timeline = tracks_.current->getTimeline();
  return isReadingSuccessor_ ? timeline.getEndFrame()
                             : frame_ + timeline.convertToFrames(Timeline::kSpliceMs);
}

bool TrackReader::enterSuccessor() {
  const Track* successor = tracks_.getSuccessor();
  if (isReadingSuccessor_ || successor == nullptr ||
      successor->source->getSampleRate() != tracks_.current->source->getSampleRate() ||
      !successor->isBufferedAt(0)) {
    return false;
  }
  const std::int64_t frame = successor->getTimeline().findPlayableFrame(0);
  startAt(frame, frame > 0);
  isReadingSuccessor_ = true;
  return true;
}

// The last frames before a skip fade into the last frames inside it, so that the stream is the
// unaltered source again from the skip's end. Before a skip to the end they fade into silence.
bool TrackReader::crossfadeAcrossSkip(const Timeline& timeline, std::int64_t skipFrame,
                                      std::span<StereoFrame> frames) {
  const std::int64_t fadeFrameCount =
      std::min(timeline.convertToFrames(Timeline::kSpliceMs), skipFrame - runStartFrame_);
  const std::int64_t fadeStartFrame = skipFrame - fadeFrameCount;
  const std::int64_t firstIndex = std::max<std::int64_t>(fadeStartFrame - frame_, 0);
  if (skipFrame >= timeline.getEndFrame() || firstIndex >= std::ssize(frames)) {
    return true;
  }

  const auto leadIn = std::span(leadIn_).first(fadeFrameCount);
  const std::int64_t targetFrame = timeline.findPlayableFrame(skipFrame);
  if (targetFrame >= timeline.getEndFrame()) {
    std::fill(leadIn.begin(), leadIn.end(), StereoFrame{});
  } else if (!getTrack().source->copyFrames(targetFrame - fadeFrameCount, leadIn)) {
    return false;
  }
  for (std::int64_t index = firstIndex; index < std::ssize(frames); ++index) {
    const std::int64_t fadeIndex = frame_ + index - fadeStartFrame;
    frames[index] = interpolateFrames(frames[index], leadIn[fadeIndex],
                                      getFadeInGain(fadeIndex, fadeFrameCount));
  }
  return true;
}

void TrackReader::applyFadeIn(std::int64_t fadeFrameCount, std::span<StereoFrame> frames) {
  for (size_t index = 0; isFadingIn_ && index < frames.size(); ++index) {
    frames[index] = frames[index] * getFadeInGain(fadeInFrameIndex_, fadeFrameCount);
    isFadingIn_ = ++fadeInFrameIndex_ < fadeFrameCount;
  }
}

}  // namespace undertone
