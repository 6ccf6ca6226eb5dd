import type { MicrophoneDriver, MicrophoneResult } from './PlayerDriver';

/** Lets the player fade the input out before it disappears. */
const CLOSE_DELAY_MS = 100;

/** Keeps the input device open only while `isInUse` holds. */
export class Microphone {
  private deviceId: string | null = null;
  private openInput: { readonly deviceId: string | null } | null = null;
  private lastOpen: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly driver: MicrophoneDriver,
    private readonly isInUse: () => boolean,
  ) {}

  /** Applies at the next `open`. */
  selectDevice(deviceId: string | null): void {
    this.deviceId = deviceId;
  }

  /** If the input is not in use afterwards, this only obtains permission and checks the device. */
  async open(): Promise<MicrophoneResult> {
    const opening = this.lastOpen
      .then(() => this.openSelectedDevice())
      .catch((): MicrophoneResult => 'noInput');
    this.lastOpen = opening;
    const result = await opening;
    this.closeWhenUnused();
    return result;
  }

  closeWhenUnused(): void {
    if (this.openInput === null) return;
    setTimeout(() => {
      if (!this.isInUse()) this.close();
    }, CLOSE_DELAY_MS);
  }

  close(): void {
    if (this.openInput === null) return;
    this.openInput = null;
    this.driver.close();
  }

  private async openSelectedDevice(): Promise<MicrophoneResult> {
    const { deviceId } = this;
    if (this.openInput?.deviceId === deviceId) return 'ok';
    this.close();
    let result = await this.driver.open(deviceId);
    // A remembered interface may have been unplugged since.
    if (result === 'noInput' && deviceId !== null) result = await this.driver.open(null);
    if (result === 'ok') this.openInput = { deviceId };
    return result;
  }
}
