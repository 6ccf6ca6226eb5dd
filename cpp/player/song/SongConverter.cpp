#include "player/song/SongConverter.h"

#include <cmath>

namespace nilas {

SongConverter::SongConverter(SongFormat format, double outputRate)
    : downmixer_(format.channelCount),
      resampler_(format.sampleRate, outputRate),
      rateRatio_(outputRate / format.sampleRate) {}

void SongConverter::process(const float* interleaved, int frameCount, FrameQueue& output) {
  downmixer_.process(interleaved, frameCount, input_);
  songFrameCount_ += frameCount;
  resampleInput(output);
}

void SongConverter::flush(FrameQueue& output) {
  const std::int64_t totalFrameCount =
      std::llround(static_cast<double>(songFrameCount_) * rateRatio_);
  // Silence pushes the last frames out of the resampler.
  while (outputFrameCount_ < totalFrameCount) {
    input_.appendFrames(kChunkSize);
    resampleInput(output);
  }
}

void SongConverter::resampleInput(FrameQueue& output) {
  const std::ptrdiff_t previousSize = std::ssize(output);
  resampler_.process(input_, std::ssize(input_), output);
  outputFrameCount_ += std::ssize(output) - previousSize;
}

}  // namespace nilas
