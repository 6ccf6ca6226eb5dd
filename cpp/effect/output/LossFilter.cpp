#include "effect/output/LossFilter.h"

#include <algorithm>
#include <cmath>

namespace nilas {

LossFilter LossFilter::design(float gain, float minGain, float cutoffRadiansPerFrame,
                              int maxSpacing) {
  // The response is gain * (1 - depth * sin^2(tapSpacing * radiansPerFrame / 2)).
  static_assert(kDecayRateAtCutoff == 1.5f, "sqrt(gain) is gain^(kDecayRateAtCutoff - 1)");
  const float cutoffLoss = 1.0f - std::sqrt(gain);
  const float maxDepth = 1.0f - minGain / gain;
  const float halfCutoff = 0.5f * cutoffRadiansPerFrame;

  // The narrowest spacing that reaches cutoffLoss within maxDepth, taking sin(x) as x.
  const int spacing = 1 + static_cast<int>(std::sqrt(cutoffLoss / maxDepth) / halfCutoff);
  const int tapSpacing = std::min(spacing, maxSpacing);
  const float sine = std::sin(static_cast<float>(tapSpacing) * halfCutoff);
  const float depth = std::min(1.0f, cutoffLoss / (sine * sine));
  return {.centerGain = gain * (1.0f - 0.5f * depth),
          .sideGain = gain * 0.25f * depth,
          .tapSpacing = tapSpacing};
}

}  // namespace nilas
