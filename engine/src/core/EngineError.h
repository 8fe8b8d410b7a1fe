#pragma once

#include <stdexcept>
#include <string>

namespace undertone {

// The engine's subset of the codes in src/domain/errors.ts.
enum class ErrorCode {
  kFileNotFound,
  kFileReadOnly,
  kFileEmpty,
  kDiskFull,
  kIoFailed,
  kUnsupportedFormat,
  kDrmProtected,
  kDecodeFailed,
  kInvalidImage,
  kOutputFailed,
  kTrackTooLong,
  kTooManyChannels,
  kSampleRateTooHigh,
  kCoverTooLarge,
  kTooManySegments,
  kTooManyLayers,
  kWavTooLarge,
  kTagsUnsupported,
  kTagWriteFailed,
  kNothingToExport,
  kEncodeFailed,
  kInvalidArgument,
  kCancelled,
  kInternal,
};

// Returns the code's name in TypeScript, such as "FILE_NOT_FOUND".
const char* getErrorCodeName(ErrorCode code);

class EngineError : public std::runtime_error {
 public:
  EngineError(ErrorCode code, const std::string& message)
      : std::runtime_error(message), code_(code) {}

  ErrorCode getCode() const { return code_; }

 private:
  ErrorCode code_;
};

}  // namespace undertone
