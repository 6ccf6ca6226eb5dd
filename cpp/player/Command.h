#pragma once

#include "effect/Effect.h"
#include "player/generated/PlayerProtocol.h"

namespace nilas {

/// CommandType lists each command's arguments. Unused ones are 0.
struct Command {
  CommandType type{};
  double first = 0.0;
  double second = 0.0;
  double third = 0.0;
};

/// Applies a parameter, a gesture or a MIDI message. Ignores every other command.
void applyEffectCommand(const Command& command, Effect& effect);

}  // namespace nilas
