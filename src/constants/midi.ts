/** A channel message's status byte is one of these types plus the channel. */
export const MIDI_NOTE_OFF = 0x80;
export const MIDI_NOTE_ON = 0x90;
export const MIDI_CONTROL_CHANGE = 0xb0;
export const MIDI_TYPE_MASK = 0xf0;

export const MIDI_SUSTAIN_CONTROLLER = 64;
export const MIDI_FIRST_CHANNEL_MODE_CONTROLLER = 120;

/** A switch controller is on from this value. */
export const MIDI_SWITCH_ON = 64;
