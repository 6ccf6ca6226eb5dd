#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>

#include "effect/dsp/StereoChunk.h"

namespace nilas {

/// Long enough to be click-free, and short enough to be heard as immediate.
inline constexpr double kDeclickSeconds = 0.008;

inline int getDeclickFrameCount(double sampleRate) {
  return static_cast<int>(std::ceil(kDeclickSeconds * sampleRate));
}

/// Rises from 0 at `position` 0 to 1 at `length`, with zero slope at both ends.
inline float getFadeGain(std::int64_t position, std::int64_t length) {
  if (position >= length) return 1.0f;
  const float progress = static_cast<float>(position) / static_cast<float>(length);
  return progress * progress * (3.0f - 2.0f * progress);
}

/// A click-free switch. It starts closed.
class Fade {
 public:
  explicit Fade(double sampleRate) : length_(getDeclickFrameCount(sampleRate)) {}

  void setOpen(bool open) { open_ = open; }
  bool isOpen() const { return open_; }
  /// Closed, with the fade-out complete.
  bool isSilent() const { return !open_ && position_ == 0; }

  float getNextGain() {
    position_ = std::clamp(position_ + (open_ ? 1 : -1), 0, length_);
    return getFadeGain(position_, length_);
  }

  void process(StereoChunk& chunk, int frameCount) {
    if (open_ && position_ == length_) return;
    for (int frame = 0; frame < frameCount; ++frame) {
      const float gain = getNextGain();
      chunk.left[frame] *= gain;
      chunk.right[frame] *= gain;
    }
  }

 private:
  int length_;
  int position_ = 0;
  bool open_ = false;
};

}  // namespace nilas
