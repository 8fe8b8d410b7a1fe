#include "codec/IntactDuration.h"

#include "codec/AudioCodec.h"

namespace undertone {

double measureIntactDurationMs(const SharedFile& file) {
  Demuxer demuxer(file);
  AudioCodec codec(demuxer);
  double durationMs = 0;
  while (const AVFrame* frame = codec.decodeFrame(demuxer)) {
    durationMs += 1000.0 * frame->nb_samples / frame->sample_rate;
  }
  return durationMs;
}

}  // namespace undertone
