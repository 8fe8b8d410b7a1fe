#include "tags/TagStream.h"

#include <algorithm>
#include <vector>

namespace undertone {
namespace {

constexpr int64_t kMoveBufferBytes = 1 << 20;

}  // namespace

TagLib::ByteVector TagStream::readBlock(Length length) {
  const uint64_t remainingBytes = std::max<int64_t>(size_ - offset_, 0);
  TagLib::ByteVector block(static_cast<unsigned>(std::min<uint64_t>(length, remainingBytes)), 0);
  const size_t readCount =
      file_->readAt(offset_, {reinterpret_cast<uint8_t*>(block.data()), block.size()});
  offset_ += readCount;
  return block.resize(static_cast<unsigned>(readCount));
}

void TagStream::writeBlock(const TagLib::ByteVector& data) {
  file_->writeAt(offset_, viewBytes(data));
  offset_ += data.size();
  size_ = std::max(size_, offset_);
}

void TagStream::insert(const TagLib::ByteVector& data, BlockOffset start, Length replacedLength) {
  if (data.size() != replacedLength) {
    moveTail(std::min<int64_t>(start + replacedLength, size_), start + data.size());
  }
  offset_ = start;
  writeBlock(data);
}

void TagStream::removeBlock(BlockOffset start, Length length) {
  insert({}, start, length);
}

// As with fseek, a target before the start leaves the offset unchanged.
void TagStream::seek(Offset offset, Position origin) {
  const int64_t originOffset = origin == Beginning ? 0 : (origin == Current ? offset_ : size_);
  if (offset >= -originOffset) {
    offset_ = originOffset + offset;
  }
}

void TagStream::truncate(Offset length) {
  file_->resizeTo(length);
  size_ = length;
}

// Copies in the order that reads each block before it is overwritten.
void TagStream::moveTail(int64_t sourceOffset, int64_t destinationOffset) {
  const int64_t tailBytes = size_ - sourceOffset;
  std::vector<uint8_t> buffer(std::min(tailBytes, kMoveBufferBytes));
  for (int64_t movedBytes = 0; movedBytes < tailBytes; movedBytes += kMoveBufferBytes) {
    const auto block = std::span(buffer).first(std::min(tailBytes - movedBytes, kMoveBufferBytes));
    const int64_t blockOffset =
        destinationOffset > sourceOffset ? tailBytes - movedBytes - std::ssize(block) : movedBytes;
    file_->readAt(sourceOffset + blockOffset, block);
    file_->writeAt(destinationOffset + blockOffset, block);
  }
  truncate(destinationOffset + tailBytes);
}

}  // namespace undertone
