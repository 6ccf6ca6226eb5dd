#pragma once

#include "effect/dsp/Simd.h"
#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// Faster than std::copy_n at this size, which in wasm is a call out of the module.
inline void copyChunk(const float* source, float* destination) {
  simd::vectorize([=]<typename V>() NILAS_INLINE {
#pragma GCC unroll 32
    for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
      simd::store(destination + frame, simd::load<V>(source + frame));
    }
  });
}

/// The largest magnitude in either channel, over `frameCount` frames from `startFrame`.
inline float findPeak(const StereoChunk& chunk, int startFrame = 0, int frameCount = kChunkSize) {
  return simd::vectorize([&chunk, startFrame, frameCount]<typename V>() NILAS_INLINE {
    V peaks{};
    for (int frame = startFrame; frame < startFrame + frameCount; frame += simd::kLaneCount<V>) {
      const V left = simd::abs(simd::load<V>(&chunk.left[frame]));
      const V right = simd::abs(simd::load<V>(&chunk.right[frame]));
      peaks = simd::max(peaks, simd::max(left, right));
    }
    return simd::findMaxLane(peaks);
  });
}

}  // namespace nilas
