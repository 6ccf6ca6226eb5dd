#include "effect/hold/SmearBuffer.h"

#include <algorithm>
#include <cmath>

#include "effect/analysis/PeakRegion.h"
#include "effect/analysis/SinusoidFitter.h"

namespace nilas {
namespace {

constexpr double kHighestAudibleHz = 20100.0;
constexpr float kTurnsPerHopAndBin = static_cast<float>(kHopSize) / kFrameSize;
/// −160 dBFS. Quieter magnitudes are zeroed before they can become denormal.
constexpr float kMinMagnitude = 1e-8f;
constexpr float kOffsetSmoothing = 0.5f;
constexpr float kMaxOffsetBins = 6.0f;
/// A capture with less than this share of a held peak's power did not hear that peak.
constexpr float kMinCapturedShare = 0.1f;

/// Moves one channel's magnitude towards the input's, and returns it.
template <typename V>
NILAS_INLINE inline V blendChannel(V& real, V& imaginary, V inputReal, V inputImaginary,
                                   float weight) {
  const V heldMagnitude = simd::sqrt(real * real + imaginary * imaginary);
  const V inputMagnitude = simd::sqrt(inputReal * inputReal + inputImaginary * inputImaginary);
  const V blended = heldMagnitude + weight * (inputMagnitude - heldMagnitude);
  const V magnitude = blended > kMinMagnitude ? blended : V{};
  const auto isFollowing = 2.0f * inputMagnitude >= heldMagnitude;
  const V scale = magnitude / ((isFollowing ? inputMagnitude : heldMagnitude) + 1e-20f);
  real = (isFollowing ? inputReal : real) * scale;
  imaginary = (isFollowing ? inputImaginary : imaginary) * scale;
  return magnitude;
}

int countAudibleBins(double sampleRate) {
  const auto vectorCount = static_cast<int>(
      std::ceil(kHighestAudibleHz * kFrameSize / sampleRate / simd::kMaxLaneCount));
  return std::min(kUsedBinCount, vectorCount * simd::kMaxLaneCount);
}

}  // namespace

SmearBuffer::SmearBuffer(double sampleRate)
    : binWidthHz_(static_cast<float>(sampleRate / kFrameSize)),
      binCount_(countAudibleBins(sampleRate)) {}

void SmearBuffer::reset() {
  isSilent_ = true;
  isTransposed_ = false;
  for (int bin = 0; bin < binCount_; ++bin) held_.store<float>(bin, {});
  power_.clear();
  pitchTurns_.clear();
  for (PaddedBins<float>& offsets : offsets_) offsets.clear();
}

/// The formula of `estimateBinOffset` holds in every bin that one sinusoid dominates.
void SmearBuffer::trackFrequencies(const SplitSpectrum& input) {
  simd::vectorize([this, &input, binCount = binCount_]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < binCount; bin += simd::kLaneCount<V>) {
      V inputPower{};
      V numerator{};
      V denominator = simd::broadcast<V>(1e-30f);
      const auto addComponent = [&](const auto& component) NILAS_INLINE {
        const V below = simd::load<V>(&component[bin - 1]);
        const V center = simd::load<V>(&component[bin]);
        const V above = simd::load<V>(&component[bin + 1]);
        const V sum = below + 2.0f * center + above;
        inputPower += center * center;
        numerator += (above - below) * sum;
        denominator += sum * sum;
      };
      addComponent(input.leftReal);
      addComponent(input.leftImaginary);
      addComponent(input.rightReal);
      addComponent(input.rightImaginary);
      const V measured =
          simd::clamp(2.0f * numerator / denominator, -kMaxOffsetBins, kMaxOffsetBins);

      const auto isFollowing = 4.0f * inputPower > simd::load<V>(&power_[bin]);
      const V latest = simd::load<V>(&offsets_[0][bin]);
      const V earlier = simd::load<V>(&offsets_[1][bin]);
      const V earliest = simd::load<V>(&offsets_[2][bin]);
      const V smoothed = latest + kOffsetSmoothing * (measured - latest);
      simd::store(&offsets_[0][bin], isFollowing ? smoothed : latest);
      simd::store(&offsets_[1][bin], isFollowing ? latest : earlier);
      simd::store(&offsets_[2][bin], isFollowing ? earlier : earliest);
      const V centerBins = simd::getLaneIndices<V>() + static_cast<float>(bin);
      simd::store(&frequencyBins_[bin],
                  simd::abs(centerBins + (isFollowing ? smoothed : earliest)));
    }
  });
}

void SmearBuffer::update(const SplitSpectrum& input, float weight) {
  trackFrequencies(input);
  advancePhases();
  blendInput(input, weight);
}

void SmearBuffer::advancePhases() {
  simd::vectorize([this, binCount = binCount_]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < binCount; bin += simd::kLaneCount<V>) {
      const V turns = simd::load<V>(&frequencyBins_[bin]) * kTurnsPerHopAndBin;
      const auto step = simd::computePhasor(simd::wrapTurns(turns));
      held_.store(bin, held_.load<V>(bin).rotate(step, step));
    }
  });
}

void SmearBuffer::blendInput(const SplitSpectrum& input, float weight) {
  isSilent_ = simd::vectorize([&, weight, binCount = binCount_]<typename V>() NILAS_INLINE {
    V totalPower{};
    for (int bin = 0; bin < binCount; bin += simd::kLaneCount<V>) {
      const StereoLanes<V> latest = input.load<V>(bin);
      StereoLanes<V> held = held_.load<V>(bin);
      const V left = blendChannel(held.leftReal, held.leftImaginary, latest.leftReal,
                                  latest.leftImaginary, weight);
      const V right = blendChannel(held.rightReal, held.rightImaginary, latest.rightReal,
                                   latest.rightImaginary, weight);
      const V power = left * left + right * right;
      held_.store(bin, held);
      simd::store(&power_[bin], power);
      totalPower += power;
    }
    return simd::sumLanes(totalPower) == 0.0f;
  });
}

void SmearBuffer::copyTo(PartialSet& bins, float ratio) {
  bins.count = binCount_;
  bins.holdsBins = true;
  if (ratio != 1.0f) {
    advancePitchPhases(ratio);
  } else if (isTransposed_) {
    pitchTurns_.clear();
  }
  isTransposed_ = ratio != 1.0f;
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < bins.count; bin += simd::kLaneCount<V>) {
      const V frequencyHz = simd::load<V>(&frequencyBins_[bin]) * binWidthHz_;
      bins.amplitudes.store(bin, held_.load<V>(bin));
      simd::store(&bins.bin[bin], simd::getLaneIndices<V>() + static_cast<float>(bin));
      simd::store(&bins.frequencyHz[bin], frequencyHz);
      simd::store(&bins.offsetTurns[bin], simd::load<V>(&pitchTurns_[bin]));
      simd::store(&bins.octave[bin], convertToOctave(frequencyHz));
    }
  });
}

/// Each bin continues the added phase of its strongest neighbour, which locks a lobe to its peak.
void SmearBuffer::advancePitchPhases(float ratio) {
  previousPitchTurns_ = pitchTurns_;
  simd::vectorize([this, ratio, binCount = binCount_]<typename V>() NILAS_INLINE {
    for (int bin = 0; bin < binCount; bin += simd::kLaneCount<V>) {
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
    }
  });
}

void SmearBuffer::convertToPartials(const Capture& capture, Capture& result) {
  const float minPower = std::ranges::max(power_.first(binCount_)) * kPartialPowerFloor;
  const auto getLowerEdgeHz = [this](int bin) {
    return (static_cast<float>(bin) - 0.5f) * binWidthHz_;
  };
  result.clear();
  std::span<const Partial> remaining = capture.getPartials();
  forEachPeakRegion(power_.data(), binCount_, [&](const PeakRegion& region) {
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
                    convertToBin(held_.load<float>(region.peakBin)) * gain);
    }
  });
}

}  // namespace nilas
