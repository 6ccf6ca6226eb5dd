#include "effect/analysis/OnsetDetector.h"

#include <algorithm>
#include <cmath>

#include "effect/dsp/Simd.h"

namespace nilas {
namespace {

constexpr int kPowerBinCount = OnsetSpectrum::kPowerBinCount;

/// A bin's reference is its maximum over this range of past hops. The range starts where the window
/// held little of a new attack, and spans a cycle of vibrato.
constexpr int kMinReferenceHops = 3;
constexpr int kMaxReferenceHops = 18;
/// A bin of steady noise exceeds its reference by this power ratio about once in 500 hops.
constexpr float kRiseRatio = 4.0f;
/// Bins this far below the strongest are ignored.
constexpr float kRelativeFloor = 1e-5f;

/// The thresholds at sensitivity 0 and 1.
constexpr float kMaxFloorDb = -45.0f;
constexpr float kMinFloorDb = -85.0f;
constexpr float kMaxRisingBinCount = 5.0f;
constexpr float kMinRisingBinCount = 1.0f;

/// The capture waits for the attack's noise to pass, and for the last string of a strum.
constexpr double kMinDelaySeconds = 0.09;
constexpr double kSettleSeconds = 0.04;
constexpr double kMaxDelaySeconds = 0.25;

/// A click or the end of a note also raises bins, but leaves no new sound behind.
constexpr float kMinNewPowerFraction = 0.05f;

template <typename V>
NILAS_INLINE inline float findMaxPower(const OnsetSpectrum::Powers& powers) {
  V maxima{};
  for (int bin = 0; bin < kPowerBinCount; bin += simd::kLaneCount<V>) {
    maxima = simd::max(maxima, simd::load<V>(&powers[bin]));
  }
  return simd::findMaxLane(maxima);
}

}  // namespace

void OnsetDetector::prepare(double sampleRate) {
  spectrum_.prepare(sampleRate);
  history_.resize(kMaxReferenceHops + 1);
  reset();
}

void OnsetDetector::reset() {
  spectrum_.reset();
  std::fill(history_.begin(), history_.end(), Powers{});
  newestIndex_ = 0;
  isInAttack_ = false;
}

bool OnsetDetector::process(const StereoChunk& input, float sensitivity) {
  if (!spectrum_.process(input)) return false;
  newestIndex_ = newestIndex_ == 0 ? kMaxReferenceHops : newestIndex_ - 1;
  history_[newestIndex_] = spectrum_.getPowers();

  const float floorPower = std::pow(10.0f, 0.1f * std::lerp(kMaxFloorDb, kMinFloorDb, sensitivity));
  const float threshold = std::lerp(kMaxRisingBinCount, kMinRisingBinCount, sensitivity);
  return advanceAttack(countRisingBins(floorPower) > threshold, floorPower);
}

const OnsetDetector::Powers& OnsetDetector::getPastPowers(int hopsAgo) const {
  return history_[(newestIndex_ + hopsAgo) % (kMaxReferenceHops + 1)];
}

/// A soft count: a bin adds 0 at kRiseRatio times its reference, and nearly 1 far above that.
float OnsetDetector::countRisingBins(float floorPower) const {
  return simd::vectorize([&]<typename V>() NILAS_INLINE {
    const Powers& powers = getPastPowers(0);
    Powers references;
    references.fill(std::max(floorPower, kRelativeFloor * findMaxPower<V>(powers)) / kRiseRatio);
    for (int hopsAgo = kMinReferenceHops; hopsAgo <= kMaxReferenceHops; ++hopsAgo) {
      const Powers& past = getPastPowers(hopsAgo);
      for (int bin = 0; bin < kPowerBinCount; bin += simd::kLaneCount<V>) {
        simd::store(&references[bin],
                    simd::max(simd::load<V>(&references[bin]), simd::load<V>(&past[bin])));
      }
    }

    V counts{};
    for (int bin = 0; bin < kPowerBinCount; bin += simd::kLaneCount<V>) {
      const V threshold = kRiseRatio * simd::load<V>(&references[bin]);
      counts += 1.0f - threshold / simd::max(threshold, simd::load<V>(&powers[bin]));
    }
    return simd::sumLanes(counts);
  });
}

bool OnsetDetector::hasNewSound(float floorPower) const {
  const Powers& powers = getPastPowers(0);
  float newPower = 0.0f;
  float previousPower = 0.0f;
  for (int bin = 0; bin < kPowerBinCount; ++bin) {
    newPower += std::max(0.0f, powers[bin] - powersBeforeAttack_[bin] - floorPower);
    previousPower += powersBeforeAttack_[bin];
  }
  return newPower > kMinNewPowerFraction * previousPower;
}

/// Returns true when an attack has ended and left a new sound.
bool OnsetDetector::advanceAttack(bool isRising, float floorPower) {
  secondsSinceRise_ = isRising ? 0.0 : secondsSinceRise_ + spectrum_.getHopSeconds();
  if (!isInAttack_) {
    isInAttack_ = isRising;
    secondsSinceAttack_ = 0.0;
    if (isRising) powersBeforeAttack_ = getPastPowers(kMinReferenceHops);
    return false;
  }

  secondsSinceAttack_ += spectrum_.getHopSeconds();
  const bool isSettled =
      secondsSinceAttack_ >= kMinDelaySeconds && secondsSinceRise_ >= kSettleSeconds;
  isInAttack_ = !isSettled && secondsSinceAttack_ < kMaxDelaySeconds;
  return !isInAttack_ && hasNewSound(floorPower);
}

}  // namespace nilas
