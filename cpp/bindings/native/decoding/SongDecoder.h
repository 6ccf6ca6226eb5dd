#pragma once

#include <vector>

#include "bindings/native/decoding/BlockDecoder.h"

namespace nilas {

/// Reads a song forwards, in constant memory, with silence in each damaged span. To go back, create
/// a new one. It throws what BlockDecoder throws.
class SongDecoder {
 public:
  explicit SongDecoder(const SongFile& file) : decoder_(openBlockDecoder(file)) {}

  SongFormat getFormat() const { return decoder_->getFormat(); }
  /// `frameIndex` is not before the next frame that `readBlock` would return.
  void skipToFrame(std::int64_t frameIndex);
  /// Interleaved samples, valid until the next call. Empty at the end of the song.
  std::span<const float> readBlock();

  int getBlockFrameCount(std::span<const float> block) const {
    return static_cast<int>(block.size()) / getFormat().channelCount;
  }

 private:
  void decodePendingBlock();

  std::unique_ptr<BlockDecoder> decoder_;
  /// The next frame to return.
  std::int64_t frameIndex_ = 0;
  /// Positions count only after a seek or damage. In converted files the others jitter.
  bool isAligned_ = false;
  /// Decoded, but not yet returned. It does not begin before `frameIndex_`.
  DecodedBlock pending_;
  std::vector<float> silence_;
};

}  // namespace nilas
