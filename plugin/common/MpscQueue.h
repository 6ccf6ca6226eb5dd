#pragma once

#include <array>
#include <atomic>
#include <cstddef>

namespace nilas {

/// A bounded lock-free queue from any number of producer threads to one consumer thread.
template <typename Item, std::size_t kCapacity>
class MpscQueue {
  static_assert((kCapacity & (kCapacity - 1)) == 0, "kCapacity must be a power of two");

 public:
  /// Any thread. Returns false if the queue is full.
  bool push(const Item& item) {
    std::size_t writeCount = writeCount_.load();
    do {
      if (writeCount - readCount_.load() == kCapacity) return false;
    } while (!writeCount_.compare_exchange_weak(writeCount, writeCount + 1));
    Slot& slot = slots_[writeCount % kCapacity];
    slot.item = item;
    slot.isFilled.store(true);
    return true;
  }

  /// Consumer thread. Returns false if the queue is empty or its oldest item is being written.
  [[nodiscard]] bool pop(Item& item) {
    Slot& slot = slots_[readCount_.load() % kCapacity];
    if (!slot.isFilled.load()) return false;
    item = slot.item;
    slot.isFilled.store(false);
    readCount_.fetch_add(1);
    return true;
  }

 private:
  struct Slot {
    Item item{};
    std::atomic<bool> isFilled{false};
  };

  std::array<Slot, kCapacity> slots_{};
  std::atomic<std::size_t> writeCount_{0};
  std::atomic<std::size_t> readCount_{0};
};

}  // namespace nilas
