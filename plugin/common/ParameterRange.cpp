#include "common/ParameterRange.h"

#include <cmath>

namespace nilas {

float constrainValue(ParameterId id, float value) {
  Parameters parameters;
  parameters.set(id, value);
  return parameters.get(id);
}

double normalizeValue(ParameterId id, float value) {
  const ParameterInfo& info = getParameterInfo(id);
  const double minimum = info.minimum;
  const double maximum = info.maximum;
  const double validValue = constrainValue(id, value);
  if (info.curve == ParameterCurve::log) {
    return std::log(validValue / minimum) / std::log(maximum / minimum);
  }
  const double fraction = (validValue - minimum) / (maximum - minimum);
  if (info.curve == ParameterCurve::square) return std::sqrt(fraction);
  if (info.curve == ParameterCurve::cubic) return std::cbrt(fraction);
  return fraction;
}

float denormalizeValue(ParameterId id, double position) {
  const ParameterInfo& info = getParameterInfo(id);
  const double minimum = info.minimum;
  const double maximum = info.maximum;
  if (info.curve == ParameterCurve::log) {
    return constrainValue(id, static_cast<float>(minimum * std::pow(maximum / minimum, position)));
  }
  double fraction = position;
  if (info.curve == ParameterCurve::square) fraction = position * position;
  if (info.curve == ParameterCurve::cubic) fraction = position * position * position;
  return constrainValue(id, static_cast<float>(std::lerp(minimum, maximum, fraction)));
}

}  // namespace nilas
