#include "dpf/NilasPlugin.h"

#include <string_view>

START_NAMESPACE_DISTRHO

using nilas::ParameterId;
using nilas::ParameterInfo;
using nilas::ParameterKind;

namespace {

std::uint32_t getHints(const ParameterInfo& info) {
  if (info.kind == ParameterKind::number) {
    return info.curve == nilas::ParameterCurve::log ? kParameterIsLogarithmic : 0;
  }
  // Triggers are plain switches: an LV2 host ends a kParameterIsTrigger after one block, and Freeze
  // must stay on as a gate.
  return kParameterIsInteger | (info.kind == ParameterKind::choice ? 0 : kParameterIsBoolean);
}

void initChoices(const ParameterInfo& info, ParameterEnumerationValues& choices) {
  choices.count = static_cast<std::uint8_t>(info.choiceLabels.size());
  choices.restrictedMode = true;
  choices.values = new ParameterEnumerationValue[choices.count];  // DPF deletes the array.
  for (std::uint8_t index = 0; index < choices.count; ++index) {
    choices.values[index].value = index;
    choices.values[index].label = info.choiceLabels[index];
  }
}

}  // namespace

NilasPlugin::NilasPlugin(std::uint32_t stateCount)
    : Plugin(nilas::kParameterCount, 0, stateCount), effect_(getSampleRate()) {}

const char* NilasPlugin::getDescription() const {
  return "Spectral freeze: holds a chord, a voice or a mix as an endless drone.";
}

const char* NilasPlugin::getLicense() const {
  return "http://spdx.org/rdf/terms#noassertion";
}

std::uint32_t NilasPlugin::getVersion() const {
  return d_version(NILAS_VERSION_MAJOR, NILAS_VERSION_MINOR, NILAS_VERSION_PATCH);
}

void NilasPlugin::initAudioPort(bool isInput, std::uint32_t index, AudioPort& port) {
  port.groupId = kPortGroupStereo;
  Plugin::initAudioPort(isInput, index, port);
}

void NilasPlugin::initParameter(std::uint32_t index, Parameter& parameter) {
  if (static_cast<ParameterId>(index) == ParameterId::bypass) {
    parameter.initDesignation(kParameterDesignationBypass);
    return;
  }
  const ParameterInfo& info = nilas::kParameterTable[index];
  parameter.hints = kParameterIsAutomatable | getHints(info);
  parameter.symbol = info.id;
  parameter.name = info.label;
  parameter.shortName = info.label;
  parameter.unit = info.unit;
  parameter.ranges = ParameterRanges(info.defaultValue, info.minimum, info.maximum);
  if (info.kind == ParameterKind::choice) initChoices(info, parameter.enumValues);
}

void NilasPlugin::initState(std::uint32_t /*index*/, State& state) {
  state.key = nilas::kPresetIdStateKey;
  // The editor reads the preset id from the effect, so DPF need not send it.
  state.hints = kStateIsOnlyForDSP;
}

float NilasPlugin::getParameterValue(std::uint32_t index) const {
  return effect_.getParameter(static_cast<ParameterId>(index));
}

void NilasPlugin::setParameterValue(std::uint32_t index, float value) {
  effect_.setParameter(static_cast<ParameterId>(index), value);
}

String NilasPlugin::getState(const char* /*key*/) const {
  return String(effect_.getPresetId().c_str());
}

void NilasPlugin::setState(const char* key, const char* value) {
  if (std::string_view(key) == nilas::kPresetIdStateKey) effect_.setPresetId(value);
}

void NilasPlugin::activate() {
  effect_.activate(getSampleRate());
}

END_NAMESPACE_DISTRHO
