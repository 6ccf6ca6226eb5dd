#pragma once

#include <array>

#include "effect/dsp/StereoComponents.h"

namespace nilas {

/// Not a power of two, so that the parallel arrays below fall into different cache sets.
inline constexpr int kMaxPartialCount = 2000;

using PartialValues = std::array<float, kMaxPartialCount>;

/// Tone, Warp, Motion and Spread measure frequency in octaves from Tilt's pivot.
inline constexpr float kPivotHz = 1000.0f;

template <typename V>
NILAS_INLINE inline V convertToOctave(V frequencyHz) {
  return simd::log2(simd::max(frequencyHz, simd::broadcast<V>(1.0f)) * (1.0f / kPivotHz));
}

/// What the sculpting stages and the synthesiser work on: partials in ascending frequency, as
/// parallel arrays. After `finish`, `count` is a whole number of vectors.
struct alignas(32) PartialSet {
  StereoComponents<PartialValues> amplitudes;
  PartialValues frequencyHz{};
  PartialValues octave{};
  /// The engine time at which each partial began to sound.
  PartialValues startSeconds{};
  /// A phase, within ±0.5 turns, that the synthesiser adds to both channels.
  PartialValues offsetTurns{};
  /// Only if `holdsBins`: each entry's bin number.
  PartialValues bin{};
  int count = 0;
  /// The entries are bins of an STFT frame, each with the frequency of its dominant partial.
  bool holdsBins = false;

  void append(float frequency, StereoBin amplitude, float start) {
    amplitudes.store<float>(count, {amplitude[0], amplitude[1], amplitude[2], amplitude[3]});
    frequencyHz[count] = frequency;
    startSeconds[count] = start;
    offsetTurns[count] = 0.0f;
    ++count;
  }

  /// Call after the last `append`. Pads with silent partials and derives the octaves.
  void finish();
  void removeSilentPartials();
  /// Multiplies each partial by its own gain and by `commonGain`.
  void applyGains(const PartialValues& gains, float commonGain);

 private:
  void removeSilentBins();
};

}  // namespace nilas
