#pragma once

#include "effect/dsp/Simd.h"
#include "effect/output/DelayLine.h"

namespace nilas {

/// The attenuation of one pass through a reverb line: a two-tap FIR. It has no recurrence, so it
/// vectorises across time, and it delays by at most 0.1 ms, so changing it does not bend the pitch.
///
/// A low cutoff needs widely spaced taps, which makes the filter a comb. Lines use different
/// spacings, and the network averages their combs into a high shelf.
struct LossFilter {
  float newerGain = 0.0f;
  float olderGain = 0.0f;
  int tapSpacing = 1;
};

/// Reads the current chunk of a delay line through a loss filter.
template <typename V>
class LossFilterReader {
 public:
  NILAS_INLINE LossFilterReader(const LossFilter& filter, const DelayLine& line, int delayFrames)
      : newerGain_(simd::broadcast<V>(filter.newerGain)),
        olderGain_(simd::broadcast<V>(filter.olderGain)),
        newer_(line.getReadPointer(delayFrames)),
        older_(line.getReadPointer(delayFrames + filter.tapSpacing)) {}

  NILAS_INLINE V read(int frame) const {
    return newerGain_ * simd::load<V>(newer_ + frame) + olderGain_ * simd::load<V>(older_ + frame);
  }

 private:
  V newerGain_;
  V olderGain_;
  const float* newer_;
  const float* older_;
};

}  // namespace nilas
