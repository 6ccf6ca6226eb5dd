#include "player/microphone/DryMixer.h"

#include <algorithm>
#include <cmath>

#include "player/dsp/Fade.h"

namespace nilas {
namespace {

constexpr double kHoldSeconds = 0.05;
constexpr double kReleaseSeconds = 0.5;
/// Smaller differences snap to their target, which an exponential would never reach.
constexpr float kSnapDistance = 1e-4f;

}  // namespace

DryMixer::DryMixer(double sampleRate)
    : gainSmoothing_(1.0f / static_cast<float>(getDeclickFrameCount(sampleRate))),
      releaseFactor_(static_cast<float>(std::exp(-1.0 / (kReleaseSeconds * sampleRate)))),
      holdFrameCount_(static_cast<int>(kHoldSeconds * sampleRate)) {}

void DryMixer::process(const StereoChunk& dry, float targetGain, StereoChunk& output,
                       int frameCount) {
  if (std::abs(targetGain - gain_) < kSnapDistance) gain_ = targetGain;
  if (overshoot_ < kSnapDistance) overshoot_ = 0.0f;
  if (targetGain == 0.0f && gain_ == 0.0f && overshoot_ == 0.0f) return;

  for (int frame = 0; frame < frameCount; ++frame) {
    gain_ += gainSmoothing_ * (targetGain - gain_);
    const float left = output.left[frame] + gain_ * dry.left[frame];
    const float right = output.right[frame] + gain_ * dry.right[frame];
    const float divisor = getLimiterDivisor(std::max(std::abs(left), std::abs(right)));
    output.left[frame] = left / divisor;
    output.right[frame] = right / divisor;
  }
}

float DryMixer::getLimiterDivisor(float peak) {
  if (remainingHoldFrames_ > 0) {
    --remainingHoldFrames_;
  } else {
    overshoot_ *= releaseFactor_;
  }
  if (peak - 1.0f > overshoot_) {
    overshoot_ = peak - 1.0f;
    remainingHoldFrames_ = holdFrameCount_;
  }
  return 1.0f + overshoot_;
}

}  // namespace nilas
