#pragma once

#include <memory>
#include <utility>
#include <vector>

namespace undertone {

// Owns the TrackSources or LayerStreams of a player, so that the audio thread never destroys one
// and the control thread never waits for one that is blocked in I/O. Control thread.
template <typename Stream>
class StreamPool {
 public:
  template <typename... Arguments>
  std::shared_ptr<Stream> createStream(Arguments&&... arguments) {
    return streams_.emplace_back(std::make_shared<Stream>(std::forward<Arguments>(arguments)...));
  }

  // Returns the streams that are in use.
  const std::vector<std::shared_ptr<Stream>>& getStreams() const { return streams_; }

  // Refills the streams that are in use, stops the others, and destroys those that have stopped.
  void updateStreams() {
    for (std::shared_ptr<Stream>& stream : streams_) {
      if (stream.use_count() > 1) {
        stream->requestRefill();
      } else {
        stream->getWorker().requestStop();
        stoppingStreams_.push_back(std::move(stream));
      }
    }
    std::erase(streams_, nullptr);
    std::erase_if(stoppingStreams_,
                  [](const auto& stream) { return stream->getWorker().hasStopped(); });
  }

  bool hasStoppingStreams() const { return !stoppingStreams_.empty(); }

  void waitUntilIdle() {
    for (const auto& stream : streams_) {
      stream->getWorker().waitUntilIdle();
    }
    stoppingStreams_.clear();
  }

 private:
  std::vector<std::shared_ptr<Stream>> streams_;
  std::vector<std::shared_ptr<Stream>> stoppingStreams_;
};

}  // namespace undertone
