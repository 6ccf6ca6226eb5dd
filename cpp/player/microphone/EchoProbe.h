#pragma once

#include "effect/dsp/Random.h"
#include "effect/dsp/StereoChunk.h"
#include "player/microphone/EchoDetector.h"

namespace nilas {

/// Tests whether the output reaches the microphone, by playing noise and detecting its echo.
///
/// An echo of the output itself is no proof: the output is made from the input, so an input that
/// repeats (vibrato, a delay pedal) correlates with it too. No instrument correlates with the
/// noise.
class EchoProbe {
 public:
  /// What decides the level of the noise.
  struct Conditions {
    bool isEchoSuspected = false;
    bool isInputClipped = false;
    /// The RMS level between the input's partials, relative to that of the whole input.
    float inputFloorRatio = 0.0f;
    float outputRms = 0.0f;
    float blur = 0.0f;
  };

  explicit EchoProbe(double sampleRate);

  void reset();
  /// Adds noise to `output` only while an echo is suspected and not yet confirmed.
  void process(const StereoChunk& input, StereoChunk& output, int frameCount,
               const Conditions& conditions);
  bool isEchoConfirmed() const { return remainingConfirmedSec_ > 0.0f; }

 private:
  float selectNoiseRms(const Conditions& conditions);

  EchoDetector detector_;
  Random random_;
  float sampleRate_;
  float lowpassWeight_;
  float noise_ = 0.0f;
  float remainingConfirmedSec_ = 0.0f;
  float remainingBurstIntervalSec_ = 0.0f;
};

}  // namespace nilas
