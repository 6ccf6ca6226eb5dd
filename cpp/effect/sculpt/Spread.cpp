#include "effect/sculpt/Spread.h"

namespace nilas {
namespace {

/// The leading channel alternates about every two semitones, out of step with octaves and fifths.
/// The pattern is continuous in frequency, so all bins of one partial turn together.
constexpr float kCyclesPerOctave = 2.618f;
/// The part of a cycle over which the lead passes from one channel to the other.
constexpr float kTransitionCycles = 0.08f;
constexpr float kMaxTurnsPerChannel = 0.125f;

}  // namespace

void applySpread(PartialSet& partials, float amount) {
  if (amount == 0.0f) return;
  simd::vectorize([&partials, amount]<typename V>() NILAS_INLINE {
    for (int index = 0; index < partials.count; index += simd::kLaneCount<V>) {
      const V cycles = simd::load<V>(&partials.octave[index]) * kCyclesPerOctave;
      const V triangle = 0.25f - simd::abs(simd::wrapTurns(cycles - 0.25f));
      const V side = simd::clamp(triangle * (2.0f / kTransitionCycles), -1.0f, 1.0f);
      const simd::Phasor<V> left = simd::computeSmallPhasor(side * (amount * kMaxTurnsPerChannel));
      const simd::Phasor<V> right{left.cosine, -left.sine};
      partials.amplitudes.store(index, partials.amplitudes.load<V>(index).rotate(left, right));
    }
  });
}

}  // namespace nilas
