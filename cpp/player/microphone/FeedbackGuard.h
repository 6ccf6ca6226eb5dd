#pragma once

#include <optional>

#include "effect/dsp/StereoChunk.h"
#include "player/microphone/FeedbackProbe.h"
#include "player/microphone/RunawayDetector.h"

namespace nilas {

/// Ducks the microphone when Smear through a speaker runs away. Call `processInput` and then
/// `processOutput` for every chunk.
class FeedbackGuard {
 public:
  explicit FeedbackGuard(double sampleRate) : sampleRate_(static_cast<float>(sampleRate)) {}

  /// Disabling the guard ends the ducking.
  void setEnabled(bool enabled);
  void processInput(StereoChunk& input, int frameCount);
  void processOutput(StereoChunk& output, int frameCount);
  bool isDucking() const { return duckDb_ < 0.0f; }

 private:
  void updateProbe(float elapsedSec);
  void updateGains(float elapsedSec);

  float sampleRate_;
  bool enabled_ = false;

  float inputPower_ = 0.0f;
  float outputPower_ = 0.0f;
  LoopLevels levels_;
  RunawayDetector detector_;
  std::optional<FeedbackProbe> probe_;

  float duckDb_ = 0.0f;
  float remainingDuckSec_ = 0.0f;
  float outputGainDb_ = 0.0f;
  float inputGain_ = 1.0f;
  float outputGain_ = 1.0f;
};

}  // namespace nilas
