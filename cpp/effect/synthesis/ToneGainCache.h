#pragma once

#include <array>
#include <span>

#include "effect/dsp/PartialSet.h"
#include "effect/sculpt/Tone.h"

namespace nilas {

/// Tone's gain for each partial of each voice. Under a steady hold it is the same in every hop.
class ToneGainCache {
 public:
  explicit ToneGainCache(double sampleRate);

  /// Call when Tone or the frequencies of any partials change.
  void invalidate();
  /// The gains of `partials` transposed by `ratio`, as far as the top of the spectrum, in whole
  /// groups of kMaxLaneCount. Valid until the next call.
  std::span<const float> getGains(int voiceIndex, const PartialSet& partials, float ratio,
                                  const Tone& tone);

 private:
  /// Enough for the drone and its generations in octaves. Further voices share the last entry.
  static constexpr int kEntryCount = 12;

  struct alignas(32) Entry {
    PartialValues gains{};
    int count = 0;
    const PartialSet* partials = nullptr;
    float ratio = 1.0f;
  };

  void computeGains(Entry& entry, const Tone& tone) const;

  float highestFrequencyHz_;
  std::array<Entry, kEntryCount> entries_;
};

}  // namespace nilas
