#include <algorithm>
#include <array>
#include <atomic>
#include <cstdint>
#include <span>
#include <string>
#include <string_view>

#include "common/BlockSplitter.h"
#include "common/ParameterText.h"
#include "dpf/NilasPlugin.h"

namespace nilas {
namespace {

/// An LV2 host saves and restores every port, triggers included. This state lists the triggers that
/// were on when it was saved, so that their rise after a restore is not taken for a press.
constexpr std::string_view kPressedTriggersKey = "pressedTriggers";

/// A host may run a few blocks between restoring the state and restoring the ports.
constexpr double kRestoreGuardSeconds = 0.1;

/// LV2 does not tell a plugin that its track is mono. Ardour then processes the left channel in
/// place and, because there is a MIDI port, gives the right input a spare buffer of silence.
int countConnectedInputs(const float* const* inputs, float* const* outputs, int frameCount) {
  const bool hasSpareBuffer = inputs[0] == outputs[0] && inputs[1] != outputs[1];
  const auto isZero = [](float sample) { return sample == 0.0f; };
  return hasSpareBuffer && std::all_of(inputs[1], inputs[1] + frameCount, isZero) ? 1 : 2;
}

class Lv2Plugin final : public DISTRHO::NilasPlugin {
 public:
  Lv2Plugin() : NilasPlugin(2) { setLatency(kLatencySamples); }

 private:
  /// A host prints a port's raw value beside its unit, which would show Mix 0.5 as "0.5 %".
  void initParameter(std::uint32_t index, DISTRHO::Parameter& parameter) override {
    NilasPlugin::initParameter(index, parameter);
    const auto id = static_cast<ParameterId>(index);
    const ParameterInfo& info = getParameterInfo(id);
    if (isValueInUnit(info)) return;
    const std::string range = formatParameterValueWithUnit(id, info.minimum) + " to " +
                              formatParameterValueWithUnit(id, info.maximum);
    parameter.unit = "";
    parameter.description = range.c_str();
  }

  void initState(std::uint32_t index, DISTRHO::State& state) override {
    NilasPlugin::initState(index, state);
    if (index == 1) state.key = kPressedTriggersKey.data();
  }

  DISTRHO::String getState(const char* key) const override {
    if (key != kPressedTriggersKey) return NilasPlugin::getState(key);
    DISTRHO::String triggerNames;
    for (const ParameterId id : kTriggerIds) {
      if (getHostedEffect().getParameter(id) == 0.0f) continue;
      triggerNames += getParameterInfo(id).id;
      triggerNames += " ";
    }
    return triggerNames;
  }

  void setState(const char* key, const char* value) override {
    NilasPlugin::setState(key, value);
    if (key != kPressedTriggersKey) return;
    const auto frameCount = static_cast<int>(kRestoreGuardSeconds * getSampleRate());
    for (const ParameterId id : kTriggerIds) {
      const bool wasOn = std::string_view(value).find(getParameterInfo(id).id) != std::string::npos;
      getPort(id).guardFrameCount = wasOn ? frameCount : 0;
    }
  }

  /// Triggers wait for `run`, so that they act after every other port that changed with them.
  void setParameterValue(std::uint32_t index, float value) override {
    if (kParameterTable[index].kind == ParameterKind::trigger) {
      triggerPorts_[index].value = value;
    } else {
      NilasPlugin::setParameterValue(index, value);
    }
  }

  void run(const float** inputs, float** outputs, std::uint32_t frames,
           const DISTRHO::MidiEvent* midiEvents, std::uint32_t midiEventCount) override {
    const auto frameCount = static_cast<int>(frames);
    HostedEffect& effect = getHostedEffect();
    effect.setTransportPlaying(getTimePosition().playing);
    for (const ParameterId id : kTriggerIds) applyTriggerPort(id, frameCount);

    const int inputCount = countConnectedInputs(inputs, outputs, frameCount);
    BlockSplitter splitter(effect,
                           AudioBlock::fromChannels(inputs, inputCount, outputs, 2, frameCount));
    for (const DISTRHO::MidiEvent& event : std::span(midiEvents, midiEventCount)) {
      if (event.size != 3) continue;
      splitter.processUntil(event.frame);
      effect.handleMidi(event.data[0], event.data[1], event.data[2]);
    }
    splitter.processRemainder();
  }

  void applyTriggerPort(ParameterId id, int frameCount) {
    TriggerPort& port = getPort(id);
    if (port.guardFrameCount <= 0) {
      getHostedEffect().setParameter(id, port.value);
      return;
    }
    getHostedEffect().restoreParameter(id, port.value);
    const bool isRestored = port.value != 0.0f;
    port.guardFrameCount = isRestored ? 0 : port.guardFrameCount - frameCount;
  }

  struct TriggerPort {
    float value = 0.0f;
    std::atomic<int> guardFrameCount{0};
  };

  TriggerPort& getPort(ParameterId id) { return triggerPorts_[static_cast<int>(id)]; }

  std::array<TriggerPort, kParameterCount> triggerPorts_;
};

}  // namespace
}  // namespace nilas

DISTRHO::Plugin* DISTRHO::createPlugin() {
  return new nilas::Lv2Plugin();
}
