#include "effect/analysis/LookbackWindow.h"

#include <algorithm>
#include <cmath>

namespace nilas {
namespace {

/// A region reaches a few bins past its peak, so sinusoids are fitted this far beyond `endBin`.
constexpr int kMarginBinCount = 8;
/// Matches closer than this are equally good, and the weights alone decide between them.
constexpr float kErrorFloor = 2e-6f;

int scaleCount(int count, float factor) {
  return static_cast<int>(static_cast<float>(count) * factor);
}

simd::Float4 addPairs(simd::Float4 low, simd::Float4 high) {
  return __builtin_shufflevector(low, high, 0, 2, 4, 6) +
         __builtin_shufflevector(low, high, 1, 3, 5, 7);
}

/// The sums of four consecutive groups of `groupSize` samples, which is a power of two above 1.
simd::Float4 sumGroups(const float* input, int groupSize) {
  const auto loadFrom = [input](int index) { return simd::load<simd::Float4>(input + index); };
  if (groupSize == 2) return addPairs(loadFrom(0), loadFrom(4));
  std::array<simd::Float4, 4> sums{};
  for (int offset = 0; offset < groupSize; offset += 4) {
    for (int group = 0; group < 4; ++group) sums[group] += loadFrom(group * groupSize + offset);
  }
  return addPairs(addPairs(sums[0], sums[1]), addPairs(sums[2], sums[3]));
}

/// Averaging is filter enough: its nulls lie on the ultrasonic bands that fold onto the bass.
const float* decimate(const float* input, int factor, std::vector<float>& output) {
  if (factor == 1) return input;
  const float scale = 1.0f / static_cast<float>(factor);
  for (std::size_t index = 0; index < output.size(); index += 4) {
    simd::store(&output[index], scale * sumGroups(input + index * factor, factor));
  }
  return output.data();
}

}  // namespace

LookbackWindow::LookbackWindow(int frameSize, const Settings& settings)
    : settings_(settings),
      decimation_(std::max(1, frameSize / kFrameSize)),
      fft_(scaleCount(frameSize / decimation_, settings.frameCount)),
      binCount_(scaleCount(std::min(frameSize / 2, settings.endBin + kMarginBinCount),
                           settings.frameCount)) {
  sinusoids_.reserve(SinusoidFitter::kMaxSinusoidCount);
  if (decimation_ > 1) {
    decimatedLeft_.resize(fft_.getSize());
    decimatedRight_.resize(fft_.getSize());
  }
}

void LookbackWindow::computeSpectrum(InputHistory& history, std::int64_t tapPosition,
                                     PaddedBins<StereoBin>& spectrum) {
  const InputHistory::Window window = history.getWindow(tapPosition, fft_.getSize() * decimation_);
  spectrum.clear();
  fft_.analyze(decimate(window.left, decimation_, decimatedLeft_),
               decimate(window.right, decimation_, decimatedRight_), spectrum.first(binCount_));
}

void LookbackWindow::fitSinusoids(SinusoidFitter& fitter, PaddedBins<StereoBin>& spectrum) {
  fitter.fit(spectrum, binCount_, sinusoids_);
  prediction_.clear();
  // In frame lengths. Both windows end at the tap, and an average stands for its middle sample.
  const float averagingShift = (0.5f - 0.5f / static_cast<float>(decimation_)) / kFrameSize;
  const float centerDistance = (settings_.frameCount - 1.0f) / 2.0f - averagingShift;
  for (Sinusoid& sinusoid : sinusoids_) {
    sinusoid.bin /= settings_.frameCount;
    sinusoid.amplitude = rotate(sinusoid.amplitude, sinusoid.bin * centerDistance);
    HannLobe<8>(sinusoid.bin).addTo(prediction_.data(), sinusoid.amplitude);
  }
}

LookbackWindow::Match LookbackWindow::matchRegion(const PaddedBins<StereoBin>& frame,
                                                  const PeakRegion& region) const {
  float predictedPower = region.power * kPartialPowerFloor;
  float crossPower = 0.0f;
  for (int bin = region.beginBin; bin < region.endBin; ++bin) {
    predictedPower += computePower(prediction_[bin]);
    crossPower += computeDotProduct(prediction_[bin], frame[bin]);
  }
  const float gain = std::sqrt(region.power / predictedPower);
  const float error = std::max(kErrorFloor, 1.0f - gain * crossPower / region.power);
  return {error, error * settings_.errorWeight, gain};
}

std::span<const Sinusoid> LookbackWindow::getSinusoids(const PeakRegion& region) const {
  const auto findFirstFrom = [this](int bin) {
    return std::ranges::lower_bound(sinusoids_, static_cast<float>(bin) - 0.5f, {}, &Sinusoid::bin);
  };
  return {findFirstFrom(region.beginBin), findFirstFrom(region.endBin)};
}

}  // namespace nilas
