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
  if (holdsBins) {
    removeSilentBins();
    return;
  }
  const int previousCount = count;
  count = 0;
  for (int index = 0; index < previousCount; ++index) {
    const StereoLanes<float> lanes = amplitudes.load<float>(index);
    if (lanes.getPower() == 0.0f) continue;
    append(frequencyHz[index], convertToBin(lanes), startSeconds[index]);
  }
  finish();
}

/// This runs in every hop, so it moves whole groups of bins.
void PartialSet::removeSilentBins() {
  count = simd::vectorize([this, previousCount = count]<typename V>() NILAS_INLINE {
    int keptCount = 0;
    for (int group = 0; group < previousCount; group += simd::kMaxLaneCount) {
      V power{};
      for (int lane = 0; lane < simd::kMaxLaneCount; lane += simd::kLaneCount<V>) {
        const int source = group + lane;
        const int destination = keptCount + lane;
        const StereoLanes<V> lanes = amplitudes.load<V>(source);
        amplitudes.store(destination, lanes);
        for (PartialValues* values : {&frequencyHz, &octave, &offsetTurns, &bin}) {
          simd::store(&(*values)[destination], simd::load<V>(&(*values)[source]));
        }
        power += lanes.getPower();
      }
      if (simd::sumLanes(power) > 0.0f) keptCount += simd::kMaxLaneCount;
    }
    return keptCount;
  });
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
