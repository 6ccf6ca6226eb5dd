#pragma once

#include <algorithm>
#include <cmath>

#include "effect/dsp/SimdMath.h"
#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// The number of whole chunks that cover `seconds`.
inline int countChunks(double seconds, double sampleRate) {
  return static_cast<int>(std::ceil(seconds * sampleRate / kChunkSize));
}

/// A control value that moves to each new target in a straight line, one step a chunk.
class ChunkRamp {
 public:
  void prepare(double durationSeconds, double sampleRate) {
    durationChunks_ = countChunks(durationSeconds, sampleRate);
    reset();
  }

  /// The next `advance` jumps to its target.
  void reset() { isStarted_ = false; }

  void advance(float target) {
    if (!isStarted_) {
      isStarted_ = true;
      end_ = target_ = target;
      remainingChunks_ = 0;
    } else if (target != target_) {
      target_ = target;
      remainingChunks_ = durationChunks_;
    }
    start_ = end_;
    end_ = remainingChunks_ > 1 ? end_ + (target - end_) / static_cast<float>(remainingChunks_)
                                : target;
    remainingChunks_ = std::max(0, remainingChunks_ - 1);
  }

  /// The values just before the current chunk and at its last frame.
  float getStart() const { return start_; }
  float getEnd() const { return end_; }
  bool isMoving() const { return start_ != end_; }
  bool isConstantAt(float value) const { return start_ == value && end_ == value; }

 private:
  int durationChunks_ = 1;
  int remainingChunks_ = 0;
  bool isStarted_ = false;
  float start_ = 0.0f;
  float end_ = 0.0f;
  float target_ = 0.0f;
};

/// Per-frame values that leave `start` and reach `end` at the last of `frameCount` frames.
template <typename V>
class VectorRamp {
 public:
  NILAS_INLINE VectorRamp(float start, float end, int frameCount = kChunkSize) {
    const float slope = (end - start) / static_cast<float>(frameCount);
    values_ = start + slope * (simd::getLaneIndices<V>() + 1.0f);
    step_ = simd::broadcast<V>(slope * simd::kLaneCount<V>);
  }

  NILAS_INLINE explicit VectorRamp(const ChunkRamp& ramp)
      : VectorRamp(ramp.getStart(), ramp.getEnd()) {}

  NILAS_INLINE V takeNext() {
    const V current = values_;
    values_ += step_;
    return current;
  }

 private:
  V values_;
  V step_;
};

}  // namespace nilas
