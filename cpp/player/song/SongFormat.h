#pragma once

namespace nilas {

/// What a shell's decoder produces: interleaved floats, with channels in WAV order
/// (left, right, centre, LFE, surrounds).
struct SongFormat {
  double sampleRate = 48000.0;
  int channelCount = 2;
};

}  // namespace nilas
