#pragma once

#include <cstdint>
#include <utility>

#include "effect/Midi.h"

namespace nilas {

/// Follows the sustain pedal through MIDI messages on any channel.
class SustainPedal {
 public:
  bool isDown() const { return isDown_; }

  /// Returns whether the message changed `isDown`. A half-damper pedal sends a stream of values, of
  /// which only crossing the middle counts.
  bool applyMessage(std::uint8_t status, std::uint8_t controller, std::uint8_t value) {
    if ((status & kMidiTypeMask) != kMidiControlChange) return false;
    if (controller == kMidiResetAllControllers) return std::exchange(isDown_, false);
    if (controller != kMidiSustainController) return false;
    const bool wasDown = std::exchange(isDown_, value >= kMidiSwitchOn);
    return wasDown != isDown_;
  }

 private:
  bool isDown_ = false;
};

}  // namespace nilas
