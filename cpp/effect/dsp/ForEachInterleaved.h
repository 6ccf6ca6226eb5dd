#pragma once

#include "effect/dsp/Simd.h"

namespace nilas {

/// Visits each index below `count`, a multiple of 8, taking the eight parts in turn. Where
/// neighbours add to the same memory, each addition then need not wait for the previous one.
template <typename Visitor>
NILAS_INLINE inline void forEachInterleaved(int count, const Visitor& visit) {
  constexpr int kPartCount = simd::kMaxLaneCount;
  const int stride = count / kPartCount;
  for (int first = 0; first < stride; ++first) {
    for (int part = 0; part < kPartCount; ++part) visit(first + part * stride);
  }
}

}  // namespace nilas
