#include "core/EngineError.h"

namespace undertone {

const char* getErrorCodeName(ErrorCode code) {
  switch (code) {
    case ErrorCode::kFileNotFound:
      return "FILE_NOT_FOUND";
    case ErrorCode::kFileReadOnly:
      return "FILE_READ_ONLY";
    case ErrorCode::kFileEmpty:
      return "FILE_EMPTY";
    case ErrorCode::kDiskFull:
      return "DISK_FULL";
    case ErrorCode::kIoFailed:
      return "IO_FAILED";
    case ErrorCode::kUnsupportedFormat:
      return "UNSUPPORTED_FORMAT";
    case ErrorCode::kDrmProtected:
      return "DRM_PROTECTED";
    case ErrorCode::kDecodeFailed:
      return "DECODE_FAILED";
    case ErrorCode::kInvalidImage:
      return "INVALID_IMAGE";
    case ErrorCode::kOutputFailed:
      return "OUTPUT_FAILED";
    case ErrorCode::kTrackTooLong:
      return "TRACK_TOO_LONG";
    case ErrorCode::kTooManyChannels:
      return "TOO_MANY_CHANNELS";
    case ErrorCode::kSampleRateTooHigh:
      return "SAMPLE_RATE_TOO_HIGH";
    case ErrorCode::kCoverTooLarge:
      return "COVER_TOO_LARGE";
    case ErrorCode::kTooManySegments:
      return "TOO_MANY_SEGMENTS";
    case ErrorCode::kTooManyLayers:
      return "TOO_MANY_LAYERS";
    case ErrorCode::kWavTooLarge:
      return "WAV_TOO_LARGE";
    case ErrorCode::kTagsUnsupported:
      return "TAGS_UNSUPPORTED";
    case ErrorCode::kTagWriteFailed:
      return "TAG_WRITE_FAILED";
    case ErrorCode::kNothingToExport:
      return "NOTHING_TO_EXPORT";
    case ErrorCode::kEncodeFailed:
      return "ENCODE_FAILED";
    case ErrorCode::kInvalidArgument:
      return "INVALID_ARGUMENT";
    case ErrorCode::kCancelled:
      return "CANCELLED";
    case ErrorCode::kInternal:
      break;
  }
  return "INTERNAL";
}

}  // namespace undertone
