#include "playback/Player.h"

#include <algorithm>
#include <future>
#include <utility>

#include "playback/CaptureError.h"
#include "playback/Validation.h"

namespace undertone {
namespace {

constexpr std::chrono::milliseconds kCleanupInterval(10);

TrackSource::DecoderFactory createDecoderFactory(FileOpener openFile) {
  return [openFile = std::move(openFile)] { return std::make_unique<Decoder>(openFile()); };
}

// A seek bar or a "back 10 seconds" button can ask for a position before the start.
double normalizePositionMs(double positionMs) {
  positionMs = std::max(positionMs, 0.0);
  validateDurationMs("positionMs", positionMs);
  return positionMs;
}

}  // namespace

Player::Player(AudioOutput& output, PlayerListener& listener)
    : listener_(listener),
      driver_(output,
              [this](const std::string& message) {
                postTask([this, message] {
                  driver_.stopAndSilence();
                  throw EngineError(ErrorCode::kOutputFailed, message);
                });
              }),
      controlThread_([this] { return runControlStep(); }) {}

Player::~Player() {
  postTask([this] { driver_.stopAndSilence(); });
}

void Player::loadTrack(PlaybackTrack track, double positionMs, CompletionCallback onComplete) {
  postTask(
      [=, this, track = std::move(track)]() mutable {
        // The previous track stops even when the new one is invalid.
        currentSource_.reset();
        driver_.postCommand([](Mixer& mixer) { mixer.getVoice().loadTrack(std::nullopt, 0); });
        const double startMs = normalizePositionMs(positionMs);
        const Track loaded = createTrack(std::move(track), startMs, onComplete);
        currentSource_ = loaded.source;
        isCurrentSourceSuccessor_ = false;
        driver_.postCommand([=](Mixer& mixer) { mixer.getVoice().loadTrack(loaded, startMs); });
      },
      onComplete);
}

void Player::setNextTrack(std::optional<PlaybackTrack> track, CompletionCallback onComplete) {
  postTask([=, this, track = std::move(track)]() mutable {
    // An invalid track clears the previous one, like no track.
    std::optional<Track> next;
    const std::optional<EngineError> error = captureError([&] {
      if (track) {
        next = createTrack(std::move(*track), 0, onComplete);
      }
    });
    driver_.postCommand([=](Mixer& mixer) { mixer.getVoice().setNextTrack(next); });
    if (!next) {
      onComplete(error);
    }
  });
}

void Player::replaceTrackSource(PlaybackId playbackId, FileOpener openFile,
                                CompletionCallback onComplete) {
  postTask([=, this, openFile = std::move(openFile)]() mutable {
    for (const std::shared_ptr<TrackSource>& source : trackSources_.getStreams()) {
      if (source->getPlaybackId() == playbackId) {
        source->replaceDecoder(createDecoderFactory(std::move(openFile)), onComplete);
        return;
      }
    }
    // The track has been released, and its file with it.
    onComplete(std::nullopt);
  });
}

void Player::unloadTrack() {
  postTask([this] {
    currentSource_.reset();
    driver_.postCommand([](Mixer& mixer) { mixer.getVoice().loadTrack(std::nullopt, 0); });
  });
}

void Player::startPlayback() {
  postTask([this] {
    driver_.postCommand([](Mixer& mixer) { mixer.getVoice().startPlayback(); });
    driver_.requestRestart();
  });
}

void Player::pausePlayback() {
  postTask([this] { driver_.postCommand([](Mixer& mixer) { mixer.getVoice().pausePlayback(); }); });
}

void Player::seek(double positionMs) {
  postTask([=, this] {
    const double targetMs = normalizePositionMs(positionMs);
    if (TrackSource* target = currentSource_.get()) {
      target->prefetchSeekTarget(targetMs);
      driver_.postCommand([=](Mixer& mixer) { mixer.getVoice().seek(target, targetMs); });
    }
  });
}

void Player::setEffect(const EffectParameters& effect, double fadeMs) {
  postTask([=, this] {
    validateEffect(effect);
    validateFadeMs("fadeMs", fadeMs);
    const TrackSource* target = currentSource_.get();
    driver_.postCommand([=](Mixer& mixer) { mixer.getVoice().setEffect(target, effect, fadeMs); });
  });
}

void Player::setBalance(double left, double right) {
  postTask([=, this] {
    validateGain("left", left);
    validateGain("right", right);
    const TrackSource* target = currentSource_.get();
    driver_.postCommand([=](Mixer& mixer) { mixer.getVoice().setBalance(target, left, right); });
  });
}

void Player::setSegments(std::vector<Segment> segments) {
  postTask([this, segments = std::move(segments)] {
    const std::shared_ptr<const SegmentList> list = createSegmentList(segments);
    if (TrackSource* target = currentSource_.get()) {
      target->setSegments(list);
      driver_.postCommand([=](Mixer& mixer) { mixer.getVoice().setSegments(target, list); });
    }
  });
}

void Player::setCrossfade(double fadeMs) {
  postTask([=, this] {
    validateFadeMs("fadeMs", fadeMs);
    driver_.postCommand([=](Mixer& mixer) { mixer.getVoice().setCrossfade(fadeMs); });
  });
}

void Player::loadLayer(std::string id, std::string path, CompletionCallback onComplete) {
  postTask(
      [=, this] {
        releaseLayer(id);
        layersById_.emplace(id,
                            layerStreams_.createStream(path, driver_.getSampleRate(), onComplete));
      },
      onComplete);
}

void Player::unloadLayer(std::string id) {
  postTask([=, this] { releaseLayer(id); });
}

void Player::setLayer(std::string id, double volume, bool isActive) {
  postTask([=, this] {
    validateGain("volume", volume);
    const auto entry = layersById_.find(id);
    if (entry != layersById_.end()) {
      const std::shared_ptr<LayerStream> stream = entry->second;
      driver_.postCommand([=](Mixer& mixer) { mixer.setLayer(stream, volume, isActive); });
    } else if (isActive) {
      throw EngineError(ErrorCode::kInvalidArgument, "layer \"" + id + "\" is not loaded");
    }
    if (isActive) {
      driver_.requestRestart();
    }
  });
}

void Player::setMasterAmbientVolume(double volume) {
  postTask([=, this] {
    validateGain("volume", volume);
    driver_.postCommand([=](Mixer& mixer) { mixer.getLayers().setMasterVolume(volume); });
  });
}

void Player::setSleepTimer(std::optional<SleepTimer> timer) {
  postTask([=, this] {
    if (timer) {
      validateDurationMs("durationMs", timer->durationMs);
    }
    driver_.postCommand([=](Mixer& mixer) { mixer.setSleepTimer(timer); });
  });
}

std::int64_t Player::getUnderrunCount() const {
  return driver_.getUnderrunCount();
}

void Player::waitUntilIdle() {
  const auto completion = std::make_shared<std::promise<void>>();
  std::future<void> future = completion->get_future();
  postTask([this, completion] {
    runControlStep();
    trackSources_.waitUntilIdle();
    layerStreams_.waitUntilIdle();
    completion->set_value();
  });
  future.wait();
}

void Player::postTask(Task task, CompletionCallback onComplete) {
  controlThread_.postTask([this, task = std::move(task), onComplete = std::move(onComplete)] {
    const std::optional<EngineError> error = captureError(task);
    if (error && onComplete) {
      onComplete(error);
    } else if (error) {
      listener_.onError(*error, std::nullopt);
    }
  });
}

Track Player::createTrack(PlaybackTrack track, double positionMs, CompletionCallback onComplete) {
  const TrackSettings& settings = track.settings;
  validateTrackSettings(settings);
  const std::shared_ptr<const SegmentList> segments = createSegmentList(settings.segments);
  const std::shared_ptr<TrackSource> source = trackSources_.createStream(
      track.playbackId, createDecoderFactory(std::move(track.openFile)), driver_.getSampleRate(),
      segments, positionMs, std::move(onComplete));
  return {source, segments, settings.effect, settings.balanceL, settings.balanceR};
}

std::shared_ptr<const SegmentList> Player::createSegmentList(std::vector<Segment> segments) {
  return segmentLists_.emplace_back(std::make_shared<const SegmentList>(std::move(segments)));
}

void Player::releaseLayer(const std::string& id) {
  if (const auto entry = layersById_.extract(id)) {
    const LayerStream* stream = entry.mapped().get();
    driver_.postCommand([=](Mixer& mixer) { mixer.getLayers().deactivateLayer(stream); });
  }
}

WorkerThread::Delay Player::runControlStep() {
  if (const auto error = captureError([this] { driver_.updateStream(); })) {
    listener_.onError(*error, std::nullopt);
  }
  while (const std::optional<MixerEvent> event = driver_.takeEvent()) {
    deliverEvent(*event);
  }
  for (const auto& [id, stream] : layersById_) {
    if (const std::optional<EngineError> error = stream->takeDecodeError()) {
      listener_.onLayerError(*error, id);
    }
  }
  trackSources_.updateStreams();
  layerStreams_.updateStreams();
  std::erase_if(segmentLists_, [](const auto& list) { return list.use_count() == 1; });

  if (trackSources_.hasStoppingStreams() || layerStreams_.hasStoppingStreams()) {
    return kCleanupInterval;
  }
  return driver_.getUpdateDelay();
}

void Player::deliverEvent(const MixerEvent& event) {
  switch (event.type) {
    case MixerEvent::Type::kPosition:
      listener_.onPosition(event.source->getPlaybackId(), event.positionMs);
      break;
    case MixerEvent::Type::kEnded:
      if (event.nextSource && event.source == currentSource_) {
        currentSource_ = event.nextSource;
        isCurrentSourceSuccessor_ = true;
      }
      listener_.onEnded(
          event.source->getPlaybackId(),
          event.nextSource ? std::optional(event.nextSource->getPlaybackId()) : std::nullopt);
      break;
    case MixerEvent::Type::kTrackFailed:
      // The callback of loadTrack has already reported a file that does not open.
      if (event.source == currentSource_ && (event.source->isOpen() || isCurrentSourceSuccessor_)) {
        listener_.onError(event.source->getError(), event.source->getPlaybackId());
      }
      break;
    case MixerEvent::Type::kSleepTimerExpired:
      listener_.onSleepTimerExpired();
      break;
    case MixerEvent::Type::kTooManyLayers:
      listener_.onError(LayerMixer::createTooManyLayersError(), std::nullopt);
      break;
  }
}

}  // namespace undertone
