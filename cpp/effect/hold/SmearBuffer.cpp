#include "effect/hold/SmearBuffer.h"

#include <algorithm>
#include <cmath>

#include "effect/analysis/PeakRegion.h"
#include "effect/analysis/SinusoidFitter.h"

namespace nilas {
namespace {

constexpr int kInputPadding = simd::kMaxLaneCount;
constexpr float kTurnsPerHopAndBin = static_cast<float>(kHopSize) / kFrameSize;
/// −160 dBFS. Quieter magnitudes are zeroed before they can become denormal.
constexpr float kMinMagnitude = 1e-8f;
constexpr float kOffsetSmoothing = 0.5f;
constexpr float kMaxOffsetBins = 6.0f;
/// A capture with less than this share of a held peak's power did not hear that peak.
constexpr float kMinCapturedShare = 0.1f;

/// Moves one channel's magnitude towards its input. Returns 1 / the input's magnitude.
template <typename V>
NILAS_INLINE inline V smoothMagnitude(V& magnitude, V inputPower, float weight) {
  const V inputMagnitude = simd::sqrt(inputPower);
  magnitude += weight * (inputMagnitude - magnitude);
  magnitude = magnitude > kMinMagnitude ? magnitude : V{};
  return 1.0f / (inputMagnitude + 1e-20f);
}

}  // namespace

SmearBuffer::SmearBuffer(double sampleRate)
    : binWidthHz_(static_cast<float>(sampleRate / kFrameSize)) {}

void SmearBuffer::reset() {
  isSilent_ = true;
  isTransposed_ = false;
  leftMagnitude_.clear();
  rightMagnitude_.clear();
  power_.clear();
  for (PaddedBins<float>& offsets : offsets_) offsets.clear();
}

template <typename V>
StereoLanes<V> SmearBuffer::loadAmplitudes(int bin) const {
  return phasors_.load<V>(bin).scaleChannels(simd::load<V>(&leftMagnitude_[bin]),
                                             simd::load<V>(&rightMagnitude_[bin]));
}

/// The formula of `estimateBinOffset` holds in every bin that one sinusoid dominates.
template <typename V>
V SmearBuffer::trackFrequency(int bin, simd::IntOf<V> isFollowing) {
  V numerator{};
  V denominator = simd::broadcast<V>(1e-30f);
  for (const PartialValues* component :
       {&input_.leftReal, &input_.leftImaginary, &input_.rightReal, &input_.rightImaginary}) {
    const float* center = &(*component)[kInputPadding + bin];
    const V below = simd::load<V>(center - 1);
    const V above = simd::load<V>(center + 1);
    const V sum = below + 2.0f * simd::load<V>(center) + above;
    numerator += (above - below) * sum;
    denominator += sum * sum;
  }
  const V measured = simd::clamp(2.0f * numerator / denominator, -kMaxOffsetBins, kMaxOffsetBins);

  const V latest = simd::load<V>(&offsets_[0][bin]);
  const V earlier = simd::load<V>(&offsets_[1][bin]);
  const V earliest = simd::load<V>(&offsets_[2][bin]);
  const V smoothed = latest + kOffsetSmoothing * (measured - latest);
  simd::store(&offsets_[0][bin], isFollowing ? smoothed : latest);
  simd::store(&offsets_[1][bin], isFollowing ? latest : earlier);
  simd::store(&offsets_[2][bin], isFollowing ? earlier : earliest);
  const V centerBins = simd::getLaneIndices<V>() + static_cast<float>(bin);
  return simd::max(centerBins + (isFollowing ? smoothed : earliest), V{});
}

void SmearBuffer::update(const PaddedBins<StereoBin>& input, float weight) {
  isSilent_ = simd::vectorize([this, &input, weight]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < kUsedBinCount; bin += simd::kLaneCount<V>) {
      input_.store(kInputPadding + bin, StereoLanes<V>::loadBins(&input[bin]));
    }
    V totalPower{};
    for (int bin = 0; bin < kUsedBinCount; bin += simd::kLaneCount<V>) {
      const StereoLanes<V> lanes = input_.load<V>(kInputPadding + bin);
      V left = simd::load<V>(&leftMagnitude_[bin]);
      V right = simd::load<V>(&rightMagnitude_[bin]);
      const V leftScale = smoothMagnitude(left, lanes.getLeftPower(), weight);
      const V rightScale = smoothMagnitude(right, lanes.getRightPower(), weight);
      const V power = left * left + right * right;
      const V frequencyBins = trackFrequency<V>(bin, 4.0f * lanes.getPower() >= power);

      const auto step = simd::computePhasor(simd::wrapTurns(frequencyBins * kTurnsPerHopAndBin));
      const StereoLanes<V> running = phasors_.load<V>(bin).rotate(step, step);
      const StereoLanes<V> following = lanes.scaleChannels(leftScale, rightScale);
      const auto isLeftFollowing = left * leftScale <= 2.0f;
      const auto isRightFollowing = right * rightScale <= 2.0f;
      phasors_.store<V>(bin,
                        {isLeftFollowing ? following.leftReal : running.leftReal,
                         isLeftFollowing ? following.leftImaginary : running.leftImaginary,
                         isRightFollowing ? following.rightReal : running.rightReal,
                         isRightFollowing ? following.rightImaginary : running.rightImaginary});
      simd::store(&leftMagnitude_[bin], left);
      simd::store(&rightMagnitude_[bin], right);
      simd::store(&power_[bin], power);
      simd::store(&frequencyBins_[bin], frequencyBins);
      totalPower += power;
    }
    return simd::sumLanes(totalPower) == 0.0f;
  });
}

void SmearBuffer::copyTo(PartialSet& bins, float ratio) {
  bins.count = kUsedBinCount;
  bins.holdsBins = true;
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < kUsedBinCount; bin += simd::kLaneCount<V>) {
      const V frequencyHz = simd::load<V>(&frequencyBins_[bin]) * binWidthHz_;
      bins.amplitudes.store(bin, loadAmplitudes<V>(bin));
      simd::store(&bins.frequencyHz[bin], frequencyHz);
      simd::store(&bins.octave[bin], convertToOctave(frequencyHz));
    }
  });
  if (ratio != 1.0f) {
    if (!isTransposed_) pitchTurns_.clear();
    advancePitchPhases(bins, ratio);
  }
  isTransposed_ = ratio != 1.0f;
}

/// Each bin continues the added phase of its strongest neighbour, which locks a lobe to its peak.
void SmearBuffer::advancePitchPhases(PartialSet& bins, float ratio) {
  previousPitchTurns_ = pitchTurns_;
  simd::vectorize([&, ratio]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < kUsedBinCount; bin += simd::kLaneCount<V>) {
      V strongestPower{};
      V turns{};
      for (int neighbor = bin - 1; neighbor <= bin + 1; ++neighbor) {
        const V power = simd::load<V>(&power_[neighbor]);
        turns = power > strongestPower ? simd::load<V>(&previousPitchTurns_[neighbor]) : turns;
        strongestPower = simd::max(strongestPower, power);
      }
      turns += simd::load<V>(&frequencyBins_[bin]) * ((ratio - 1.0f) * kTurnsPerHopAndBin);
      turns = simd::wrapTurns(turns);
      simd::store(&pitchTurns_[bin], turns);
      const auto phasor = simd::computePhasor(turns);
      bins.amplitudes.store(bin, bins.amplitudes.load<V>(bin).rotate(phasor, phasor));
    }
  });
}

void SmearBuffer::convertToPartials(const Capture& capture, Capture& result) {
  const float minPower = std::ranges::max(power_.first(kUsedBinCount)) * kPartialPowerFloor;
  const auto getLowerEdgeHz = [this](int bin) {
    return (static_cast<float>(bin) - 0.5f) * binWidthHz_;
  };
  result.clear();
  std::span<const Partial> remaining = capture.getPartials();
  forEachPeakRegion(power_.data(), kUsedBinCount, [&](const PeakRegion& region) {
    std::size_t count = 0;
    float capturedPower = 0.0f;
    while (count < remaining.size() &&
           remaining[count].frequencyHz < getLowerEdgeHz(region.endBin)) {
      capturedPower += remaining[count++].power;
    }
    const std::span<const Partial> captured = remaining.first(count);
    remaining = remaining.subspan(count);

    const float heldPower = region.power / kHannLobePower;
    if (heldPower <= minPower) return;
    if (capturedPower > kMinCapturedShare * heldPower) {
      const float gain = std::sqrt(heldPower / capturedPower);
      for (const Partial& partial : captured) {
        result.append(partial.frequencyHz, partial.amplitude * gain);
      }
    } else {
      const float gain = std::sqrt(heldPower / power_[region.peakBin]);
      result.append(std::clamp(frequencyBins_[region.peakBin] * binWidthHz_,
                               getLowerEdgeHz(region.beginBin), getLowerEdgeHz(region.endBin)),
                    convertToBin(loadAmplitudes<float>(region.peakBin)) * gain);
    }
  });
}

}  // namespace nilas
