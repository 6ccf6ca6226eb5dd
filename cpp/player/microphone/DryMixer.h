#pragma once

#include "effect/dsp/StereoChunk.h"
#include "player/dsp/SmoothedGain.h"

namespace nilas {

/// Adds the undelayed microphone to the effect's output and keeps the sum within full scale. With
/// no delay to look ahead in, its limiter attacks at once and releases slowly.
class DryMixer {
 public:
  explicit DryMixer(double sampleRate);

  /// The gain on `dry` moves smoothly to `targetGain`.
  void process(const StereoChunk& dry, float targetGain, StereoChunk& output, int frameCount);

 private:
  float getLimiterDivisor(float peak);

  SmoothedGain dryGain_;
  float releaseFactor_;
  int holdFrameCount_;

  /// How far the limiter's envelope is above full scale.
  float overshoot_ = 0.0f;
  int remainingHoldFrames_ = 0;
};

}  // namespace nilas
