#pragma once

#include <array>

#include "effect/dsp/PartialSet.h"
#include "effect/dsp/Random.h"

namespace nilas {

/// For each partial of a set: the gain and the added phase with which it sounds in this hop.
struct alignas(32) PartialModulation {
  PartialValues gain{};
  PartialValues offsetTurns{};
};

/// Breathing and phase drift. Two slow waves travel along the spectrum in opposite directions, at
/// rates that change at random. Both are continuous in frequency, so a partial moves as a whole.
class Motion {
 public:
  template <typename V>
  struct Modulation {
    V gain;
    V driftTurns;
  };

  Motion(double sampleRate, std::uint32_t seed);

  /// Moves on by one hop.
  void advance(float amount);
  void modulate(const PartialSet& partials, PartialModulation& result) const;

  template <typename V>
  NILAS_INLINE Modulation<V> computeModulation(V frequencyHz, V octave) const {
    const auto rising = simd::computePhasor(simd::wrapTurns(waves_[0].turns - octave * 0.37f));
    const auto falling = simd::computePhasor(simd::wrapTurns(waves_[1].turns + octave * 0.83f));
    const V driftHz = simd::min(frequencyHz * kMaxDriftRatio, simd::broadcast<V>(maxDriftHz_));
    return {1.0f + (rising.sine + falling.sine) * (0.5f * kBreathingDepth * amount_),
            (rising.cosine - falling.cosine) * driftHz * (0.5f * kTurnsPerDriftHz * amount_)};
  }

 private:
  static constexpr float kMinRateHz = 0.05f;
  static constexpr float kMaxRateHz = 0.3f;
  /// A gain of 1 ± 0.29 stays within ±3 dB.
  static constexpr float kBreathingDepth = 0.29f;
  /// 4 cents. Without this limit, a drift that suits the treble would detune the bass.
  static constexpr float kMaxDriftRatio = 0.0023f;
  /// The phase swing that deviates the frequency by 1 Hz at the highest rate.
  static constexpr float kTurnsPerDriftHz = 1.0f / (6.2832f * kMaxRateHz);

  struct Wave {
    float turns;
    float rateHz;
  };

  float hopSeconds_;
  float maxDriftHz_;
  Random random_;
  std::array<Wave, 2> waves_{};
  float amount_ = 0.0f;
};

}  // namespace nilas
