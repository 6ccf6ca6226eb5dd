#pragma once

#include "PluginInstance.h"
#include "effect/Effect.h"

namespace nilas::test {

/// The bare engine behind the plugins' interface: the reference for their sound and their speed.
/// Events apply at the start of their block.
class EngineInstance final : public PluginInstance {
 public:
  void activate(const ProcessSetup& setup) override { effect_.prepare(setup.sampleRate); }
  void deactivate() override {}

  void process(HostBlock block) override {
    for (const HostEvent& event : block.events) {
      const auto id = static_cast<ParameterId>(event.parameterId.value());
      effect_.setParameter(id, static_cast<float>(event.value));
      const bool isOn = event.value == 1.0;
      if (id == ParameterId::freeze && isOn) effect_.pressFreeze(FreezeControl::pedal);
      if (id == ParameterId::freeze && !isOn) effect_.releaseFreeze();
      if (id == ParameterId::clear && isOn) effect_.clear();
    }
    const auto [left, right] = block.channels;
    effect_.process(left, right, left, right, block.frameCount);
  }

 private:
  Effect effect_;
};

}  // namespace nilas::test
