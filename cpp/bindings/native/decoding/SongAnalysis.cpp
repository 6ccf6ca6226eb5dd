#include "bindings/native/decoding/SongAnalysis.h"

#include <algorithm>

#include "bindings/native/decoding/SongDecoder.h"
#include "player/song/WaveformPeaks.h"

namespace nilas {
namespace {

/// The most audio that one waveform decodes.
constexpr double kWaveformBudgetSec = 300.0;

}  // namespace

SongDescription describeSong(const SongFile& file) {
  const auto decoder = openSongDecoder(file);
  if (decoder->readBlock().empty()) throw std::runtime_error("No audio samples in " + file.path);
  const SongFormat format = decoder->getFormat();
  return {format, static_cast<double>(decoder->countFrames()) / format.sampleRate};
}

std::vector<float> measureWaveform(const SongFile& file, int barCount,
                                   const CancellationFlag& cancelled) {
  if (barCount < 1) return {};
  const auto decoder = openSongDecoder(file);
  const SongFormat format = decoder->getFormat();
  const std::int64_t frameCount = decoder->countFrames();
  const auto excerptFrameCount =
      static_cast<std::int64_t>(kWaveformBudgetSec * format.sampleRate / barCount);
  WaveformPeaks peaks(barCount, frameCount, format.channelCount);

  std::int64_t frameIndex = 0;
  for (int barIndex = 0; barIndex < barCount && !cancelled; ++barIndex) {
    const std::int64_t barStart = frameCount * barIndex / barCount;
    const std::int64_t barEnd = frameCount * (barIndex + 1) / barCount;
    if (frameIndex < barStart) {
      decoder->skipToFrame(barStart);
      frameIndex = barStart;
    }
    while (frameIndex < std::min(barEnd, barStart + excerptFrameCount)) {
      const std::span<const float> block = decoder->readBlock();
      if (block.empty()) break;
      peaks.write(frameIndex, block.data(), decoder->getBlockFrameCount(block));
      frameIndex += decoder->getBlockFrameCount(block);
    }
  }
  return {peaks.getPeaks().begin(), peaks.getPeaks().end()};
}

}  // namespace nilas
