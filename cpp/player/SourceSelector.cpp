#include "player/SourceSelector.h"

#include <algorithm>

namespace nilas {

SourceSelector::SourceSelector(double sampleRate)
    : demo_(sampleRate), microphone_(sampleRate), song_(sampleRate), fade_(sampleRate) {}

void SourceSelector::applyCommand(const Command& command) {
  switch (command.type) {
    case CommandType::setSource:
      requested_.source = static_cast<Source>(command.first);
      break;
    case CommandType::setInputChannel:
      requested_.inputChannel = static_cast<int>(command.first);
      break;
    case CommandType::setPlaying:
      playing_ = command.first != 0.0;
      break;
    case CommandType::setLoop:
      song_.setLoop(command.first != 0.0);
      break;
    case CommandType::loadSong:
      song_.requestLoad(static_cast<std::uint32_t>(command.first));
      break;
    case CommandType::seekSong:
      song_.requestSeek(static_cast<std::uint32_t>(command.first), command.second);
      break;
    default:
      break;
  }
}

void SourceSelector::render(const InputChannels& inputs, StereoChunk& output, int frameCount) {
  song_.receiveChunks();
  if (remainingGapFrames_ == 0) active_ = requested_;
  if (fade_.isSilent() || active_.source != Source::song) applySongJump();
  fade_.setOpen(canPlay(inputs));
  if (fade_.isSilent()) {
    remainingGapFrames_ = std::max(0, remainingGapFrames_ - frameCount);
    output = {};
    return;
  }
  remainingGapFrames_ = kChunkSize;
  switch (active_.source) {
    case Source::demo:
      demo_.render(output, frameCount);
      break;
    case Source::mic:
      microphone_.render(inputs, active_.inputChannel, output, frameCount);
      break;
    case Source::song:
      song_.render(output, frameCount);
      break;
  }
  fade_.process(output, frameCount);
}

void SourceSelector::applySongJump() {
  const bool hasEnded = song_.applyJump();
  if (hasEnded && playing_ && active_.source == Source::song) {
    playing_ = false;
    ++songEndCount_;
  }
}

bool SourceSelector::canPlay(const InputChannels& inputs) const {
  if (!playing_ || active_.source != requested_.source) return false;
  if (active_.source == Source::mic) {
    return inputs.channelCount > 0 && active_.inputChannel == requested_.inputChannel;
  }
  return active_.source == Source::demo || song_.canPlay();
}

}  // namespace nilas
