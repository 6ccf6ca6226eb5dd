#include "effect/analysis/OnsetDetector.h"

#include <algorithm>
#include <cmath>
#include <limits>

#include "effect/dsp/Simd.h"

namespace nilas {
namespace {

constexpr int kPowerBinCount = OnsetSpectrum::kPowerBinCount;

/// A bin's reference is its maximum over a range of past hops. Each range starts where the window
/// held little of the attack, and spans a cycle of vibrato.
constexpr OnsetDetector::HopRange kSharpAttackReference{.newest = 4, .oldest = 18};
constexpr OnsetDetector::HopRange kSoftAttackReference{.newest = 9, .oldest = 35};
constexpr int kHistorySize = kSoftAttackReference.oldest + 1;
/// A bin of steady noise rarely exceeds its reference by this power ratio.
constexpr float kRiseRatio = 4.0f;
/// No reference is below these powers, relative to the strongest bin and to full scale.
constexpr float kRelativeFloor = 1e-7f;
constexpr float kAbsoluteFloor = 1e-11f;
/// From 750 Hz up a bin is under half a semitone wide, and a wavering partial moves between bins.
/// There a reference includes its neighbours, and a bin counts for less.
constexpr int kFirstHighBin = 48;
constexpr float kHighBinWeight = 0.4f;

/// A threshold that falls logarithmically as the sensitivity goes from 0 to 1.
struct Threshold {
  float maximum;
  float minimum;

  float getValue(float sensitivity) const {
    return maximum * std::pow(minimum / maximum, sensitivity);
  }
};

constexpr Threshold kRisingBinThreshold{.maximum = 5.5f, .minimum = 1.15f};
/// The quietest partial that counts as a note: -40 to -85 dBFS.
constexpr Threshold kNotePowerThreshold{.maximum = 1e-4f, .minimum = 3e-9f};

/// The capture waits for the attack's noise to pass, and for the last string of a strum.
constexpr double kMinDelaySeconds = 0.09;
constexpr double kSettleSeconds = 0.04;
constexpr double kMaxStrumSeconds = 0.25;
/// A bowed or faded-in sound is by then still growing by kSwellRatio in kSwellHops, and waits
/// longer.
constexpr int kSwellHops = 4;
constexpr float kSwellRatio = 1.3f;
constexpr double kSwellDelaySeconds = 0.4;

/// A click or the end of a note also raises bins, but leaves no new sound behind.
constexpr float kMinNewPowerFraction = 0.05f;
/// No bin of hiss is this far above the median bin.
constexpr float kMinPartialToMedianRatio = 20.0f;

float findMedianPower(OnsetSpectrum::Powers powers) {
  std::nth_element(powers.begin(), powers.begin() + kPowerBinCount / 2, powers.end());
  return powers[kPowerBinCount / 2];
}

template <typename V>
NILAS_INLINE inline float findMaxPower(const OnsetSpectrum::Powers& powers) {
  V maxima{};
  for (int bin = 0; bin < kPowerBinCount; bin += simd::kLaneCount<V>) {
    maxima = simd::max(maxima, simd::load<V>(&powers[bin]));
  }
  return simd::findMaxLane(maxima);
}

}  // namespace

OnsetDetector::OnsetDetector(double sampleRate) : spectrum_(sampleRate), history_(kHistorySize) {
  reset();
}

void OnsetDetector::reset() {
  spectrum_.reset();
  std::fill(history_.begin(), history_.end(), Powers{});
  newestIndex_ = 0;
  state_ = State::idle;
  secondsSinceRise_ = std::numeric_limits<double>::infinity();
}

bool OnsetDetector::process(const StereoChunk& input, float sensitivity) {
  if (!spectrum_.process(input)) return false;
  newestIndex_ = (newestIndex_ + kHistorySize - 1) % kHistorySize;
  history_[newestIndex_] = spectrum_.getPowers();

  secondsSinceAttack_ += spectrum_.getHopSeconds();
  secondsSinceRise_ += spectrum_.getHopSeconds();

  const float threshold = kRisingBinThreshold.getValue(sensitivity);
  const bool isRising = countRisingBins(kSharpAttackReference) > threshold;
  if (state_ == State::idle) {
    // The older reference would find the last attack again, until that attack has entered it.
    canSwell_ = secondsSinceRise_ > kHistorySize * spectrum_.getHopSeconds();
    if (isRising || (canSwell_ && countRisingBins(kSoftAttackReference) > threshold)) startAttack();
    return false;
  }

  if (isRising) secondsSinceRise_ = 0.0;
  state_ = getNextState();
  return state_ == State::idle && hasNewNote(kNotePowerThreshold.getValue(sensitivity));
}

void OnsetDetector::startAttack() {
  state_ = State::attack;
  secondsSinceAttack_ = secondsSinceRise_ = 0.0;
  powersBeforeAttack_ = getPastPowers(kSharpAttackReference.newest);
}

OnsetDetector::State OnsetDetector::getNextState() const {
  if (state_ == State::swell) {
    return secondsSinceAttack_ < kSwellDelaySeconds ? State::swell : State::idle;
  }
  const bool isSettled =
      secondsSinceAttack_ >= kMinDelaySeconds && secondsSinceRise_ >= kSettleSeconds;
  if (!isSettled && secondsSinceAttack_ < kMaxStrumSeconds) return State::attack;
  return canSwell_ && isSwelling() ? State::swell : State::idle;
}

const OnsetDetector::Powers& OnsetDetector::getPastPowers(int hopsAgo) const {
  return history_[(newestIndex_ + hopsAgo) % kHistorySize];
}

/// A soft count: a bin adds 0 at kRiseRatio times its reference, and its weight far above that.
float OnsetDetector::countRisingBins(HopRange range) const {
  return simd::vectorize([&]<typename V>() NILAS_INLINE {
    constexpr int kLaneCount = simd::kLaneCount<V>;
    const Powers& powers = getPastPowers(0);
    // One extra element gives the last bin an upper neighbour.
    std::array<float, kPowerBinCount + 1> references;
    references.fill(std::max(kAbsoluteFloor, kRelativeFloor * findMaxPower<V>(powers)));
    for (int hopsAgo = range.newest; hopsAgo <= range.oldest; ++hopsAgo) {
      const Powers& past = getPastPowers(hopsAgo);
      for (int bin = 0; bin < kPowerBinCount; bin += kLaneCount) {
        simd::store(&references[bin],
                    simd::max(simd::load<V>(&references[bin]), simd::load<V>(&past[bin])));
      }
    }

    V counts{};
    for (int bin = 0; bin < kPowerBinCount; bin += kLaneCount) {
      V reference = simd::load<V>(&references[bin]);
      const bool isHigh = bin >= kFirstHighBin;
      if (isHigh) {
        reference = simd::max(reference, simd::load<V>(&references[bin - 1]));
        reference = simd::max(reference, simd::load<V>(&references[bin + 1]));
      }
      const V threshold = kRiseRatio * reference;
      const V rise = 1.0f - threshold / simd::max(threshold, simd::load<V>(&powers[bin]));
      counts += rise * (isHigh ? kHighBinWeight : 1.0f);
    }
    return simd::sumLanes(counts);
  });
}

bool OnsetDetector::hasNewNote(float minPower) const {
  const Powers& powers = getPastPowers(0);
  const float floorPower = std::max(minPower, kMinPartialToMedianRatio * findMedianPower(powers));
  float newPower = 0.0f;
  float previousPower = 0.0f;
  for (int bin = 0; bin < kPowerBinCount; ++bin) {
    newPower += std::max(0.0f, powers[bin] - powersBeforeAttack_[bin] - floorPower);
    previousPower += powersBeforeAttack_[bin];
  }
  return newPower > kMinNewPowerFraction * previousPower;
}

/// Whether most of the bins that the attack raised are still growing.
bool OnsetDetector::isSwelling() const {
  const Powers& powers = getPastPowers(0);
  const Powers& earlierPowers = getPastPowers(kSwellHops);
  // Weaker bins hold mostly the window's leakage.
  const float floorPower = 1e-4f * *std::max_element(powers.begin(), powers.end());
  int majority = 0;
  for (int bin = 0; bin < kPowerBinCount; ++bin) {
    if (powers[bin] <= std::max(floorPower, kRiseRatio * powersBeforeAttack_[bin])) continue;
    majority += powers[bin] > kSwellRatio * earlierPowers[bin] ? 1 : -1;
  }
  return majority > 0;
}

}  // namespace nilas
