#pragma once

#include <condition_variable>
#include <cstdint>
#include <functional>
#include <mutex>
#include <optional>
#include <string>
#include <thread>

#include "bindings/native/decoding/SongFile.h"
#include "player/Player.h"

namespace nilas {

struct StreamRequest {
  SongFile file;
  std::uint32_t generation = 0;
  double startSec = 0.0;
};

/// The decoder thread. It keeps the Player's song queue full, and sleeps while nothing is consumed.
class SongStreamer {
 public:
  /// Called on the decoder thread.
  using FailureHandler = std::function<void(std::uint32_t generation, const std::string& cause)>;

  SongStreamer(Player& player, double sampleRate, FailureHandler onFailure);
  ~SongStreamer();
  SongStreamer(const SongStreamer&) = delete;
  SongStreamer& operator=(const SongStreamer&) = delete;

  /// Replaces the running stream without waiting for it.
  void start(StreamRequest request);
  /// Call it, from any thread but the audio thread, after the Player has processed audio.
  void requestRefill();

 private:
  std::optional<StreamRequest> waitForRequest();
  void streamSong(const StreamRequest& request);
  /// Waits for room in the queue. Returns false if the stream was replaced or stopped meanwhile.
  bool pushChunk(const SongChunk& chunk);

  Player& player_;
  double sampleRate_;
  std::mutex mutex_;
  std::condition_variable changed_;
  std::optional<StreamRequest> pendingRequest_;
  bool stopping_ = false;
  std::thread thread_;
};

}  // namespace nilas
