#pragma once

#include <cmath>

#include "player/dsp/Fade.h"

namespace nilas {

/// A gain that approaches its target exponentially, one frame at a time.
class SmoothedGain {
 public:
  SmoothedGain(double sampleRate, float gain)
      : weight_(1.0f / static_cast<float>(getDeclickFrameCount(sampleRate))),
        target_(gain),
        gain_(gain) {}

  /// Call for every chunk: it also snaps to a target that the exponential would never reach.
  void setTarget(float target) {
    target_ = target;
    if (std::abs(target - gain_) < kSnapDistance) gain_ = target;
  }

  bool isConstantAt(float gain) const { return gain_ == gain && target_ == gain; }

  float getNextGain() {
    gain_ += weight_ * (target_ - gain_);
    return gain_;
  }

 private:
  static constexpr float kSnapDistance = 2e-4f;

  float weight_;
  float target_;
  float gain_;
};

}  // namespace nilas
