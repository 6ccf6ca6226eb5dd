#pragma once

#include <cstdint>
#include <optional>
#include <string_view>

#include "common/HostedEffect.h"

namespace nilas {

/// Loads the output of `encodeHostState`, except Bypass, which an Audio Unit host stores itself.
/// Reports an error, returns false and changes no parameter if `bytes` is corrupt.
bool loadEncodedState(HostedEffect& effect, std::string_view bytes);

/// A factory preset's number is its index in kFactoryPresets. Returns false and changes nothing for
/// any other `presetNumber`.
bool loadFactoryPreset(HostedEffect& effect, std::int64_t presetNumber);

/// Returns nothing for a user preset's id.
std::optional<int> findFactoryPresetNumber(std::string_view presetId);

}  // namespace nilas
