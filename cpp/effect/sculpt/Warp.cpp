#include "effect/sculpt/Warp.h"

#include <algorithm>
#include <cmath>

#include "effect/dsp/ForEachInterleaved.h"

namespace nilas {
namespace {

/// Converts decibels for each octave to log2 of power for each band.
constexpr float convertSlope(float decibelsPerOctave) {
  return decibelsPerOctave / 3.0103f / 12.0f;
}

/// The steepest fall of the envelope from a peak.
constexpr float kFormantSlope = convertSlope(30.0f);
/// Under 200 Hz there are fundamentals but no formants, and a gentle fall keeps Warp off the bass.
constexpr float kBassSlope = convertSlope(9.0f);
constexpr int kBassEndBand = 44;
/// 30 dB. Around a lone tone the envelope is all slope, and would lift the noise to the tone's
/// level.
constexpr float kMaxGain = 31.6f;

}  // namespace

void Warp::apply(PartialSet& partials, float amount) {
  if (amount == 0.0f) return;
  sumBands(partials);
  traceEnvelope();
  computeBandGains(amount);
  for (int index = 0; index < partials.count; ++index) {
    partialValues_[index] = bandGains_[bandIndices_[index]];
  }
  partials.applyGains(partialValues_, computeMakeUpGain());
}

void Warp::sumBands(const PartialSet& partials) {
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    for (int index = 0; index < partials.count; index += simd::kLaneCount<V>) {
      const V band = simd::load<V>(&partials.octave[index]) * kBandsPerOctave + kPivotBand;
      const V clamped = simd::clamp(band, 0.0f, kBandCount - 1.0f);
      simd::store(&bandIndices_[index], simd::roundToInt(clamped));
      simd::store(&partialValues_[index], partials.amplitudes.load<V>(index).getPower());
    }
  });
  bandPower_.fill(1e-30f);
  forEachInterleaved(partials.count, [this](int index) {
    bandPower_[bandIndices_[index]] += partialValues_[index];
  });
}

/// Joins the peaks that no other peak's slopes cover, so the gaps between harmonics do not count.
void Warp::traceEnvelope() {
  BandValues level;
  for (int band = 0; band < kBandCount; band += 4) {
    simd::store(&level[band], simd::log2(simd::load<simd::Float4>(&bandPower_[band])));
  }
  // Both directions share one loop, so that each runs while the other waits for its last result.
  BandValues fromAbove;
  float upward = level.front();
  float downward = level.back();
  for (int band = 0; band < kBandCount; ++band) {
    const int mirrorBand = kBandCount - 1 - band;
    const float downwardSlope = mirrorBand < kBassEndBand ? kBassSlope : kFormantSlope;
    envelope_[band] = upward = std::max(level[band], upward - kFormantSlope);
    fromAbove[mirrorBand] = downward = std::max(level[mirrorBand], downward - downwardSlope);
  }
  for (int band = 0; band < kBandCount; ++band)
    envelope_[band] = std::max(envelope_[band], fromAbove[band]);

  int previousPeak = -1;
  for (int peak = 0; peak < kBandCount; ++peak) {
    if (level[peak] < envelope_[peak]) continue;
    for (int band = previousPeak + 1; previousPeak >= 0 && band < peak; ++band) {
      const float position =
          static_cast<float>(band - previousPeak) / static_cast<float>(peak - previousPeak);
      envelope_[band] = level[previousPeak] + position * (level[peak] - level[previousPeak]);
    }
    previousPeak = peak;
  }
}

void Warp::computeBandGains(float amount) {
  const float shift = -amount * kBandsPerOctave;
  const int wholeShift = static_cast<int>(std::floor(shift));
  const float fraction = shift - static_cast<float>(wholeShift);
  // The envelope stays level past its ends, as far as the largest shift reaches.
  constexpr int kPadding = static_cast<int>(kBandsPerOctave) + 1;
  std::array<float, kBandCount + 2 * kPadding> padded;
  std::fill_n(padded.begin(), kPadding, envelope_.front());
  std::ranges::copy(envelope_, padded.begin() + kPadding);
  std::fill_n(padded.end() - kPadding, kPadding, envelope_.back());
  const auto loadEnvelope = [&padded](int band) {
    return simd::load<simd::Float4>(&padded[kPadding + band]);
  };

  for (int band = 0; band < kBandCount; band += 4) {
    const simd::Float4 shifted = (1.0f - fraction) * loadEnvelope(band + wholeShift) +
                                 fraction * loadEnvelope(band + wholeShift + 1);
    simd::store(&bandGains_[band], simd::exp2(0.5f * (shifted - loadEnvelope(band))));
  }
  const float gainLimit = kMaxGain / computeMakeUpGain();
  for (float& gain : bandGains_) gain = std::min(gain, gainLimit);
}

float Warp::computeMakeUpGain() const {
  simd::Float4 powerBefore{};
  simd::Float4 powerAfter{};
  for (int band = 0; band < kBandCount; band += 4) {
    const auto power = simd::load<simd::Float4>(&bandPower_[band]);
    const auto gain = simd::load<simd::Float4>(&bandGains_[band]);
    powerBefore += power;
    powerAfter += power * gain * gain;
  }
  return std::sqrt(simd::sumLanes(powerBefore) / simd::sumLanes(powerAfter));
}

}  // namespace nilas
