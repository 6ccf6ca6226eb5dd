#pragma once

#include <optional>
#include <string>
#include <string_view>

#include "effect/Parameters.h"

namespace nilas {

/// False for percentages, Size and Damp, whose values only stand for a quantity in their unit.
bool isValueInUnit(const ParameterInfo& info);

/// A choice's label, "On" or "Off", or the quantity in the row's unit without that unit: Size 1 is
/// "60.00". The result is the same in every locale.
std::string formatParameterValue(ParameterId id, float value);

/// The same with the unit, for hosts that do not add it: "60.00 s".
std::string formatParameterValueWithUnit(ParameterId id, float value);

/// Reads what a user typed into a host's field: either text above, in any letter case, also with a
/// decimal comma, "kHz" or "ms". The result is within the row's range.
std::optional<float> parseParameterValue(ParameterId id, std::string_view text);

}  // namespace nilas
