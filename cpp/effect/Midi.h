#pragma once

#include <cstdint>

namespace nilas {

/// A channel message's status byte is one of these types plus the channel.
inline constexpr std::uint8_t kMidiNoteOff = 0x80;
inline constexpr std::uint8_t kMidiNoteOn = 0x90;
inline constexpr std::uint8_t kMidiControlChange = 0xB0;
inline constexpr std::uint8_t kMidiTypeMask = 0xF0;

inline constexpr std::uint8_t kMidiSustainController = 64;
inline constexpr std::uint8_t kMidiAllSoundOff = 120;
inline constexpr std::uint8_t kMidiResetAllControllers = 121;
inline constexpr std::uint8_t kMidiAllNotesOff = 123;

/// A switch controller is on from this value.
inline constexpr std::uint8_t kMidiSwitchOn = 64;

}  // namespace nilas
