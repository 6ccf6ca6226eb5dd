#include "player/song/Downmixer.h"

#include <cmath>

#include "player/dsp/Levels.h"

namespace nilas {
namespace {

// ITU-R BS.775, except that the LFE channel is kept, so that no channel of a file is inaudible.
constexpr float kMinus3Db = 0.70710678f;
constexpr StereoFrame kLeft{1.0f, 0.0f};
constexpr StereoFrame kRight{0.0f, 1.0f};
constexpr StereoFrame kCenter{kMinus3Db, kMinus3Db};
constexpr StereoFrame kLfe{0.5f, 0.5f};
constexpr StereoFrame kRearCenter{0.5f, 0.5f};
constexpr StereoFrame kRearLeft{kMinus3Db, 0.0f};
constexpr StereoFrame kRearRight{0.0f, kMinus3Db};

std::vector<StereoFrame> getLayout(int channelCount) {
  switch (channelCount) {
    case 1:
      return {StereoFrame{1.0f, 1.0f}};
    case 2:
      return {kLeft, kRight};
    case 3:
      return {kLeft, kRight, kCenter};
    case 4:
      return {kLeft, kRight, kRearLeft, kRearRight};
    case 5:
      return {kLeft, kRight, kCenter, kRearLeft, kRearRight};
    case 7:
      return {kLeft, kRight, kCenter, kLfe, kRearCenter, kRearLeft, kRearRight};
    default:
      std::vector<StereoFrame> layout{kLeft, kRight, kCenter, kLfe};
      while (std::ssize(layout) < channelCount) {
        layout.push_back(layout.size() % 2 == 0 ? kRearLeft : kRearRight);
      }
      return layout;
  }
}

}  // namespace

Downmixer::Downmixer(int channelCount) : channelGains_(getLayout(channelCount)) {
  // Uncorrelated channels of equal level keep that level in the mix.
  float power = 0.0f;
  for (const StereoFrame& gains : channelGains_) power += gains[0] * gains[0];
  for (StereoFrame& gains : channelGains_) {
    for (float& gain : gains) gain /= std::sqrt(power);
  }
}

void Downmixer::process(const float* interleaved, int frameCount, FrameQueue& output) const {
  const std::span<StereoFrame> frames = output.appendFrames(frameCount);
  // Stereo, the usual case, needs no gains, and its loop vectorizes.
  if (channelGains_.size() == kChannelCount) {
    for (StereoFrame& frame : frames) {
      for (float& sample : frame) sample = silenceInvalidSample(*interleaved++);
    }
    return;
  }
  for (StereoFrame& frame : frames) {
    StereoFrame mix{};
    for (const StereoFrame& gains : channelGains_) {
      const float sample = silenceInvalidSample(*interleaved++);
      mix[0] += gains[0] * sample;
      mix[1] += gains[1] * sample;
    }
    frame = mix;
  }
}

}  // namespace nilas
