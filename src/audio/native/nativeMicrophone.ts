import type { MicrophoneDriver } from '../player/PlayerDriver';
import type { AudioGraph } from './AudioGraph';
import { listInputDevices, requestMicrophonePermission } from './audioSession';

export function createMicrophoneDriver(graph: AudioGraph): MicrophoneDriver {
  return {
    async open(deviceId) {
      if (!(await requestMicrophonePermission())) return 'denied';
      try {
        await graph.openInput(deviceId);
        return 'ok';
      } catch {
        await graph.closeInput();
        return 'noInput';
      }
    },
    close: () => void graph.closeInput(),
    listDevices: listInputDevices,
  };
}
