#include "player/microphone/DryMixer.h"

#include <algorithm>
#include <cmath>

namespace nilas {
namespace {

constexpr double kHoldSeconds = 0.05;
constexpr double kReleaseSeconds = 0.5;
/// Below this the limiter snaps to unity, which its exponential release would never reach.
constexpr float kMinOvershoot = 1e-4f;

}  // namespace

DryMixer::DryMixer(double sampleRate)
    : dryGain_(sampleRate, 0.0f),
      releaseFactor_(static_cast<float>(std::exp(-1.0 / (kReleaseSeconds * sampleRate)))),
      holdFrameCount_(static_cast<int>(kHoldSeconds * sampleRate)) {}

void DryMixer::process(const StereoChunk& dry, float targetGain, StereoChunk& output,
                       int frameCount) {
  dryGain_.setTarget(targetGain);
  if (overshoot_ < kMinOvershoot) overshoot_ = 0.0f;
  if (dryGain_.isConstantAt(0.0f) && overshoot_ == 0.0f) return;

  for (int frame = 0; frame < frameCount; ++frame) {
    const float gain = dryGain_.getNextGain();
    const float left = output.left[frame] + gain * dry.left[frame];
    const float right = output.right[frame] + gain * dry.right[frame];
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
