#pragma once

#include "effect/HoldSnapshot.h"

namespace nilas {

/// The captured layers and one step of undo.
class LayerStack {
 public:
  const HoldSnapshot& getHold() const { return holds_[currentIndex_]; }
  bool isEmpty() const { return getHold().layerCount == 0; }
  bool canUndo() const { return canUndo_; }

  /// Makes the present layers the ones that `undo` returns to.
  void saveForUndo();
  void undo();

  /// Adds the capture at 0.8 of its level. A full stack drops its oldest layer.
  void addLayer(const Capture& capture);
  void replace(const Capture& capture);
  void clear() { holds_[currentIndex_].layerCount = 0; }
  void restore(const HoldSnapshot& snapshot) { holds_[currentIndex_].copyFrom(snapshot); }
  void reset();

 private:
  std::array<HoldSnapshot, 2> holds_{};
  int currentIndex_ = 0;
  bool canUndo_ = false;
};

}  // namespace nilas
