#pragma once

#include <cstddef>
#include <cstdint>
#include <memory>
#include <span>
#include <string>

namespace undertone {

// Throws the EngineError that corresponds to `errorNumber`, an errno value.
[[noreturn]] void throwSystemError(int errorNumber, const std::string& operation);

// Owns a file descriptor. Reads are positional, so any number of threads may share one File.
class File {
 public:
  // Takes ownership of `descriptor`.
  explicit File(int descriptor) noexcept : descriptor_(descriptor) {}
  ~File();
  File(const File&) = delete;
  File& operator=(const File&) = delete;

  int getDescriptor() const { return descriptor_; }
  int64_t getSize() const;

  // Returns the byte count, which is less than the size of `buffer` only at the end of the file.
  size_t readAt(int64_t offset, std::span<uint8_t> buffer) const;

  void writeAt(int64_t offset, std::span<const uint8_t> bytes) const;
  void resizeTo(int64_t sizeBytes) const;
  void flushToStorage() const;

 private:
  int descriptor_;
};

// The descriptor closes when the last reference is released.
using SharedFile = std::shared_ptr<const File>;

SharedFile openFileForReading(const std::string& path);

// Opens an existing file for reading and writing.
SharedFile openFileForUpdate(const std::string& path);

// Opens a file for reading and writing, and creates it if it is missing. Does not truncate it.
SharedFile openFileForWriting(const std::string& path);

// Takes ownership of `descriptor`.
SharedFile adoptFileDescriptor(int descriptor);

// Replaces the content of `destination` with that of `source`, and flushes it to storage.
void copyFile(const File& source, const File& destination);

}  // namespace undertone
