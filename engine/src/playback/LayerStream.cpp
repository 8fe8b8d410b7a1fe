#include "playback/LayerStream.h"

#include <utility>

#include "playback/CaptureError.h"
#include "playback/Duration.h"

namespace undertone {
namespace {

constexpr double kBufferMs = 2000;
constexpr double kBlockMs = 100;
constexpr std::size_t kRefillBlockCount = 5;

}  // namespace

LayerStream::LayerStream(std::string path, int sampleRate, CompletionCallback onOpened)
    : ring_(convertMsToFrames(kBufferMs, sampleRate)),
      block_(convertMsToFrames(kBlockMs, sampleRate)),
      worker_([this] { return runDecodeStep(); }) {
  worker_.postTask([this, path = std::move(path), sampleRate, onOpened] {
    const std::optional<EngineError> error = captureError([&] {
      decoder_ = std::make_unique<LoopDecoder>(openFileForReading(path), sampleRate);
      decodeBlock();
    });
    hasFailed_ = error.has_value();
    onOpened(error);
  });
}

void LayerStream::requestRefill() {
  if (!hasFailed_ && ring_.getWritableCount() >= kRefillBlockCount * block_.size()) {
    worker_.requestStep();
  }
}

std::optional<EngineError> LayerStream::takeDecodeError() {
  return hasFailed_ ? std::exchange(decodeError_, std::nullopt) : std::nullopt;
}

void LayerStream::decodeBlock() {
  decoder_->decodeFrames(block_);
  ring_.writeItems(block_);
}

WorkerThread::Delay LayerStream::runDecodeStep() {
  if (hasFailed_ || ring_.getWritableCount() < block_.size()) {
    return std::nullopt;
  }
  if (const auto error = captureError([this] { decodeBlock(); })) {
    decodeError_ = error;
    hasFailed_ = true;
  }
  return WorkerThread::kNoDelay;
}

}  // namespace undertone
