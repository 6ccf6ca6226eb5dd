#pragma once

#include <array>
#include <cstddef>
#include <memory>

#include "player/song/FrameQueue.h"

namespace r8b {
class CDSPResampler;
}

namespace nilas {

/// Converts a stereo stream with r8brain, or copies it if the rates are equal. The output lines up
/// with the input, but appears only once the filter has seen enough of what follows.
class Resampler {
 public:
  Resampler(double inputRate, double outputRate);
  ~Resampler();
  Resampler(const Resampler&) = delete;
  Resampler& operator=(const Resampler&) = delete;

  /// Removes `frameCount` frames from the front of `input`, and appends what is ready to `output`.
  void process(FrameQueue& input, std::ptrdiff_t frameCount, FrameQueue& output);

 private:
  static constexpr int kBlockSize = 2048;

  void convertBlock(const FrameQueue& input, int frameCount, FrameQueue& output);

  std::array<std::unique_ptr<r8b::CDSPResampler>, kChannelCount> converters_;
  std::array<std::array<double, kBlockSize>, kChannelCount> blocks_{};
};

}  // namespace nilas
