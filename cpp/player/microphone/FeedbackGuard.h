#pragma once

#include "effect/dsp/StereoChunk.h"
#include "player/dsp/SmoothedGain.h"
#include "player/microphone/EchoDetector.h"

namespace nilas {

/// Ducks the microphone when Smear through a speaker runs away: while the input is loud and holds
/// a strong echo of the output. Otherwise only a hard-clipped input changes the gain.
class FeedbackGuard {
 public:
  explicit FeedbackGuard(double sampleRate)
      : echoDetector_(sampleRate),
        appliedGain_(sampleRate, 1.0f),
        sampleRate_(static_cast<float>(sampleRate)) {}

  /// Disabling the guard ends the ducking.
  void setEnabled(bool enabled);
  void duckInput(StereoChunk& input, int frameCount);
  /// `input` is the microphone before `duckInput`, and `output` is what the speaker plays.
  void observeLoop(const StereoChunk& input, const StereoChunk& output, int frameCount);
  bool isDucking() const { return gainDb_ < 0.0f; }

 private:
  void updateGain(float inputDb, float elapsedSec);

  EchoDetector echoDetector_;
  SmoothedGain appliedGain_;
  float sampleRate_;
  bool enabled_ = false;
  float inputPower_ = 0.0f;
  float clippedSec_ = 0.0f;
  float remainingEchoSec_ = 0.0f;
  float gainDb_ = 0.0f;
  float remainingHoldSec_ = 0.0f;
};

}  // namespace nilas
