#pragma once

#include <array>
#include <deque>

#include "effect/dsp/StereoChunk.h"

namespace nilas {

using StereoFrame = std::array<float, kChannelCount>;

/// Passes audio between the stages that run off the audio thread.
using FrameQueue = std::deque<StereoFrame>;

inline void popFrames(FrameQueue& queue, float* left, float* right, int frameCount) {
  for (int frame = 0; frame < frameCount; ++frame) {
    left[frame] = queue.front()[0];
    right[frame] = queue.front()[1];
    queue.pop_front();
  }
}

}  // namespace nilas
