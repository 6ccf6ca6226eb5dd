import type { MicrophoneDriver, MicrophoneResult } from './PlayerDriver';

/** Keeps the input device open only while it is in use or the player is still fading it out. */
export class Microphone {
  private deviceId: string | null = null;
  private openInput: { readonly deviceId: string | null } | null = null;
  private isAudible = false;
  private lastOpen: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly driver: MicrophoneDriver,
    private readonly isInUse: () => boolean,
  ) {}

  /** Applies at the next `open`. */
  selectDevice(deviceId: string | null): void {
    this.deviceId = deviceId;
  }

  open(): Promise<MicrophoneResult> {
    const opening = this.lastOpen
      .then(() => this.openSelectedDevice())
      .catch((): MicrophoneResult => 'noInput');
    this.lastOpen = opening;
    return opening;
  }

  setAudible(isAudible: boolean): void {
    this.isAudible = isAudible;
    this.closeIfUnused();
  }

  closeIfUnused(): void {
    if (!this.isInUse() && !this.isAudible) this.close();
  }

  private close(): void {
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
