#include "player/song/SongReader.h"

#include <algorithm>

#include "player/dsp/Fade.h"

namespace nilas {
namespace {

/// Bounds the copying in one audio block when a seek has made the whole queue stale.
constexpr int kMaxPopCount = 8;

}  // namespace

void SongReader::requestLoad(std::uint32_t generation) {
  requestedSeek_ = Seek{generation, 0.0, true};
}

void SongReader::requestSeek(std::uint32_t generation, double timeSec) {
  requestedSeek_ = Seek{generation, timeSec, requestedSeek_ && requestedSeek_->changesSong};
}

// Chunks of a later generation are kept: they can arrive before the command that requests it.
void SongReader::receiveChunks() {
  for (int popCount = 0; popCount < kMaxPopCount && chunkCount_ < kLookaheadSize; ++popCount) {
    SongChunk& slot = lookahead_[(firstChunkIndex_ + chunkCount_) % kLookaheadSize];
    if (!queue_.pop(slot)) return;
    if (slot.generation >= position_.generation) ++chunkCount_;
  }
}

bool SongReader::canPlay() const {
  if (requestedSeek_) return false;
  const Run run = measureRun();
  return run.coversFade || (run.chunkCount == kLookaheadSize && !run.endsPlayback);
}

bool SongReader::applyJump() {
  if (requestedSeek_) {
    position_.generation = requestedSeek_->generation;
    position_.timeSec = requestedSeek_->timeSec;
    if (requestedSeek_->changesSong) hasPlayed_ = false;
    requestedSeek_.reset();
    while (chunkCount_ > 0 && getChunk(0).generation < position_.generation) dropChunk();
    return false;
  }
  const Run run = measureRun();
  if (run.coversFade || !run.endsPlayback) return false;
  for (int index = 0; index < run.chunkCount; ++index) dropChunk();
  position_.timeSec = 0.0;
  return true;
}

void SongReader::render(StereoChunk& output, int frameCount) {
  output = {};
  int frame = 0;
  while (frame < frameCount && chunkCount_ > 0 && getChunk(0).generation == position_.generation) {
    const SongChunk& chunk = getChunk(0);
    if (!isInPass()) ++position_.passIndex;
    hasPlayed_ = true;

    const int copyCount = std::min(frameCount - frame, chunk.frameCount - frameOffset_);
    std::copy_n(chunk.left.begin() + frameOffset_, copyCount, output.left.begin() + frame);
    std::copy_n(chunk.right.begin() + frameOffset_, copyCount, output.right.begin() + frame);
    frame += copyCount;
    frameOffset_ += copyCount;
    position_.timeSec = chunk.startSec + frameOffset_ / sampleRate_;

    if (frameOffset_ < chunk.frameCount || (chunk.endsSong && !loop_)) return;
    if (chunk.endsSong) position_.timeSec = 0.0;
    dropChunk();
  }
}

SongReader::Run SongReader::measureRun() const {
  Run run;
  int frameCount = -frameOffset_;
  while (run.chunkCount < chunkCount_ && !run.endsPlayback) {
    const SongChunk& chunk = getChunk(run.chunkCount);
    if (chunk.generation != position_.generation) break;
    ++run.chunkCount;
    frameCount += chunk.frameCount;
    run.endsPlayback = chunk.endsSong && !loop_;
  }
  run.coversFade = frameCount >= getDeclickFrameCount(sampleRate_) + kChunkSize;
  return run;
}

const SongChunk& SongReader::getChunk(int index) const {
  return lookahead_[(firstChunkIndex_ + index) % kLookaheadSize];
}

void SongReader::dropChunk() {
  firstChunkIndex_ = (firstChunkIndex_ + 1) % kLookaheadSize;
  --chunkCount_;
  frameOffset_ = 0;
}

}  // namespace nilas
