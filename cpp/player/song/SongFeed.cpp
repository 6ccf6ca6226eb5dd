#include "player/song/SongFeed.h"

#include <cmath>

#include "player/dsp/Fade.h"
#include "player/song/LoopSeam.h"

namespace nilas {

SongFeed::SongFeed(SongFormat format, double outputRate, std::uint32_t generation, double startSec)
    : downmixer_(format.channelCount),
      resampler_(format.sampleRate, outputRate),
      inputRate_(format.sampleRate),
      outputRate_(outputRate),
      generation_(generation),
      isAtSongStart_(startSec == 0.0),
      readPositionSec_(startSec) {}

void SongFeed::write(const float* interleaved, int frameCount) {
  downmixer_.process(interleaved, frameCount, input_);
  writtenFrameCount_ += frameCount;
  if (frameCount > 0) isAtSongStart_ = false;

  const int requiredCount = pendingSeamIndex_.value_or(0) + getDeclickFrameCount(inputRate_);
  if (std::ssize(input_) >= requiredCount) convertInput();
}

// The resampler runs on across the seam: restarting it would put a click into a perfect loop.
bool SongFeed::markEnd() {
  if (isAtSongStart_) return false;
  isAtSongStart_ = true;
  convertInput();
  pendingSeamIndex_ = static_cast<int>(input_.size());
  songEnds_.push_back(
      std::llround(static_cast<double>(writtenFrameCount_) * outputRate_ / inputRate_));
  return true;
}

bool SongFeed::readChunk(SongChunk& chunk) {
  const bool endsSong = !songEnds_.empty() && songEnds_.front() - readFrameCount_ <= kSongChunkSize;
  const int frameCount =
      endsSong ? static_cast<int>(songEnds_.front() - readFrameCount_) : kSongChunkSize;
  if (std::ssize(output_) < frameCount) return false;

  chunk.startSec = readPositionSec_;
  chunk.generation = generation_;
  chunk.frameCount = frameCount;
  chunk.endsSong = endsSong;
  popFrames(output_, chunk.left.data(), chunk.right.data(), frameCount);

  readFrameCount_ += frameCount;
  readPositionSec_ = endsSong ? 0.0 : readPositionSec_ + frameCount / outputRate_;
  if (endsSong) songEnds_.pop_front();
  return true;
}

void SongFeed::convertInput() {
  const int fadeLength = getDeclickFrameCount(inputRate_);
  if (pendingSeamIndex_) smoothLoopSeam(input_, *pendingSeamIndex_, fadeLength);
  pendingSeamIndex_.reset();
  resampler_.process(input_, std::ssize(input_) - fadeLength, output_);
}

}  // namespace nilas
