#pragma once

#include <taglib.h>
#include <tiostream.h>

#include "io/File.h"

namespace undertone {

// Gives TagLib a File. Unlike TagLib's FileStream, it leaves the descriptor's offset alone and
// throws when a write fails, such as on a full disk. One thread at a time.
class TagStream : public TagLib::IOStream {
 public:
#if TAGLIB_MAJOR_VERSION >= 2
  using Offset = TagLib::offset_t;
  using BlockOffset = TagLib::offset_t;
  using Length = size_t;
#else
  using Offset = long;
  using BlockOffset = unsigned long;
  using Length = unsigned long;
#endif

  explicit TagStream(SharedFile file) : file_(std::move(file)), size_(file_->getSize()) {}

  TagLib::FileName name() const override {
    return "";
  }
  bool readOnly() const override {
    return false;
  }
  bool isOpen() const override {
    return true;
  }
  Offset tell() const override {
    return offset_;
  }
  Offset length() override {
    return size_;
  }

  TagLib::ByteVector readBlock(Length length) override;
  void writeBlock(const TagLib::ByteVector& data) override;
  void insert(const TagLib::ByteVector& data, BlockOffset start, Length replacedLength) override;
  void removeBlock(BlockOffset start, Length length) override;
  void seek(Offset offset, Position origin) override;
  void truncate(Offset length) override;

 private:
  void moveTail(int64_t sourceOffset, int64_t destinationOffset);

  SharedFile file_;
  int64_t size_;
  int64_t offset_ = 0;
};

inline std::span<const uint8_t> viewBytes(const TagLib::ByteVector& bytes) {
  return {reinterpret_cast<const uint8_t*>(bytes.data()), bytes.size()};
}

}  // namespace undertone
