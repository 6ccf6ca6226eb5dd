#include "player/microphone/ChannelRouter.h"

namespace nilas {
namespace {

/// Slow, so that the image stays in place through the rests in a performance.
constexpr double kLevelReleaseSeconds = 5.0;
/// A side is idle from 20 dB below the other, until it comes within 14 dB again.
constexpr float kIdleRatio = 0.1f;
constexpr float kActiveRatio = 0.2f;

void addChannel(const InputChannels& inputs, int channel, float* output, int frameCount) {
  const float* samples = inputs.samples[channel] + inputs.frameOffset;
  for (int frame = 0; frame < frameCount; ++frame)
    output[frame] += silenceInvalidSample(samples[frame]);
}

void updateCrossfeed(Fade& crossfeed, float sourceLevel, float destinationLevel) {
  crossfeed.setOpen(destinationLevel <
                    sourceLevel * (crossfeed.isOpen() ? kActiveRatio : kIdleRatio));
}

}  // namespace

ChannelRouter::ChannelRouter(double sampleRate)
    : leftLevel_(sampleRate, kLevelReleaseSeconds),
      rightLevel_(sampleRate, kLevelReleaseSeconds),
      leftToRight_(sampleRate),
      rightToLeft_(sampleRate) {}

void ChannelRouter::render(const InputChannels& inputs, int channel, StereoChunk& output,
                           int frameCount) {
  output = {};
  const int onlyChannel = inputs.channelCount == 1 ? 0 : channel;
  if (onlyChannel >= 0 && onlyChannel < inputs.channelCount) {
    addChannel(inputs, onlyChannel, output.left.data(), frameCount);
    output.right = output.left;
    return;
  }
  for (int index = 0; index < inputs.channelCount; ++index) {
    addChannel(inputs, index, index % 2 == 0 ? output.left.data() : output.right.data(),
               frameCount);
  }
  fillIdleSide(output, frameCount);
}

void ChannelRouter::fillIdleSide(StereoChunk& chunk, int frameCount) {
  leftLevel_.update(findPeakLevel(chunk.left.data(), frameCount), frameCount);
  rightLevel_.update(findPeakLevel(chunk.right.data(), frameCount), frameCount);
  updateCrossfeed(leftToRight_, leftLevel_.getLevel(), rightLevel_.getLevel());
  updateCrossfeed(rightToLeft_, rightLevel_.getLevel(), leftLevel_.getLevel());
  for (int frame = 0; frame < frameCount; ++frame) {
    const float left = chunk.left[frame];
    chunk.left[frame] += rightToLeft_.getNextGain() * chunk.right[frame];
    chunk.right[frame] += leftToRight_.getNextGain() * left;
  }
}

}  // namespace nilas
