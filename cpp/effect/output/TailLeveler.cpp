#include "effect/output/TailLeveler.h"

#include <algorithm>
#include <cmath>

#include "effect/dsp/Simd.h"

namespace nilas {
namespace {

/// Longer than a cycle of the lowest note.
constexpr double kSmoothingSeconds = 0.04;
constexpr double kAdaptationSeconds = 0.15;
constexpr double kMinGain = 0.35;
constexpr double kMaxGain = 2.8;

double measurePower(const StereoChunk& chunk) {
  return simd::vectorize([&]<typename V>() NILAS_INLINE {
    V sums{};
    for (int frame = 0; frame < kChunkSize; frame += simd::kLaneCount<V>) {
      const V left = simd::load<V>(&chunk.left[frame]);
      const V right = simd::load<V>(&chunk.right[frame]);
      sums += left * left + right * right;
    }
    return simd::sumLanes(sums) / kChunkSize;
  });
}

}  // namespace

void TailLeveler::prepare(double sampleRate) {
  chunkSeconds_ = kChunkSize / sampleRate;
  smoothingCoefficient_ = 1.0 - std::exp(-chunkSeconds_ / kSmoothingSeconds);
  reset();
}

void TailLeveler::reset() {
  inputPower_ = expectedPower_ = tailPower_ = 0.0;
  gain_ = 1.0;
}

void TailLeveler::setDecay(double decaySeconds, double powerGain) {
  constexpr double kPowerAfterDecay = 1e-6;
  decayCoefficient_ = 1.0 - std::pow(kPowerAfterDecay, chunkSeconds_ / decaySeconds);
  powerGain_ = powerGain;
}

void TailLeveler::measureInput(const StereoChunk& input) {
  inputPower_ += (powerGain_ * measurePower(input) - inputPower_) * smoothingCoefficient_;
  expectedPower_ += (inputPower_ - expectedPower_) * decayCoefficient_;
}

void TailLeveler::measureTail(const StereoChunk& tail) {
  tailPower_ += (measurePower(tail) - tailPower_) * smoothingCoefficient_;
  if (expectedPower_ > 0.0) {
    const double leveledPower = gain_ * gain_ * tailPower_;
    const double error = (expectedPower_ - leveledPower) / (expectedPower_ + leveledPower);
    const double sustainedFraction = std::min(1.0, inputPower_ / expectedPower_);
    gain_ *= 1.0 + error * sustainedFraction * chunkSeconds_ / kAdaptationSeconds;
    gain_ = std::clamp(gain_, kMinGain, kMaxGain);
  }
}

}  // namespace nilas
