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

}  // namespace

LookbackWindow::LookbackWindow(int frameSize, const Settings& settings)
    : settings_(settings),
      fft_(scaleCount(frameSize, settings.frameCount)),
      binCount_(scaleCount(std::min(frameSize / 2, settings.endBin + kMarginBinCount),
                           settings.frameCount)) {
  sinusoids_.reserve(SinusoidFitter::kMaxSinusoidCount);
}

void LookbackWindow::computeSpectrum(InputHistory& history, std::int64_t tapPosition,
                                     PaddedBins<StereoBin>& spectrum) {
  const InputHistory::Window window = history.getWindow(tapPosition, getSize());
  spectrum.clear();
  fft_.analyze(window.left, window.right, spectrum.first(binCount_));
}

void LookbackWindow::fitSinusoids(SinusoidFitter& fitter, PaddedBins<StereoBin>& spectrum) {
  fitter.fit(spectrum, binCount_, sinusoids_);
  prediction_.clear();
  // Both windows end at the tap, so their centres are this many frame lengths apart.
  const float centerDistance = (settings_.frameCount - 1.0f) / 2.0f;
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
