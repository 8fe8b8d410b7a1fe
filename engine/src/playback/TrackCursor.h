#pragma once

#include <cstdint>
#include <span>

#include "dsp/stretch/TimeStretcher.h"
#include "playback/Track.h"
#include "playback/TrackReader.h"

namespace undertone {

// Moves through the current track span by span, produces its time-stretched audio, and knows the
// source position of the next output frame. Audio thread, apart from the constructor. The other
// methods require a call of startAt() for the current track.
class TrackCursor {
 public:
  TrackCursor(const TrackSequence& tracks, int outputSampleRate)
      : tracks_(tracks), reader_(tracks), stretcher_(outputSampleRate) {}

  // Requires an open source. A start after frame 0 always fades in.
  void startAt(double positionMs, bool fadesIn);

  // Call this at the end of a track, once its successor has become the current track.
  void continueWithSuccessor();

  // Returns whether the audio for `outputFrameCount` frames is decoded.
  bool canRender(size_t outputFrameCount) const;

  // Returns the frame count, which is less than `output.size()` only at the end of a span.
  size_t renderSpanFrames(std::span<StereoFrame> output);

  // Fills `output` without regard to spans. Only startAt() may follow.
  void renderFinalFrames(std::span<StereoFrame> output) {
    stretcher_.renderFrames(reader_, output);
  }

  // Call this before the current track's segments are replaced. Returns false when the change
  // affects audio that has been read ahead, which takes a new start.
  bool prepareForSegments(const SegmentList& segments);

  TimeStretcher& getStretcher() { return stretcher_; }
  const EffectParameters& getSpanEffect() const;
  std::int64_t getFrame() const;
  bool isAtEnd() const { return anchorFrame_ >= getTimeline().getEndFrame(); }
  bool isReadingSuccessor() const { return reader_.isReadingSuccessor(); }

 private:
  Timeline getTimeline() const { return tracks_.current->getTimeline(); }

  const TrackSequence& tracks_;
  TrackReader reader_;
  TimeStretcher stretcher_;
  // A source frame in the current span, and its position in the stream that the stretcher reads.
  std::int64_t anchorFrame_ = 0;
  std::int64_t anchorStreamPosition_ = 0;
};

}  // namespace undertone
