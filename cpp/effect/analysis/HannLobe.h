#pragma once

#include <algorithm>
#include <array>

#include "effect/dsp/StereoBin.h"

namespace nilas {

/// The powers of a lobe's bins sum to this times the power of its sinusoid.
inline constexpr float kHannLobePower = 1.5f;

/// The spectrum of a Hann-windowed sinusoid, over the `kWidth` bins nearest its frequency.
template <int kWidth>
struct HannLobe {
  /// Negative for a sinusoid within `kWidth / 2` bins of 0 Hz, so spectra are padded at both ends.
  int firstBin;
  std::array<float, kWidth> weights;

  /// Evaluates sin(πx) / (πx (1 − x²)) at each bin's distance x from `centerBin`.
  explicit HannLobe(float centerBin) {
    using simd::Float4;
    const int binBelow = static_cast<int>(centerBin);
    firstBin = binBelow + 1 - kWidth / 2;
    // The formula is 0 / 0 on a bin's exact centre.
    const float fraction = std::clamp(centerBin - static_cast<float>(binBelow), 1e-5f, 1 - 1e-5f);
    // A series in this product keeps the sine's relative precision at both ends.
    const float product = fraction * (1.0f - fraction);
    const float sineOverPi =
        product * (1.0f + product * (1.0f + product * (0.35507f + product * 0.0671f)));
    static_assert(kWidth % 4 == 0, "the signs below assume that the first offset is odd");
    const Float4 numerator = Float4{1.0f, -1.0f, 1.0f, -1.0f} * sineOverPi;
    for (int index = 0; index < kWidth; index += 4) {
      const int firstOffset = index + 1 - kWidth / 2;
      const Float4 offset = simd::getLaneIndices<Float4>() + static_cast<float>(firstOffset);
      const Float4 denominator =
          (offset - fraction) * ((1.0f - offset) + fraction) * ((1.0f + offset) - fraction);
      simd::store(&weights[index], numerator / denominator);
    }
  }

  void addTo(StereoBin* bins, StereoBin amplitude) const {
    StereoBin* covered = bins + firstBin;
    for (int index = 0; index < kWidth; ++index) covered[index] += weights[index] * amplitude;
  }
};

}  // namespace nilas
