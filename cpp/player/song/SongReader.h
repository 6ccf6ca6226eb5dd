#pragma once

#include <array>
#include <cstdint>
#include <optional>

#include "effect/dsp/StereoChunk.h"
#include "effect/threading/SpscQueue.h"
#include "player/song/SongChunk.h"

namespace nilas {

struct SongPosition {
  std::uint32_t generation = 0;
  /// Increases whenever playback leaves the song's start, and when a new song first plays.
  std::uint32_t passIndex = 0;
  double timeSec = 0.0;
};

/// Plays a SongFeed's chunks. It never jumps while it is audible: `canPlay` turns false one fade
/// ahead of a seek, an underrun or the song's end, and `applyJump` follows once the caller is
/// silent.
///
/// Every method but `pushChunk` belongs to the audio thread.
class SongReader {
 public:
  explicit SongReader(double sampleRate) : sampleRate_(sampleRate) {}

  /// Decoder thread. Returns false if the queue is full.
  [[nodiscard]] bool pushChunk(const SongChunk& chunk) { return queue_.push(chunk); }

  void setLoop(bool loop) { loop_ = loop; }
  void requestLoad(std::uint32_t generation);
  void requestSeek(std::uint32_t generation, double timeSec);

  /// Call before each `canPlay`.
  void receiveChunks();
  bool canPlay() const;
  /// Applies a requested seek, or rewinds from the song's end. Returns true if the song ended.
  bool applyJump();
  void render(StereoChunk& output, int frameCount);

  const SongPosition& getPosition() const { return position_; }
  bool isInPass() const { return hasPlayed_ && position_.timeSec > 0.0; }

 private:
  static constexpr int kLookaheadSize = 4;

  struct Seek {
    std::uint32_t generation;
    double timeSec;
    bool changesSong;
  };

  /// What can be played without a jump.
  struct Run {
    int chunkCount = 0;
    bool coversFade = false;
    bool endsPlayback = false;
  };

  Run measureRun() const;
  const SongChunk& getChunk(int index) const;
  void dropChunk();

  SpscQueue<SongChunk, 64> queue_;
  std::array<SongChunk, kLookaheadSize> lookahead_{};
  int firstChunkIndex_ = 0;
  int chunkCount_ = 0;
  int frameOffset_ = 0;

  double sampleRate_;
  SongPosition position_;
  std::optional<Seek> requestedSeek_;
  bool loop_ = true;
  bool hasPlayed_ = false;
};

}  // namespace nilas
