import type { InputDevice } from '../AudioEngine';
import type { MicrophoneDriver, MicrophoneResult } from '../player/PlayerDriver';
import type { WebOutput } from './WebOutput';

const UNPROCESSED_INPUT = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
  channelCount: { ideal: 32 },
} satisfies MediaTrackConstraints;

/** Chromium lists the system's choices a second time under these ids. */
const ALIAS_DEVICE_IDS = ['default', 'communications'];

export class WebMicrophone implements MicrophoneDriver {
  private disconnectInput: (() => void) | null = null;

  constructor(private readonly output: WebOutput) {}

  async open(deviceId: string | null): Promise<MicrophoneResult> {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: {
          ...UNPROCESSED_INPUT,
          ...(deviceId !== null && { deviceId: { exact: deviceId } }),
        },
      });
      this.disconnectInput = this.output.connectInput(stream);
      return 'ok';
    } catch (error) {
      const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
      return isDenied ? 'denied' : 'noInput';
    }
  }

  close(): void {
    this.disconnectInput?.();
    this.disconnectInput = null;
  }

  /** Empty until permission is granted, as devices have no id before that. */
  async listDevices(): Promise<readonly InputDevice[]> {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices
      .filter((device): device is InputDeviceInfo => device.kind === 'audioinput')
      .filter(({ deviceId }) => deviceId !== '' && !ALIAS_DEVICE_IDS.includes(deviceId))
      .map((device) => ({
        id: device.deviceId,
        name: device.label,
        channelCount: device.getCapabilities().channelCount?.max ?? 1,
      }));
  }
}
