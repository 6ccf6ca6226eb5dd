#include "bindings/native/decoding/SongDecoder.h"

#include <algorithm>
#include <utility>

namespace nilas {

void SongDecoder::skipToFrame(std::int64_t frameIndex) {
  if (frameIndex == frameIndex_) return;
  decoder_->seekToFrame(frameIndex);
  frameIndex_ = frameIndex;
  isAligned_ = false;
  pending_ = {};
}

std::span<const float> SongDecoder::readBlock() {
  if (pending_.samples.empty()) decodePendingBlock();
  const std::int64_t silentFrameCount = std::clamp<std::int64_t>(pending_.frameIndex - frameIndex_,
                                                                 0, BlockDecoder::kBlockFrameCount);
  silence_.resize(silentFrameCount * getFormat().channelCount);
  const std::span<const float> samples =
      silentFrameCount > 0 ? silence_ : std::exchange(pending_, {}).samples;
  frameIndex_ += getBlockFrameCount(samples);
  return samples;
}

void SongDecoder::decodePendingBlock() {
  while (pending_.samples.empty()) {
    DecodedBlock block = decoder_->decodeBlock();
    if (block.samples.empty()) return;
    if (block.followsDamage) isAligned_ = false;
    if (isAligned_) block.frameIndex = frameIndex_;
    if (decoder_->getEndFrameIndex(block) <= frameIndex_) continue;

    const std::int64_t earlyFrameCount = std::max<std::int64_t>(frameIndex_ - block.frameIndex, 0);
    pending_ = {block.frameIndex + earlyFrameCount,
                block.samples.subspan(earlyFrameCount * getFormat().channelCount)};
  }
  isAligned_ = true;
}

}  // namespace nilas
