#pragma once

#include <cstdint>
#include <functional>
#include <map>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "core/AudioOutput.h"
#include "playback/LayerStream.h"
#include "playback/OutputDriver.h"
#include "playback/PlayerListener.h"
#include "playback/PlayerTypes.h"
#include "playback/StreamPool.h"
#include "playback/Track.h"
#include "playback/WorkerThread.h"

namespace undertone {

// The live player; src/services/audioEngine/audioEngine.ts documents what each call does.
//
// Any thread but the audio thread may call the methods. They neither block nor throw, and take
// effect in call order, also while an earlier load is still opening its file.
class Player {
 public:
  // `output` and `listener` must outlive the player.
  Player(AudioOutput& output, PlayerListener& listener);
  ~Player();

  void loadTrack(PlaybackTrack track, double positionMs, CompletionCallback onComplete);
  void setNextTrack(std::optional<PlaybackTrack> track, CompletionCallback onComplete);
  void replaceTrackSource(PlaybackId playbackId, FileOpener openFile,
                          CompletionCallback onComplete);
  void unloadTrack();
  void startPlayback();
  void pausePlayback();
  void seek(double positionMs);
  void setEffect(const EffectParameters& effect, double fadeMs);
  void setBalance(double left, double right);
  void setSegments(std::vector<Segment> segments);
  void setCrossfade(double fadeMs);

  void loadLayer(std::string id, std::string path, CompletionCallback onComplete);
  void unloadLayer(std::string id);
  void setLayer(std::string id, double volume, bool isActive);
  void setMasterAmbientVolume(double volume);
  void setSleepTimer(std::optional<SleepTimer> timer);

  // Returns how often a playing track or layer ran out of decoded audio.
  std::int64_t getUnderrunCount() const;

  // Blocks until earlier calls have been applied, events have been delivered and decoding has
  // caught up. An output that pulls faster than real time calls this at least every 200 ms of
  // audio. Not for the listener or a completion callback.
  void waitUntilIdle();

 private:
  using Task = std::function<void()>;

  // Runs `task` on the control thread. An EngineError goes to `onComplete`, or without one to the
  // listener.
  void postTask(Task task, CompletionCallback onComplete = nullptr);

  // Control thread.
  Track createTrack(PlaybackTrack track, double positionMs, CompletionCallback onComplete);
  std::shared_ptr<const SegmentList> createSegmentList(std::vector<Segment> segments);
  void releaseLayer(const std::string& id);
  WorkerThread::Delay runControlStep();
  void deliverEvent(const MixerEvent& event);

  PlayerListener& listener_;
  StreamPool<TrackSource> trackSources_;
  StreamPool<LayerStream> layerStreams_;
  // Holds a reference to each list that is in use, so that the audio thread never frees one.
  std::vector<std::shared_ptr<const SegmentList>> segmentLists_;
  std::shared_ptr<TrackSource> currentSource_;
  bool isCurrentSourceSuccessor_ = false;
  std::map<std::string, std::shared_ptr<LayerStream>> layersById_;
  OutputDriver driver_;
  WorkerThread controlThread_;
};

}  // namespace undertone
