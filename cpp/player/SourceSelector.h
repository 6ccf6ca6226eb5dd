#pragma once

#include <cstdint>

#include "player/Command.h"
#include "player/demo/DemoPad.h"
#include "player/dsp/Fade.h"
#include "player/microphone/ChannelRouter.h"
#include "player/song/SongReader.h"

namespace nilas {

/// Renders the selected source. Every change fades out, happens in silence and fades in again.
class SourceSelector {
 public:
  explicit SourceSelector(double sampleRate);

  /// Applies a source, transport or song command. Ignores every other command.
  void applyCommand(const Command& command);
  void render(const InputChannels& inputs, StereoChunk& output, int frameCount);

  /// The source of the last `render`.
  Source getSource() const { return active_.source; }
  bool isAudible() const { return !fade_.isSilent(); }
  std::uint32_t getSongEndCount() const { return songEndCount_; }
  SongReader& getSong() { return song_; }
  const SongReader& getSong() const { return song_; }

 private:
  struct Selection {
    Source source = Source::demo;
    int inputChannel = kAllInputChannels;
  };

  void applySongJump();
  bool canPlay(const InputChannels& inputs) const;

  DemoPad demo_;
  ChannelRouter microphone_;
  SongReader song_;
  Fade fade_;
  Selection active_;
  Selection requested_;
  bool playing_ = false;
  /// The effect applies its dry mute to a whole chunk, so a chunk of silence separates two sources.
  int remainingGapFrames_ = 0;
  std::uint32_t songEndCount_ = 0;
};

}  // namespace nilas
