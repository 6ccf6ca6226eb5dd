#include "effect/analysis/InputHistory.h"

#include <algorithm>

#include "effect/dsp/Simd.h"

namespace nilas {
namespace {

/// −200 dBFS. Squaring the spectrum of anything quieter would give slow denormal numbers.
constexpr float kFlushThreshold = 1e-10f;

void copyFlushed(const float* source, float* destination) {
  simd::vectorize([=]<typename V>() NILAS_INLINE {
    for (int index = 0; index < kChunkSize; index += simd::kLaneCount<V>) {
      const V samples = simd::load<V>(source + index);
      simd::store(destination + index, simd::abs(samples) > kFlushThreshold ? samples : V{});
    }
  });
}

}  // namespace

InputHistory::InputHistory(int maxWindowSize, int maxAge)
    : capacity_((maxWindowSize + maxAge + kChunkSize - 1) / kChunkSize * kChunkSize),
      left_(capacity_ + maxWindowSize),
      right_(capacity_ + maxWindowSize) {}

void InputHistory::reset() {
  position_ = 0;
  std::ranges::fill(left_, 0.0f);
  std::ranges::fill(right_, 0.0f);
}

void InputHistory::append(const StereoChunk& chunk) {
  const auto index = static_cast<int>(position_ % capacity_);
  copyFlushed(chunk.left.data(), &left_[index]);
  copyFlushed(chunk.right.data(), &right_[index]);
  position_ += kChunkSize;
}

InputHistory::Window InputHistory::getWindow(std::int64_t endPosition, int size) {
  const auto startIndex = static_cast<int>((endPosition - size + capacity_) % capacity_);
  const int wrappedCount = std::max(0, startIndex + size - capacity_);
  std::copy_n(left_.begin(), wrappedCount, left_.begin() + capacity_);
  std::copy_n(right_.begin(), wrappedCount, right_.begin() + capacity_);
  return {&left_[startIndex], &right_[startIndex]};
}

}  // namespace nilas
