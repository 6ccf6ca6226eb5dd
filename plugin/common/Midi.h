#pragma once

#include <cstdint>

namespace nilas {

inline constexpr std::uint8_t kMidiNoteOff = 0x80;
inline constexpr std::uint8_t kMidiNoteOn = 0x90;
inline constexpr std::uint8_t kMidiControlChange = 0xB0;
inline constexpr std::uint8_t kMidiAllNotesOff = 123;

}  // namespace nilas
