#include "editor/session/GestureTracker.h"

#include <algorithm>
#include <stdexcept>
#include <string>

#include "effect/Parameters.h"

namespace nilas {

void GestureTracker::beginGesture(ParameterId id) {
  if (isOpen(id)) return;
  openGestures_.set(static_cast<int>(id));
  host_.beginGesture(id);
}

void GestureTracker::setParameter(ParameterId id, double value) {
  const ParameterInfo& info = getParameterInfo(id);
  if (!isOpen(id)) throw std::invalid_argument(std::string("no open gesture for ") + info.id);
  host_.setParameter(id, static_cast<float>(std::clamp<double>(value, info.minimum, info.maximum)));
}

void GestureTracker::endGesture(ParameterId id) {
  if (!isOpen(id)) return;
  openGestures_.reset(static_cast<int>(id));
  host_.endGesture(id);
}

void GestureTracker::endAllGestures() {
  for (int index = 0; index < kParameterCount; ++index) {
    const auto id = static_cast<ParameterId>(index);
    if (isOpen(id) && getParameterInfo(id).kind == ParameterKind::trigger) setParameter(id, 0.0);
    endGesture(id);
  }
}

}  // namespace nilas
