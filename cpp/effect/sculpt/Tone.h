#pragma once

#include "effect/Parameters.h"
#include "effect/dsp/SimdMath.h"

namespace nilas {

/// Low Cut, High Cut and Tilt as a gain for each frequency. Applied to whole partials, the cuts are
/// exact 12 dB per octave Butterworth curves at any sample rate, and shift no phase.
class Tone {
 public:
  explicit Tone(const Parameters& parameters)
      : inverseLowCutHz_(1.0f / parameters.get(ParameterId::lowCutHz)),
        inverseHighCutHz_(1.0f / parameters.getEffectiveHighCutHz()),
        tiltDb_(parameters.get(ParameterId::tiltDb)) {}

  template <typename V>
  NILAS_INLINE V computePowerGain(V frequencyHz, V octave) const {
    const V low = raiseToFourth(frequencyHz * inverseLowCutHz_);
    const V high = raiseToFourth(frequencyHz * inverseHighCutHz_);
    const V position = simd::max(octave * (1.0f / kOctavesBelow), octave * (1.0f / kOctavesAbove));
    const V tilt = simd::convertDecibelsToGain(simd::clamp(position, -1.0f, 1.0f) * tiltDb_);
    return tilt * tilt * low / ((1.0f + low) * (1.0f + high));
  }

 private:
  // From the pivot at 1 kHz to 20 Hz and to 20 kHz, where Tilt reaches its full value.
  static constexpr float kOctavesBelow = 5.644f;
  static constexpr float kOctavesAbove = 4.322f;

  template <typename V>
  NILAS_INLINE static V raiseToFourth(V value) {
    const V square = value * value;
    return square * square;
  }

  float inverseLowCutHz_;
  float inverseHighCutHz_;
  float tiltDb_;
};

}  // namespace nilas
