#include "playback/TrackCursor.h"

#include <algorithm>

namespace undertone {

void TrackCursor::startAt(double positionMs, bool fadesIn) {
  const Timeline timeline = getTimeline();
  anchorFrame_ = timeline.findPlayableFrame(timeline.convertToFrames(positionMs));
  anchorStreamPosition_ = 0;
  reader_.startAt(anchorFrame_, fadesIn || anchorFrame_ > 0);
  const EffectParameters& effect = getSpanEffect();
  stretcher_.resetState(tracks_.current->source->getSampleRate(), effect.speed,
                        effect.pitchSemitones);
}

void TrackCursor::continueWithSuccessor() {
  if (reader_.isReadingSuccessor()) {
    reader_.promoteSuccessor();
    anchorFrame_ = getTimeline().findPlayableFrame(0);
  } else {
    startAt(0, false);
  }
}

bool TrackCursor::canRender(size_t outputFrameCount) const {
  // A vocoder thread owns the reader, and OfflineRenderer waits for the decoder beforehand.
  return stretcher_.hasVocoderThread() || reader_.hasFrames(static_cast<std::int64_t>(
                                              stretcher_.getRequiredFrameCount(outputFrameCount)));
}

size_t TrackCursor::renderSpanFrames(std::span<StereoFrame> output) {
  const Timeline timeline = getTimeline();
  const std::int64_t spanEndFrame =
      std::max(timeline.findSpan(anchorFrame_).endFrame, anchorFrame_);
  const std::int64_t stopPosition = anchorStreamPosition_ + (spanEndFrame - anchorFrame_);
  const size_t frameCount =
      stretcher_.renderFrames(reader_, output, static_cast<double>(stopPosition));
  if (frameCount < output.size() ||
      stretcher_.getSourcePosition() >= static_cast<double>(stopPosition)) {
    anchorFrame_ = timeline.findPlayableFrame(spanEndFrame);
    anchorStreamPosition_ = stopPosition;
  }
  return frameCount;
}

bool TrackCursor::prepareForSegments(const SegmentList& segments) {
  const std::int64_t frame = getFrame();
  anchorStreamPosition_ += frame - anchorFrame_;
  anchorFrame_ = frame;
  return getTimeline().hasSameSkips(tracks_.current->source->getTimeline(segments), frame,
                                    reader_.getCommittedEndFrame());
}

const EffectParameters& TrackCursor::getSpanEffect() const {
  const EffectParameters* segmentEffect = getTimeline().findSpan(anchorFrame_).segmentEffect;
  return segmentEffect != nullptr ? *segmentEffect : tracks_.current->effect;
}

std::int64_t TrackCursor::getFrame() const {
  const std::int64_t frame = anchorFrame_ - anchorStreamPosition_ +
                             static_cast<std::int64_t>(stretcher_.getSourcePosition());
  // One output frame can step over a span that is only a few source frames long.
  const std::int64_t lastFrame = getTimeline().findSpan(anchorFrame_).endFrame - 1;
  return std::max(std::min(frame, lastFrame), anchorFrame_);
}

}  // namespace undertone
