#include "player/HoldPublisher.h"

namespace nilas {

void HoldPublisher::applyCommand(const Command& command) {
  if (command.type == CommandType::markPassHold) {
    const auto passIndex = static_cast<std::uint32_t>(command.first);
    marked_.getWriteSlot().copyFrom(passHolds_[passIndex % passHolds_.size()]);
    marked_.publish();
  } else if (command.type == CommandType::loadSong) {
    marked_.getWriteSlot().layerCount = 0;
    marked_.publish();
  }
}

void HoldPublisher::followPass(std::uint32_t passIndex, const Effect& effect) {
  if (passIndex == passIndex_) return;
  passIndex_ = passIndex;
  effect.saveHold(passHolds_[passIndex % passHolds_.size()]);
}

void HoldPublisher::publishCurrentHold(const Effect& effect) {
  effect.saveHold(current_.getWriteSlot());
  current_.publish();
}

}  // namespace nilas
