#include "effect/dsp/PartialSet.h"

namespace nilas {

void PartialSet::finish() {
  while (count % simd::kMaxLaneCount != 0) append(frequencyHz[count - 1], StereoBin{}, 0.0f);
  simd::vectorize([this]<typename V>() NILAS_INLINE {
    for (int index = 0; index < count; index += simd::kLaneCount<V>) {
      simd::store(&octave[index], convertToOctave(simd::load<V>(&frequencyHz[index])));
    }
  });
}

void PartialSet::removeSilentPartials() {
  const auto isSilentFrom = [this](int index) {
    return simd::sumLanes(amplitudes.load<simd::Float4>(index).getPower() +
                          amplitudes.load<simd::Float4>(index + 4).getPower()) == 0.0f;
  };
  while (count > 0 && isSilentFrom(count - simd::kMaxLaneCount)) count -= simd::kMaxLaneCount;
  // A bin is identified by its index, so only those at the end can go.
  if (holdsBins) return;

  const int previousCount = count;
  count = 0;
  for (int index = 0; index < previousCount; ++index) {
    const StereoLanes<float> lanes = amplitudes.load<float>(index);
    if (lanes.getPower() == 0.0f) continue;
    append(frequencyHz[index], convertToBin(lanes), startSeconds[index]);
  }
  finish();
}

void PartialSet::applyGains(const PartialValues& gains, float commonGain) {
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    for (int index = 0; index < count; index += simd::kLaneCount<V>) {
      const V gain = simd::load<V>(&gains[index]) * commonGain;
      amplitudes.store(index, amplitudes.load<V>(index).scale(gain));
    }
  });
}

}  // namespace nilas
