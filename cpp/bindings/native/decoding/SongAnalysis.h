#pragma once

#include <vector>

#include "bindings/native/decoding/SongFile.h"
#include "bindings/native/threading/Cancellation.h"

namespace nilas {

struct SongDescription {
  SongFormat format;
  double durationSec = 0.0;
};

/// Throws what SongDecoder throws, and std::runtime_error if the file has no decodable sample.
SongDescription describeSong(const SongFile& file);

/// `barCount` peak levels. Each bar of a long song is measured on an excerpt, which bounds the
/// time.
std::vector<float> measureWaveform(const SongFile& file, int barCount,
                                   const CancellationFlag& cancelled);

}  // namespace nilas
