#pragma once

#include <array>

#include "effect/dsp/StereoChunk.h"
#include "effect/output/DelayLine.h"

namespace nilas {

/// Turns an impulse into a dense burst of about 40 ms without changing its power spectrum: pairs of
/// Schroeder allpasses, each followed by a sum and difference that doubles the echo count.
class Diffuser {
 public:
  static constexpr int kStageCount = 4;
  /// The sums and differences are not normalised, so each stage doubles the power.
  static constexpr float kPowerGain = 1 << kStageCount;

  explicit Diffuser(double sampleRate);
  void reset();
  void process(StereoChunk& chunk);

 private:
  struct Allpass {
    DelayLine line;
    int delayFrames = 0;
  };

  std::array<std::array<Allpass, kChannelCount>, kStageCount> stages_;
};

}  // namespace nilas
