#pragma once

#include <array>
#include <atomic>

namespace nilas {

/// Passes the latest snapshot from one writer thread to one reader thread. Neither ever waits.
template <typename Snapshot>
class TripleBuffer {
 public:
  /// Writer thread. The slot holds stale data: overwrite all of it, then call `publish`.
  Snapshot& getWriteSlot() { return slots_[writeIndex_]; }

  void publish() {
    writeIndex_ = shared_.exchange(writeIndex_ | kFreshBit, std::memory_order_acq_rel) & kIndexMask;
  }

  /// Reader thread. The reference stays valid until the next call.
  const Snapshot& readLatest() {
    if ((shared_.load(std::memory_order_relaxed) & kFreshBit) != 0) {
      readIndex_ = shared_.exchange(readIndex_, std::memory_order_acq_rel) & kIndexMask;
    }
    return slots_[readIndex_];
  }

 private:
  static constexpr int kIndexMask = 3;
  static constexpr int kFreshBit = 4;

  std::array<Snapshot, 3> slots_{};
  int writeIndex_ = 0;
  int readIndex_ = 1;
  std::atomic<int> shared_{2};
};

}  // namespace nilas
