import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { freezeWithNilas, type Freezer } from '../test/sound/tuningScenarios';
import { plotLowChord } from './measure/chordPlot';
import {
  measureRecordingFigures,
  measureSyntheticFigures,
  type Figures,
} from './measure/holdFigures';
import { createPeerFreezer } from './measure/peerFreezer';
import { measurePresetLoudness } from './measure/presetLoudness';
import { loadRecordings } from './measure/recordings';
import { createCsoundCommand, createSuperColliderCommand } from './peers/peerCommands';
import { resolveUserPath } from './process/resolveUserPath';
import { runMain } from './process/runMain';

const USAGE = 'Usage: npm run measure -- DIR [--peers] [--plot OUT.svg]';

function printTable(columns: Readonly<Record<string, Figures>>): void {
  const rows: Record<string, Figures> = {};
  for (const [columnName, figures] of Object.entries(columns)) {
    for (const [rowName, value] of Object.entries(figures)) {
      rows[rowName] = { ...rows[rowName], [columnName]: Number(value.toPrecision(3)) };
    }
  }
  console.table(rows);
}

runMain(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { peers: { type: 'boolean' }, plot: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const recordings = loadRecordings(resolveUserPath(positionals[0])).filter((recording) => {
    const hasTaps = recording.sustainedTimesSec.length > 0;
    if (!hasTaps) console.log(`${recording.name} has no sustained moment and is left out.`);
    return hasTaps;
  });

  const freezers: Record<string, Freezer> = { Nilas: freezeWithNilas };
  if (values.peers) {
    freezers.SuperCollider = createPeerFreezer(createSuperColliderCommand);
    freezers.Csound = createPeerFreezer(createCsoundCommand);
  }
  const holdFigures: Record<string, Figures> = {};
  for (const [name, freeze] of Object.entries(freezers)) {
    holdFigures[name] = {
      ...(await measureSyntheticFigures(freeze)),
      ...(await measureRecordingFigures(freeze, recordings)),
    };
  }
  printTable(holdFigures);

  console.log("The loudness of each preset's drone, LUFS:");
  printTable(
    Object.fromEntries(
      recordings.map((recording) => [recording.name, measurePresetLoudness(recording)]),
    ),
  );
  if (values.plot) writeFileSync(resolveUserPath(values.plot), await plotLowChord(freezers));
});
