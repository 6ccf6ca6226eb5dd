// For WasmSongFeed.ts, WasmSongConverter.ts and WasmWaveformPeaks.ts. Frame positions cross as
// doubles, since JavaScript would need a BigInt for a 64-bit integer.

#include <algorithm>

#include "bindings/wasm/WasmExport.h"
#include "player/song/SongConverter.h"
#include "player/song/SongFeed.h"
#include "player/song/WaveformPeaks.h"

namespace nilas {

struct SongConverterHandle {
  SongConverter converter;
  FrameQueue output;
};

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

NILAS_EXPORT(createSongConverter)
SongConverterHandle* createSongConverter(double sampleRate, int channelCount, double outputRate) {
  return new SongConverterHandle{{{sampleRate, channelCount}, outputRate}, {}};
}

NILAS_EXPORT(songConverterProcess)
std::size_t songConverterProcess(SongConverterHandle* handle, const float* samples,
                                 int frameCount) {
  handle->converter.process(samples, frameCount, handle->output);
  return handle->output.size();
}

NILAS_EXPORT(songConverterFlush) std::size_t songConverterFlush(SongConverterHandle* handle) {
  handle->converter.flush(handle->output);
  return handle->output.size();
}

NILAS_EXPORT(songConverterRead)
void songConverterRead(SongConverterHandle* handle, StereoFrame* frames) {
  FrameQueue& output = handle->output;
  std::copy_n(output.data(), output.size(), frames);
  output.removeFrames(output.size());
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
