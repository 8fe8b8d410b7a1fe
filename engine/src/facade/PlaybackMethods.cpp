#include "facade/ArgumentParsing.h"
#include "facade/Methods.h"

namespace undertone {
namespace {

CompletionCallback createCompletionCallback(const OutcomeCallback& onOutcome) {
  return [onOutcome](const std::optional<EngineError>& error) {
    onOutcome(error ? Outcome(*error) : Outcome(Value()));
  };
}

void loadTrack(EngineContext& context, const Arguments& arguments,
               const OutcomeCallback& onOutcome) {
  context.player.loadTrack(parsePlaybackTrack(arguments.getArgument(0, "track")),
                           arguments.getArgument(1, "positionMs").getNumber(),
                           createCompletionCallback(onOutcome));
}

void setNextTrack(EngineContext& context, const Arguments& arguments,
                  const OutcomeCallback& onOutcome) {
  const Argument track = arguments.getArgument(0, "track");
  context.player.setNextTrack(
      track.isNull() ? std::nullopt : std::optional(parsePlaybackTrack(track)),
      createCompletionCallback(onOutcome));
}

void replaceTrackSource(EngineContext& context, const Arguments& arguments,
                        const OutcomeCallback& onOutcome) {
  context.player.replaceTrackSource(arguments.getArgument(0, "playbackId").getInteger(),
                                    parseFileSource(arguments.getArgument(1, "source")),
                                    createCompletionCallback(onOutcome));
}

void unloadTrack(EngineContext& context, const Arguments&) {
  context.player.unloadTrack();
}

void startPlayback(EngineContext& context, const Arguments&) {
  context.player.startPlayback();
}

void pausePlayback(EngineContext& context, const Arguments&) {
  context.player.pausePlayback();
}

void seek(EngineContext& context, const Arguments& arguments) {
  context.player.seek(arguments.getArgument(0, "positionMs").getNumber());
}

void setEffect(EngineContext& context, const Arguments& arguments) {
  context.player.setEffect(parseEffect(arguments.getArgument(0, "effect")),
                           arguments.getArgument(1, "fadeMs").getNumber());
}

void setBalance(EngineContext& context, const Arguments& arguments) {
  context.player.setBalance(arguments.getArgument(0, "left").getNumber(),
                            arguments.getArgument(1, "right").getNumber());
}

void setSegments(EngineContext& context, const Arguments& arguments) {
  context.player.setSegments(parseSegments(arguments.getArgument(0, "segments")));
}

void setCrossfade(EngineContext& context, const Arguments& arguments) {
  context.player.setCrossfade(arguments.getArgument(0, "fadeMs").getNumber());
}

void loadLayer(EngineContext& context, const Arguments& arguments,
               const OutcomeCallback& onOutcome) {
  context.player.loadLayer(arguments.getArgument(0, "id").getString(),
                           arguments.getArgument(1, "path").getPath(),
                           createCompletionCallback(onOutcome));
}

void unloadLayer(EngineContext& context, const Arguments& arguments) {
  context.player.unloadLayer(arguments.getArgument(0, "id").getString());
}

void setLayer(EngineContext& context, const Arguments& arguments) {
  context.player.setLayer(arguments.getArgument(0, "id").getString(),
                          arguments.getArgument(1, "volume").getNumber(),
                          arguments.getArgument(2, "active").getBoolean());
}

void setMasterAmbientVolume(EngineContext& context, const Arguments& arguments) {
  context.player.setMasterAmbientVolume(arguments.getArgument(0, "volume").getNumber());
}

void setSleepTimer(EngineContext& context, const Arguments& arguments) {
  context.player.setSleepTimer(parseSleepTimer(arguments.getArgument(0, "timer")));
}

}  // namespace

void addPlaybackMethods(MethodTable& table) {
  table.requests.insert({
      {"loadTrack", loadTrack},
      {"setNextTrack", setNextTrack},
      {"replaceTrackSource", replaceTrackSource},
      {"loadLayer", loadLayer},
  });
  table.commands.insert({
      {"unloadTrack", unloadTrack},
      {"startPlayback", startPlayback},
      {"pausePlayback", pausePlayback},
      {"seek", seek},
      {"setEffect", setEffect},
      {"setBalance", setBalance},
      {"setSegments", setSegments},
      {"setCrossfade", setCrossfade},
      {"unloadLayer", unloadLayer},
      {"setLayer", setLayer},
      {"setMasterAmbientVolume", setMasterAmbientVolume},
      {"setSleepTimer", setSleepTimer},
  });
}

}  // namespace undertone
