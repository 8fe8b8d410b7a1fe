#include "playback/Timeline.h"

namespace undertone {
namespace {

// The app rounds a track's duration to milliseconds, so a skip to the end can fall short of it.
constexpr double kEndToleranceMs = 1;

}  // namespace

std::int64_t Timeline::findPlayableFrame(std::int64_t frame) const {
  const Segment* skip = findFirstEndingAfter(segments_.getSkips(), frame);
  while (skip != nullptr && convertToFrames(skip->startMs) <= frame) {
    if (convertToFrames(skip->endMs + kEndToleranceMs) >= endFrame_) {
      return endFrame_;
    }
    frame = convertToFrames(skip->endMs);
    skip = findFirstEndingAfter(segments_.getSkips(), frame);
  }
  return std::min(frame, endFrame_);
}

std::int64_t Timeline::findNextSkipFrame(std::int64_t frame) const {
  const Segment* skip = findFirstEndingAfter(segments_.getSkips(), frame);
  return skip == nullptr ? endFrame_ : std::min(convertToFrames(skip->startMs), endFrame_);
}

Timeline::Span Timeline::findSpan(std::int64_t frame) const {
  const std::int64_t skipFrame = findNextSkipFrame(frame);
  const Segment* segment = findFirstEndingAfter(segments_.getEffectSegments(), frame);
  if (segment == nullptr) {
    return {skipFrame, nullptr};
  }
  const std::int64_t segmentStartFrame = convertToFrames(segment->startMs);
  if (frame < segmentStartFrame) {
    return {std::min(segmentStartFrame, skipFrame), nullptr};
  }
  return {std::min(convertToFrames(segment->endMs), skipFrame), &segment->effect};
}

double Timeline::measureOutputMs(std::int64_t frame, double trackSpeed, double limitMs) const {
  double outputMs = 0;
  frame = findPlayableFrame(frame);
  while (frame < endFrame_ && outputMs <= limitMs) {
    const Span span = findSpan(frame);
    const double speed = span.segmentEffect != nullptr ? span.segmentEffect->speed : trackSpeed;
    outputMs += convertFramesToMs(static_cast<double>(span.endFrame - frame), sampleRate_) / speed;
    frame = findPlayableFrame(span.endFrame);
  }
  return outputMs;
}

bool Timeline::hasSameSkips(const Timeline& other, std::int64_t startFrame,
                            std::int64_t endFrame) const {
  endFrame = std::min(endFrame, endFrame_);
  for (std::int64_t frame = startFrame; frame < endFrame;) {
    const std::int64_t playableFrame = findPlayableFrame(frame);
    if (playableFrame != other.findPlayableFrame(frame)) {
      return false;
    }
    frame = std::min(findNextSkipFrame(playableFrame), endFrame);
    if (frame != std::min(other.findNextSkipFrame(playableFrame), endFrame)) {
      return false;
    }
  }
  return true;
}

const Segment* Timeline::findFirstEndingAfter(const std::vector<Segment>& segments,
                                              std::int64_t frame) const {
  const auto match = std::partition_point(
      segments.begin(), segments.end(),
      [&](const Segment& segment) { return convertToFrames(segment.endMs) <= frame; });
  return match == segments.end() ? nullptr : &*match;
}

}  // namespace undertone
