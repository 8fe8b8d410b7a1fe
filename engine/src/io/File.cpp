#include "io/File.h"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <cerrno>
#include <system_error>
#include <vector>

#include "core/EngineError.h"

namespace undertone {
namespace {

constexpr size_t kCopyBufferBytes = 1 << 20;
constexpr mode_t kCreatedFileMode = 0644;

ErrorCode convertErrorNumber(int errorNumber) {
  switch (errorNumber) {
    case ENOENT:
    case ENOTDIR:
      return ErrorCode::kFileNotFound;
    case EACCES:
    case EPERM:
    case EROFS:
      return ErrorCode::kFileReadOnly;
    case ENOSPC:
    case EDQUOT:
    case EFBIG:
      return ErrorCode::kDiskFull;
    default:
      return ErrorCode::kIoFailed;
  }
}

// Repeats a system call that a signal interrupted, and throws when it fails.
template <typename SystemCall>
auto invokeSystemCall(const char* operation, SystemCall systemCall) {
  while (true) {
    const auto result = systemCall();
    if (result >= 0) {
      return result;
    }
    if (errno != EINTR) {
      throwSystemError(errno, operation);
    }
  }
}

SharedFile openFile(const std::string& path, int flags) {
  // O_NONBLOCK keeps open() from waiting on a FIFO; it has no effect on a regular file.
  const int descriptor = open(path.c_str(), flags | O_CLOEXEC | O_NONBLOCK, kCreatedFileMode);
  if (descriptor >= 0) {
    return adoptFileDescriptor(descriptor);
  }
  const int errorNumber = errno;
  if (flags == O_RDONLY && convertErrorNumber(errorNumber) == ErrorCode::kFileReadOnly) {
    throw EngineError(ErrorCode::kFileNotFound, "Read permission denied for " + path);
  }
  throwSystemError(errorNumber, "open " + path);
}

struct stat getStatus(const File& file) {
  struct stat status = {};
  invokeSystemCall("fstat", [&] { return fstat(file.getDescriptor(), &status); });
  return status;
}

bool isSameFile(const File& first, const File& second) {
  const struct stat firstStatus = getStatus(first);
  const struct stat secondStatus = getStatus(second);
  return firstStatus.st_dev == secondStatus.st_dev && firstStatus.st_ino == secondStatus.st_ino;
}

}  // namespace

void throwSystemError(int errorNumber, const std::string& operation) {
  throw EngineError(convertErrorNumber(errorNumber),
                    operation + " failed: " + std::generic_category().message(errorNumber));
}

File::~File() {
  close(descriptor_);
}

int64_t File::getSize() const {
  return getStatus(*this).st_size;
}

size_t File::readAt(int64_t offset, std::span<uint8_t> buffer) const {
  size_t totalCount = 0;
  while (totalCount < buffer.size()) {
    const auto remainder = buffer.subspan(totalCount);
    const ssize_t readCount = invokeSystemCall("pread", [&] {
      return pread(descriptor_, remainder.data(), remainder.size(), offset + totalCount);
    });
    if (readCount == 0) {
      break;
    }
    totalCount += readCount;
  }
  return totalCount;
}

void File::writeAt(int64_t offset, std::span<const uint8_t> bytes) const {
  while (!bytes.empty()) {
    const ssize_t writtenCount = invokeSystemCall(
        "pwrite", [&] { return pwrite(descriptor_, bytes.data(), bytes.size(), offset); });
    bytes = bytes.subspan(writtenCount);
    offset += writtenCount;
  }
}

void File::resizeTo(int64_t sizeBytes) const {
  invokeSystemCall("ftruncate", [&] { return ftruncate(descriptor_, sizeBytes); });
}

void File::flushToStorage() const {
  invokeSystemCall("fsync", [&] { return fsync(descriptor_); });
}

SharedFile openFileForReading(const std::string& path) {
  return openFile(path, O_RDONLY);
}

SharedFile openFileForUpdate(const std::string& path) {
  return openFile(path, O_RDWR);
}

SharedFile openFileForWriting(const std::string& path) {
  return openFile(path, O_RDWR | O_CREAT);
}

SharedFile adoptFileDescriptor(int descriptor) {
  return std::make_shared<const File>(descriptor);
}

void copyFile(const File& source, const File& destination) {
  if (isSameFile(source, destination)) {
    throw EngineError(ErrorCode::kInvalidArgument, "source and destination are the same file");
  }
  // Truncating last keeps the destination's blocks allocated, so restoring a backup over it
  // succeeds on a full disk.
  std::vector<uint8_t> buffer(kCopyBufferBytes);
  int64_t offset = 0;
  while (const size_t readCount = source.readAt(offset, buffer)) {
    destination.writeAt(offset, std::span(buffer).first(readCount));
    offset += readCount;
  }
  destination.resizeTo(offset);
  destination.flushToStorage();
}

}  // namespace undertone
