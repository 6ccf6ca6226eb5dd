#include "effect/analysis/SinusoidFitter.h"

#include <algorithm>

namespace nilas {
namespace {

constexpr int kRefinementPassCount = 3;
/// Peaks more than 45 dB under the strongest are fitted once and not refined.
constexpr float kRefinementPowerFloor = 3e-5f;

}  // namespace

float estimateBinOffset(const StereoBin* peak) {
  const StereoBin difference = peak[1] - peak[-1];
  const StereoBin sum = peak[-1] + 2.0f * peak[0] + peak[1];
  const float offset = 2.0f * computeDotProduct(difference, sum) / (computePower(sum) + 1e-30f);
  // Peaks are at least two bins apart, so this limit keeps their sinusoids in order.
  return std::clamp(offset, -0.9f, 0.9f);
}

SinusoidFitter::SinusoidFitter() {
  peaks_.reserve(kMaxSinusoidCount);
}

void SinusoidFitter::fit(PaddedBins<StereoBin>& spectrum, int binCount,
                         std::vector<Sinusoid>& sinusoids) {
  float maxPower = 0.0f;
  for (int bin = 0; bin < binCount; ++bin) {
    power_[bin] = computePower(spectrum[bin]);
    maxPower = std::max(maxPower, power_[bin]);
  }
  findPeaks(binCount, maxPower * kPartialPowerFloor);

  for (Peak& peak : peaks_) fitPeak(peak, spectrum);
  for (int pass = 0; pass < kRefinementPassCount; ++pass) {
    for (Peak& peak : peaks_) {
      if (power_[peak.bin] > maxPower * kRefinementPowerFloor) fitPeak(peak, spectrum);
    }
  }

  sinusoids.clear();
  for (const Peak& peak : peaks_) sinusoids.push_back(peak.sinusoid);
}

void SinusoidFitter::findPeaks(int binCount, float minPower) {
  peaks_.clear();
  for (int bin = 1; bin + 1 < binCount; ++bin) {
    const float power = power_[bin];
    if (power > std::max(power_[bin - 1], minPower) && power >= power_[bin + 1]) {
      const auto centerBin = static_cast<float>(bin);
      peaks_.push_back({{StereoBin{}, centerBin}, HannLobe<kLobeWidth>(centerBin), bin});
    }
  }
}

void SinusoidFitter::fitPeak(Peak& peak, PaddedBins<StereoBin>& residual) {
  peak.lobe.addTo(residual.data(), peak.sinusoid.amplitude);
  peak.sinusoid.bin = static_cast<float>(peak.bin) + estimateBinOffset(&residual[peak.bin]);
  peak.lobe = HannLobe<kLobeWidth>(peak.sinusoid.bin);

  // The least-squares amplitude over the four bins of the main lobe.
  StereoBin projection{};
  float weightPower = 0.0f;
  for (int index = kLobeWidth / 2 - 2; index < kLobeWidth / 2 + 2; ++index) {
    const float weight = peak.lobe.weights[index];
    projection += weight * residual[peak.lobe.firstBin + index];
    weightPower += weight * weight;
  }
  peak.sinusoid.amplitude = projection / weightPower;
  peak.lobe.addTo(residual.data(), -peak.sinusoid.amplitude);
}

}  // namespace nilas
