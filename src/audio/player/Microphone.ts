import type { MicrophoneDriver, MicrophoneResult } from './PlayerDriver';

/** Keeps the input device open only while it is in use or the player is still fading it out. */
export class Microphone {
  private deviceId: string | null = null;
  private openInput: { readonly deviceId: string | null } | null = null;
  private isAudible = false;
  private pendingOpenCount = 0;
  private lastOpen: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly driver: MicrophoneDriver,
    private readonly isInUse: () => boolean,
  ) {}

  /** Applies at the next `open`. */
  selectDevice(deviceId: string | null): void {
    this.deviceId = deviceId;
  }

  /** The input closes again unless it is in use once `applyResult` has run. */
  async open(applyResult: (result: MicrophoneResult) => void): Promise<MicrophoneResult> {
    this.pendingOpenCount += 1;
    const opening = this.lastOpen
      .then(() => this.openSelectedDevice())
      .catch((): MicrophoneResult => 'noInput');
    this.lastOpen = opening;
    const result = await opening;
    applyResult(result);
    this.pendingOpenCount -= 1;
    this.closeIfUnused();
    return result;
  }

  setAudible(isAudible: boolean): void {
    this.isAudible = isAudible;
    this.closeIfUnused();
  }

  closeIfUnused(): void {
    if (this.pendingOpenCount === 0 && !this.isInUse() && !this.isAudible) this.close();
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
