import {
  computeSpectrum,
  gainToDb,
  generateChord,
  midiNoteToHz,
  SAMPLE_RATE,
  type MagnitudeSpectrum,
} from '../../test/signal';
import { freezeSamples, type Freezer } from '../../test/sound/tuningScenarios';

const NOTES_HZ = { C3: midiNoteToHz(48), E3: midiNoteToHz(52), G3: midiNoteToHz(55) };
const [MIN_HZ, MAX_HZ] = [100, 230];
const [MIN_DB, MAX_DB] = [-80, -10];
const [WIDTH, PANEL_HEIGHT, MARGIN] = [860, 130, 56];
const PANEL_PITCH = PANEL_HEIGHT + 20;

function getX(frequencyHz: number): string {
  return (MARGIN + ((WIDTH - 2 * MARGIN) * (frequencyHz - MIN_HZ)) / (MAX_HZ - MIN_HZ)).toFixed(1);
}

function getY(levelDb: number): string {
  return ((PANEL_HEIGHT * (MAX_DB - Math.max(MIN_DB, levelDb))) / (MAX_DB - MIN_DB)).toFixed(1);
}

function drawPanel(name: string, { magnitudes, binHz }: MagnitudeSpectrum, index: number): string {
  const points = [];
  for (let bin = Math.ceil(MIN_HZ / binHz); bin * binHz < MAX_HZ; bin++) {
    points.push(`${getX(bin * binHz)},${getY(gainToDb(magnitudes[bin]))}`);
  }
  const color = index === 0 ? '#7FDBFF' : '#FFC56B';
  const labels = [-20, -50, -80].map(
    (levelDb) => `<text x="${MARGIN / 2}" y="${getY(levelDb)}">${levelDb} dB</text>`,
  );
  return `<g transform="translate(0 ${MARGIN + index * PANEL_PITCH})">${labels.join('')}
<polyline points="${points.join(' ')}" fill="none" stroke="${color}" stroke-width="1.5"/>
<text x="${WIDTH - MARGIN}" y="16" text-anchor="end" font-size="16" fill="${color}">${name}</text></g>`;
}

/** An SVG of each freezer's hold of C3, E3 and G3. */
export async function plotLowChord(freezers: Readonly<Record<string, Freezer>>): Promise<string> {
  const input = generateChord(Object.values(NOTES_HZ), 1.5);
  const panels: string[] = [];
  for (const [name, freeze] of Object.entries(freezers)) {
    const hold = await freezeSamples(freeze, input, SAMPLE_RATE);
    panels.push(drawPanel(name, computeSpectrum(hold), panels.length));
  }
  const height = MARGIN + panels.length * PANEL_PITCH;
  const noteLines = Object.entries(NOTES_HZ).map(
    ([name, noteHz]) =>
      `<path d="M${getX(noteHz)} 40V${height - 20}" stroke="#8FA3B8" stroke-dasharray="2 4"/>` +
      `<text x="${getX(noteHz)}" y="30">${name}, ${noteHz.toFixed(1)} Hz</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" font-family="sans-serif" font-size="12" text-anchor="middle" fill="#8FA3B8">
<rect width="100%" height="100%" fill="#0A0F16"/>
${[...noteLines, ...panels].join('\n')}
</svg>
`;
}
