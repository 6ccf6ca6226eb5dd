#pragma once

#include <array>
#include <atomic>
#include <cstddef>

namespace nilas {

/// A bounded lock-free queue between one producer thread and one consumer thread.
template <typename Item, std::size_t kCapacity>
class SpscQueue {
  static_assert((kCapacity & (kCapacity - 1)) == 0, "kCapacity must be a power of two");

 public:
  /// Producer thread. Returns false if the queue is full.
  [[nodiscard]] bool push(const Item& item) {
    const std::size_t writeCount = writeCount_.load(std::memory_order_relaxed);
    if (writeCount - readCount_.load(std::memory_order_acquire) == kCapacity) return false;
    items_[writeCount % kCapacity] = item;
    writeCount_.store(writeCount + 1, std::memory_order_release);
    return true;
  }

  /// Consumer thread. Returns false if the queue is empty.
  [[nodiscard]] bool pop(Item& item) {
    const std::size_t readCount = readCount_.load(std::memory_order_relaxed);
    if (readCount == writeCount_.load(std::memory_order_acquire)) return false;
    item = items_[readCount % kCapacity];
    readCount_.store(readCount + 1, std::memory_order_release);
    return true;
  }

 private:
  std::array<Item, kCapacity> items_{};
  std::atomic<std::size_t> writeCount_{0};
  std::atomic<std::size_t> readCount_{0};
};

}  // namespace nilas
