#pragma once

#include "effect/dsp/PaddedBins.h"
#include "effect/dsp/StereoBin.h"

namespace nilas {

/// An array of StereoBins, stored as one array of `Values` for each component.
template <typename Values>
struct alignas(32) StereoComponents {
  Values leftReal{};
  Values leftImaginary{};
  Values rightReal{};
  Values rightImaginary{};

  template <typename V>
  NILAS_INLINE StereoLanes<V> load(int index) const {
    return {simd::load<V>(&leftReal[index]), simd::load<V>(&leftImaginary[index]),
            simd::load<V>(&rightReal[index]), simd::load<V>(&rightImaginary[index])};
  }

  template <typename V>
  NILAS_INLINE void store(int index, const StereoLanes<V>& lanes) {
    simd::store(&leftReal[index], lanes.leftReal);
    simd::store(&leftImaginary[index], lanes.leftImaginary);
    simd::store(&rightReal[index], lanes.rightReal);
    simd::store(&rightImaginary[index], lanes.rightImaginary);
  }
};

/// The padding keeps the components far from 4 KB apart, where stores to one stall loads from
/// another.
using SplitSpectrum = StereoComponents<PaddedBins<float, 104>>;

}  // namespace nilas
