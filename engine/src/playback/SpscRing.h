#pragma once

#include <algorithm>
#include <atomic>
#include <cstddef>
#include <cstdint>
#include <optional>
#include <span>
#include <utility>
#include <vector>

namespace undertone {

// A lock-free queue between one producer thread and one consumer thread. Only the constructor
// allocates.
template <typename Item>
class SpscRing {
 public:
  explicit SpscRing(std::size_t capacity) : items_(capacity) {}

  // Any thread. Both counts are lower bounds for the thread that uses them up.
  std::size_t getReadableCount() const {
    const std::uint64_t readCount = readCount_;
    return std::min<std::uint64_t>(writeCount_ - readCount, items_.size());
  }
  std::size_t getWritableCount() const { return items_.size() - getReadableCount(); }

  // Producer thread. Returns the number of items written.
  std::size_t writeItems(std::span<const Item> input) {
    const std::size_t count = std::min(input.size(), getWritableCount());
    const std::size_t startIndex = writeCount_.load() % items_.size();
    const std::size_t headCount = std::min(count, items_.size() - startIndex);
    std::copy_n(input.begin(), headCount, items_.begin() + startIndex);
    std::copy_n(input.begin() + headCount, count - headCount, items_.begin());
    writeCount_ += count;
    return count;
  }

  // Consumer thread. Moves items out of the ring and returns their number.
  std::size_t readItems(std::span<Item> output) {
    const std::size_t count = std::min(output.size(), getReadableCount());
    const std::size_t startIndex = readCount_.load() % items_.size();
    const std::size_t headCount = std::min(count, items_.size() - startIndex);
    std::move(items_.begin() + startIndex, items_.begin() + startIndex + headCount, output.begin());
    std::move(items_.begin(), items_.begin() + (count - headCount), output.begin() + headCount);
    readCount_ += count;
    return count;
  }

  // Producer thread. Returns false when the ring is full.
  bool pushItem(const Item& item) { return writeItems({&item, 1}) == 1; }

  // Consumer thread.
  std::optional<Item> popItem() {
    Item item;
    return readItems({&item, 1}) == 1 ? std::optional(std::move(item)) : std::nullopt;
  }

 private:
  std::vector<Item> items_;
  std::atomic<std::uint64_t> writeCount_ = 0;
  std::atomic<std::uint64_t> readCount_ = 0;
};

}  // namespace undertone
