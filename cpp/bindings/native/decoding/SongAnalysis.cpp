#include "bindings/native/decoding/SongAnalysis.h"

#include <algorithm>
#include <cmath>

#include "bindings/native/decoding/OggChain.h"
#include "bindings/native/decoding/SongDecoder.h"
#include "player/song/WaveformPeaks.h"

namespace nilas {
namespace {

/// The most audio that one waveform decodes.
constexpr double kWaveformBudgetSec = 300.0;

}  // namespace

SongDescription describeSong(const SongFile& file) {
  if (file.container == "ogg" && hasMixedOggFormats(file.path)) {
    throw UnsupportedFormatError("mixed-format Ogg");
  }
  const auto decoder = openBlockDecoder(file);
  if (decoder->decodeBlock().samples.empty()) {
    throw std::runtime_error("No audio samples in " + file.path);
  }
  const SongFormat format = decoder->getFormat();
  return {format, static_cast<double>(decoder->countFrames()) / format.sampleRate};
}

DecodedExtent scanSongFile(const SongFile& file, const CancellationFlag& cancelled) {
  if (file.pcm || file.container == "wav") return {describeSong(file).durationSec, {}};
  const auto decoder = openBlockDecoder(file);
  const double sampleRate = decoder->getFormat().sampleRate;
  DecodedExtent extent;
  while (!cancelled) {
    const DecodedBlock block = decoder->decodeBlock();
    if (block.samples.empty()) break;
    const double startSec = static_cast<double>(block.frameIndex) / sampleRate;
    if (block.followsDamage) extent.gaps.push_back({extent.durationSec, startSec});
    extent.durationSec = static_cast<double>(decoder->getEndFrameIndex(block)) / sampleRate;
  }
  return extent;
}

std::vector<float> measureWaveform(const SongFile& file, double durationSec, int barCount,
                                   const CancellationFlag& cancelled) {
  if (barCount < 1) return {};
  SongDecoder decoder(file);
  const SongFormat format = decoder.getFormat();
  const std::int64_t frameCount = std::llround(durationSec * format.sampleRate);
  const auto excerptFrameCount =
      static_cast<std::int64_t>(kWaveformBudgetSec * format.sampleRate / barCount);
  WaveformPeaks peaks(barCount, frameCount, format.channelCount);

  std::int64_t frameIndex = 0;
  for (int barIndex = 0; barIndex < barCount && !cancelled; ++barIndex) {
    const std::int64_t barStart = frameCount * barIndex / barCount;
    const std::int64_t barEnd = frameCount * (barIndex + 1) / barCount;
    if (frameIndex < barStart) {
      decoder.skipToFrame(barStart);
      frameIndex = barStart;
    }
    while (frameIndex < std::min(barEnd, barStart + excerptFrameCount)) {
      const std::span<const float> block = decoder.readBlock();
      if (block.empty()) break;
      peaks.write(frameIndex, block.data(), decoder.getBlockFrameCount(block));
      frameIndex += decoder.getBlockFrameCount(block);
    }
  }
  return {peaks.getPeaks().begin(), peaks.getPeaks().end()};
}

}  // namespace nilas
