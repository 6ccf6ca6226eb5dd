import type { AudioEngine } from '../../../src/audio/AudioEngine';
import { AUDIO_ENGINE_CONTRACT } from '../../contract/audioEngineContract';
import type { ContractSubject } from '../../contract/ContractSubject';
import { host, system } from './host';

export type ContractFiles = Pick<ContractSubject, 'songUri' | 'notAudioUri' | 'missingUri'>;

export function runContractCase(name: string, engine: AudioEngine, files: ContractFiles) {
  return AUDIO_ENGINE_CONTRACT[name]({
    ...files,
    engine,
    advanceTime: (durationSec) => system.waitMs(1000 * durationSec),
    interrupt: () => host.dispatchAudioEvent('interruption', 'began'),
    denyMicrophone: () => system.audio.denyMicrophone(),
    fillDisk: () => host.limitFileSize(0),
  });
}
