#pragma once

#include <vector>

#include "player/song/FrameQueue.h"

namespace nilas {

/// Mixes any number of channels in WAV order to stereo. Mono and stereo keep their exact samples.
class Downmixer {
 public:
  explicit Downmixer(int channelCount);

  /// Appends `frameCount` frames to `output`.
  void process(const float* interleaved, int frameCount, FrameQueue& output) const;

 private:
  std::vector<StereoFrame> channelGains_;
};

}  // namespace nilas
