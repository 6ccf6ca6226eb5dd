#pragma once

#include <vector>

#include "effect/analysis/HannLobe.h"
#include "effect/dsp/PaddedBins.h"

namespace nilas {

/// Partials more than 90 dB under the strongest are not kept.
inline constexpr float kPartialPowerFloor = 1e-9f;

struct Sinusoid {
  StereoBin amplitude;
  /// The frequency, in bins of the spectrum that it was measured in.
  float bin;
};

/// The distance in bins from `peak` to the sinusoid under it. Exact for one Hann-windowed sinusoid.
float estimateBinOffset(const StereoBin* peak);

/// Fits a sinusoid to each peak of a Hann spectrum. Neighbours are subtracted from one another, so
/// that notes about two bins apart do not pull each other out of tune.
class SinusoidFitter {
 public:
  static constexpr int kMaxSinusoidCount = kUsedBinCount / 2;

  SinusoidFitter();

  /// Leaves the residual in `spectrum`. `sinusoids` has a capacity of kMaxSinusoidCount.
  void fit(PaddedBins<StereoBin>& spectrum, int binCount, std::vector<Sinusoid>& sinusoids);

 private:
  static constexpr int kLobeWidth = 16;

  struct Peak {
    Sinusoid sinusoid;
    HannLobe<kLobeWidth> lobe;
    int bin;
  };

  void findPeaks(int binCount, float minPower);
  static void fitPeak(Peak& peak, PaddedBins<StereoBin>& residual);

  PaddedBins<float> power_;
  std::vector<Peak> peaks_;
};

}  // namespace nilas
