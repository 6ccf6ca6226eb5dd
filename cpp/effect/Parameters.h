#pragma once

#include <algorithm>
#include <array>
#include <cmath>

#include "effect/generated/ParameterTable.h"

namespace nilas {

constexpr const ParameterInfo& getParameterInfo(ParameterId id) {
  return kParameterTable[static_cast<int>(id)];
}

/// A value for each row of the parameter table, always within that row's range.
class Parameters {
 public:
  constexpr Parameters() {
    for (int index = 0; index < kParameterCount; ++index) {
      values_[index] = kParameterTable[index].defaultValue;
    }
  }

  /// Clamps `value` to the row's range and rounds choices and switches. Ignores NaN.
  void set(ParameterId id, float value) {
    if (std::isnan(value)) return;
    const ParameterInfo& info = getParameterInfo(id);
    const float clamped = std::clamp(value, info.minimum, info.maximum);
    values_[static_cast<int>(id)] =
        info.kind == ParameterKind::number ? clamped : std::round(clamped);
  }

  float get(ParameterId id) const { return values_[static_cast<int>(id)]; }
  bool isOn(ParameterId id) const { return get(id) != 0.0f; }
  Mode getMode() const { return static_cast<Mode>(get(ParameterId::mode)); }
  Interval getInterval() const { return static_cast<Interval>(get(ParameterId::interval)); }

  /// Size as decay seconds, or Damp as a cutoff in hertz.
  float getMapped(ParameterId id) const {
    const ParameterInfo& info = getParameterInfo(id);
    return info.mappedStart * std::pow(info.mappedEnd / info.mappedStart, get(id));
  }

  float getEffectiveHighCutHz() const {
    const float lowCutHz = get(ParameterId::lowCutHz);
    const float highCutHz = get(ParameterId::highCutHz);
    return lowCutHz >= highCutHz ? lowCutHz + kHighCutPushHz : highCutHz;
  }

  /// Dry is at unity up to Mix 0.5, and wet is at unity from Mix 0.5.
  float getDryGain() const { return std::min(1.0f, 2.0f * (1.0f - get(ParameterId::mix))); }
  float getWetGain() const { return std::min(1.0f, 2.0f * get(ParameterId::mix)); }

  bool operator==(const Parameters&) const = default;

 private:
  std::array<float, kParameterCount> values_{};
};

}  // namespace nilas
