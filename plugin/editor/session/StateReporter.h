#pragma once

#include <array>
#include <optional>
#include <string>

#include "common/HostedEffect.h"
#include "editor/session/WebView.h"

namespace nilas {

/// Sends one page the effect's parameters, preset id and status: all at first, then what changed.
class StateReporter {
 public:
  StateReporter(HostedEffect& effect, WebView& view) : effect_(effect), view_(view) {}

  void reportChanges();
  void reportParameter(ParameterId id, float value);

 private:
  void reportChangedParameters();
  void sendIfChanged(const std::string& message, std::string& lastMessage);

  HostedEffect& effect_;
  WebView& view_;
  std::array<std::optional<float>, kParameterCount> lastValues_;
  std::string lastPresetIdMessage_;
  std::string lastStatusMessage_;
};

}  // namespace nilas
