import type { AudioEngine } from '../AudioEngine';
import { PlayerEngine } from '../player/PlayerEngine';
import { AudioGraph } from './AudioGraph';
import { connectLockScreenControls } from './lockScreenControls';
import { NativeExports } from './NativeExports';
import { createMicrophoneDriver } from './nativeMicrophone';
import { NativeOutput } from './NativeOutput';
import { NativeRecordings } from './NativeRecordings';
import { NativeSongs } from './NativeSongs';
import { createOutputPolicy } from './outputPolicy';

/** Call it once for each JavaScript runtime. It opens no audio device. */
export function createNativeEngine(): AudioEngine {
  const graph = new AudioGraph();
  const output = new NativeOutput(graph);
  const engine = new PlayerEngine({
    output,
    microphone: createMicrophoneDriver(graph),
    songs: new NativeSongs(),
    exports: new NativeExports(),
    recordings: new NativeRecordings(),
  });
  // Subscribed after the engine, so that the policy reads the state of the same status.
  output.onStatus(createOutputPolicy(engine, graph));
  connectLockScreenControls(engine, graph, () => output.interrupt('system'));
  return engine;
}
