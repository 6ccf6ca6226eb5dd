import { delay } from '../../utils/delay';
import { getParameterIndex } from '../parameterEncoding';
import type { HostParameters } from './HostParameters';
import type { SessionClient } from './SessionClient';

/** LV2 hosts and automation lanes sample a parameter, so they would miss a shorter level. */
export const MIN_PRESS_MS = 100;
const MIN_RELEASE_MS = 50;

/** Plays Freeze, Clear or Undo through its host parameter. Each press is one automation gesture. */
export class HostTrigger {
  private readonly index: number;
  private isPressed = false;
  /** Edges queue behind this, so that a fast tap is delayed and never dropped. */
  private lastEdge = Promise.resolve();

  constructor(
    private readonly session: SessionClient,
    private readonly parameters: HostParameters,
    private readonly id: 'freeze' | 'clear' | 'undo',
  ) {
    this.index = getParameterIndex(id);
  }

  press(): void {
    if (this.isPressed) return;
    this.isPressed = true;
    this.lastEdge = this.lastEdge.then(() => this.writeRisingEdge());
  }

  release(): void {
    if (!this.isPressed) return;
    this.isPressed = false;
    this.lastEdge = this.lastEdge.then(() => this.writeFallingEdge());
  }

  tap(): void {
    this.press();
    this.release();
  }

  private async writeRisingEdge(): Promise<void> {
    void this.session.request('beginGesture', this.index);
    // Automation or the host's own switch may have left the parameter on.
    const isAlreadyOn = this.parameters.getParameter(this.id).getValue() !== 0;
    if (isAlreadyOn) await this.holdValue(0, MIN_RELEASE_MS);
    await this.holdValue(1, MIN_PRESS_MS);
  }

  private async writeFallingEdge(): Promise<void> {
    await Promise.all([
      this.holdValue(0, MIN_RELEASE_MS),
      this.session.request('endGesture', this.index),
    ]);
  }

  /** Counts from the reply, since a busy host could otherwise receive two edges at once. */
  private async holdValue(value: number, durationMs: number): Promise<void> {
    await this.session.request('setParameter', this.index, value);
    await delay(durationMs);
  }
}
