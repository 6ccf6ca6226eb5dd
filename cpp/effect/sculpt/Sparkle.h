#pragma once

#include "effect/dsp/PartialSet.h"
#include "effect/sculpt/Tone.h"

namespace nilas {

/// Zeroes the partials under peak × amount² and gives their energy to the rest. Partials are
/// compared as Tone weights them; otherwise only the bass of a full mix would survive.
class Sparkle {
 public:
  void apply(PartialSet& partials, float amount, const Tone& tone);

 private:
  /// A Hann main lobe reaches this many bins to each side of its peak.
  static constexpr int kLobeRadius = 2;
  static constexpr int kPadding = simd::kMaxLaneCount;

  alignas(32) std::array<float, kMaxPartialCount + 2 * kPadding> paddedPower_{};
  PartialValues gains_{};
};

}  // namespace nilas
