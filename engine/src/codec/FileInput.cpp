#include "codec/FileInput.h"

#include <algorithm>
#include <utility>

namespace undertone {
namespace {

constexpr int kBufferBytes = 32 * 1024;

}  // namespace

FileInput::FileInput(SharedFile file, ByteRange range) : file_(std::move(file)), range_(range) {
  auto* buffer = static_cast<uint8_t*>(av_malloc(kBufferBytes));
  context_ = adoptFfmpegObject(
      avio_alloc_context(buffer, kBufferBytes, 0, this, readBytes, nullptr, seekBytes));
}

void FileInput::rethrowReadError() {
  if (readError_) {
    std::rethrow_exception(std::exchange(readError_, nullptr));
  }
}

int FileInput::readBytes(void* opaque, uint8_t* buffer, int size) {
  auto& input = *static_cast<FileInput*>(opaque);
  try {
    const size_t maxCount = std::min<int64_t>(size, input.range_.getSize() - input.offset_);
    const size_t readCount =
        input.file_->readAt(input.range_.startOffset + input.offset_, {buffer, maxCount});
    input.offset_ += readCount;
    return readCount == 0 ? AVERROR_EOF : static_cast<int>(readCount);
  } catch (const EngineError&) {
    input.readError_ = std::current_exception();
    return AVERROR(EIO);
  }
}

int64_t FileInput::seekBytes(void* opaque, int64_t offset, int whence) {
  auto& input = *static_cast<FileInput*>(opaque);
  if (whence == AVSEEK_SIZE) {
    return input.range_.getSize();
  }
  if (whence != SEEK_SET || offset < 0) {
    return AVERROR(EINVAL);
  }
  input.offset_ = std::min(offset, input.range_.getSize());
  return offset;
}

}  // namespace undertone
