import type { ReactElement } from 'react';

import type { MemoryStorage } from '../test/standIn/MemoryStorage';
import { SAMPLE_SONG, type StandInAudioEngine } from '../test/standIn/StandInAudioEngine';

interface SwitchesProps {
  readonly storage: MemoryStorage;
  /** `null` in the plugin's layout. */
  readonly engine: StandInAudioEngine | null;
}

function Switch(props: { label: string; onChange: (checked: boolean) => void }): ReactElement {
  return (
    <label>
      <input type="checkbox" onChange={({ target }) => props.onChange(target.checked)} />
      {props.label}
    </label>
  );
}

/** Provokes the failures that are hard to reach on a real device. */
export function Switches({ storage, engine }: SwitchesProps): ReactElement {
  function setDiskFull(diskFull: boolean): void {
    storage.failWrites = diskFull;
    if (engine) engine.diskFull = diskFull;
  }

  return (
    <details className="switches">
      <summary>Stand-in</summary>
      <Switch label="Full disk" onChange={setDiskFull} />
      <Switch label="Unreadable storage" onChange={(checked) => (storage.failReads = checked)} />
      {engine && (
        <>
          <Switch
            label="Refuse the microphone"
            onChange={(checked) => (engine.microphoneResult = checked ? 'denied' : 'ok')}
          />
          <Switch
            label="Pick a file that is not audio"
            onChange={(checked) => {
              engine.pickResult = checked
                ? { status: 'unreadable' }
                : { status: 'ok', song: SAMPLE_SONG };
            }}
          />
          <button onClick={() => engine.interrupt()}>Interrupt audio</button>
        </>
      )}
      <a href={engine ? '?plugin' : '?'}>{engine ? 'Plugin layout' : 'Standalone layout'}</a>
    </details>
  );
}
