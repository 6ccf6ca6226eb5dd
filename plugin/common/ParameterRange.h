#pragma once

#include "effect/Parameters.h"

namespace nilas {

/// Clamps and rounds `value` by the rules of its row. NaN gives the row's default.
float constrainValue(ParameterId id, float value);

/// The position of the panel's knob at `value`, from 0 to 1.
double normalizeValue(ParameterId id, float value);
float denormalizeValue(ParameterId id, double position);

}  // namespace nilas
