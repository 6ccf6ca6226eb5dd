#pragma once

#include <algorithm>
#include <cstddef>
#include <memory>
#include <vector>

#include "effect/dsp/StereoChunk.h"
#include "effect/output/ChunkKernels.h"

namespace nilas {

/// A mono delay that is written and read in whole chunks. The buffer's first chunk is mirrored past
/// its end, so a read at any delay is contiguous.
class DelayLine {
 public:
  DelayLine() = default;
  DelayLine(const DelayLine&) = delete;
  DelayLine& operator=(const DelayLine&) = delete;
  DelayLine(DelayLine&&) = default;
  DelayLine& operator=(DelayLine&&) = default;

  void prepare(int maxDelayFrames) {
    // Writes then never straddle two cache lines.
    constexpr std::size_t kAlignment = 64;
    capacity_ = (maxDelayFrames / kChunkSize + 2) * kChunkSize;
    const std::size_t sampleCount = capacity_ + kChunkSize;
    storage_ = std::vector<float>(sampleCount + kAlignment / sizeof(float));
    void* start = storage_.data();
    std::size_t byteCount = storage_.size() * sizeof(float);
    samples_ =
        static_cast<float*>(std::align(kAlignment, sampleCount * sizeof(float), start, byteCount));
    writeIndex_ = 0;
  }

  void reset() {
    std::fill(storage_.begin(), storage_.end(), 0.0f);
    writeIndex_ = 0;
  }

  /// The chunk that starts `delayFrames`, at least kChunkSize, before the write position.
  const float* getReadPointer(int delayFrames) const {
    const int index = writeIndex_ - delayFrames;
    // A multiplication, because a branch on the wrap is often mispredicted.
    return samples_ + (index + static_cast<int>(index < 0) * capacity_);
  }

  /// Fill this chunk, then call `advance`.
  float* getWritePointer() { return samples_ + writeIndex_; }

  void advance() {
    if (writeIndex_ == 0) copyChunk(samples_, samples_ + capacity_);
    writeIndex_ += kChunkSize;
    if (writeIndex_ == capacity_) writeIndex_ = 0;
  }

  /// Writes the chunk `input` and returns the signal `delayFrames` earlier, for any delay from 0.
  const float* delayChunk(const float* input, int delayFrames) {
    copyChunk(input, getWritePointer());
    advance();
    return getReadPointer(delayFrames + kChunkSize);
  }

 private:
  std::vector<float> storage_;
  float* samples_ = nullptr;
  int capacity_ = 0;
  int writeIndex_ = 0;
};

}  // namespace nilas
