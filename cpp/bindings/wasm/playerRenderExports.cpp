// The export render and WAV encoding, for WasmExportRenderer.ts and WasmWavEncoder.ts.

#include <cstddef>

#include "bindings/wasm/WasmExport.h"
#include "player/export/ExportRenderer.h"
#include "player/export/WavEncoding.h"

namespace nilas {

NILAS_EXPORT(createExport)
ExportRenderer* createExport(const double* plan, std::size_t planLength, const HoldSnapshot* hold,
                             double sampleRate, int channelCount) {
  return new ExportRenderer({plan, planLength}, *hold, {sampleRate, channelCount});
}

NILAS_EXPORT(destroyExport) void destroyExport(ExportRenderer* renderer) {
  delete renderer;
}

NILAS_EXPORT(exportNeedsSong) bool exportNeedsSong(const ExportRenderer* renderer) {
  return renderer->needsSong();
}

NILAS_EXPORT(exportWriteSong)
void exportWriteSong(ExportRenderer* renderer, const float* samples, int frameCount) {
  renderer->writeSong(samples, frameCount);
}

NILAS_EXPORT(exportEndSong) void exportEndSong(ExportRenderer* renderer) {
  renderer->endSong();
}

NILAS_EXPORT(exportRenderBlock)
const float* exportRenderBlock(ExportRenderer* renderer, std::int32_t* sampleCount) {
  const std::span<const float> samples = renderer->renderBlock();
  *sampleCount = static_cast<std::int32_t>(samples.size());
  return samples.data();
}

NILAS_EXPORT(exportIsFinished) bool exportIsFinished(const ExportRenderer* renderer) {
  return renderer->isFinished();
}

NILAS_EXPORT(exportGetProgress) double exportGetProgress(const ExportRenderer* renderer) {
  return renderer->getProgress();
}

NILAS_EXPORT(wavCreateHeader) void wavCreateHeader(WavHeader* header, int sampleRate) {
  *header = createWavHeader(sampleRate);
}

NILAS_EXPORT(wavEncodeSamples)
void wavEncodeSamples(const float* samples, std::size_t sampleCount, std::uint8_t* bytes) {
  encodeWavSamples({samples, sampleCount}, bytes);
}

NILAS_EXPORT(wavFinalizeHeader) double wavFinalizeHeader(WavHeader* header, double fileByteCount) {
  return finalizeWavHeader(*header, static_cast<std::uint64_t>(fileByteCount));
}

}  // namespace nilas
