#pragma once

#include <array>

#include "effect/generated/ParameterTable.h"

namespace nilas {

struct FactoryPreset {
  const char* id;
  const char* name;
  /// One value for each row of the parameter table. Host-only rows have their defaults.
  std::array<float, kParameterCount> values;
};

}  // namespace nilas
