#include "player/Player.h"

#include <doctest/doctest.h>

#include <atomic>
#include <cmath>
#include <memory>
#include <random>
#include <thread>
#include <vector>

#include "CallRealtime.h"
#include "player/export/ExportRenderer.h"
#include "player/song/SongFeed.h"

namespace nilas::test {
namespace {

constexpr SongFormat kSongFormat{44100.0, 1};
constexpr int kMaxBlockSize = 700;

std::vector<float> generateSamples(int frameCount) {
  std::vector<float> samples(frameCount);
  for (int frame = 0; frame < frameCount; ++frame)
    samples[frame] = 0.9f * std::sin(0.03f * static_cast<float>(frame));
  return samples;
}

/// A Player with its control, decoder and recording threads, as on a phone.
class ThreadedPlayer {
 public:
  explicit ThreadedPlayer(double sampleRate)
      : sampleRate_(sampleRate), player_(std::make_unique<Player>(sampleRate)) {}

  /// Runs the audio thread until the control thread is done. Returns the count of invalid samples.
  int runAudioThread() {
    const std::jthread control([this] { sendRandomCommands(); });
    const std::jthread decoder([this] { streamSong(); });
    const std::jthread writer([this] { drainRecording(); });
    const std::vector<float> input = generateSamples(kMaxBlockSize);
    const std::array inputs{input.data(), input.data(), input.data()};
    std::vector<float> output(2 * kMaxBlockSize);
    std::mt19937 random(1);
    int invalidCount = 0;
    while (!isDone_) {
      const int frameCount = static_cast<int>(random() % kMaxBlockSize);
      callRealtime([&] {
        player_->process(inputs.data(), inputs.size(), output.data(), &output[kMaxBlockSize],
                         frameCount);
      });
      for (const float sample : output) invalidCount += std::abs(sample) <= 1.0f ? 0 : 1;
      // Relaxed, so that the test adds no synchronisation that would hide a race.
      blockCount_.fetch_add(1, std::memory_order_relaxed);
    }
    return invalidCount;
  }

 private:
  void sendRandomCommands() {
    std::mt19937 random(2);
    for (int step = 0; step < 600; ++step) {
      const auto type =
          static_cast<CommandType>(random() % (static_cast<int>(CommandType::markPassHold) + 1));
      Command command{type, static_cast<double>(random() % 3), static_cast<double>(random() % 3)};
      if (type == CommandType::loadSong || type == CommandType::seekSong)
        command.first = ++generation_;
      while (blockCount_.load(std::memory_order_relaxed) < step || !player_->pushCommand(command))
        std::this_thread::yield();
      CHECK(player_->readSnapshot().status.layerCount <= kMaxLayerCount);
      CHECK(player_->readHold(static_cast<HoldKind>(step % 2)).layerCount <= kMaxLayerCount);
    }
    isDone_ = true;
  }

  void streamSong() {
    const std::vector<float> song = generateSamples(5000);
    SongChunk chunk;
    while (!isDone_) {
      const std::uint32_t generation = generation_;
      SongFeed feed(kSongFormat, sampleRate_, generation, 0.0);
      while (!isDone_ && generation == generation_) {
        while (!feed.readChunk(chunk)) {
          feed.write(song.data(), static_cast<int>(song.size()));
          CHECK(feed.markEnd());
        }
        while (!isDone_ && !player_->pushSongChunk(chunk)) std::this_thread::yield();
      }
    }
  }

  void drainRecording() {
    std::vector<float> samples(2 * kMaxBlockSize);
    player_->getRecordingTap().start();
    while (!isDone_) {
      if (player_->getRecordingTap().read(samples.data(), kMaxBlockSize) == 0)
        std::this_thread::yield();
    }
  }

  double sampleRate_;
  std::unique_ptr<Player> player_;
  std::atomic<std::uint32_t> generation_{0};
  std::atomic<int> blockCount_{0};
  std::atomic<bool> isDone_{false};
};

TEST_CASE("random commands from another thread keep the output within full scale") {
  for (const double sampleRate : {8000.0, 48000.0, 192000.0}) {
    CHECK(ThreadedPlayer(sampleRate).runAudioThread() == 0);
  }
}

TEST_CASE("an export lasts its length plus its tail when the song ends early") {
  const std::array plan{static_cast<double>(Source::song), 1.0, 0.5};
  const auto hold = std::make_unique<HoldSnapshot>();
  hold->layerCount = 1;
  const auto renderer = std::make_unique<ExportRenderer>(plan, *hold, kSongFormat);
  renderer->writeSong(generateSamples(100).data(), 100);
  renderer->endSong();
  std::size_t sampleCount = 0;
  while (!renderer->isFinished()) sampleCount += renderer->renderBlock().size();
  CHECK(sampleCount == kChannelCount * kExportSampleRate * 3 / 2);
}

}  // namespace
}  // namespace nilas::test
