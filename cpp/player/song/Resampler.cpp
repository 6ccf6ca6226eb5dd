#include "player/song/Resampler.h"

#include <audioapi/dsp/r8brain/CDSPResampler.h>

#include <algorithm>

namespace nilas {
namespace {

/// Of the lower Nyquist frequency: a 44.1 kHz song is flat to 20 kHz.
constexpr double kTransitionBandPercent = 4.0;
constexpr double kStopbandDb = 136.0;

}  // namespace

Resampler::Resampler(double inputRate, double outputRate) {
  if (inputRate == outputRate) return;
  for (auto& converter : converters_) {
    converter = std::make_unique<r8b::CDSPResampler>(inputRate, outputRate, kBlockSize,
                                                     kTransitionBandPercent, kStopbandDb);
  }
}

Resampler::~Resampler() = default;

void Resampler::process(FrameQueue& input, std::ptrdiff_t frameCount, FrameQueue& output) {
  for (; frameCount > 0; frameCount -= kBlockSize) {
    const auto blockSize = static_cast<int>(std::min<std::ptrdiff_t>(frameCount, kBlockSize));
    if (converters_[0]) {
      convertBlock(input, blockSize, output);
    } else {
      std::copy_n(input.data(), blockSize, output.appendFrames(blockSize).begin());
    }
    input.removeFrames(blockSize);
  }
}

void Resampler::convertBlock(const FrameQueue& input, int frameCount, FrameQueue& output) {
  std::array<double*, kChannelCount> converted{};
  int convertedCount = 0;
  for (int channel = 0; channel < kChannelCount; ++channel) {
    double* block = blocks_[channel].data();
    for (int frame = 0; frame < frameCount; ++frame) block[frame] = input[frame][channel];
    convertedCount = converters_[channel]->process(block, frameCount, converted[channel]);
  }
  for (StereoFrame& frame : output.appendFrames(convertedCount)) {
    frame = {static_cast<float>(*converted[0]++), static_cast<float>(*converted[1]++)};
  }
}

}  // namespace nilas
