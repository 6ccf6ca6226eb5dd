#pragma once

#include <cstdint>
#include <span>

namespace nilas {

enum class ParameterKind : std::uint8_t { number, choice, toggle, trigger };
enum class ParameterCurve : std::uint8_t { linear, log, square, cubic };

/// One row of the parameter table. src/constants/parameters.ts documents the fields.
struct ParameterInfo {
  const char* id;
  const char* label;
  const char* unit;
  ParameterKind kind;
  ParameterCurve curve;
  bool isHostOnly;
  float minimum;
  float maximum;
  float defaultValue;
  /// The quantity in `unit` at values 0 and 1. Both are 0 if the value is the quantity itself.
  float mappedStart;
  float mappedEnd;
  std::span<const char* const> choiceLabels;
};

}  // namespace nilas
