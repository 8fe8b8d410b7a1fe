#pragma once

#include <map>
#include <memory>
#include <string_view>

#include "core/AudioOutput.h"
#include "facade/Arguments.h"
#include "facade/EventEmitter.h"
#include "facade/JobQueue.h"
#include "playback/Player.h"

namespace undertone {

// What the methods operate on. Members are destroyed last to first, so nothing outlives what it
// uses. Each kind of job has its own queue, so that a long job never delays a job of another kind.
struct EngineContext {
  EngineContext(std::unique_ptr<AudioOutput> audioOutput, EventCallback onEvent)
      : events(std::move(onEvent)), output(std::move(audioOutput)), player(*output, events) {}

  EventEmitter events;
  std::unique_ptr<AudioOutput> output;
  JobQueue metadataJobs{4};
  JobQueue wholeFileJobs{2};
  JobQueue waveformJobs{2};
  JobQueue exportJobs{1};
  Player player;
};

// A method without a result. Runs on the caller's thread and must not block.
using Command = void (*)(EngineContext& context, const Arguments& arguments);

// A method that returns a promise. Either throws or arranges for `onOutcome` to be called.
using Request = void (*)(EngineContext& context, const Arguments& arguments,
                         const OutcomeCallback& onOutcome);

// The methods of specs/NativeAudioEngine.ts, by name.
struct MethodTable {
  std::map<std::string_view, Command> commands;
  std::map<std::string_view, Request> requests;
};

void addPlaybackMethods(MethodTable& table);
void addFileMethods(MethodTable& table);
void addExportMethods(MethodTable& table);

}  // namespace undertone
