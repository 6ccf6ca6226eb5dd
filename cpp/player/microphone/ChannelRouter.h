#pragma once

#include "effect/dsp/StereoChunk.h"
#include "player/dsp/Fade.h"
#include "player/dsp/Levels.h"

namespace nilas {

/// An input device's channels, from `frameOffset` on.
struct InputChannels {
  const float* const* samples = nullptr;
  int channelCount = 0;
  int frameOffset = 0;
};

/// Routes an input device to stereo. One chosen channel is centred. With all channels, odd and even
/// inputs go left and right, and a side that carries next to nothing takes the other side's signal.
class ChannelRouter {
 public:
  explicit ChannelRouter(double sampleRate);

  /// A `channel` that the device does not have selects all of them.
  void render(const InputChannels& inputs, int channel, StereoChunk& output, int frameCount);

 private:
  void fillIdleSide(StereoChunk& chunk, int frameCount);

  PeakFollower leftLevel_;
  PeakFollower rightLevel_;
  Fade leftToRight_;
  Fade rightToLeft_;
};

}  // namespace nilas
