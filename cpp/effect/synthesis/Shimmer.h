#pragma once

#include <array>
#include <span>

#include "effect/Parameters.h"

namespace nilas {

/// Shimmer's feedback loop, unrolled. Generation n is the hold shifted n times by the interval,
/// scaled by Regen and delayed by half a second for each pass after the first. The hold enters the
/// loop in swells, so each swell climbs through the generations and the sound never stands still.
class Shimmer {
 public:
  /// Enough for fifths to carry the lowest notes out of hearing.
  static constexpr int kMaxGenerationCount = 16;

  struct Generation {
    float ratio;
    float gain;
    float delaySeconds;
  };

  /// Empty unless the mode is Shimmer. Valid until the next call.
  std::span<const Generation> computeGenerations(const Parameters& parameters, double nowSeconds);

 private:
  std::array<Generation, kMaxGenerationCount> generations_{};
  double startSeconds_ = 0.0;
};

}  // namespace nilas
