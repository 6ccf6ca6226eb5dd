import { LATENCY_SAMPLES } from '../../../src/constants/engine';
import { FACTORY_PRESETS } from '../../../src/constants/factoryPresets';
import {
  countDifferences,
  findFinalTones,
  generateToneSequence,
  measureFinalErrorCents,
  measureFinalLevelDb,
  measureLevelDb,
  SILENCE_DB,
  TONE_DB,
  WET_ONLY,
} from '../../../test/plugin/holdSignals';
import { setValues, tapTrigger } from '../../../test/plugin/pluginEvents';
import { PluginInstance } from '../../../test/plugin/PluginInstance';
import { setUpPluginHost } from '../../../test/plugin/setUpPluginHost';
import {
  concatSignals,
  generateMusic,
  generateSilence,
  generateTone,
  mapChannels,
  measurePeak,
} from '../../../test/signal';
import { PLAIN_WET_PARAMS } from '../../../test/sound/plainWetParams';

const MUSIC = generateMusic(2);

function freezeTone(plugin) {
  return plugin.render(generateTone(440, 1), { events: [WET_ONLY, tapTrigger(0.5, 'freeze')] });
}

function delayByLatency(signal) {
  return mapChannels(signal, (samples) =>
    concatSignals(new Float32Array(LATENCY_SAMPLES), samples.subarray(0, -LATENCY_SAMPLES)),
  );
}

describe.each(['clap', 'vst3', 'lv2'] as const)('%s', (format) => {
  const createPlugin = setUpPluginHost(format);

  describe('beside the bare engine', () => {
    const createEngine = setUpPluginHost('engine');

    test('gives the same samples', async () => {
      const events = [setValues(0.1, { mode: 'shimmer', warp: 0.5 }), tapTrigger(1, 'freeze')];
      const expected = await (await createEngine()).render(MUSIC, { events, blockSizes: [480] });
      const output = await (await createPlugin()).render(MUSIC, { events, blockSizes: [4096] });
      expect(countDifferences(output, expected)).toBe(0);
    });
  });

  test('reports 2048 samples of latency', async () => {
    const plugin = await createPlugin();
    await plugin.render(generateSilence(0.01));
    expect(await plugin.getLatency()).toBe(2048);
  });

  test('Bypass passes the input bit for bit, 2048 samples late', async () => {
    const plugin = await createPlugin();
    await freezeTone(plugin);
    await plugin.render(generateSilence(1), { events: [setValues(0, { bypass: true })] });
    expect(countDifferences(await plugin.render(MUSIC), delayByLatency(MUSIC))).toBe(0);
  });

  test('a stereo input with a silent right channel is not taken for mono', async () => {
    const output = await (await createPlugin()).render({ ...MUSIC, right: generateSilence(2) });
    expect(measurePeak(output.right)).toBe(0);
  });

  test('a press and release within one block captures once', async () => {
    const plugin = await createPlugin();
    const held = await plugin.render(generateToneSequence([440], 1), {
      events: [WET_ONLY, tapTrigger(0.75, 'freeze', 0.001)],
      blockSizes: [4096],
    });
    const undone = await plugin.render(generateSilence(1), { events: [tapTrigger(0, 'undo')] });
    expect(findFinalTones(held, [440])).toEqual([440]);
    expect(measureFinalLevelDb(undone)).toBeLessThan(SILENCE_DB);
  });

  test('a press in the very first block captures', async () => {
    const plugin = await createPlugin();
    const output = await plugin.render(generateToneSequence([440], 1), {
      events: [WET_ONLY, tapTrigger(0.5, 'freeze')],
      blockSizes: [32768],
    });
    expect(findFinalTones(output, [440])).toEqual([440]);
  });

  test('a press uses the Layer setting of its own frame', async () => {
    const plugin = await createPlugin();
    const output = await plugin.render(generateToneSequence([440, 660], 1), {
      events: [
        WET_ONLY,
        tapTrigger(0.5, 'freeze'),
        setValues(1.5, { layer: true }),
        tapTrigger(1.501, 'freeze', 0.001),
        setValues(1.503, { layer: false }),
      ],
      blockSizes: [32768],
    });
    expect(findFinalTones(output, [440, 660])).toEqual([440, 660]);
  });

  test('Freeze that stays on captures only once', async () => {
    const plugin = await createPlugin();
    const output = await plugin.render(generateToneSequence([440, 660], 1), {
      events: [WET_ONLY, setValues(0.5, { freeze: true }), setValues(1.5, { freeze: true })],
    });
    expect(findFinalTones(output, [440, 660])).toEqual([440]);
  });

  test('Freeze is a gate in Smear', async () => {
    const plugin = await createPlugin();
    const output = await plugin.render(generateToneSequence([440], 3), {
      events: [WET_ONLY, setValues(0, { mode: 'smear' }), tapTrigger(0.5, 'freeze', 2)],
    });
    expect(measureLevelDb(output, 2, 2.4)).toBeCloseTo(TONE_DB, 0);
    expect(measureFinalLevelDb(output)).toBeLessThan(SILENCE_DB);
  });

  test.each([
    ['a transport stop', (plugin) => plugin.render(generateSilence(0.2), { isPlaying: false })],
    ['reactivation', (plugin) => plugin.reactivate()],
    [
      'Bypass',
      (plugin) =>
        plugin.render(generateSilence(1), {
          events: [setValues(0, { bypass: true }), setValues(0.9, { bypass: false })],
        }),
    ],
    [
      'a change to each factory preset',
      (plugin) =>
        plugin.render(generateSilence(8), {
          events: [
            ...FACTORY_PRESETS.map(({ params }, index) => setValues(index / 4, params)),
            setValues(5, PLAIN_WET_PARAMS),
          ],
        }),
    ],
    ['loading state', async (plugin) => plugin.loadState(await plugin.saveState())],
  ])('the hold survives %s', async (_name, interrupt) => {
    const plugin = await createPlugin();
    await freezeTone(plugin);
    await interrupt(plugin);
    expect(findFinalTones(await plugin.render(generateSilence(1)), [440])).toEqual([440]);
  });

  test('a hold keeps its pitch from 48 to 96 kHz', async () => {
    const plugin = await createPlugin();
    await freezeTone(plugin);
    await plugin.reactivate({ sampleRate: 96000 });
    const output = await plugin.render(generateSilence(1, 96000));
    expect(measureFinalErrorCents(output, 440, 96000)).toBeLessThan(0.1);
    expect(measureFinalLevelDb(output)).toBeCloseTo(TONE_DB, 0);
  });

  test('reactivation discards the delayed input of a frozen plugin', async () => {
    const plugin = await createPlugin();
    await plugin.render(MUSIC, { events: [setValues(0, { mix: 0 }), tapTrigger(1, 'freeze')] });
    await plugin.reactivate();
    expect(countDifferences(await plugin.render(MUSIC), delayByLatency(MUSIC))).toBe(0);
  });

  test('reactivation ends the reverb when nothing is held', async () => {
    const plugin = await createPlugin();
    await plugin.render(MUSIC, { events: [setValues(0, { mode: 'smear', size: 1 })] });
    await plugin.reactivate();
    expect(measurePeak(await plugin.render(generateSilence(1)))).toBe(0);
  });

  test.each(['freeze', 'clear', 'undo'])('state saved with %s on does not fire it', async (id) => {
    const source = await createPlugin();
    await source.render(generateSilence(0.1), { events: [WET_ONLY, setValues(0, { [id]: true })] });
    const plugin = await createPlugin();
    await freezeTone(plugin);
    await plugin.render(generateTone(660, 0.5));
    await plugin.loadState(await source.saveState());
    expect(findFinalTones(await plugin.render(generateTone(660, 1)), [440, 660])).toEqual([440]);
  });

  test('a press in the first frame after loading state captures', async () => {
    const plugin = await createPlugin();
    await plugin.render(generateTone(440, 0.5), { events: [WET_ONLY] });
    await plugin.loadState(await plugin.saveState());
    const output = await plugin.render(generateToneSequence([440], 1), {
      events: [tapTrigger(0, 'freeze')],
    });
    expect(findFinalTones(output, [440])).toEqual([440]);
  });

  test.each([
    ['a transport stop', (plugin) => plugin.render(generateTone(660, 0.3), { isPlaying: false })],
    ['reactivation', (plugin) => plugin.reactivate()],
  ])('Clear on Start makes two bounces identical across %s', async (_name, separate) => {
    const plugin = await createPlugin();
    const events = [
      setValues(0, { clearOnStart: true, mode: 'shimmer', blur: 0.25, size: 0.5, freeze: false }),
      setValues(0.7, { size: 1, freeze: true }),
    ];
    const firstBounce = await plugin.render(MUSIC, { events });
    await separate(plugin);
    expect(countDifferences(await plugin.render(MUSIC, { events }), firstBounce)).toBe(0);
  });

  test('eight instances on eight threads each sound as they do alone', async () => {
    const plugins = [];
    const expected = [];
    for (let index = 0; index < 8; index++) {
      const input = generateToneSequence([220 + 55 * index], 1);
      const events = [setValues(0, { blur: index / 8 }), tapTrigger(0.3 + index / 20, 'freeze')];
      expected.push(await (await createPlugin()).render(input, { events }));
      plugins.push(await createPlugin());
      await plugins[index].queueRender(input, { events });
    }
    const outputs = await PluginInstance.renderConcurrently(plugins);
    const differences = outputs.map((output, index) => countDifferences(output, expected[index]));
    expect(differences).toEqual(Array(8).fill(0));
  });
});

// An LV2 plugin has fixed ports and no way to report a tail.
describe.each(['clap', 'vst3'] as const)('%s', (format) => {
  const createPlugin = setUpPluginHost(format);
  const events = [tapTrigger(1, 'freeze')];

  test('reports an infinite tail', async () => {
    expect(await (await createPlugin()).getTail()).toBe(0xffffffff);
  });

  test('a mono input feeds both channels', async () => {
    const expected = await (await createPlugin()).render(MUSIC.left, { events });
    const output = await (await createPlugin({ inputCount: 1 })).render(MUSIC, { events });
    expect(countDifferences(output, expected)).toBe(0);
  });

  test('a mono output is the mean of the stereo output', async () => {
    const stereo = await (await createPlugin()).render(MUSIC.left, { events });
    const plugin = await createPlugin({ inputCount: 1, outputCount: 1 });
    const mean = stereo.left.map((sample, frame) => (sample + stereo.right[frame]) / 2);
    const output = await plugin.render(MUSIC, { events });
    expect(countDifferences(output, { left: mean, right: MUSIC.right })).toBe(0);
  });
});
