#pragma once

#include <array>

#include "effect/dsp/Simd.h"
#include "effect/dsp/StereoChunk.h"
#include "effect/output/Ramp.h"

namespace nilas {

/// A stereo first-order lowpass. The recurrence is unrolled over one vector of frames, so only the
/// last output of each vector feeds back.
class OnePoleLowpass {
 public:
  void reset();
  /// The power response is 1 at DC and `relativePower`, below 1, at `radiansPerFrame`.
  void configure(float radiansPerFrame, float relativePower);
  void process(const StereoChunk& input, const ChunkRamp& outputGain, StereoChunk& output);

 private:
  /// The impulse response after kMaxLaneCount zeros. A shifted load gives one input's contribution.
  std::array<float, simd::kMaxLaneCount + simd::kMaxLaneCount> paddedImpulseResponse_{};
  /// pole^1, pole^2, ...: the contribution of the previous output.
  std::array<float, simd::kMaxLaneCount> polePowers_{};
  float previousLeft_ = 0.0f;
  float previousRight_ = 0.0f;
};

}  // namespace nilas
