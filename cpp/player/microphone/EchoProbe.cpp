#include "player/microphone/EchoProbe.h"

#include <algorithm>
#include <cmath>
#include <numbers>

namespace nilas {
namespace {

/// Chance correlation stays under half of this.
constexpr float kMinEchoEnergy = 0.005f;
constexpr float kConfirmedSeconds = 20.0f;
constexpr double kNoiseCutoffHz = 2000.0;

/// A loop that sustains itself returns the noise at this multiple of the input's floor.
constexpr float kNoiseToFloorRatio = 3.0f;
/// The limit of the noise relative to the output ranges from −34 to −12 dB. It rises with Blur,
/// whose own noise masks the probe for the detector and the listener alike.
constexpr float kMinNoiseLimit = 0.02f;
constexpr float kMaxNoiseLimit = 0.25f;
constexpr float kNoiseLimitPerBlur = 0.8f;
/// Clipping masks it too, so a clipped input gets the highest limit once in each interval.
constexpr float kBurstSeconds = 2.5f;
constexpr float kBurstIntervalSeconds = 20.0f;

}  // namespace

EchoProbe::EchoProbe(double sampleRate)
    : detector_(sampleRate, kMinEchoEnergy),
      sampleRate_(static_cast<float>(sampleRate)),
      lowpassWeight_(
          static_cast<float>(-std::expm1(-2.0 * std::numbers::pi * kNoiseCutoffHz / sampleRate))) {}

void EchoProbe::reset() {
  detector_.reset();
  remainingConfirmedSec_ = 0.0f;
  remainingBurstIntervalSec_ = 0.0f;
}

void EchoProbe::process(const StereoChunk& input, StereoChunk& output, int frameCount,
                        const Conditions& conditions) {
  const float elapsedSec = static_cast<float>(frameCount) / sampleRate_;
  remainingConfirmedSec_ -= elapsedSec;
  remainingBurstIntervalSec_ -= elapsedSec;
  if (!conditions.isEchoSuspected || isEchoConfirmed()) return;

  // The low-pass filter scales the variance, peak² / 3, by weight / (2 − weight).
  const float peak =
      selectNoiseRms(conditions) * std::sqrt(3.0f * (2.0f - lowpassWeight_) / lowpassWeight_);
  StereoChunk reference{};
  for (int frame = 0; frame < frameCount; ++frame) {
    noise_ = std::lerp(noise_, random_.drawBetween(-peak, peak), lowpassWeight_);
    reference.left[frame] = noise_;
    output.left[frame] = std::clamp(output.left[frame] + noise_, -1.0f, 1.0f);
    output.right[frame] = std::clamp(output.right[frame] + noise_, -1.0f, 1.0f);
  }

  detector_.process(input, reference, frameCount);
  if (detector_.hasEcho()) {
    reset();
    remainingConfirmedSec_ = kConfirmedSeconds;
  }
}

float EchoProbe::selectNoiseRms(const Conditions& conditions) {
  if (conditions.isInputClipped && remainingBurstIntervalSec_ <= 0.0f) {
    remainingBurstIntervalSec_ = kBurstIntervalSeconds;
  }
  const bool isBurst = remainingBurstIntervalSec_ > kBurstIntervalSeconds - kBurstSeconds;
  const float limit = std::clamp(kNoiseLimitPerBlur * conditions.blur,
                                 isBurst ? kMaxNoiseLimit : kMinNoiseLimit, kMaxNoiseLimit);
  return conditions.outputRms * std::min(kNoiseToFloorRatio * conditions.inputFloorRatio, limit);
}

}  // namespace nilas
