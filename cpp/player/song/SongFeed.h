#pragma once

#include <cstdint>
#include <deque>
#include <optional>

#include "player/song/Downmixer.h"
#include "player/song/Resampler.h"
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

 private:
  void convertInput();

  Downmixer downmixer_;
  Resampler resampler_;
  double inputRate_;
  double outputRate_;
  std::uint32_t generation_;

  /// Keeps the last frames back from the resampler, since a seam may yet have to fade them.
  FrameQueue input_;
  std::optional<int> pendingSeamIndex_;
  std::int64_t writtenFrameCount_ = 0;
  bool isAtSongStart_;

  FrameQueue output_;
  /// The values of `readFrameCount_` at which the song ends.
  std::deque<std::int64_t> songEnds_;
  std::int64_t readFrameCount_ = 0;
  double readPositionSec_;
};

}  // namespace nilas
