#pragma once

#include <cstdint>
#include <memory>
#include <span>
#include <stdexcept>

#include "bindings/native/decoding/SongFile.h"

namespace nilas {

/// The container is readable, but the phones have no decoder for the codec that `what()` names.
class UnsupportedCodecError : public std::runtime_error {
 public:
  using std::runtime_error::runtime_error;
};

/// Reads a song forwards, in constant memory. To go back, open a new decoder. Every method throws
/// std::runtime_error if the file cannot be read.
class SongDecoder {
 public:
  /// The block length of the decoders that can choose it.
  static constexpr int kBlockFrameCount = 4096;

  virtual ~SongDecoder() = default;

  virtual SongFormat getFormat() const = 0;
  /// Scans the file if its header has no reliable length.
  virtual std::int64_t countFrames() = 0;
  /// `frameIndex` is not before the next frame that `readBlock` would return.
  virtual void skipToFrame(std::int64_t frameIndex) = 0;
  /// Interleaved samples, valid until the next call. Empty at the end of the song.
  virtual std::span<const float> readBlock() = 0;

  int getBlockFrameCount(std::span<const float> block) const {
    return static_cast<int>(block.size()) / getFormat().channelCount;
  }
};

std::unique_ptr<SongDecoder> openSongDecoder(const SongFile& file);

}  // namespace nilas
