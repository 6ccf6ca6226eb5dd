#pragma once

#include <cstddef>
#include <cstdint>
#include <functional>

#include "common/HostedEffect.h"

namespace nilas {

/// Moves up to `byteCount` bytes between `bytes` and a host's stream. Returns how many it moved,
/// and 0 or less at the end of the stream or on an error.
using StreamTransfer = std::function<std::int64_t(char* bytes, std::size_t byteCount)>;

bool writeState(const HostedEffect& effect, const StreamTransfer& write);

/// Reports an error, returns false and changes no parameter if the stream is truncated or corrupt.
bool readState(HostedEffect& effect, const StreamTransfer& read);

}  // namespace nilas
