#include "player/export/ExportRenderer.h"

#include <algorithm>
#include <cmath>

#include "player/dsp/Fade.h"

namespace nilas {
namespace {

/// A reverb is within 0.2 dB of its steady level after a quarter of its decay time.
constexpr float kPreRollDecayFraction = 0.25f;
/// Lets a few Shimmer generations build up.
constexpr float kMinPreRollSeconds = 2.0f;

void processInPlace(Effect& effect, StereoChunk& chunk, int frameCount) {
  effect.process(chunk.left.data(), chunk.right.data(), chunk.left.data(), chunk.right.data(),
                 frameCount);
}

}  // namespace

ExportRenderer::ExportRenderer(std::span<const double> plan, const HoldSnapshot& hold,
                               SongFormat songFormat)
    : plan_(decodeExportPlan(plan)),
      source_(plan_.source, plan_.sourceFrameCount, songFormat),
      inputFrameCount_(plan_.fileFrameCount + kLatencySamples) {
  applyCommandsUpTo(-1);
  if (hold.layerCount > 0) startHold(hold);
}

bool ExportRenderer::needsSong() const {
  return source_.needsSong(kBlockSize);
}

void ExportRenderer::writeSong(const float* interleaved, int frameCount) {
  source_.writeSong(interleaved, frameCount);
}

void ExportRenderer::endSong() {
  source_.endSong();
}

std::span<const float> ExportRenderer::renderBlock() {
  block_.clear();
  const std::int64_t blockEnd = std::min(inputIndex_ + kBlockSize, inputFrameCount_);
  while (inputIndex_ < blockEnd) {
    applyCommandsUpTo(inputIndex_);
    renderChunk(getNextChunkSize(blockEnd));
  }
  return block_;
}

bool ExportRenderer::isFinished() const {
  return inputIndex_ >= inputFrameCount_;
}

double ExportRenderer::getProgress() const {
  return static_cast<double>(inputIndex_) / static_cast<double>(inputFrameCount_);
}

// The hold runs unheard for a while, so that the file starts with the sound as it is now.
void ExportRenderer::startHold(const HoldSnapshot& hold) {
  effect_.restoreHold(hold);
  const float decaySeconds = effect_.getParameters().getMapped(ParameterId::size);
  const float preRollSeconds = std::max(kMinPreRollSeconds, kPreRollDecayFraction * decaySeconds);
  const int chunkCount = static_cast<int>(preRollSeconds * kExportSampleRate) / kChunkSize;
  for (int index = 0; index < chunkCount; ++index) {
    StereoChunk silence;
    processInPlace(effect_, silence, kChunkSize);
  }
  openingFrameCount_ = getDeclickFrameCount(kExportSampleRate);
}

void ExportRenderer::applyCommandsUpTo(std::int64_t frameIndex) {
  while (!plan_.commands.empty() && plan_.commands.front().frameIndex <= frameIndex) {
    applyEffectCommand(plan_.commands.front().command, effect_);
    plan_.commands.pop_front();
  }
}

int ExportRenderer::getNextChunkSize(std::int64_t blockEnd) const {
  std::int64_t chunkEnd = std::min(inputIndex_ + kChunkSize, blockEnd);
  if (!plan_.commands.empty()) chunkEnd = std::min(chunkEnd, plan_.commands.front().frameIndex);
  return static_cast<int>(chunkEnd - inputIndex_);
}

void ExportRenderer::renderChunk(int frameCount) {
  StereoChunk chunk;
  source_.render(chunk, frameCount);
  const float dryGain = effect_.getParameters().getDryGain();
  for (int frame = 0; frame < frameCount && inputIndex_ + frame < openingFrameCount_; ++frame) {
    openingDry_.push_back({dryGain * chunk.left[frame], dryGain * chunk.right[frame]});
  }

  processInPlace(effect_, chunk, frameCount);
  const std::int64_t startIndex = inputIndex_ - kLatencySamples;
  const std::int64_t fadeStartIndex = plan_.fileFrameCount - plan_.fadeFrameCount;
  if (startIndex >= openingFrameCount_ && startIndex + frameCount <= fadeStartIndex) {
    appendChunk(chunk, frameCount);
  } else {
    for (int frame = 0; frame < frameCount; ++frame) {
      const std::int64_t outputIndex = startIndex + frame;
      if (outputIndex >= 0) appendFadedFrame({chunk.left[frame], chunk.right[frame]}, outputIndex);
    }
  }
  inputIndex_ += frameCount;
}

void ExportRenderer::appendChunk(const StereoChunk& chunk, int frameCount) {
  const std::size_t offset = block_.size();
  block_.resize(offset + kChannelCount * static_cast<std::size_t>(frameCount));
  float* output = block_.data() + offset;
  for (int frame = 0; frame < frameCount; ++frame) {
    *output++ = chunk.left[frame];
    *output++ = chunk.right[frame];
  }
}

void ExportRenderer::appendFadedFrame(StereoFrame frame, std::int64_t outputIndex) {
  if (outputIndex < openingFrameCount_) {
    const auto index = static_cast<int>(outputIndex);
    const float wetGain = getFadeGain(index, openingFrameCount_);
    for (int channel = 0; channel < kChannelCount; ++channel) {
      frame[channel] = std::lerp(openingDry_[index][channel], frame[channel], wetGain);
    }
  }
  const float tailGain = getFadeGain(plan_.fileFrameCount - 1 - outputIndex, plan_.fadeFrameCount);
  for (const float sample : frame) block_.push_back(tailGain * sample);
}

}  // namespace nilas
