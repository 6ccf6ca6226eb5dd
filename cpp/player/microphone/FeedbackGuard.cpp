#include "player/microphone/FeedbackGuard.h"

#include <algorithm>
#include <cmath>

#include "player/dsp/Levels.h"

namespace nilas {
namespace {

constexpr float kLevelSmoothingSeconds = 0.03f;
constexpr float kSilentPower = 1e-12f;
constexpr float kFullScalePeak = 0.95f;

/// Each confirmed runaway ducks one step further.
constexpr float kDuckStepDb = 12.0f;
constexpr float kMaxDuckDb = 48.0f;
/// The room has probably not changed, so the level returns slowly.
constexpr float kDuckHoldSeconds = 30.0f;
constexpr float kDuckReleaseDbPerSec = 0.25f;

constexpr float kProbeReleaseDbPerSec = 40.0f;
/// After a runaway the howl is still in the Smear buffer and the reverb.
constexpr float kRunawayReleaseDbPerSec = 8.0f;

/// Updates `power` with the chunk and returns it in decibels.
float followLevel(float& power, const StereoChunk& chunk, int frameCount, float sampleRate) {
  const float weight =
      std::min(1.0f, static_cast<float>(frameCount) / (kLevelSmoothingSeconds * sampleRate));
  power = std::max(kSilentPower, std::lerp(power, measurePower(chunk, frameCount), weight));
  return 10.0f * std::log10(power);
}

/// Ramps `gain` to `targetDb` across the chunk.
void applyGain(float& gain, float targetDb, StereoChunk& chunk, int frameCount) {
  if (gain == 1.0f && targetDb == 0.0f) return;
  const float targetGain = std::pow(10.0f, targetDb / 20.0f);
  const float step = (targetGain - gain) / static_cast<float>(frameCount);
  for (int frame = 0; frame < frameCount; ++frame) {
    gain += step;
    chunk.left[frame] *= gain;
    chunk.right[frame] *= gain;
  }
  gain = targetGain;
}

}  // namespace

void FeedbackGuard::setEnabled(bool enabled) {
  enabled_ = enabled;
  if (enabled) return;
  detector_ = {};
  probe_.reset();
  duckDb_ = 0.0f;
}

void FeedbackGuard::processInput(StereoChunk& input, int frameCount) {
  if (enabled_) levels_.inputDb = followLevel(inputPower_, input, frameCount, sampleRate_);
  applyGain(inputGain_, duckDb_, input, frameCount);
}

void FeedbackGuard::processOutput(StereoChunk& output, int frameCount) {
  const float elapsedSec = static_cast<float>(frameCount) / sampleRate_;
  if (enabled_) {
    levels_.outputDb = followLevel(outputPower_, output, frameCount, sampleRate_);
    levels_.isOutputAtFullScale = findPeakLevel(output, frameCount) > kFullScalePeak;
    updateProbe(elapsedSec);
  }
  updateGains(elapsedSec);
  applyGain(outputGain_, outputGainDb_, output, frameCount);
}

void FeedbackGuard::updateProbe(float elapsedSec) {
  detector_.update(levels_, elapsedSec);
  if (!probe_) {
    if (detector_.isSuspicious(levels_)) probe_.emplace(levels_);
    return;
  }
  const FeedbackProbe::Result result = probe_->update(levels_.inputDb, elapsedSec);
  if (result == FeedbackProbe::Result::pending) return;
  if (result == FeedbackProbe::Result::feedback) {
    duckDb_ = std::max(duckDb_ - kDuckStepDb, -kMaxDuckDb);
    remainingDuckSec_ = kDuckHoldSeconds;
  } else {
    detector_.trustLevel(probe_->getHighestInputDb());
  }
  probe_.reset();
}

void FeedbackGuard::updateGains(float elapsedSec) {
  remainingDuckSec_ = std::max(0.0f, remainingDuckSec_ - elapsedSec);
  if (remainingDuckSec_ == 0.0f)
    duckDb_ = std::min(0.0f, duckDb_ + kDuckReleaseDbPerSec * elapsedSec);

  const float releaseDbPerSec = isDucking() ? kRunawayReleaseDbPerSec : kProbeReleaseDbPerSec;
  outputGainDb_ = std::min(0.0f, probe_ ? probe_->getOutputCeilingDb() - levels_.outputDb
                                        : outputGainDb_ + releaseDbPerSec * elapsedSec);
}

}  // namespace nilas
