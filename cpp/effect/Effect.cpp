#include "effect/Effect.h"

#include <algorithm>

#include "effect/GestureProcessor.h"
#include "effect/Midi.h"
#include "effect/SpectralPath.h"
#include "effect/analysis/OnsetDetector.h"
#include "effect/output/OutputStage.h"
#include "effect/output/Reverb.h"

namespace nilas {
namespace {

void zeroInvalidSamples(StereoChunk& chunk) {
  simd::vectorize([&chunk]<typename V>() NILAS_INLINE {
    for (float* channel : {chunk.left.data(), chunk.right.data()}) {
      for (int index = 0; index < kChunkSize; index += simd::kLaneCount<V>) {
        const V samples = simd::load<V>(channel + index);
        simd::store(channel + index, simd::abs(samples) <= kMaxInputLevel ? samples : V{});
      }
    }
  });
}

}  // namespace

/// Everything that depends on the sample rate.
struct Effect::Stages {
  Stages(double sampleRate, std::uint32_t seed)
      : onsetDetector(sampleRate),
        reverb(sampleRate),
        outputStage(sampleRate),
        history(std::max(kFrameSize, CaptureAnalyzer::getLongestWindowSize(sampleRate)),
                GestureProcessor::kMaxDelayFrames),
        spectralPath(sampleRate, seed, outputStage.getLookaheadFrames(), history),
        gestures(sampleRate, history, spectralPath) {}

  OnsetDetector onsetDetector;
  Reverb reverb;
  OutputStage outputStage;
  InputHistory history;
  SpectralPath spectralPath;
  GestureProcessor gestures;

  StereoChunk input;
  StereoChunk wet;
  StereoChunk output;
  /// How much of `input` is filled, and of `output` is read.
  int chunkOffset = 0;
  bool isDetectingOnsets = false;
};

Effect::Effect(double sampleRate, std::uint32_t seed)
    : seed_(seed), stages_(std::make_unique<Stages>(sampleRate, seed)) {}

Effect::~Effect() = default;

void Effect::prepare(double sampleRate) {
  auto stages = std::make_unique<Stages>(sampleRate, seed_);
  stages->gestures.copyStateFrom(stages_->gestures);
  stages_ = std::move(stages);
}

void Effect::reset() {
  Stages& stages = *stages_;
  stages.reverb.reset();
  stages.outputStage.reset();
  stages.history.reset();
  stages.spectralPath.reset();
  stages.gestures.reset();
  stages.output = {};
  stages.chunkOffset = 0;
  stages.isDetectingOnsets = false;
  sustainPedal_ = {};
}

void Effect::process(const float* inputLeft, const float* inputRight, float* outputLeft,
                     float* outputRight, int frameCount) {
  Stages& stages = *stages_;
  for (int frame = 0; frame < frameCount;) {
    const int offset = stages.chunkOffset;
    const int count = std::min(frameCount - frame, kChunkSize - offset);
    std::copy_n(inputLeft + frame, count, &stages.input.left[offset]);
    std::copy_n(inputRight + frame, count, &stages.input.right[offset]);
    std::copy_n(&stages.output.left[offset], count, outputLeft + frame);
    std::copy_n(&stages.output.right[offset], count, outputRight + frame);
    frame += count;
    stages.chunkOffset = (offset + count) % kChunkSize;
    if (stages.chunkOffset == 0) processChunk();
  }
}

void Effect::processChunk() {
  Stages& stages = *stages_;
  zeroInvalidSamples(stages.input);
  stages.history.append(stages.input);
  detectOnset();
  stages.gestures.advance();
  stages.spectralPath.renderChunk(parameters_, stages.wet);
  stages.reverb.process(stages.wet, parameters_);
  if (isDryMuted_) stages.input = {};
  stages.outputStage.process(stages.input, stages.wet, parameters_, stages.output);
}

void Effect::detectOnset() {
  Stages& stages = *stages_;
  // A bypassed effect keeps its hold, and Smear follows the input by itself.
  const bool isEnabled = parameters_.isOn(ParameterId::autoFreeze) &&
                         !parameters_.isOn(ParameterId::bypass) &&
                         parameters_.getMode() != Mode::smear;
  if (isEnabled && !stages.isDetectingOnsets) stages.onsetDetector.reset();
  stages.isDetectingOnsets = isEnabled;
  const float sensitivity = parameters_.get(ParameterId::autoFreezeSensitivity);
  if (isEnabled && stages.onsetDetector.process(stages.input, sensitivity)) {
    enqueueGesture(GestureKind::autoCapture);
  }
}

void Effect::enqueueGesture(GestureKind kind) {
  const std::int64_t position = stages_->history.getPosition() + stages_->chunkOffset;
  stages_->gestures.enqueue(kind, position, parameters_);
}

void Effect::pressFreeze(FreezeControl control) {
  enqueueGesture(control == FreezeControl::pad ? GestureKind::padPress : GestureKind::pedalPress);
}

void Effect::releaseFreeze() {
  enqueueGesture(GestureKind::release);
}

void Effect::clear() {
  enqueueGesture(GestureKind::clear);
}

void Effect::undo() {
  enqueueGesture(GestureKind::undo);
}

void Effect::handleMidi(std::uint8_t status, std::uint8_t data1, std::uint8_t data2) {
  if (data1 > 127 || data2 > 127) return;
  VoiceAllocator& voices = stages_->spectralPath.getVoiceAllocator();
  const int type = status & kMidiTypeMask;
  if (type == kMidiNoteOn && data2 > 0) {
    voices.startNote(data1, static_cast<float>(data2) / 127.0f);
  } else if (type == kMidiNoteOn || type == kMidiNoteOff) {
    voices.stopNote(data1);
  } else if (sustainPedal_.applyMessage(status, data1, data2)) {
    enqueueGesture(sustainPedal_.isDown() ? GestureKind::pedalPress : GestureKind::release);
  } else if (type == kMidiControlChange &&
             (data1 == kMidiAllSoundOff || data1 == kMidiAllNotesOff)) {
    voices.stopAllNotes();
  }
}

EffectStatus Effect::getStatus() const {
  return stages_->gestures.getStatus();
}

void Effect::readSpectrum(DisplaySpectrum& spectrum) {
  stages_->spectralPath.readSpectrum(spectrum);
}

void Effect::saveHold(HoldSnapshot& snapshot) const {
  snapshot.copyFrom(stages_->gestures.getHold());
}

void Effect::restoreHold(const HoldSnapshot& snapshot) {
  stages_->gestures.restoreHold(snapshot);
}

}  // namespace nilas
