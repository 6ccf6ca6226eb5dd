#include "player/export/ExportSource.h"

#include <algorithm>

#include "player/dsp/Fade.h"

namespace nilas {
namespace {

/// The demo is cut in the middle of a chord, so it gets a release.
constexpr int kDemoReleaseFrames = kExportSampleRate / 4;

}  // namespace

ExportSource::ExportSource(Source source, std::int64_t frameCount, SongFormat songFormat)
    : source_(source),
      remainingFrameCount_(frameCount),
      converter_(songFormat, kExportSampleRate) {}

bool ExportSource::needsSong(int frameCount) const {
  return source_ == Source::song && !hasSongEnded_ &&
         std::ssize(song_) < std::min<std::int64_t>(frameCount, remainingFrameCount_);
}

void ExportSource::writeSong(const float* interleaved, int frameCount) {
  converter_.process(interleaved, frameCount, song_);
}

void ExportSource::endSong() {
  converter_.flush(song_);
  hasSongEnded_ = true;
}

void ExportSource::render(StereoChunk& output, int frameCount) {
  output = {};
  const auto sourceFrameCount =
      static_cast<int>(std::min<std::int64_t>(frameCount, remainingFrameCount_));
  if (sourceFrameCount == 0) return;
  if (source_ == Source::demo) renderDemo(output, sourceFrameCount);
  if (source_ == Source::song) renderSong(output, sourceFrameCount);
  remainingFrameCount_ -= sourceFrameCount;
}

void ExportSource::renderDemo(StereoChunk& output, int frameCount) {
  demo_.render(output, frameCount);
  for (int frame = 0; frame < frameCount; ++frame) {
    const float gain = getFadeGain(remainingFrameCount_ - frame, kDemoReleaseFrames);
    output.left[frame] *= gain;
    output.right[frame] *= gain;
  }
}

void ExportSource::renderSong(StereoChunk& output, int frameCount) {
  // Silence follows a song that is shorter than the plan says.
  if (std::ssize(song_) < frameCount) song_.appendFrames(frameCount - song_.size());
  popFrames(song_, output.left.data(), output.right.data(), frameCount);
}

}  // namespace nilas
