#pragma once

#include "effect/Parameters.h"
#include "effect/dsp/StereoChunk.h"
#include "effect/output/DelayLine.h"
#include "effect/output/Limiter.h"
#include "effect/output/Mixer.h"

namespace nilas {

/// The dry delay, Width, Mix, Bypass and the limiter. The output never exceeds 1.
class OutputStage {
 public:
  explicit OutputStage(double sampleRate);
  void reset();
  /// 5 ms, kept between 16 and 1024 frames.
  int getLookaheadFrames() const { return limiter_.getLookaheadFrames(); }
  /// `dry` leaves kLatencySamples - kChunkSize frames late, and `wet` leaves the lookahead late.
  /// Both must be finite. `output` may be either of them.
  void process(const StereoChunk& dry, const StereoChunk& wet, const Parameters& parameters,
               StereoChunk& output);

 private:
  int dryDelayFrames_ = 0;
  DelayLine leftDryDelay_;
  DelayLine rightDryDelay_;
  Mixer mixer_;
  Limiter limiter_;
};

}  // namespace nilas
