import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { parseRenderArgs } from '../../scripts/render/parseRenderArgs';
import { LATENCY_SAMPLES } from '../../src/constants/engine';
import { DEFAULT_PRESET, FACTORY_PRESETS } from '../../src/constants/factoryPresets';
import { generateMusic, generateTone, measurePitchHz, sliceSeconds } from '../../test/signal';

describe('the arguments', () => {
  const parseOptions = (...options) => parseRenderArgs(['in.wav', 'out.wav', ...options]);

  test('default to the Default preset', () => {
    expect(parseOptions().params).toEqual(DEFAULT_PRESET.params);
  });

  test('apply --set on top of --preset', () => {
    const preset = FACTORY_PRESETS.find(({ name }) => name === 'Glass Bells');
    const { params } = parseOptions(
      '--set',
      'layer=true',
      '--preset',
      'Glass Bells',
      '--set',
      'interval=octFifth',
      '--set',
      'warp=-0.5',
    );
    expect(params).toEqual({ ...preset.params, layer: true, interval: 'octFifth', warp: -0.5 });
  });

  test('turn --at into gestures and parameter changes', () => {
    expect(parseOptions('--at', '1.5:freeze', '--at', '2:mode=smear').events).toEqual([
      { atSec: 1.5, action: 'freeze' },
      { atSec: 2, action: { mode: 'smear' } },
    ]);
  });

  test.each([
    ['--preset=Glass', 'Invalid --preset "Glass": expected one of Infinite Cathedral'],
    ['--set=blurr=1', 'Invalid parameter "blurr": expected one of mode, layer'],
    ['--set=blur', 'expected KEY=VALUE'],
    ['--set=blur=', 'Invalid blur "": expected a number from 0 to 1'],
    ['--set=regen=1', 'Invalid regen "1": expected a number from 0 to 0.95'],
    ['--set=layer=yes', 'expected one of true, false'],
    ['--at=freeze', 'expected SECONDS:ACTION'],
    ['--at=-1:freeze', 'Invalid --at time "-1"'],
    ['--at=1:hold', 'expected one of freeze, release, clear, undo'],
    ['--length=Infinity', 'Invalid --length'],
    ['--block=0', 'Invalid --block "0"'],
    ['--block=1.5', 'expected an integer'],
    ['third.wav', 'Usage: npm run render'],
  ])('refuse %s', (option, message) => {
    expect(() => parseOptions(option)).toThrow(message);
  });
});

describe('the command', () => {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'nilas-render-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function writeInput(bitDepth, channels) {
    const wav = new WaveFile();
    wav.fromScratch(channels.length, 44100, bitDepth, channels);
    writeFileSync(join(directory, 'in.wav'), wav.toBuffer());
  }

  function runRender(commandLine) {
    return spawnSync(
      process.execPath,
      ['--import=tsx', 'scripts/render.ts', ...commandLine.split(' ')],
      {
        encoding: 'utf8',
        env: { ...process.env, INIT_CWD: directory },
      },
    );
  }

  function readOutput() {
    return new WaveFile(readFileSync(join(directory, 'out.wav')));
  }

  test('freezes a mono 16-bit file into a stereo float file of the given length', () => {
    writeInput('16', [
      generateTone(440, 1, { sampleRate: 44100, amplitude: 8000 }).map(Math.round),
    ]);
    expect(runRender('in.wav out.wav --set reverb=0 --at 0.5:freeze --length 3').status).toBe(0);
    const output = readOutput();
    const [, right] = output.getSamples(false, Float32Array);
    expect(output).toMatchObject({ bitDepth: '32f', fmt: { sampleRate: 44100, numChannels: 2 } });
    expect(right).toHaveLength(3 * 44100);
    expect(measurePitchHz(sliceSeconds(right, 2, 3, 44100), 44100)).toBeCloseTo(440, 0);
  });

  test('at Mix 0 gives back a float file 2048 samples late', () => {
    const { left, right } = generateMusic(0.1, { sampleRate: 44100 });
    writeInput('32f', [left, right]);
    runRender('in.wav out.wav --set mix=0 --block 37');
    const channels = readOutput().getSamples(false, Float32Array);
    expect(channels.map((samples) => samples.slice(LATENCY_SAMPLES))).toEqual(
      [left, right].map((samples) => samples.slice(0, -LATENCY_SAMPLES)),
    );
  });

  test('names an input that is not a WAV file', () => {
    writeFileSync(join(directory, 'in.wav'), 'These are the lyrics.');
    expect(runRender('in.wav out.wav')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('in.wav: it is not a WAV file'),
    });
  });

  test('refuses to overwrite its input', () => {
    writeInput('32f', [generateTone(440, 0.1)]);
    expect(runRender('in.wav ./in.wav')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('would overwrite the input'),
    });
  });
});
