#pragma once

#include <cstddef>
#include <optional>
#include <string>
#include <string_view>

#include "common/FactoryPreset.h"
#include "effect/Parameters.h"

namespace nilas {

/// What a host saves with a project or a preset. It holds no spectrum, and its triggers are off.
struct HostState {
  Parameters parameters;
  /// The preset that the panel names and compares with `parameters` for its modified dot.
  std::string presetId;
  /// False in a factory preset, which leaves rows such as Bypass as they are.
  bool includesHostOnlyRows = true;
};

/// No valid encoding is longer, so a reader may stop here.
inline constexpr std::size_t kMaxHostStateBytes = 16384;

HostState createHostState(const FactoryPreset& preset);

/// Returns binary data that is the same on every system and in every locale.
std::string encodeHostState(const HostState& state);

/// Returns nothing if `bytes` is truncated or corrupt. Rows that `bytes` predates take their
/// defaults. Rows of a later release and bytes after the checksum are ignored.
std::optional<HostState> decodeHostState(std::string_view bytes);

}  // namespace nilas
