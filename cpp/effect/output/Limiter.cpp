#include "effect/output/Limiter.h"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <numeric>

#include "effect/output/ChunkKernels.h"
#include "effect/output/Ramp.h"

namespace nilas {
namespace {

constexpr float kThreshold = 1.0f;
constexpr double kLookaheadSeconds = 0.005;
constexpr int kMaxLookaheadFrames = 1024;
constexpr double kHoldSeconds = 0.03;
constexpr double kReleaseSeconds = 0.2;
/// A release that has come within 0.001 dB of unity snaps to it.
constexpr float kMinReleasingReduction = 1e-4f;

/// A power of a sine, with unit sum. The exponent minimises the sidebands of bass above 300 Hz: a
/// Hann window's wider main lobe adds 5 dB to them.
std::vector<float> createAttackWindow(int length) {
  constexpr double kExponent = 0.7;
  std::vector<float> window(length);
  for (int index = 0; index < length; ++index) {
    const double sine = std::sin(std::numbers::pi * (index + 1) / (length + 1));
    window[index] = static_cast<float>(std::pow(sine, kExponent));
  }
  const float sum = std::accumulate(window.begin(), window.end(), 0.0f);
  for (float& weight : window) weight /= sum;
  return window;
}

}  // namespace

void Limiter::prepare(double sampleRate) {
  const int nominalFrames = static_cast<int>(std::lround(kLookaheadSeconds * sampleRate));
  lookaheadFrames_ = std::clamp(nominalFrames, kSegmentSize, kMaxLookaheadFrames);
  leftDelay_.prepare(lookaheadFrames_);
  rightDelay_.prepare(lookaheadFrames_);
  heldPeaks_.resize(countChunks(kHoldSeconds, sampleRate));
  releaseCoefficient_ =
      static_cast<float>(std::exp(-kSegmentSize / (kReleaseSeconds * sampleRate)));
  // The window fits inside the lookahead, so the gain is fully down before the peak leaves the
  // delay.
  attackWindow_ = createAttackWindow(lookaheadFrames_ / kSegmentSize);
  reductionHistory_.resize(attackWindow_.size() - 1 + kSegmentCount);
  reset();
}

void Limiter::reset() {
  leftDelay_.reset();
  rightDelay_.reset();
  std::fill(heldPeaks_.begin(), heldPeaks_.end(), kThreshold);
  std::fill(reductionHistory_.begin(), reductionHistory_.end(), 0.0f);
  heldPeakIndex_ = 0;
  reduction_ = 0.0f;
  previousGain_ = 1.0f;
  isLimiting_ = false;
}

void Limiter::process(StereoChunk& chunk) {
  const float* delayedLeft = leftDelay_.delayChunk(chunk.left.data(), lookaheadFrames_);
  const float* delayedRight = rightDelay_.delayChunk(chunk.right.data(), lookaheadFrames_);
  const float chunkPeak = findPeak(chunk);
  if (isLimiting_ || chunkPeak > kThreshold) {
    applyGains(smoothIntoGains(trackReduction(chunk, chunkPeak)), delayedLeft, delayedRight, chunk);
    // A reduction outlasts the history, so zeros at both of its ends mean zeros throughout.
    isLimiting_ = reductionHistory_.front() > 0.0f || reductionHistory_.back() > 0.0f;
  } else {
    copyChunk(delayedLeft, chunk.left.data());
    copyChunk(delayedRight, chunk.right.data());
  }
}

/// The reduction that each segment needs: an instant attack, the hold and the release.
Limiter::SegmentValues Limiter::trackReduction(const StereoChunk& chunk, float chunkPeak) {
  float heldPeak = kThreshold;
  for (const float peak : heldPeaks_) heldPeak = std::max(heldPeak, peak);

  SegmentValues reductions;
  for (int segment = 0; segment < kSegmentCount; ++segment) {
    if (chunkPeak > heldPeak) {
      heldPeak = std::max(heldPeak, findPeak(chunk, segment * kSegmentSize, kSegmentSize));
    }
    const float required = 1.0f - kThreshold / heldPeak;
    const float releasing = required + (reduction_ - required) * releaseCoefficient_;
    reduction_ = releasing < kMinReleasingReduction ? required : std::max(required, releasing);
    reductions[segment] = reduction_;
  }

  heldPeaks_[heldPeakIndex_] = chunkPeak;
  if (++heldPeakIndex_ == heldPeaks_.size()) heldPeakIndex_ = 0;
  return reductions;
}

/// The gain at the end of each output segment.
Limiter::SegmentValues Limiter::smoothIntoGains(const SegmentValues& reductions) {
  const auto newest = std::copy(reductionHistory_.begin() + kSegmentCount, reductionHistory_.end(),
                                reductionHistory_.begin());
  std::copy(reductions.begin(), reductions.end(), newest);

  SegmentValues gains;
  simd::vectorize([&]<typename V>() NILAS_INLINE {
    for (int segment = 0; segment < kSegmentCount; segment += simd::kLaneCount<V>) {
      V smoothed{};
      for (std::size_t tap = 0; tap < attackWindow_.size(); ++tap) {
        smoothed += attackWindow_[tap] * simd::load<V>(&reductionHistory_[segment + tap]);
      }
      simd::store(&gains[segment], 1.0f - smoothed);
    }
  });
  return gains;
}

void Limiter::applyGains(const SegmentValues& gains, const float* left, const float* right,
                         StereoChunk& output) {
  simd::vectorize([&, left, right]<typename V>() NILAS_INLINE {
    // The clamp removes only rounding error.
    const V ceiling = simd::broadcast<V>(kThreshold);
    for (int segment = 0; segment < kSegmentCount; ++segment) {
      VectorRamp<V> frameGains(previousGain_, gains[segment], kSegmentSize);
      previousGain_ = gains[segment];
      for (int offset = 0; offset < kSegmentSize; offset += simd::kLaneCount<V>) {
        const int frame = segment * kSegmentSize + offset;
        const V gain = frameGains.takeNext();
        const V scaledLeft = simd::load<V>(left + frame) * gain;
        const V scaledRight = simd::load<V>(right + frame) * gain;
        simd::store(&output.left[frame], simd::max(simd::min(scaledLeft, ceiling), -ceiling));
        simd::store(&output.right[frame], simd::max(simd::min(scaledRight, ceiling), -ceiling));
      }
    }
  });
}

}  // namespace nilas
