#include "effect/sculpt/Spread.h"

namespace nilas {
namespace {

/// The leading channel alternates about every two semitones, out of step with octaves and fifths.
/// The pattern is continuous in frequency, so all bins of one partial turn together.
constexpr float kCyclesPerOctave = 2.618f;
constexpr float kPatternSteepness = 4.0f;
constexpr float kMaxTurnsPerChannel = 0.125f;

}  // namespace

void applySpread(PartialSet& partials, float amount) {
  if (amount == 0.0f) return;
  simd::vectorize([&partials, amount]<typename V>() NILAS_INLINE {
    for (int index = 0; index < partials.count; index += simd::kLaneCount<V>) {
      const V wave = simd::computeSine(simd::load<V>(&partials.octave[index]) * kCyclesPerOctave);
      const V side = simd::clamp(wave * kPatternSteepness, -1.0f, 1.0f);
      const simd::Phasor<V> left = simd::computePhasor(side * (amount * kMaxTurnsPerChannel));
      const simd::Phasor<V> right{left.cosine, -left.sine};
      partials.amplitudes.store(index, partials.amplitudes.load<V>(index).rotate(left, right));
    }
  });
}

}  // namespace nilas
