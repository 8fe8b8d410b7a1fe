#pragma once

extern "C" {
#include <libavcodec/avcodec.h>
#include <libavformat/avformat.h>
#include <libavutil/opt.h>
#include <libswresample/swresample.h>
#include <libswscale/swscale.h>
}

#include <memory>
#include <string>

#include "core/EngineError.h"

namespace undertone {

constexpr AVRational kMillisecond = {1, 1000};

struct FfmpegDeleter {
  void operator()(AVCodecContext* context) const { avcodec_free_context(&context); }
  void operator()(AVFrame* frame) const { av_frame_free(&frame); }
  void operator()(AVPacket* packet) const { av_packet_free(&packet); }
  void operator()(SwrContext* context) const { swr_free(&context); }
  void operator()(SwsContext* context) const { sws_freeContext(context); }

  // For a context from avio_alloc_context, not from avio_open.
  void operator()(AVIOContext* context) const {
    av_freep(&context->buffer);
    avio_context_free(&context);
  }

  // An output context's `pb` is not closed.
  void operator()(AVFormatContext* context) const {
    if (context->iformat != nullptr) {
      avformat_close_input(&context);
    } else {
      avformat_free_context(context);
    }
  }
};

template <typename FfmpegType>
using FfmpegPointer = std::unique_ptr<FfmpegType, FfmpegDeleter>;

// Takes ownership of the result of an FFmpeg allocator; throws std::bad_alloc for null.
template <typename FfmpegType>
FfmpegPointer<FfmpegType> adoptFfmpegObject(FfmpegType* object) {
  if (object == nullptr) {
    throw std::bad_alloc();
  }
  return FfmpegPointer<FfmpegType>(object);
}

// Returns `result`, or throws EngineError(`code`) when it is an AVERROR value.
int checkFfmpegResult(int result, ErrorCode code, const char* operation);

// Any thread. Failures surface as EngineError, so FFmpeg's own log stays off.
void silenceFfmpegLog();

}  // namespace undertone
