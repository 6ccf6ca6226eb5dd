// The song feed and the waveform, for WasmSongFeed.ts and WasmWaveformPeaks.ts. Frame positions
// cross as doubles, since JavaScript would need a BigInt for a 64-bit integer.

#include "bindings/wasm/WasmExport.h"
#include "player/song/SongFeed.h"
#include "player/song/WaveformPeaks.h"

namespace nilas {

NILAS_EXPORT(getSongChunkByteCount) int getSongChunkByteCount() {
  return sizeof(SongChunk);
}

NILAS_EXPORT(createSongFeed)
SongFeed* createSongFeed(double sampleRate, int channelCount, double outputRate,
                         std::uint32_t generation, double startSec) {
  return new SongFeed({sampleRate, channelCount}, outputRate, generation, startSec);
}

NILAS_EXPORT(destroySongFeed) void destroySongFeed(SongFeed* feed) {
  delete feed;
}

NILAS_EXPORT(songFeedWrite)
void songFeedWrite(SongFeed* feed, const float* samples, int frameCount) {
  feed->write(samples, frameCount);
}

NILAS_EXPORT(songFeedMarkEnd) bool songFeedMarkEnd(SongFeed* feed) {
  return feed->markEnd();
}

NILAS_EXPORT(songFeedReadChunk) bool songFeedReadChunk(SongFeed* feed, SongChunk* chunk) {
  return feed->readChunk(*chunk);
}

NILAS_EXPORT(createWaveform)
WaveformPeaks* createWaveform(int barCount, double songFrameCount, int channelCount) {
  return new WaveformPeaks(barCount, static_cast<std::int64_t>(songFrameCount), channelCount);
}

NILAS_EXPORT(destroyWaveform) void destroyWaveform(WaveformPeaks* waveform) {
  delete waveform;
}

NILAS_EXPORT(waveformWrite)
void waveformWrite(WaveformPeaks* waveform, double startFrame, const float* samples,
                   int frameCount) {
  waveform->write(static_cast<std::int64_t>(startFrame), samples, frameCount);
}

NILAS_EXPORT(waveformGetPeaks) const float* waveformGetPeaks(const WaveformPeaks* waveform) {
  return waveform->getPeaks().data();
}

}  // namespace nilas
