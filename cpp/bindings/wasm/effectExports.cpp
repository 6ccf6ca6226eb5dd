// The bare effect, for scripts and sound tests. scripts/engine/WasmEffect.ts is its typed wrapper.

#include <array>
#include <cstdint>
#include <cstdlib>

#include "bindings/wasm/WasmExport.h"
#include "effect/Effect.h"

using nilas::Effect;

NILAS_EXPORT(effectAllocate) void* effectAllocate(std::size_t byteCount) {
  return std::calloc(byteCount, 1);
}

NILAS_EXPORT(effectCreate) Effect* effectCreate(double sampleRate, std::uint32_t seed) {
  return new Effect(sampleRate, seed);
}

NILAS_EXPORT(effectPrepare) void effectPrepare(Effect* effect, double sampleRate) {
  effect->prepare(sampleRate);
}

NILAS_EXPORT(effectReset) void effectReset(Effect* effect) {
  effect->reset();
}

NILAS_EXPORT(effectSetParameter) void effectSetParameter(Effect* effect, int index, float value) {
  effect->setParameter(static_cast<nilas::ParameterId>(index), value);
}

NILAS_EXPORT(effectGetParameter) float effectGetParameter(const Effect* effect, int index) {
  return effect->getParameters().get(static_cast<nilas::ParameterId>(index));
}

NILAS_EXPORT(effectPressFreeze) void effectPressFreeze(Effect* effect, bool isPedal) {
  effect->pressFreeze(isPedal ? nilas::FreezeControl::pedal : nilas::FreezeControl::pad);
}

NILAS_EXPORT(effectReleaseFreeze) void effectReleaseFreeze(Effect* effect) {
  effect->releaseFreeze();
}

NILAS_EXPORT(effectClear) void effectClear(Effect* effect) {
  effect->clear();
}

NILAS_EXPORT(effectUndo) void effectUndo(Effect* effect) {
  effect->undo();
}

NILAS_EXPORT(effectHandleMidi)
void effectHandleMidi(Effect* effect, std::uint8_t status, std::uint8_t data1, std::uint8_t data2) {
  effect->handleMidi(status, data1, data2);
}

NILAS_EXPORT(effectProcess)
void effectProcess(Effect* effect, float* left, float* right, int frameCount) {
  effect->process(left, right, left, right, frameCount);
}

NILAS_EXPORT(effectReadStatus)
void effectReadStatus(const Effect* effect, std::array<std::uint32_t, 6>* fields) {
  const nilas::EffectStatus status = effect->getStatus();
  *fields = {status.frozen,       status.clearing,
             status.canUndo,      static_cast<std::uint32_t>(status.layerCount),
             status.captureCount, status.silentCaptureCount};
}

NILAS_EXPORT(effectReadSpectrum)
void effectReadSpectrum(Effect* effect, nilas::DisplaySpectrum* spectrum) {
  effect->readSpectrum(*spectrum);
}

NILAS_EXPORT(effectGetHoldByteCount) std::size_t effectGetHoldByteCount() {
  return sizeof(nilas::HoldSnapshot);
}

NILAS_EXPORT(effectSaveHold)
void effectSaveHold(const Effect* effect, nilas::HoldSnapshot* snapshot) {
  effect->saveHold(*snapshot);
}

NILAS_EXPORT(effectRestoreHold)
void effectRestoreHold(Effect* effect, const nilas::HoldSnapshot* snapshot) {
  effect->restoreHold(*snapshot);
}
