#include "player/RecordingTap.h"

#include <algorithm>

#include "player/dsp/Fade.h"

namespace nilas {

RecordingTap::RecordingTap(double sampleRate) : fadeFrameCount_(getDeclickFrameCount(sampleRate)) {}

void RecordingTap::start() {
  Frame unread{};
  while (frames_.pop(unread)) --unreadCount_;
  readCount_ = 0;
  overflowed_.store(false);
  enabled_.store(true);
}

int RecordingTap::read(float* interleaved, int maxFrameCount) {
  const int heldBackCount = enabled_.load() ? fadeFrameCount_ : 0;
  const int unreadCount = unreadCount_.load();
  const int readableCount = std::min(maxFrameCount, unreadCount - heldBackCount);
  int frameCount = 0;
  Frame frame{};
  while (frameCount < readableCount && frames_.pop(frame)) {
    ++frameCount;
    const float gain = getFadeGain(readCount_++, fadeFrameCount_) *
                       getFadeGain(unreadCount - frameCount, fadeFrameCount_);
    *interleaved++ = gain * frame.left;
    *interleaved++ = gain * frame.right;
  }
  unreadCount_ -= frameCount;
  return frameCount;
}

void RecordingTap::write(const StereoChunk& chunk, int frameCount) {
  if (!enabled_.load()) return;
  int frame = 0;
  while (frame < frameCount && frames_.push({chunk.left[frame], chunk.right[frame]})) ++frame;
  unreadCount_ += frame;
  if (frame < frameCount) overflowed_.store(true);
}

}  // namespace nilas
