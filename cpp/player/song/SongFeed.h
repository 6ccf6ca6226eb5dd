#pragma once

#include <cstdint>

#include "player/song/SongChunk.h"
#include "player/song/SongFormat.h"

namespace nilas {

/// Turns a decoder's samples into chunks for `Player::pushSongChunk`. It allocates, so it runs off
/// the audio thread. Each load or seek takes a new feed. To produce one chunk:
///
///     while (!feed.readChunk(chunk)) {
///       const int frameCount = decode(samples);
///       if (frameCount > 0) feed.write(samples, frameCount);
///       else if (feed.markEnd()) rewindDecoder();
///       else fail();
///     }
class SongFeed {
 public:
  /// `startSec` is the position in the song of the first frame that will be written.
  SongFeed(SongFormat format, double outputRate, std::uint32_t generation, double startSec);

  void write(const float* interleaved, int frameCount);
  /// What is written next is the start of the song. Returns false if the song has no samples.
  [[nodiscard]] bool markEnd();
  /// Returns false if the feed needs more input first.
  [[nodiscard]] bool readChunk(SongChunk& chunk);
};

}  // namespace nilas
