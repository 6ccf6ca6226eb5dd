#pragma once

#include <array>
#include <span>

#include "effect/dsp/PaddedBins.h"
#include "effect/sculpt/Motion.h"
#include "effect/sculpt/Tone.h"
#include "effect/synthesis/Voice.h"

namespace nilas {

/// Spreads each partial's energy over 1 + amount × 64 bins. The kernel is flat, with a peak at its
/// centre that remains a pure tone and shrinks as the amount grows. The rest becomes noise, with
/// new random phases in each hop, since fixed phases would buzz at the hop rate.
class Blur {
 public:
  Blur(double sampleRate, std::uint32_t seed);
  void reset();

  /// Makes the next `advance` follow a sudden change of the sources at once.
  void requestUpdate() { hopsUntilUpdate_ = 0; }
  /// Brings the next update forward, for a fade, a moving knob or Smear.
  void markSourcesChanging();
  /// Moves on by one hop. The noise spectrum changes slowly, so it is not rebuilt in every hop.
  void advance(std::span<const VoicedPartials> sources, float amount, const Motion& motion,
               const Tone& tone);

  /// The gain of what remains a pure tone.
  float getTonalGain() const { return std::sqrt(tonalShare_); }
  /// Overwrites the spectrum with this hop's noise.
  void writeNoise(PaddedBins<StereoBin>& spectrum);

 private:
  static constexpr int kMaxExtraWidth = 64;
  static constexpr int kPadding = kMaxExtraWidth / 2 + 2;

  void addPower(const PartialSet& partials, const Voice& voice);
  void accumulatePower();
  void computeNoiseAmplitudes(const Motion& motion, const Tone& tone);

  std::uint32_t seed_;
  float binsPerHz_;
  float highestFrequencyHz_;
  float width_ = 1.0f;
  float tonalShare_ = 1.0f;
  int hopsUntilUpdate_ = 0;
  std::array<std::uint32_t, simd::kMaxLaneCount> randomBits_{};
  /// For each bin: left power, right power and the real part of the channels' cross power.
  PaddedBins<simd::Float4, kPadding> power_;
  PaddedBins<float> binOctaves_;
  SplitSpectrum noiseAmplitudes_;
};

}  // namespace nilas
