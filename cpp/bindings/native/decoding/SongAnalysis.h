#pragma once

#include <vector>

#include "bindings/native/decoding/SongFile.h"
#include "bindings/native/threading/Cancellation.h"

namespace nilas {

struct SongDescription {
  SongFormat format;
  double durationSec = 0.0;
};

struct SongGap {
  double startSec = 0.0;
  double endSec = 0.0;
};

/// src/audio/formats/DecodedExtent.ts.
struct DecodedExtent {
  double durationSec = 0.0;
  std::vector<SongGap> gaps;
};

/// Throws what BlockDecoder throws, and std::runtime_error if the file has no decodable sample.
SongDescription describeSong(const SongFile& file);

/// Decodes all of a compressed file. In PCM, no damage can be detected.
DecodedExtent scanSongFile(const SongFile& file, const CancellationFlag& cancelled);

/// `barCount` peak levels. Each bar of a long song is measured on an excerpt, which bounds the
/// time.
std::vector<float> measureWaveform(const SongFile& file, double durationSec, int barCount,
                                   const CancellationFlag& cancelled);

}  // namespace nilas
