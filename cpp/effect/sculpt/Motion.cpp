#include "effect/sculpt/Motion.h"

#include <algorithm>
#include <numbers>

#include "effect/generated/ParameterTable.h"

namespace nilas {
namespace {

constexpr double kMaxDriftRadiansPerHop = 0.05;
/// Higher rates drift no faster than this one, so that they sound the same.
constexpr double kDriftReferenceRate = 44100.0;
/// A sudden change of the amount would be a jump in phase.
constexpr float kAmountChangePerSecond = 2.0f;

}  // namespace

Motion::Motion(double sampleRate, std::uint32_t seed)
    : hopSeconds_(static_cast<float>(kHopSize / sampleRate)),
      maxDriftHz_(static_cast<float>(kMaxDriftRadiansPerHop / (2 * std::numbers::pi) *
                                     std::min(sampleRate, kDriftReferenceRate) / kHopSize)),
      random_(seed) {
  for (Wave& wave : waves_) {
    wave = {random_.drawBetween(0.0f, 1.0f), random_.drawBetween(kMinRateHz, kMaxRateHz)};
  }
}

void Motion::advance(float amount) {
  const float maxChange = kAmountChangePerSecond * hopSeconds_;
  amount_ = std::clamp(amount, amount_ - maxChange, amount_ + maxChange);
  for (Wave& wave : waves_) {
    wave.turns += wave.rateHz * hopSeconds_;
    if (wave.turns >= 1.0f) wave = {wave.turns - 1.0f, random_.drawBetween(kMinRateHz, kMaxRateHz)};
  }
}

void Motion::modulate(const PartialSet& partials, PartialModulation& result) const {
  simd::vectorize([&partials, &result, motion = *this]<typename V>() NILAS_INLINE {
    for (int index = 0; index < partials.count; index += simd::kLaneCount<V>) {
      Modulation<V> modulation{simd::broadcast<V>(1.0f), V{}};
      if (motion.amount_ != 0.0f) {
        modulation = motion.computeModulation(simd::load<V>(&partials.frequencyHz[index]),
                                              simd::load<V>(&partials.octave[index]));
      }
      simd::store(&result.gain[index], modulation.gain);
      simd::store(&result.offsetTurns[index],
                  simd::load<V>(&partials.offsetTurns[index]) + modulation.driftTurns);
    }
  });
}

}  // namespace nilas
