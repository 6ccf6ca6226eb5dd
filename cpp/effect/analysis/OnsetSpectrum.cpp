#include "effect/analysis/OnsetSpectrum.h"

#include <algorithm>
#include <cmath>

namespace nilas {
namespace {

constexpr double kNominalRateHz = 8000.0;
constexpr double kNominalHopSeconds = 0.011;
/// Far below any noise floor. It keeps silence and denormal input from making denormal powers.
constexpr float kMinMagnitude = 1e-9f;

int roundToCount(double value) {
  return std::max(1, static_cast<int>(std::lround(value)));
}

float flushToZero(float sample) {
  return std::abs(sample) < kMinMagnitude ? 0.0f : sample;
}

}  // namespace

OnsetSpectrum::OnsetSpectrum(double sampleRate)
    : decimationFactor_(roundToCount(sampleRate / kNominalRateHz)),
      chunksPerHop_(roundToCount(kNominalHopSeconds * sampleRate / kChunkSize)),
      hopSeconds_(chunksPerHop_ * kChunkSize / sampleRate) {}

void OnsetSpectrum::reset() {
  summedFrameCount_ = ringIndex_ = chunkCountInHop_ = 0;
  leftSum_ = rightSum_ = 0.0f;
  leftRing_.fill(0.0f);
  rightRing_.fill(0.0f);
}

bool OnsetSpectrum::process(const StereoChunk& input) {
  decimate(input);
  if (++chunkCountInHop_ < chunksPerHop_) return false;
  chunkCountInHop_ = 0;
  fft_.analyze(&leftRing_[ringIndex_], &rightRing_[ringIndex_], bins_);
  const float scale =
      1.0f / static_cast<float>(kChannelCount * decimationFactor_ * decimationFactor_);
  for (int bin = 0; bin < kPowerBinCount; ++bin) powers_[bin] = scale * computePower(bins_[bin]);
  return true;
}

/// A plain sum is filter enough: an attack that aliases is still an attack.
void OnsetSpectrum::decimate(const StereoChunk& input) {
  for (int frame = 0; frame < kChunkSize; ++frame) {
    leftSum_ += input.left[frame];
    rightSum_ += input.right[frame];
    if (++summedFrameCount_ < decimationFactor_) continue;
    leftRing_[ringIndex_] = leftRing_[ringIndex_ + kWindowSize] = flushToZero(leftSum_);
    rightRing_[ringIndex_] = rightRing_[ringIndex_ + kWindowSize] = flushToZero(rightSum_);
    ringIndex_ = (ringIndex_ + 1) % kWindowSize;
    summedFrameCount_ = 0;
    leftSum_ = rightSum_ = 0.0f;
  }
}

}  // namespace nilas
