#include "player/Command.h"

namespace nilas {

void applyEffectCommand(const Command& command, Effect& effect) {
  switch (command.type) {
    case CommandType::setParameter:
      if (command.first >= 0 && command.first < kParameterCount) {
        effect.setParameter(static_cast<ParameterId>(command.first),
                            static_cast<float>(command.second));
      }
      break;
    case CommandType::pressPad:
      effect.pressFreeze(FreezeControl::pad);
      break;
    case CommandType::pressPedal:
      effect.pressFreeze(FreezeControl::pedal);
      break;
    case CommandType::releaseFreeze:
      effect.releaseFreeze();
      break;
    case CommandType::clear:
      effect.clear();
      break;
    case CommandType::undo:
      effect.undo();
      break;
    case CommandType::sendMidi:
      effect.handleMidi(static_cast<std::uint8_t>(command.first),
                        static_cast<std::uint8_t>(command.second),
                        static_cast<std::uint8_t>(command.third));
      break;
    default:
      break;
  }
}

}  // namespace nilas
