#pragma once

#include <string>

#include "effect/generated/ParameterTable.h"

namespace nilas {

/// Reports the user's edits to the plugin host, which records them and passes them to the effect.
/// Gestures arrive balanced, and every value arrives inside a gesture and within its row's range.
class EditorHost {
 public:
  virtual ~EditorHost() = default;
  virtual void beginGesture(ParameterId id) = 0;
  virtual void setParameter(ParameterId id, float value) = 0;
  virtual void endGesture(ParameterId id) = 0;
  /// The effect already has the new id. This is for a host that keeps a copy of the state.
  virtual void notifyPresetId(const std::string& /*presetId*/) {}
};

}  // namespace nilas
