#include "common/HostedEffect.h"

#include <algorithm>
#include <cmath>
#include <cstdio>
#include <utility>

#include "common/ParameterRange.h"
#include "common/generated/FactoryPresets.h"
#include "effect/Midi.h"

namespace nilas {

HostedEffect::HostedEffect(double sampleRate)
    : sampleRate_(sampleRate), presetId_(kDefaultPresetId), effect_(sampleRate) {
  for (int index = 0; index < kParameterCount; ++index) {
    values_[index].store(kParameterTable[index].defaultValue);
  }
}

void HostedEffect::setParameter(ParameterId id, float value) {
  if (std::isnan(value)) return;
  const float validValue = constrainValue(id, value);
  const float previousValue = values_[static_cast<int>(id)].exchange(validValue);
  if (validValue == previousValue) return;
  if (getParameterInfo(id).kind == ParameterKind::trigger) {
    // The queue fills only while the host is not processing. Further edges are then dropped.
    pendingEdges_.push({id, validValue > previousValue, getParameters()});
  }
  hasPendingChanges_.store(true);
}

void HostedEffect::restoreParameter(ParameterId id, float value) {
  values_[static_cast<int>(id)].store(constrainValue(id, value));
  hasPendingChanges_.store(true);
}

float HostedEffect::getParameter(ParameterId id) const {
  return values_[static_cast<int>(id)].load();
}

Parameters HostedEffect::getParameters() const {
  Parameters parameters;
  for (int index = 0; index < kParameterCount; ++index) {
    parameters.set(static_cast<ParameterId>(index), values_[index].load());
  }
  return parameters;
}

HostState HostedEffect::saveState() const {
  HostState state{{}, getPresetId()};
  for (int index = 0; index < kParameterCount; ++index) {
    if (kParameterTable[index].kind == ParameterKind::trigger) continue;
    state.parameters.set(static_cast<ParameterId>(index), values_[index].load());
  }
  return state;
}

void HostedEffect::restoreState(const HostState& state) {
  for (int index = 0; index < kParameterCount; ++index) {
    if (kParameterTable[index].kind == ParameterKind::trigger) continue;
    if (kParameterTable[index].isHostOnly && !state.includesHostOnlyRows) continue;
    const auto id = static_cast<ParameterId>(index);
    restoreParameter(id, state.parameters.get(id));
  }
  setPresetId(state.presetId);
}

std::string HostedEffect::getPresetId() const {
  const std::scoped_lock lock(presetIdMutex_);
  return presetId_;
}

void HostedEffect::setPresetId(std::string presetId) {
  const std::scoped_lock lock(presetIdMutex_);
  presetId_ = std::move(presetId);
  hasStateError_.store(false);
}

void HostedEffect::reportStateError() {
  std::fputs("Nilas: the state from the host is truncated or corrupt, and was not loaded.\n",
             stderr);
  hasStateError_.store(true);
}

void HostedEffect::activate(double sampleRate) {
  if (sampleRate_.exchange(sampleRate) != sampleRate) effect_.prepare(sampleRate);
  restart();
}

void HostedEffect::setTransportPlaying(bool isPlaying) {
  if (isPlaying && !isTransportPlaying_) isTransportStarting_ = true;
  isTransportPlaying_ = isPlaying;
}

void HostedEffect::handleMidi(std::uint8_t status, std::uint8_t data1, std::uint8_t data2) {
  applyPendingChanges();
  effect_.handleMidi(status, data1, data2);
}

void HostedEffect::process(const AudioBlock& block) {
  applyPendingChanges();
  if (block.outputLeft == block.outputRight) {
    processToMono(block);
  } else {
    effect_.process(block.inputLeft, block.inputRight, block.outputLeft, block.outputRight,
                    block.frameCount);
  }
  publishSnapshots();
}

const DisplaySpectrum& HostedEffect::readSpectrum() {
  isSpectrumRequested_.store(true);
  return spectrum_.readLatest();
}

void HostedEffect::applyPendingStart() {
  const bool isRestarting = isRestartPending_.load() && isRestartPending_.exchange(false);
  const bool isStarting = std::exchange(isTransportStarting_, false) || isRestarting;
  if (isStarting && getParameter(ParameterId::clearOnStart) != 0.0f) {
    resetEffect();
  } else if (isRestarting) {
    discardBufferedAudio();
  }
}

void HostedEffect::applyPendingChanges() {
  applyPendingStart();
  if (!hasPendingChanges_.load()) return;
  hasPendingChanges_.store(false);
  for (TriggerEdge edge; pendingEdges_.pop(edge);) applyEdge(edge);
  const Parameters parameters = getParameters();
  applyParameters(parameters);
  // A release that a full queue dropped must not leave the gate open.
  if (!parameters.isOn(ParameterId::freeze)) setFreezePressed(false);
}

void HostedEffect::applyParameters(const Parameters& parameters) {
  const Parameters& applied = effect_.getParameters();
  for (int index = 0; index < kParameterCount; ++index) {
    const auto id = static_cast<ParameterId>(index);
    if (parameters.get(id) != applied.get(id)) effect_.setParameter(id, parameters.get(id));
  }
}

void HostedEffect::applyEdge(const TriggerEdge& edge) {
  applyParameters(edge.parameters);
  if (edge.id == ParameterId::freeze) setFreezePressed(edge.isRising);
  if (edge.id == ParameterId::clear && edge.isRising) effect_.clear();
  if (edge.id == ParameterId::undo && edge.isRising) effect_.undo();
}

void HostedEffect::setFreezePressed(bool isPressed) {
  if (isPressed == isFreezePressed_) return;
  isFreezePressed_ = isPressed;
  if (isPressed) {
    effect_.pressFreeze(FreezeControl::pedal);
  } else {
    effect_.releaseFreeze();
  }
}

void HostedEffect::resetEffect() {
  // Parameters go first, so that no ramp from the previous pass reaches into this one.
  const Parameters parameters = getParameters();
  applyParameters(parameters);
  effect_.reset();
  // Freeze that stayed on since the previous pass brings no edge, yet must act as it did there.
  const bool isStillPressed = isFreezePressed_ && parameters.isOn(ParameterId::freeze);
  isFreezePressed_ = false;
  setFreezePressed(isStillPressed);
}

void HostedEffect::discardBufferedAudio() {
  if (!effect_.getStatus().frozen) {
    effect_.reset();
    return;
  }
  // Silence pushes the earlier input out of the dry delay and leaves the hold as it is.
  effect_.handleMidi(kMidiControlChange, kMidiAllNotesOff, 0);
  std::array<float, kLatencySamples> samples{};
  effect_.process(samples.data(), samples.data(), samples.data(), samples.data(), kLatencySamples);
}

void HostedEffect::processToMono(const AudioBlock& block) {
  std::array<float, kHopSize> right;
  for (int start = 0; start < block.frameCount; start += kHopSize) {
    const AudioBlock range = block.getRange(start, std::min(start + kHopSize, block.frameCount));
    effect_.process(range.inputLeft, range.inputRight, range.outputLeft, right.data(),
                    range.frameCount);
    for (int frame = 0; frame < range.frameCount; ++frame) {
      range.outputLeft[frame] = 0.5f * (range.outputLeft[frame] + right[frame]);
    }
  }
}

void HostedEffect::publishSnapshots() {
  status_.getWriteSlot() = effect_.getStatus();
  status_.publish();
  if (!isSpectrumRequested_.load()) return;
  isSpectrumRequested_.store(false);
  effect_.readSpectrum(spectrum_.getWriteSlot());
  spectrum_.publish();
}

}  // namespace nilas
