#pragma once

#include <span>

#include "effect/HoldSnapshot.h"
#include "player/generated/PlayerProtocol.h"
#include "player/song/SongFormat.h"

namespace nilas {

/// Renders an export at kExportSampleRate on an effect of its own, one block at a time:
///
///     while (!renderer.isFinished()) {
///       while (renderer.needsSong()) {
///         const int frameCount = decode(samples);
///         if (frameCount > 0) renderer.writeSong(samples, frameCount);
///         else renderer.endSong();
///       }
///       encode(renderer.renderBlock());
///     }
class ExportRenderer {
 public:
  /// `plan` comes from src/audio/player/exportPlan.ts. `songFormat` matters only for a song.
  ExportRenderer(std::span<const double> plan, const HoldSnapshot& hold, SongFormat songFormat);

  bool needsSong() const;
  void writeSong(const float* interleaved, int frameCount);
  void endSong();

  /// Returns interleaved stereo samples, which stay valid until the next call.
  std::span<const float> renderBlock();
  bool isFinished() const;
  /// From 0 to 1.
  double getProgress() const;
};

}  // namespace nilas
