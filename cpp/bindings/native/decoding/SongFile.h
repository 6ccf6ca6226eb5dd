#pragma once

#include <cstdint>
#include <optional>
#include <string>
#include <vector>

#include "player/song/SongFormat.h"

namespace nilas {

enum class PcmEncoding : std::uint8_t { signedInteger, unsignedInteger, floatingPoint };

/// Where an uncompressed file keeps its interleaved samples.
struct PcmLayout {
  SongFormat format;
  std::int64_t frameCount = 0;
  std::int64_t dataOffset = 0;
  int bytesPerSample = 0;
  PcmEncoding encoding = PcmEncoding::signedInteger;
  bool littleEndian = false;
};

/// src/audio/formats/frames/flacMetadata.ts.
struct FlacLayout {
  SongFormat format;
  /// The signature and the STREAMINFO block.
  std::vector<std::uint8_t> header;
  std::int64_t dataOffset = 0;
  int maxBlockSize = 0;
  int maxFrameSize = 0;
};

/// A file as src/audio/formats identified it from its content.
struct SongFile {
  /// Absolute.
  std::string path;
  std::string container;
  /// Present for AIFF and CAF.
  std::optional<PcmLayout> pcm;
  std::optional<FlacLayout> flac;
};

}  // namespace nilas
