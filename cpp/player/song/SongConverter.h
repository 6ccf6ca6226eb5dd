#pragma once

#include <cstdint>

#include "player/song/Downmixer.h"
#include "player/song/Resampler.h"
#include "player/song/SongFormat.h"

namespace nilas {

/// Converts one pass through a song to stereo at `outputRate`.
class SongConverter {
 public:
  SongConverter(SongFormat format, double outputRate);

  /// Appends what is ready to `output`.
  void process(const float* interleaved, int frameCount, FrameQueue& output);
  /// Ends the song: appends its last frames to `output`, and possibly some that follow it.
  void flush(FrameQueue& output);

 private:
  void resampleInput(FrameQueue& output);

  Downmixer downmixer_;
  Resampler resampler_;
  double rateRatio_;
  FrameQueue input_;
  std::int64_t songFrameCount_ = 0;
  std::int64_t outputFrameCount_ = 0;
};

}  // namespace nilas
