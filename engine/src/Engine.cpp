#include "Engine.h"

#include "codec/Ffmpeg.h"
#include "facade/Methods.h"

namespace undertone {
namespace {

const MethodTable& getMethodTable() {
  static const MethodTable kTable = [] {
    MethodTable table;
    addPlaybackMethods(table);
    addFileMethods(table);
    addExportMethods(table);
    return table;
  }();
  return kTable;
}

template <typename Method>
std::vector<std::string_view> getNames(const std::map<std::string_view, Method>& methods) {
  std::vector<std::string_view> names;
  for (const auto& [name, method] : methods) {
    names.push_back(name);
  }
  return names;
}

}  // namespace

std::vector<std::string_view> Engine::getCommandNames() {
  return getNames(getMethodTable().commands);
}

std::vector<std::string_view> Engine::getRequestNames() {
  return getNames(getMethodTable().requests);
}

Engine::Engine(std::unique_ptr<AudioOutput> output, EventCallback onEvent)
    : context_(std::make_unique<EngineContext>(std::move(output), std::move(onEvent))) {
  silenceFfmpegLog();
}

Engine::~Engine() = default;

void Engine::runCommand(std::string_view name, Value::Array arguments) {
  const Outcome outcome = captureOutcome([&] {
    getMethodTable().commands.at(name)(*context_, Arguments(std::move(arguments)));
    return Value();
  });
  if (const auto* error = std::get_if<EngineError>(&outcome)) {
    throw *error;
  }
}

void Engine::startRequest(std::string_view name, Value::Array arguments,
                          const OutcomeCallback& onOutcome) {
  Outcome outcome = captureOutcome([&] {
    getMethodTable().requests.at(name)(*context_, Arguments(std::move(arguments)), onOutcome);
    return Value();
  });
  if (std::holds_alternative<EngineError>(outcome)) {
    onOutcome(std::move(outcome));
  }
}

std::int64_t Engine::getUnderrunCount() const {
  return context_->player.getUnderrunCount();
}

void Engine::waitUntilIdle() {
  context_->player.waitUntilIdle();
}

}  // namespace undertone
