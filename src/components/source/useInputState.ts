import { usePlayback } from '../../store';
import type { InputState } from '../pad/getPadStatus';

export function useInputState(): InputState {
  return usePlayback(({ playing, interrupted }) => {
    if (interrupted) return 'interrupted';
    return playing ? 'playing' : 'stopped';
  });
}
