#pragma once

#include <array>
#include <cstdint>
#include <type_traits>

namespace nilas {

inline constexpr int kSongChunkSize = 2048;

/// Stereo song audio at the player's rate. It may be copied as raw bytes within one build.
struct SongChunk {
  /// The position of the first frame in the song.
  double startSec = 0.0;
  /// Increases with every load and seek, so that the player can drop stale chunks.
  std::uint32_t generation = 0;
  int frameCount = 0;
  /// The next chunk is the start of the song again.
  bool endsSong = false;
  std::array<float, kSongChunkSize> left{};
  std::array<float, kSongChunkSize> right{};
};

static_assert(std::is_trivially_copyable_v<SongChunk>);

}  // namespace nilas
