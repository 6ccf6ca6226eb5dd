#include "effect/hold/LayerStack.h"

#include <algorithm>

namespace nilas {
namespace {

constexpr float kLayerGain = 0.8f;

}  // namespace

void LayerStack::saveForUndo() {
  holds_[1 - currentIndex_].copyFrom(getHold());
  canUndo_ = true;
}

void LayerStack::undo() {
  currentIndex_ = 1 - currentIndex_;
}

void LayerStack::addLayer(const Capture& capture) {
  HoldSnapshot& hold = holds_[currentIndex_];
  if (hold.layerCount == kMaxLayerCount) {
    std::copy(hold.layers.begin() + 1, hold.layers.end(), hold.layers.begin());
    --hold.layerCount;
  }
  Capture& layer = hold.layers[hold.layerCount++];
  layer.clear();
  for (const Partial& partial : capture.getPartials()) {
    layer.append(partial.frequencyHz, partial.amplitude * kLayerGain);
  }
}

void LayerStack::replace(const Capture& capture) {
  HoldSnapshot& hold = holds_[currentIndex_];
  hold.layers[0] = capture;
  hold.layerCount = 1;
}

void LayerStack::reset() {
  clear();
  canUndo_ = false;
}

}  // namespace nilas
