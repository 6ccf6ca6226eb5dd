import type { AudioEngine } from '../AudioEngine';

/** −90 dBFS, below which a tap captures nothing either. */
const SILENCE_PEAK = 10 ** (-90 / 20);
/** About three seconds of audio, so that Stop followed by Play does not reopen the device. */
export const IDLE_STATUS_COUNT = 180;

type EngineState = Pick<AudioEngine, 'getPlaybackState' | 'getHoldState' | 'getMeters'>;

interface Output {
  isOpen(): boolean;
  open(): Promise<void>;
  close(): Promise<void>;
}

function needsOutput(engine: EngineState): boolean {
  const { playing, recording } = engine.getPlaybackState();
  const isAudible = engine.getMeters().output >= SILENCE_PEAK;
  return playing || recording || isAudible || engine.getHoldState().clearing;
}

/**
 * An open output keeps the phone awake and other apps silent, so it is open only while something
 * sounds. Returns the function to call after each status. A closed player still reports what it
 * would sound like, which reopens the output after Undo or a turn of Mix.
 */
export function createOutputPolicy(engine: EngineState, output: Output): () => void {
  let idleStatusCount = 0;
  return () => {
    if (needsOutput(engine)) {
      idleStatusCount = 0;
      if (output.isOpen() || engine.getPlaybackState().interrupted) return;
      // A refusal leaves the hold in place, and the next Play reports the cause.
      output.open().catch(() => undefined);
    } else if (output.isOpen() && ++idleStatusCount >= IDLE_STATUS_COUNT) {
      idleStatusCount = 0;
      void output.close();
    }
  };
}
