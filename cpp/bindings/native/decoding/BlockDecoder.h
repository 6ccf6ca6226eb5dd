#pragma once

#include <cstdint>
#include <memory>
#include <span>
#include <stdexcept>

#include "bindings/native/decoding/SongFile.h"

namespace nilas {

/// The container is readable, but the phones cannot decode the format that `what()` names.
class UnsupportedFormatError : public std::runtime_error {
 public:
  using std::runtime_error::runtime_error;
};

/// The container is intact, but holds no audio.
class NoAudioStreamError : public std::runtime_error {
 public:
  using std::runtime_error::runtime_error;
};

struct DecodedBlock {
  /// The position of the first frame in the song.
  std::int64_t frameIndex = 0;
  /// Interleaved, and valid until the decoder's next call. Empty at the end of the song.
  std::span<const float> samples;
  /// Data that cannot be decoded lies between the previous block and this one.
  bool followsDamage = false;
};

/// Decodes the intact parts of one format. Every method throws std::runtime_error if the file
/// cannot be read.
class BlockDecoder {
 public:
  /// The block length of the decoders that can choose it.
  static constexpr int kBlockFrameCount = 4096;

  virtual ~BlockDecoder() = default;

  virtual SongFormat getFormat() const = 0;
  /// Scans the file if its header has no reliable length. No block can be decoded afterwards.
  virtual std::int64_t countFrames() = 0;
  /// Moves forwards to a block that begins at or before `frameIndex`, or after damage there.
  virtual void seekToFrame(std::int64_t frameIndex) = 0;
  virtual DecodedBlock decodeBlock() = 0;

  std::int64_t getEndFrameIndex(const DecodedBlock& block) const {
    return block.frameIndex + std::ssize(block.samples) / getFormat().channelCount;
  }
};

std::unique_ptr<BlockDecoder> openBlockDecoder(const SongFile& file);

}  // namespace nilas
