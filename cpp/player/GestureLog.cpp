#include "player/GestureLog.h"

namespace nilas {

void GestureLog::observeCommand(const Command& command) {
  switch (command.type) {
    case CommandType::pressPad:
      observePress(FreezeControl::pad);
      break;
    case CommandType::pressPedal:
      observePress(FreezeControl::pedal);
      break;
    case CommandType::releaseFreeze:
      observeRelease();
      break;
    case CommandType::clear:
      deferredFreeze_.reset();
      appendRecord(createRecord(GestureAction::clear));
      break;
    case CommandType::undo:
      appendRecord(createRecord(GestureAction::undo));
      break;
    case CommandType::sendMidi:
      observeMidi(command);
      break;
    default:
      break;
  }
}

void GestureLog::writeStatus(PlayerStatus& status) const {
  status.gestureCount = recordCount_;
  status.gestures = records_;
}

void GestureLog::observeMidi(const Command& command) {
  if (!sustainPedal_.applyMessage(static_cast<std::uint8_t>(command.first),
                                  static_cast<std::uint8_t>(command.second),
                                  static_cast<std::uint8_t>(command.third))) {
    return;
  }
  if (sustainPedal_.isDown()) {
    observePress(FreezeControl::pedal);
  } else {
    observeRelease();
  }
}

void GestureLog::observePress(FreezeControl control) {
  // A tap on a stopped song captures nothing, but its replay would.
  if (!sources_.isAudible()) return;
  const Parameters& parameters = effect_.getParameters();
  if (parameters.getMode() == Mode::smear || parameters.isOn(ParameterId::momentary)) {
    openPress_ = createRecord(GestureAction::press);
    appendRecord(openPress_);
  } else if (control == FreezeControl::pad && effect_.getStatus().frozen) {
    deferredFreeze_ = createRecord(GestureAction::freeze);
  } else {
    appendRecord(createRecord(GestureAction::freeze));
  }
}

void GestureLog::observeRelease() {
  appendRecord(deferredFreeze_);
  const std::optional<GestureRecord> release = createRecord(GestureAction::release);
  if (openPress_ && release && openPress_->passIndex == release->passIndex) appendRecord(release);
  deferredFreeze_.reset();
  openPress_.reset();
}

std::optional<GestureRecord> GestureLog::createRecord(GestureAction action) const {
  if (sources_.getSource() != Source::song || !sources_.getSong().isInPass()) return std::nullopt;
  const SongPosition& position = sources_.getSong().getPosition();
  return GestureRecord{.action = static_cast<double>(action),
                       .timeSec = position.timeSec,
                       .layer = effect_.getParameters().get(ParameterId::layer),
                       .passIndex = static_cast<double>(position.passIndex),
                       .generation = static_cast<double>(position.generation)};
}

void GestureLog::appendRecord(const std::optional<GestureRecord>& record) {
  if (record) records_[recordCount_++ % kGestureLogSize] = *record;
}

}  // namespace nilas
