#include "bindings/native/playback/SongStreamer.h"

#include <cmath>
#include <utility>

#include "bindings/native/decoding/SongDecoder.h"
#include "player/song/SongFeed.h"

namespace nilas {

SongStreamer::SongStreamer(Player& player, double sampleRate, FailureHandler onFailure)
    : player_(player), sampleRate_(sampleRate), thread_([this, onFailure = std::move(onFailure)] {
        while (const std::optional<StreamRequest> request = waitForRequest()) {
          try {
            streamSong(*request);
          } catch (const std::exception& error) {
            onFailure(request->generation, error.what());
          }
        }
      }) {}

SongStreamer::~SongStreamer() {
  {
    const std::lock_guard lock(mutex_);
    stopping_ = true;
  }
  changed_.notify_one();
  thread_.join();
}

void SongStreamer::start(StreamRequest request) {
  const std::lock_guard lock(mutex_);
  pendingRequest_ = std::move(request);
  changed_.notify_one();
}

void SongStreamer::requestRefill() {
  const std::lock_guard lock(mutex_);
  changed_.notify_one();
}

std::optional<StreamRequest> SongStreamer::waitForRequest() {
  std::unique_lock lock(mutex_);
  changed_.wait(lock, [this] { return stopping_ || pendingRequest_; });
  return stopping_ ? std::nullopt : std::exchange(pendingRequest_, std::nullopt);
}

void SongStreamer::streamSong(const StreamRequest& request) {
  SongDecoder decoder(request.file);
  const SongFormat format = decoder.getFormat();
  decoder.skipToFrame(std::llround(request.startSec * format.sampleRate));
  SongFeed feed(format, sampleRate_, request.generation, request.startSec);

  SongChunk chunk;
  do {
    while (!feed.readChunk(chunk)) {
      const std::span<const float> block = decoder.readBlock();
      if (!block.empty()) {
        feed.write(block.data(), decoder.getBlockFrameCount(block));
      } else if (feed.markEnd()) {
        decoder = SongDecoder(request.file);
      } else {
        throw std::runtime_error("No audio samples in " + request.file.path);
      }
    }
  } while (pushChunk(chunk));
}

bool SongStreamer::pushChunk(const SongChunk& chunk) {
  std::unique_lock lock(mutex_);
  while (!stopping_ && !pendingRequest_) {
    if (player_.pushSongChunk(chunk)) return true;
    changed_.wait(lock);
  }
  return false;
}

}  // namespace nilas
