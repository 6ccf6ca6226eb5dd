#include "player/song/WaveformPeaks.h"

#include <algorithm>

#include "player/dsp/Levels.h"

namespace nilas {

WaveformPeaks::WaveformPeaks(int barCount, std::int64_t songFrameCount, int channelCount)
    : peaks_(barCount), songFrameCount_(songFrameCount), channelCount_(channelCount) {}

void WaveformPeaks::write(std::int64_t startFrame, const float* interleaved, int frameCount) {
  if (peaks_.empty()) return;
  const std::int64_t barCount = std::ssize(peaks_);
  const std::int64_t endFrame = std::min(startFrame + frameCount, songFrameCount_);
  std::int64_t frame = std::max<std::int64_t>(startFrame, 0);
  while (frame < endFrame) {
    const auto bar = static_cast<int>(frame * barCount / songFrameCount_);
    const std::int64_t nextBarFrame = ((bar + 1) * songFrameCount_ + barCount - 1) / barCount;
    const auto runLength = static_cast<int>(std::min(nextBarFrame, endFrame) - frame);
    const float peak = findPeakLevel(interleaved + (frame - startFrame) * channelCount_,
                                     runLength * channelCount_);
    peaks_[bar] = std::clamp(peak, peaks_[bar], 1.0f);
    frame += runLength;
  }
}

}  // namespace nilas
