#pragma once

#include <cstdint>

#include "player/demo/DemoPad.h"
#include "player/generated/PlayerProtocol.h"
#include "player/song/SongConverter.h"
#include "player/song/SongFormat.h"

namespace nilas {

/// An export's input: `frameCount` frames of the song, the demo or, for Mic, silence. Silence
/// follows.
class ExportSource {
 public:
  ExportSource(Source source, std::int64_t frameCount, SongFormat songFormat);

  /// True until `render` can supply `frameCount` more frames.
  bool needsSong(int frameCount) const;
  void writeSong(const float* interleaved, int frameCount);
  void endSong();

  void render(StereoChunk& output, int frameCount);

 private:
  void renderDemo(StereoChunk& output, int frameCount);
  void renderSong(StereoChunk& output, int frameCount);

  Source source_;
  std::int64_t remainingFrameCount_;
  DemoPad demo_{kExportSampleRate};
  SongConverter converter_;
  FrameQueue song_;
  bool hasSongEnded_ = false;
};

}  // namespace nilas
