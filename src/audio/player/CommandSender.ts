import type { OutputDriver } from './PlayerDriver';
import { encodeCommand, type Command, type CommandCall } from './protocol';

/** Delivers every command in order, also those sent while the audio thread takes none. */
export class CommandSender {
  private readonly backlog: Command[] = [];

  constructor(private readonly output: OutputDriver) {
    output.onStatus(() => this.flushBacklog());
  }

  send(...call: CommandCall): void {
    this.backlog.push(encodeCommand(...call));
    this.flushBacklog();
  }

  private flushBacklog(): void {
    while (this.backlog.length > 0 && this.output.sendCommand(this.backlog[0])) {
      this.backlog.shift();
    }
  }
}
