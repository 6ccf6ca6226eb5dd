#pragma once

#include <cstdint>

#include "DistrhoPlugin.hpp"
#include "common/HostedEffect.h"

START_NAMESPACE_DISTRHO

/// What the three formats share: the identity, the parameter list and the effect.
class NilasPlugin : public Plugin {
 public:
  nilas::HostedEffect& getHostedEffect() { return effect_; }
  const nilas::HostedEffect& getHostedEffect() const { return effect_; }

 protected:
  /// State 0 is the preset id. A format's own states follow it.
  explicit NilasPlugin(std::uint32_t stateCount = 1);

  const char* getLabel() const override { return DISTRHO_PLUGIN_NAME; }
  const char* getMaker() const override { return DISTRHO_PLUGIN_NAME; }
  const char* getDescription() const override;
  const char* getLicense() const override;
  std::uint32_t getVersion() const override;
  std::int64_t getUniqueId() const override { return nilas::kPluginUniqueId; }

  void initAudioPort(bool isInput, std::uint32_t index, AudioPort& port) override;
  void initParameter(std::uint32_t index, Parameter& parameter) override;
  void initState(std::uint32_t index, State& state) override;

  float getParameterValue(std::uint32_t index) const override;
  void setParameterValue(std::uint32_t index, float value) override;
  String getState(const char* key) const override;
  void setState(const char* key, const char* value) override;

  void activate() override;

 private:
  nilas::HostedEffect effect_;
};

END_NAMESPACE_DISTRHO
