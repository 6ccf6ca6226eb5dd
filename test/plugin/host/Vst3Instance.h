#pragma once

#include <string>

#include "PluginInstance.h"
#include "travesty/audio_processor.h"
#include "travesty/component.h"
#include "travesty/edit_controller.h"

namespace nilas::test {

class Vst3Instance final : public PluginInstance {
 public:
  /// `path` names the binary inside the bundle.
  explicit Vst3Instance(const std::string& path);
  ~Vst3Instance() override;

  void activate(const ProcessSetup& setup) override;
  void deactivate() override;
  void process(HostBlock block) override;
  std::string saveState() override;
  bool loadState(const std::string& bytes) override;
  std::uint32_t getLatency() override;
  std::uint32_t getTail() override;
  std::vector<ParameterDescription> describeParameters() override;
  double getValue(std::uint32_t id) override;
  std::string formatValue(std::uint32_t id, double value) override;
  std::optional<double> parseValue(std::uint32_t id, const std::string& text) override;

 private:
  v3_param_info getInfo(std::uint32_t index);
  double convertToNormalized(std::uint32_t id, double value);
  double convertToPlain(std::uint32_t id, double normalized);

  v3_component_cpp** component_ = nullptr;
  v3_audio_processor_cpp** processor_ = nullptr;
  v3_edit_controller_cpp** controller_ = nullptr;
  ProcessSetup setup_;
};

}  // namespace nilas::test
