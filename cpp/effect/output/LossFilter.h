#pragma once

#include "effect/dsp/Simd.h"
#include "effect/output/DelayLine.h"

namespace nilas {

/// The attenuation of one pass through a reverb line: a symmetric three-tap FIR. It adds no delay,
/// so changing it does not bend the pitch, and it has no recurrence, so it vectorises across time.
///
/// A low cutoff needs widely spaced taps, which makes the filter a comb. Lines use different
/// spacings, and the network averages their combs into a high shelf.
struct LossFilter {
  float centerGain = 0.0f;
  float sideGain = 0.0f;
  int tapSpacing = 1;

  bool operator==(const LossFilter&) const = default;
};

/// Reads the current chunk of a delay line through a loss filter.
template <typename V>
class LossFilterReader {
 public:
  NILAS_INLINE LossFilterReader(const LossFilter& filter, const DelayLine& line, int delayFrames)
      : centerGain_(simd::broadcast<V>(filter.centerGain)),
        sideGain_(simd::broadcast<V>(filter.sideGain)),
        newer_(line.getReadPointer(delayFrames - filter.tapSpacing)),
        center_(line.getReadPointer(delayFrames)),
        older_(line.getReadPointer(delayFrames + filter.tapSpacing)) {}

  NILAS_INLINE V read(int frame) const {
    const V sides = simd::load<V>(newer_ + frame) + simd::load<V>(older_ + frame);
    return centerGain_ * simd::load<V>(center_ + frame) + sideGain_ * sides;
  }

 private:
  V centerGain_;
  V sideGain_;
  const float* newer_;
  const float* center_;
  const float* older_;
};

}  // namespace nilas
