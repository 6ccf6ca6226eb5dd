#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <span>

#include "effect/dsp/PaddedBins.h"
#include "effect/dsp/PartialSet.h"

namespace nilas {

/// The time that a voice has played, in frames at the captured pitch, as 32.32 fixed point.
///
/// A partial's phase is its frequency times this clock. So no phase is stored for each voice and
/// partial, and no error builds up: the clock wraps at a whole number of turns for any frequency.
class VoiceClock {
 public:
  /// Multiplied by a frequency under Nyquist, this gives the phase step of one frame.
  static float getStepPerHz(double sampleRate) { return static_cast<float>(0x1p32 / sampleRate); }

  void advance(double frameCount) {
    // Two shifts of 16 bits keep the conversion in range for any duration, negative ones included.
    ticks_ += static_cast<std::uint64_t>(static_cast<std::int64_t>(frameCount * 0x1p16)) << 16;
  }

  /// The phase, within ±0.5 turns, of partials with the given phase steps, plus `offsetTurns`,
  /// which is within ±1.5.
  template <typename V>
  NILAS_INLINE V computeTurns(V steps, V offsetTurns = V{}) const {
    const auto wholeFrames = static_cast<std::uint32_t>(ticks_ >> 32);
    const float fraction = static_cast<float>(static_cast<std::uint32_t>(ticks_)) * 0x1p-32f;
    const V fractionTurns = steps * (fraction * 0x1p-32f);
    return simd::convertToTurns<V>(truncate(steps) * wholeFrames +
                                   simd::convertToFixedPoint(fractionTurns + offsetTurns));
  }

 private:
  template <typename V>
  NILAS_INLINE static simd::UnsignedOf<V> truncate(V vector) {
    return reinterpret_cast<simd::UnsignedOf<V>>(__builtin_convertvector(vector, simd::IntOf<V>));
  }

  std::uint64_t ticks_ = 0;
};

/// Partials above this are dropped: their lobes would cross Nyquist, or nobody could hear them.
inline float getHighestFrequencyHz(double sampleRate) {
  return static_cast<float>(std::min(24000.0, sampleRate * (kUsedBinCount - 3) / kFrameSize));
}

/// A voice at `ratio` drops the partials from this frequency up.
inline float getSourceLimitHz(float highestFrequencyHz, float ratio) {
  return highestFrequencyHz / std::max(1.0f, ratio);
}

inline float convertSemitonesToRatio(float semitones) {
  return std::exp2(semitones / 12.0f);
}

/// One transposition of a set of partials: the drone, a played note or a Shimmer generation.
struct Voice {
  /// A partial takes this long to fade into a Shimmer generation.
  static constexpr float kEntrySeconds = 0.5f;

  float ratio = 1.0f;
  float gain = 1.0f;
  VoiceClock clock;
  /// Partials that started after this engine time have not reached the voice yet.
  float latestStartSeconds = 1e30f;

  template <typename V>
  NILAS_INLINE V computeGain(V startSeconds) const {
    return simd::clamp((latestStartSeconds - startSeconds) * (gain / kEntrySeconds), 0.0f, gain);
  }
};

struct VoicedPartials {
  const PartialSet& partials;
  std::span<const Voice> voices;
};

}  // namespace nilas
