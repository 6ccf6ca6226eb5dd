#pragma once

#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// Keeps the reverb's tail near the level that its input predicts.
///
/// A held note excites only the one or two modes next to it, so its tail can be many decibels above
/// or below the average. Modulation wide enough to prevent that would detune it. The gain adapts
/// only while the input sustains the tail, so a free decay is left as it is.
class TailLeveler {
 public:
  void prepare(double sampleRate);
  void reset();
  /// `powerGain` is the network's mean steady-state ratio of output power to input power.
  void setDecay(double decaySeconds, double powerGain);
  /// Call once a chunk, before `measureTail`.
  void measureInput(const StereoChunk& input);
  void measureTail(const StereoChunk& tail);
  double getSignalPower() const { return inputPower_ + tailPower_; }
  float getGain() const { return static_cast<float>(gain_); }

 private:
  double chunkSeconds_ = 0.0;
  double smoothingCoefficient_ = 0.0;
  double decayCoefficient_ = 0.0;
  double powerGain_ = 1.0;

  double inputPower_ = 0.0;
  double expectedPower_ = 0.0;
  double tailPower_ = 0.0;
  double gain_ = 1.0;
};

}  // namespace nilas
