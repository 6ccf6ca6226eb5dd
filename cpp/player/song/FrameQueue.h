#pragma once

#include <array>
#include <deque>

#include "effect/dsp/StereoChunk.h"

namespace nilas {

using StereoFrame = std::array<float, kChannelCount>;

/// Passes audio between the stages that run off the audio thread.
using FrameQueue = std::deque<StereoFrame>;

inline void popFrames(FrameQueue& queue, float* left, float* right, int frameCount) {
  auto frame = queue.begin();
  for (int index = 0; index < frameCount; ++index, ++frame) {
    left[index] = (*frame)[0];
    right[index] = (*frame)[1];
  }
  queue.erase(queue.begin(), frame);
}

}  // namespace nilas
