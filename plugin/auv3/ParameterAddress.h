#pragma once

#include <cstdint>
#include <optional>

#include "effect/generated/ParameterTable.h"

namespace nilas {

/// An Audio Unit parameter's address is its row's index. Returns nothing for an address outside the
/// table, and for Bypass, which Audio Unit hosts set through a property of its own.
inline std::optional<ParameterId> findParameterId(std::uint64_t address) {
  if (address >= kParameterTable.size()) return std::nullopt;
  const auto id = static_cast<ParameterId>(address);
  if (id == ParameterId::bypass) return std::nullopt;
  return id;
}

}  // namespace nilas
