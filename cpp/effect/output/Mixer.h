#pragma once

#include "effect/Parameters.h"
#include "effect/dsp/StereoChunk.h"
#include "effect/output/Ramp.h"

namespace nilas {

/// Width, Mix and Bypass. At Mix 0 and in Bypass the sum is the dry signal, bit for bit.
class Mixer {
 public:
  void prepare(double sampleRate);
  void reset();
  void process(const float* dryLeft, const float* dryRight, const StereoChunk& wet,
               const Parameters& parameters, StereoChunk& sum);

 private:
  ChunkRamp dryGain_;
  ChunkRamp midGain_;
  ChunkRamp sideGain_;
};

}  // namespace nilas
