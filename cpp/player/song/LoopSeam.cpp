#include "player/song/LoopSeam.h"

#include <algorithm>
#include <cmath>

#include "player/dsp/Fade.h"

namespace nilas {
namespace {

/// A join clicks if its second difference exceeds every neighbouring one by this ratio.
constexpr float kClickRatio = 2.0f;

bool hasClick(const FrameQueue& frames, int seamIndex, int radius) {
  float atSeam = 0.0f;
  float nearby = 0.0f;
  for (int index = seamIndex - radius + 1; index < seamIndex + radius - 1; ++index) {
    float& maximum = index == seamIndex - 1 || index == seamIndex ? atSeam : nearby;
    for (int channel = 0; channel < kChannelCount; ++channel) {
      const float secondDifference =
          frames[index - 1][channel] - 2.0f * frames[index][channel] + frames[index + 1][channel];
      maximum = std::max(maximum, std::abs(secondDifference));
    }
  }
  return atSeam > kClickRatio * nearby;
}

}  // namespace

void smoothLoopSeam(FrameQueue& frames, int seamIndex, int fadeLength) {
  const int radius = std::min({fadeLength, seamIndex, static_cast<int>(frames.size()) - seamIndex});
  if (!hasClick(frames, seamIndex, radius)) return;
  for (int distance = 0; distance < radius; ++distance) {
    const float gain = getFadeGain(distance, radius);
    for (float& sample : frames[seamIndex - 1 - distance]) sample *= gain;
    for (float& sample : frames[seamIndex + distance]) sample *= gain;
  }
}

}  // namespace nilas
