#pragma once

#include <array>

namespace nilas {

inline constexpr int kChannelCount = 2;

/// The effect works in chunks of this size whatever the host's block size, so its output does not
/// depend on how the input is divided.
inline constexpr int kChunkSize = 128;

/// +60 dBFS. A larger sample, like NaN and infinity, is a fault upstream and counts as silence.
inline constexpr float kMaxInputLevel = 1000.0f;

struct alignas(32) StereoChunk {
  std::array<float, kChunkSize> left{};
  std::array<float, kChunkSize> right{};
};

}  // namespace nilas
