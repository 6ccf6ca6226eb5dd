#include "effect/sculpt/Sparkle.h"

#include <algorithm>
#include <cmath>

namespace nilas {

void Sparkle::apply(PartialSet& partials, float amount, const Tone& tone) {
  if (amount == 0.0f) return;
  float* power = &paddedPower_[kPadding];
  std::fill_n(power + partials.count, kLobeRadius, 0.0f);

  const float makeUpGain = simd::vectorize([&, tone, power]<typename V>() NILAS_INLINE {
    V totalPower{};
    V maxPower{};
    for (int index = 0; index < partials.count; index += simd::kLaneCount<V>) {
      const V weighted = partials.amplitudes.load<V>(index).getPower() *
                         tone.computePowerGain(simd::load<V>(&partials.frequencyHz[index]),
                                               simd::load<V>(&partials.octave[index]));
      simd::store(power + index, weighted);
      totalPower += weighted;
      maxPower = simd::max(maxPower, weighted);
    }

    const float threshold = simd::findMaxLane(maxPower) * (amount * amount) * (amount * amount);
    const bool holdsBins = partials.holdsBins;
    V keptPower{};
    for (int index = 0; index < partials.count; index += simd::kLaneCount<V>) {
      V peakPower = simd::load<V>(power + index);
      // A bin follows the peak of its lobe, so that a partial is kept or zeroed whole.
      for (int offset = 1; holdsBins && offset <= kLobeRadius; ++offset) {
        const V below = simd::load<V>(power + index - offset);
        const V above = simd::load<V>(power + index + offset);
        peakPower = simd::max(peakPower, simd::max(below, above));
      }
      const V gain = peakPower >= threshold ? simd::broadcast<V>(1.0f) : V{};
      simd::store(&gains_[index], gain);
      keptPower += gain * simd::load<V>(power + index);
    }
    return std::sqrt(simd::sumLanes(totalPower) / (simd::sumLanes(keptPower) + 1e-30f));
  });
  partials.applyGains(gains_, makeUpGain);
  partials.removeSilentPartials();
}

}  // namespace nilas
