#pragma once

#include <algorithm>
#include <cstdint>
#include <limits>
#include <vector>

#include "playback/Duration.h"
#include "playback/SegmentList.h"

namespace undertone {

// A view of a SegmentList in the source frames of one file. A frame is playable when no skip covers
// it. Cheap to create, and real-time safe.
class Timeline {
 public:
  // The end frame of a file whose end the decoder has not reached yet.
  static constexpr std::int64_t kUnknownEndFrame = std::numeric_limits<std::int64_t>::max() / 2;
  // The length of the crossfade across a skip, and of the fades around a seek.
  static constexpr double kSpliceMs = 5;

  // Playable frames that share one effect.
  struct Span {
    std::int64_t endFrame;
    // Null outside a segment.
    const EffectParameters* segmentEffect;
  };

  Timeline(const SegmentList& segments, int sampleRate, std::int64_t endFrame)
      : segments_(segments), sampleRate_(sampleRate), endFrame_(endFrame) {}

  std::int64_t getEndFrame() const { return endFrame_; }
  std::int64_t convertToFrames(double ms) const { return convertMsToFrames(ms, sampleRate_); }

  // Returns the first playable frame at or after `frame`, or the end frame.
  std::int64_t findPlayableFrame(std::int64_t frame) const;

  // Returns the start of the first skip after the playable `frame`, or the end frame.
  std::int64_t findNextSkipFrame(std::int64_t frame) const;

  // Returns the span that contains the playable `frame`.
  Span findSpan(std::int64_t frame) const;

  // Returns the output time from `frame` to the end. Stops counting once it exceeds `limitMs`.
  double measureOutputMs(std::int64_t frame, double trackSpeed,
                         double limitMs = std::numeric_limits<double>::infinity()) const;

  // Returns whether both timelines play the same frames from `startFrame` to `endFrame`.
  bool hasSameSkips(const Timeline& other, std::int64_t startFrame, std::int64_t endFrame) const;

  // Calls `visit(startFrame, endFrame)`, in playback order, for each range of the file that is
  // needed to play `frameCount` frames from `frame`. That includes the audio around a skip's end.
  template <typename Visitor>
  void visitRequiredRanges(std::int64_t frame, std::int64_t frameCount, Visitor&& visit) const {
    const std::int64_t spliceFrameCount = convertToFrames(kSpliceMs);
    frame = findPlayableFrame(frame);
    while (frame < endFrame_ && frameCount > 0) {
      const std::int64_t skipFrame = findNextSkipFrame(frame);
      visit(frame, std::min(skipFrame, frame + frameCount + spliceFrameCount));
      frameCount -= skipFrame - frame;
      frame = findPlayableFrame(skipFrame);
      if (frame < endFrame_ && frameCount > -spliceFrameCount) {
        visit(std::max<std::int64_t>(frame - spliceFrameCount, 0),
              std::min(frame + spliceFrameCount, endFrame_));
      }
    }
  }

 private:
  const Segment* findFirstEndingAfter(const std::vector<Segment>& segments,
                                      std::int64_t frame) const;

  const SegmentList& segments_;
  int sampleRate_;
  std::int64_t endFrame_;
};

}  // namespace undertone
