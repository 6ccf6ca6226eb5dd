import { Emitter } from '../../utils/Emitter';
import type { MidiInput, MidiMessage } from '../Services';

/** Status bytes from here up are clock, active sensing and other system messages. */
const FIRST_SYSTEM_STATUS = 0xf0;

/** Listens to every MIDI input, including those plugged in later. */
export class WebMidiInput implements MidiInput {
  private readonly messages = new Emitter<MidiMessage>();
  readonly onMessage = this.messages.subscribe;

  private access: MIDIAccess | null = null;
  private isEnabled = false;

  async enable(): Promise<'ok' | 'denied'> {
    this.isEnabled = true;
    try {
      const access = await navigator.requestMIDIAccess();
      this.access ??= access;
    } catch {
      return 'denied';
    }
    this.access.onstatechange = () => this.updateInputs();
    this.updateInputs();
    return 'ok';
  }

  disable(): void {
    this.isEnabled = false;
    this.updateInputs();
  }

  private updateInputs(): void {
    this.access?.inputs.forEach((input) => {
      input.onmidimessage = this.isEnabled ? this.handleMessage : null;
      // Windows lets only one program open a port.
      if (!this.isEnabled) void input.close();
    });
  }

  private readonly handleMessage = ({ data }: MIDIMessageEvent): void => {
    const [status, data1 = 0, data2 = 0] = data ?? [];
    if (status < FIRST_SYSTEM_STATUS) this.messages.emit([status, data1, data2]);
  };
}
