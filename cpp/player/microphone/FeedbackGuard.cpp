#include "player/microphone/FeedbackGuard.h"

#include <algorithm>
#include <cmath>

#include "player/dsp/Levels.h"

namespace nilas {
namespace {

constexpr float kSmoothingSeconds = 0.03f;
constexpr float kSilentPower = 1e-12f;

constexpr float kMinEchoEnergy = 0.04f;

/// With an echo, a ducked input over this RMS level is lowered at once, to kMarginDb below it.
constexpr float kRunawayDb = -16.0f;
constexpr float kMarginDb = 6.0f;
/// A growing howl buries the noise floor in which its echo showed.
constexpr float kEchoMemorySeconds = 5.0f;
/// Louder than a full-scale sine. A howl that clips this hard hides its echo and its growth, so the
/// gain falls for as long as it lasts.
constexpr float kClippedDb = -2.5f;
/// Longer than an overdriven syllable or drum hit.
constexpr float kMinClippedSeconds = 0.12f;
constexpr float kClippedDbPerSec = 30.0f;
constexpr float kMinGainDb = -48.0f;

/// The room has probably not changed, so the gain returns late and slowly.
constexpr float kDuckHoldSeconds = 30.0f;
constexpr float kReleaseDbPerSec = 0.5f;

}  // namespace

FeedbackGuard::FeedbackGuard(double sampleRate)
    : echoDetector_(sampleRate, kMinEchoEnergy),
      echoProbe_(sampleRate),
      appliedGain_(sampleRate, 1.0f),
      sampleRate_(static_cast<float>(sampleRate)) {}

void FeedbackGuard::setEnabled(bool enabled) {
  if (enabled == enabled_) return;
  enabled_ = enabled;
  gainDb_ = 0.0f;
  echoDetector_.reset();
  echoProbe_.reset();
}

void FeedbackGuard::duckInput(StereoChunk& input, int frameCount) {
  appliedGain_.setTarget(std::pow(10.0f, gainDb_ / 20.0f));
  if (appliedGain_.isConstantAt(1.0f)) return;
  for (int frame = 0; frame < frameCount; ++frame) {
    const float gain = appliedGain_.getNextGain();
    input.left[frame] *= gain;
    input.right[frame] *= gain;
  }
}

void FeedbackGuard::probeLoop(const StereoChunk& input, StereoChunk& output, int frameCount,
                              float blur) {
  if (!enabled_) return;
  echoDetector_.process(input, output, frameCount);
  const float elapsedSec = static_cast<float>(frameCount) / sampleRate_;
  const float weight = std::min(1.0f, elapsedSec / kSmoothingSeconds);
  inputPower_ = std::lerp(inputPower_, measurePower(input, frameCount) + kSilentPower, weight);
  outputPower_ = std::lerp(outputPower_, measurePower(output, frameCount) + kSilentPower, weight);
  const float inputDb = 10.0f * std::log10(inputPower_);
  clippedSec_ = inputDb > kClippedDb ? clippedSec_ + elapsedSec : 0.0f;
  remainingEchoSec_ = echoDetector_.hasEcho() ? kEchoMemorySeconds : remainingEchoSec_ - elapsedSec;

  const bool isClipped = clippedSec_ > kMinClippedSeconds;
  const bool isRunawaySuspected = isClipped || (isLoud(inputDb) && remainingEchoSec_ > 0.0f);
  echoProbe_.process(input, output, frameCount,
                     {.isEchoSuspected = isRunawaySuspected,
                      .isInputClipped = isClipped,
                      .inputFloorRatio = echoDetector_.getInputFloorRms() / std::sqrt(inputPower_),
                      .outputRms = std::sqrt(outputPower_),
                      .blur = blur});
  updateGain(isRunawaySuspected && echoProbe_.isEchoConfirmed(), inputDb, elapsedSec);
}

bool FeedbackGuard::isLoud(float inputDb) const {
  return inputDb + gainDb_ > kRunawayDb;
}

void FeedbackGuard::updateGain(bool isRunaway, float inputDb, float elapsedSec) {
  if (isRunaway) {
    const float nextGainDb = isLoud(inputDb) ? kRunawayDb - kMarginDb - inputDb
                                             : gainDb_ - kClippedDbPerSec * elapsedSec;
    gainDb_ = std::max(nextGainDb, kMinGainDb);
    remainingHoldSec_ = kDuckHoldSeconds;
  } else if (remainingHoldSec_ > 0.0f) {
    remainingHoldSec_ -= elapsedSec;
  } else {
    gainDb_ = std::min(0.0f, gainDb_ + kReleaseDbPerSec * elapsedSec);
  }
}

}  // namespace nilas
