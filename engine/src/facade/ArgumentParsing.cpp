#include "facade/ArgumentParsing.h"

namespace undertone {
namespace {

std::optional<std::string> parseOptionalString(const Argument& text) {
  return text.isNull() ? std::nullopt : std::optional(text.getString());
}

}  // namespace

FileOpener parseFileSource(const Argument& source, PathOpener openPath) {
  const Argument descriptor = source.getProperty("fileDescriptor");
  if (!descriptor.isNull()) {
    return [file = descriptor.getFile()] { return file; };
  }
  return [openPath, path = source.getProperty("path").getPath()] { return openPath(path); };
}

EffectParameters parseEffect(const Argument& effect) {
  const Argument lowpassHz = effect.getProperty("lowpassHz");
  return {
      .speed = effect.getProperty("speed").getNumber(),
      .pitchSemitones = effect.getProperty("pitchSemitones").getNumber(),
      .reverbMix = effect.getProperty("reverbMix").getNumber(),
      .reverbRoom = effect.getProperty("reverbRoom").getNumber(),
      .lowpassHz = lowpassHz.isNull() ? std::nullopt : std::optional(lowpassHz.getNumber()),
      .radio = effect.getProperty("radio").getBoolean(),
      .rotationHz = effect.getProperty("rotationHz").getNumber(),
  };
}

std::vector<Segment> parseSegments(const Argument& segments) {
  std::vector<Segment> result;
  for (const Argument& segment : segments.getElements()) {
    const bool isSkip = segment.getProperty("isSkip").getBoolean();
    result.push_back({
        .startMs = segment.getProperty("startMs").getNumber(),
        .endMs = segment.getProperty("endMs").getNumber(),
        .isSkip = isSkip,
        .effect = isSkip ? EffectParameters() : parseEffect(segment.getProperty("effect")),
    });
  }
  return result;
}

TrackSettings parseTrackSettings(const Argument& settings) {
  return {
      .effect = parseEffect(settings.getProperty("effect")),
      .segments = parseSegments(settings.getProperty("segments")),
      .balanceL = settings.getProperty("balanceL").getNumber(),
      .balanceR = settings.getProperty("balanceR").getNumber(),
  };
}

PlaybackTrack parsePlaybackTrack(const Argument& track) {
  PlaybackTrack result;
  result.playbackId = track.getProperty("playbackId").getInteger();
  result.openFile = parseFileSource(track.getProperty("source"));
  result.settings = parseTrackSettings(track);
  return result;
}

std::optional<SleepTimer> parseSleepTimer(const Argument& timer) {
  if (timer.isNull()) {
    return std::nullopt;
  }
  const Argument mode = timer.getProperty("mode");
  if (mode.getString() == "endOfTrack") {
    return SleepTimer{SleepTimer::Mode::kEndOfTrack, 0};
  }
  if (mode.getString() == "duration") {
    return SleepTimer{SleepTimer::Mode::kDuration, timer.getProperty("durationMs").getNumber()};
  }
  mode.throwInvalid("duration or endOfTrack");
}

TagChanges parseTagChanges(const Argument& changes) {
  TagChanges result;
  result.title = parseOptionalString(changes.getProperty("title"));
  result.artist = parseOptionalString(changes.getProperty("artist"));
  result.album = parseOptionalString(changes.getProperty("album"));
  result.comment = parseOptionalString(changes.getProperty("comment"));
  result.coverPath = parseOptionalString(changes.getProperty("coverPath"));
  return result;
}

}  // namespace undertone
