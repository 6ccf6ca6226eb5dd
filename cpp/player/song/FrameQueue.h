#pragma once

#include <array>
#include <cstddef>
#include <span>
#include <vector>

#include "effect/dsp/StereoChunk.h"

namespace nilas {

using StereoFrame = std::array<float, kChannelCount>;

/// Passes audio between the stages that run off the audio thread. Unlike a `std::deque`, it is
/// contiguous and reuses its memory.
class FrameQueue {
 public:
  std::size_t size() const { return frames_.size() - removedCount_; }
  StereoFrame* data() { return frames_.data() + removedCount_; }
  StereoFrame& operator[](std::size_t index) { return frames_[removedCount_ + index]; }
  const StereoFrame& operator[](std::size_t index) const { return frames_[removedCount_ + index]; }

  /// Returns the `frameCount` new frames, which are silent.
  std::span<StereoFrame> appendFrames(std::size_t frameCount) {
    frames_.erase(frames_.begin(), frames_.begin() + static_cast<std::ptrdiff_t>(removedCount_));
    removedCount_ = 0;
    frames_.resize(frames_.size() + frameCount);
    return std::span(frames_).last(frameCount);
  }

  /// Removes the oldest `frameCount` frames.
  void removeFrames(std::size_t frameCount) { removedCount_ += frameCount; }

 private:
  std::vector<StereoFrame> frames_;
  std::size_t removedCount_ = 0;
};

inline void popFrames(FrameQueue& queue, float* left, float* right, int frameCount) {
  const StereoFrame* frames = queue.data();
  for (int index = 0; index < frameCount; ++index) {
    left[index] = frames[index][0];
    right[index] = frames[index][1];
  }
  queue.removeFrames(frameCount);
}

}  // namespace nilas
