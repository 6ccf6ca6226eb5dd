#pragma once

#include <atomic>
#include <cstdint>

#include "effect/dsp/StereoChunk.h"
#include "effect/threading/SpscQueue.h"

namespace nilas {

/// Carries the performance from the audio thread to a file writer. It buffers 2.7 s at 48 kHz.
///
/// A drone is usually sounding when a recording starts and stops, so both ends fade.
class RecordingTap {
 public:
  static constexpr int kCapacity = 1 << 17;

  explicit RecordingTap(double sampleRate);

  /// Writer thread. Discards what an earlier recording left unread.
  void start();
  /// Any thread. What is already buffered can still be read.
  void stop() { enabled_.store(false); }
  /// Writer thread. Moves up to `maxFrameCount` stereo frames out and returns their number.
  /// Until `stop`, it holds back the frames that the fade-out would cover.
  int read(float* interleaved, int maxFrameCount);
  /// Writer thread. Frames were lost because the writer fell behind: treat it as a write failure.
  bool hasOverflowed() const { return overflowed_.load(); }

  /// Audio thread.
  void write(const StereoChunk& chunk, int frameCount);

 private:
  struct Frame {
    float left;
    float right;
  };

  SpscQueue<Frame, kCapacity> frames_;
  /// Never more than `frames_` holds.
  std::atomic<int> unreadCount_{0};
  std::atomic<bool> enabled_{false};
  std::atomic<bool> overflowed_{false};
  int fadeFrameCount_;
  std::int64_t readCount_ = 0;
};

}  // namespace nilas
