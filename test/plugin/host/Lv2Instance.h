#pragma once

#include <array>
#include <cstdint>
#include <string>

#include "PluginInstance.h"
#include "effect/Parameters.h"
#include "lv2/atom-forge.h"
#include "lv2/state.h"

namespace nilas::test {

class Lv2Instance final : public PluginInstance {
 public:
  /// `path` names the binary inside the bundle. LV2 needs a sample rate at instantiation, which
  /// therefore waits for the first activation.
  explicit Lv2Instance(const std::string& path);
  ~Lv2Instance() override;

  /// A new sample rate reaches the plugin as an option, while it is active.
  void activate(const ProcessSetup& setup) override;
  void deactivate() override;
  /// Splits the block at parameter events, since a port has one value for each run.
  void process(HostBlock block) override;
  /// The state holds every control port, as a host's does, and is valid only in this process.
  std::string saveState() override;
  bool loadState(const std::string& bytes) override;
  std::uint32_t getLatency() override { return static_cast<std::uint32_t>(latencyPort_); }

 private:
  struct SequenceBuffer {
    LV2_Atom_Sequence sequence;
    std::array<std::uint64_t, 2048> events;
  };

  void instantiate(double sampleRate);
  void setSampleRateOption(float sampleRate);
  void setPort(std::uint32_t id, float value);
  void run(const HostBlock& block, int startFrame, int endFrame);
  void writeInputEvents(const HostBlock& block, int startFrame, int endFrame);
  const LV2_State_Interface& getStateInterface() const;

  const LV2_Descriptor* descriptor_;
  LV2_Handle handle_ = nullptr;
  LV2_Atom_Forge forge_{};
  SequenceBuffer inputEvents_{};
  SequenceBuffer outputEvents_{};
  float latencyPort_ = 0.0f;
  std::array<float, kParameterCount> controlPorts_{};
};

}  // namespace nilas::test
