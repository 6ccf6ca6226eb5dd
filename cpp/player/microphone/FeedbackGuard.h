#pragma once

#include "effect/dsp/StereoChunk.h"
#include "player/dsp/SmoothedGain.h"
#include "player/microphone/EchoDetector.h"
#include "player/microphone/EchoProbe.h"

namespace nilas {

/// Ducks the microphone when Smear through a speaker runs away. It suspects that while the input is
/// hard-clipped, or loud with a strong echo of the output, and acts once a probe has confirmed it.
class FeedbackGuard {
 public:
  explicit FeedbackGuard(double sampleRate);

  /// Disabling the guard ends the ducking.
  void setEnabled(bool enabled);
  void duckInput(StereoChunk& input, int frameCount);
  /// `input` is the microphone before `duckInput`. `output` is what the speaker plays, and may get
  /// the probe's noise.
  void probeLoop(const StereoChunk& input, StereoChunk& output, int frameCount, float blur);
  bool isDucking() const { return gainDb_ < 0.0f; }

 private:
  /// Whether an input at `inputDb` is loud after the ducking.
  bool isLoud(float inputDb) const;
  void updateGain(bool isRunaway, float inputDb, float elapsedSec);

  EchoDetector echoDetector_;
  EchoProbe echoProbe_;
  SmoothedGain appliedGain_;
  float sampleRate_;
  bool enabled_ = false;
  float inputPower_ = 0.0f;
  float outputPower_ = 0.0f;
  float clippedSec_ = 0.0f;
  float remainingEchoSec_ = 0.0f;
  float gainDb_ = 0.0f;
  float remainingHoldSec_ = 0.0f;
};

}  // namespace nilas
