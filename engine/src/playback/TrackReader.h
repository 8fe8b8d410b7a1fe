#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "dsp/stretch/FrameSource.h"
#include "playback/Track.h"

namespace undertone {

// Joins the playable frames of the current track, and then those of a successor with the same
// sample rate, into one stream without clicks. Audio thread, apart from the constructor.
class TrackReader : public FrameSource {
 public:
  explicit TrackReader(const TrackSequence& tracks);

  // Moves to the playable `frame` of the current track.
  void startAt(std::int64_t frame, bool fadesIn);

  size_t readFrames(std::span<StereoFrame> destination) noexcept override;

  // Returns whether the next `frameCount` frames of the track that is being read are decoded.
  bool hasFrames(std::int64_t frameCount) const;

  // Returns the frame of the current track from which on no skip has affected the stream yet.
  std::int64_t getCommittedEndFrame() const;

  bool isReadingSuccessor() const { return isReadingSuccessor_; }

  // Call this when the successor has become the current track.
  void promoteSuccessor() { isReadingSuccessor_ = false; }

 private:
  const Track& getTrack() const { return isReadingSuccessor_ ? *tracks_.next : *tracks_.current; }
  bool enterSuccessor();
  bool crossfadeAcrossSkip(const Timeline& timeline, std::int64_t skipFrame,
                           std::span<StereoFrame> frames);
  void applyFadeIn(std::int64_t fadeFrameCount, std::span<StereoFrame> frames);

  const TrackSequence& tracks_;
  bool isReadingSuccessor_ = false;
  std::int64_t frame_ = 0;
  // Where reading began, or resumed after the latest skip.
  std::int64_t runStartFrame_ = 0;
  bool isFadingIn_ = false;
  std::int64_t fadeInFrameIndex_ = 0;
  std::vector<StereoFrame> leadIn_;
};

}  // namespace undertone
