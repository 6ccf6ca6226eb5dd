#pragma once

#include <algorithm>
#include <cmath>

#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// Replaces NaN, infinity and anything over kMaxInputLevel with silence.
inline float silenceInvalidSample(float sample) {
  return std::abs(sample) <= kMaxInputLevel ? sample : 0.0f;
}

/// Skips NaN.
inline float findPeakLevel(const float* samples, int sampleCount) {
  float peak = 0.0f;
  for (int index = 0; index < sampleCount; ++index) peak = std::max(peak, std::abs(samples[index]));
  return peak;
}

inline float findPeakLevel(const StereoChunk& chunk, int frameCount) {
  return std::max(findPeakLevel(chunk.left.data(), frameCount),
                  findPeakLevel(chunk.right.data(), frameCount));
}

/// The mean square over both channels.
inline float measurePower(const StereoChunk& chunk, int frameCount) {
  float sum = 0.0f;
  for (int frame = 0; frame < frameCount; ++frame) {
    sum += chunk.left[frame] * chunk.left[frame] + chunk.right[frame] * chunk.right[frame];
  }
  return sum / static_cast<float>(kChannelCount * frameCount);
}

/// A level that rises at once and decays exponentially.
class PeakFollower {
 public:
  PeakFollower(double sampleRate, double releaseSeconds)
      : releasePerFrame_(static_cast<float>(1.0 / (releaseSeconds * sampleRate))) {}

  void update(float peak, int frameCount) {
    level_ = std::max(peak, level_ * std::exp(-releasePerFrame_ * static_cast<float>(frameCount)));
    if (level_ < kSilence) level_ = 0.0f;
  }

  float getLevel() const { return level_; }

 private:
  static constexpr float kSilence = 1e-6f;

  float releasePerFrame_;
  float level_ = 0.0f;
};

}  // namespace nilas
