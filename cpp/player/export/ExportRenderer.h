#pragma once

#include <cstdint>
#include <span>
#include <vector>

#include "effect/Effect.h"
#include "player/export/ExportPlan.h"
#include "player/export/ExportSource.h"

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

 private:
  static constexpr int kBlockSize = 8192;

  void startHold(const HoldSnapshot& hold);
  void applyCommandsUpTo(std::int64_t frameIndex);
  int getNextChunkSize(std::int64_t blockEnd) const;
  void renderChunk(int frameCount);
  void appendChunk(const StereoChunk& chunk, int frameCount);
  void appendFadedFrame(StereoFrame frame, std::int64_t outputIndex);

  ExportPlan plan_;
  ExportSource source_;
  Effect effect_{kExportSampleRate};
  /// The output is kLatencySamples behind this.
  std::int64_t inputIndex_ = 0;
  std::int64_t inputFrameCount_;

  /// A hold that sounds from the first frame fades in over the dry signal, which stays intact.
  int openingFrameCount_ = 0;
  std::vector<StereoFrame> openingDry_;
  std::vector<float> block_;
};

}  // namespace nilas
