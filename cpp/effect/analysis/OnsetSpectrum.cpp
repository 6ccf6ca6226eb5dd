#include "effect/analysis/OnsetSpectrum.h"

#include <algorithm>
#include <cmath>
#include <numbers>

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

void OnsetSpectrum::prepare(double sampleRate) {
  fft_.reset(pffft_new_setup(kWindowSize, PFFFT_REAL));
  decimationFactor_ = roundToCount(sampleRate / kNominalRateHz);
  chunksPerHop_ = roundToCount(kNominalHopSeconds * sampleRate / kChunkSize);
  hopSeconds_ = chunksPerHop_ * kChunkSize / sampleRate;
  const double scale = 2.0 * std::numbers::sqrt2 / (kWindowSize * decimationFactor_);
  for (int index = 0; index < kWindowSize; ++index) {
    const double sine = std::sin(std::numbers::pi * index / kWindowSize);
    window_[index] = static_cast<float>(scale * sine * sine);
  }
  reset();
}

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
  powers_.fill(0.0f);
  addPowers(leftRing_);
  addPowers(rightRing_);
  return true;
}

/// A plain sum is filter enough: an attack that aliases is still an attack.
void OnsetSpectrum::decimate(const StereoChunk& input) {
  for (int frame = 0; frame < kChunkSize; ++frame) {
    leftSum_ += input.left[frame];
    rightSum_ += input.right[frame];
    if (++summedFrameCount_ < decimationFactor_) continue;
    leftRing_[ringIndex_] = flushToZero(leftSum_);
    rightRing_[ringIndex_] = flushToZero(rightSum_);
    ringIndex_ = (ringIndex_ + 1) % kWindowSize;
    summedFrameCount_ = 0;
    leftSum_ = rightSum_ = 0.0f;
  }
}

void OnsetSpectrum::addPowers(const Frame& ring) {
  std::rotate_copy(ring.begin(), ring.begin() + ringIndex_, ring.end(), frame_.begin());
  for (int index = 0; index < kWindowSize; ++index) frame_[index] *= window_[index];
  pffft_transform_ordered(fft_.get(), frame_.data(), frame_.data(), nullptr, PFFFT_FORWARD);
  for (std::size_t bin = 1; bin < kPowerBinCount; ++bin) {
    powers_[bin] += frame_[2 * bin] * frame_[2 * bin] + frame_[2 * bin + 1] * frame_[2 * bin + 1];
  }
}

}  // namespace nilas
