#pragma once

#include <cstdint>

#include "effect/dsp/PartialSet.h"

namespace nilas {

/// Moves the spectral envelope by `amount` octaves. Pitches and the total energy stay.
class Warp {
 public:
  void apply(PartialSet& partials, float amount);

 private:
  // The envelope has one band for each semitone from 16 Hz to 24 kHz.
  static constexpr int kBandCount = 128;
  static constexpr float kPivotBand = 72.0f;
  static constexpr float kBandsPerOctave = 12.0f;
  using BandValues = std::array<float, kBandCount>;

  void sumBands(const PartialSet& partials);
  void traceEnvelope();
  void computeBandGains(float amount);
  /// The gain that restores the total energy.
  float computeMakeUpGain() const;

  alignas(32) std::array<std::int32_t, kMaxPartialCount> bandIndices_{};
  PartialValues partialValues_{};
  BandValues bandPower_{};
  /// log2 of power.
  BandValues envelope_{};
  BandValues bandGains_{};
};

}  // namespace nilas
