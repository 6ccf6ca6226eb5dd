#include "player/RecordingTap.h"

namespace nilas {

void RecordingTap::start() {
  Frame unread{};
  while (frames_.pop(unread)) {
  }
  overflowed_.store(false);
  enabled_.store(true);
}

int RecordingTap::read(float* interleaved, int maxFrameCount) {
  int frameCount = 0;
  Frame frame{};
  while (frameCount < maxFrameCount && frames_.pop(frame)) {
    *interleaved++ = frame.left;
    *interleaved++ = frame.right;
    ++frameCount;
  }
  return frameCount;
}

void RecordingTap::write(const StereoChunk& chunk, int frameCount) {
  if (!enabled_.load()) return;
  for (int frame = 0; frame < frameCount; ++frame) {
    if (!frames_.push({chunk.left[frame], chunk.right[frame]})) {
      overflowed_.store(true);
      return;
    }
  }
}

}  // namespace nilas
