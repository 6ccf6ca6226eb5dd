#pragma once

#include <array>
#include <cstdint>
#include <span>

#include "effect/dsp/Simd.h"
#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// The built-in source: eight chords in D major, four seconds each, near -18 dBFS RMS.
///
/// It has no detuning or vibrato, so that a tap anywhere in a chord freezes in tune. Its movement
/// comes from each note's overtones, which swell and cross the stereo field at their own rate.
class DemoPad {
 public:
  explicit DemoPad(double sampleRate);

  void render(StereoChunk& output, int frameCount);

 private:
  static constexpr int kTableBitCount = 11;
  static constexpr int kTableSize = 1 << kTableBitCount;

  /// Each of `frames` has the lanes of `wavetable_`.
  void addNote(std::int64_t chordIndex, int noteIndex, std::span<simd::Float4> frames) const;

  /// One cycle and a guard point. The lanes are the body's left and right, then the overtones'.
  std::array<simd::Float4, kTableSize + 1> wavetable_{};
  double sampleRate_;
  std::int64_t frameIndex_ = 0;
};

}  // namespace nilas
