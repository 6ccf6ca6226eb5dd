import { sampleHostValues } from '../../../test/plugin/arbitraryValues';
import {
  countDifferences,
  findFinalTones,
  generateToneSequence,
  measureFinalLevelDb,
  TONE_DB,
  WET_ONLY,
} from '../../../test/plugin/holdSignals';
import { sendMidi, setValues, tapTrigger } from '../../../test/plugin/pluginEvents';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import {
  computeSpectrum,
  concatSignals,
  createRandom,
  generateMusic,
  generateNoise,
  generateSilence,
  generateTone,
  measurePeak,
  measureRmsDb,
  measureStrayEnergyDb,
  SAMPLE_RATE,
  sliceSeconds,
} from '../../../test/signal';

const SAMPLE_RATES = [
  1234.5, 8000, 11025, 12345.678, 16000, 22050, 32000, 44100, 45678.901, 48000, 88200, 96000,
  176400, 192000, 384000, 768000,
];

const createPlugin = setUpPluginHost('clap');

describe.each(SAMPLE_RATES)('at %f Hz', (sampleRate) => {
  test('an impulse arrives as late as reported', async () => {
    const plugin = await createPlugin({ sampleRate });
    const output = await plugin.render(new Float32Array(4096).fill(0.5, 0, 1));
    expect(output.left.findIndex((sample) => sample !== 0)).toBe(await plugin.getLatency());
  });

  test.each(['freeze', 'smear', 'shimmer'])('%s holds for 5 s within 0 dBFS', async (mode) => {
    const plugin = await createPlugin({ sampleRate });
    const tone = generateTone(220, 3, { sampleRate });
    const output = await plugin.render(concatSignals(tone, generateSilence(2, sampleRate)), {
      events: [setValues(0, { mode, mix: 1 }), setValues(2, { freeze: true })],
    });
    expect(measurePeak(output)).toBeLessThanOrEqual(1);
    expect(measureRmsDb(sliceSeconds(output.left, 4.7, 4.9, sampleRate))).toBeGreaterThan(-40);
  });
});

describe('block sizes', () => {
  const music = generateMusic(7);
  const events = [
    setValues(0, { mode: 'shimmer', layer: true, blur: 0.2 }),
    tapTrigger(0.61, 'freeze'),
    setValues(1.234, { size: 0.9, pitchSemitones: -5 }),
    tapTrigger(2.77, 'freeze'),
    sendMidi(3.5, [0x90, 67, 100]),
    tapTrigger(5.01, 'clear'),
  ];
  const getRandom = createRandom();
  const randomSizes = Array.from({ length: 10_000 }, () => Math.floor(getRandom() * 64));
  const fixedSizes = [1, 37, 511, 513, 2047, 2048, 2049, 32768];

  test.each([
    ...fixedSizes.map((size) => [String(size), [size]]),
    ['0 and 128', [0, 128]],
    ['10,000 random sizes', randomSizes],
  ])('blocks of %s give the output of blocks of 512', async (_name, blockSizes) => {
    const expected = await (await createPlugin()).render(music, { events, blockSizes: [512] });
    const output = await (await createPlugin()).render(music, { events, blockSizes });
    expect(countDifferences(output, expected)).toBe(0);
  });
});

test('2,000 parameter sets with taps stay finite and within 0 dBFS', async () => {
  const stepSec = 0.1;
  const events = sampleHostValues(2000).flatMap((values, index) => [
    setValues(index * stepSec, { ...values, bypass: false }),
    tapTrigger(index * stepSec, 'freeze'),
  ]);
  const input = generateNoise(2000 * stepSec, { amplitude: 1 });
  const output = await (await createPlugin()).render(input, { events });
  expect(measurePeak(output)).toBeLessThanOrEqual(1);
});

describe.each([NaN, Infinity, 1e30])('%f in the input', (badSample) => {
  function createInput(badSec) {
    const input = concatSignals(generateTone(440, 2), generateSilence(3));
    return input.fill(badSample, badSec * SAMPLE_RATE - 50, badSec * SAMPLE_RATE + 50);
  }

  test('leaves the hold intact', async () => {
    const events = [WET_ONLY, tapTrigger(0.5, 'freeze')];
    const output = await (await createPlugin()).render(createInput(1), { events });
    expect(measurePeak(output)).toBeLessThanOrEqual(1);
    expect(measureFinalLevelDb(output)).toBeCloseTo(TONE_DB, 0);
  });

  test('during a tap leaves the tone sounding', async () => {
    const events = [WET_ONLY, tapTrigger(0.5, 'freeze'), tapTrigger(1, 'freeze')];
    const output = await (await createPlugin()).render(createInput(0.98), { events });
    expect(measurePeak(output)).toBeLessThanOrEqual(1);
    expect(findFinalTones(output, [440])).toEqual([440]);
  });
});

test('after 500 rapid taps and clears, the next freeze is as clean as the first', async () => {
  async function measureFreeze(plugin) {
    const output = await plugin.render(generateToneSequence([440], 5), {
      events: [WET_ONLY, tapTrigger(0.8, 'freeze')],
    });
    const strayDb = measureStrayEnergyDb(computeSpectrum(sliceSeconds(output.left, 2, 6)), [440]);
    return { strayDb, levelDb: measureFinalLevelDb(output) };
  }
  const plugin = await createPlugin();
  const first = await measureFreeze(plugin);
  const getRandom = createRandom();
  let timeSec = 0;
  const events = Array.from({ length: 500 }, () => {
    timeSec += 0.001 + 0.249 * getRandom();
    return tapTrigger(timeSec, getRandom() < 0.6 ? 'freeze' : 'clear', 0.0005);
  });
  await plugin.render(generateNoise(timeSec + 0.1), { events });
  const last = await measureFreeze(plugin);
  expect(last.strayDb).toBeLessThan(Math.max(first.strayDb + 1, -80));
  expect(last.levelDb).toBeCloseTo(first.levelDb, 1);
});
