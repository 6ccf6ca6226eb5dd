#pragma once

#include <cstdint>
#include <span>
#include <vector>

namespace nilas {

/// The peak level, over all channels and at most 1, of each of a song's equal parts.
class WaveformPeaks {
 public:
  WaveformPeaks(int barCount, std::int64_t songFrameCount, int channelCount);

  /// Takes any ranges of the song in any order, so a shell may sample a long one sparsely.
  void write(std::int64_t startFrame, const float* interleaved, int frameCount);
  std::span<const float> getPeaks() const { return peaks_; }

 private:
  std::vector<float> peaks_;
  std::int64_t songFrameCount_;
  int channelCount_;
};

}  // namespace nilas
