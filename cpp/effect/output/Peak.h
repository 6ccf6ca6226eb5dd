#pragma once

#include "effect/dsp/Simd.h"
#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// The largest magnitude in either channel, over `frameCount` frames from `startFrame`.
template <typename V>
NILAS_INLINE inline float findPeak(const StereoChunk& chunk, int startFrame, int frameCount) {
  V peaks{};
  for (int frame = startFrame; frame < startFrame + frameCount; frame += simd::kLaneCount<V>) {
    const V left = simd::abs(simd::load<V>(&chunk.left[frame]));
    const V right = simd::abs(simd::load<V>(&chunk.right[frame]));
    peaks = simd::max(peaks, simd::max(left, right));
  }
  return simd::findMaxLane(peaks);
}

inline float findPeak(const StereoChunk& chunk) {
  return simd::vectorize([&]<typename V>()
                             NILAS_INLINE { return findPeak<V>(chunk, 0, kChunkSize); });
}

}  // namespace nilas
