#include "codec/Ffmpeg.h"

#include <mutex>

namespace undertone {

int checkFfmpegResult(int result, ErrorCode code, const char* operation) {
  if (result >= 0) {
    return result;
  }
  char description[AV_ERROR_MAX_STRING_SIZE] = {};
  av_strerror(result, description, sizeof(description));
  throw EngineError(code, std::string(operation) + " failed: " + description);
}

void silenceFfmpegLog() {
  static std::once_flag onceFlag;
  std::call_once(onceFlag, av_log_set_level, AV_LOG_QUIET);
}

}  // namespace undertone
