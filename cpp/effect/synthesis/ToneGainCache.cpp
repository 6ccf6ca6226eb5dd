#include "effect/synthesis/ToneGainCache.h"

#include <algorithm>

#include "effect/synthesis/Voice.h"

namespace nilas {

ToneGainCache::ToneGainCache(double sampleRate)
    : highestFrequencyHz_(getHighestFrequencyHz(sampleRate)) {}

void ToneGainCache::invalidate() {
  for (Entry& entry : entries_) entry.partials = nullptr;
}

std::span<const float> ToneGainCache::getGains(int voiceIndex, const PartialSet& partials,
                                               float ratio, const Tone& tone) {
  Entry& entry = entries_[std::min(voiceIndex, kEntryCount - 1)];
  if (entry.partials != &partials || entry.ratio != ratio) {
    entry.partials = &partials;
    entry.ratio = ratio;
    computeGains(entry, tone);
  }
  return std::span(entry.gains).first(entry.count);
}

void ToneGainCache::computeGains(Entry& entry, const Tone& tone) const {
  const PartialSet& partials = *entry.partials;
  const float limitHz = getSourceLimitHz(highestFrequencyHz_, entry.ratio);
  int count = 0;
  while (count < partials.count && partials.frequencyHz[count] < limitHz) {
    count += simd::kMaxLaneCount;
  }
  entry.count = count;

  simd::vectorize([&, tone, count, limitHz, ratio = entry.ratio]<typename V>() NILAS_INLINE {
    const V limit = simd::broadcast<V>(limitHz);
    const V octaveShift = simd::log2(simd::broadcast<V>(ratio));
    for (int index = 0; index < count; index += simd::kLaneCount<V>) {
      const V sourceHz = simd::min(simd::load<V>(&partials.frequencyHz[index]), limit);
      const V shiftedOctave = simd::load<V>(&partials.octave[index]) + octaveShift;
      const V gain = simd::sqrt(tone.computePowerGain(sourceHz * ratio, shiftedOctave));
      simd::store(&entry.gains[index], sourceHz < limit ? gain : V{});
    }
  });
}

}  // namespace nilas
