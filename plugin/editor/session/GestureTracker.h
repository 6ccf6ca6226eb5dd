#pragma once

#include <bitset>

#include "editor/session/EditorHost.h"

namespace nilas {

/// Upholds EditorHost's guarantees whatever the page sends, and when the page dies in mid-gesture.
class GestureTracker {
 public:
  explicit GestureTracker(EditorHost& host) : host_(host) {}

  void beginGesture(ParameterId id);
  /// Clamps `value` to the row's range. Throws std::invalid_argument outside a gesture.
  void setParameter(ParameterId id, double value);
  void endGesture(ParameterId id);
  /// Also turns off each trigger that is still pressed.
  void endAllGestures();

 private:
  bool isOpen(ParameterId id) const { return openGestures_[static_cast<int>(id)]; }

  EditorHost& host_;
  std::bitset<kParameterCount> openGestures_;
};

}  // namespace nilas
