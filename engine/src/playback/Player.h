#pragma once

#include <cstdint>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "core/AudioOutput.h"
#include "playback/PlayerListener.h"
#include "playback/PlayerTypes.h"

namespace undertone {

// The live player; src/services/audioEngine/audioEngine.ts documents what each call does.
//
// Any thread but the audio thread may call the methods. They neither block nor throw, and take
// effect in call order, also while an earlier load is still opening its file. A load that is
// replaced before its file is open completes with kCancelled.
class Player {
 public:
  // `output` and `listener` must outlive the player.
  Player(AudioOutput& output, PlayerListener& listener);
  ~Player();

  void loadTrack(PlaybackTrack track, double positionMs, CompletionCallback onComplete);
  void setNextTrack(std::optional<PlaybackTrack> track, CompletionCallback onComplete);
  void replaceTrackSource(PlaybackId playbackId, FileOpener openFile, CompletionCallback onComplete);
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
  // caught up. An output that pulls faster than real time calls this between its callbacks.
  void waitUntilIdle();

 private:
  class Implementation;
  std::unique_ptr<Implementation> implementation_;
};

}  // namespace undertone
