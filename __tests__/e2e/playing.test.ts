import {
  freezeSound,
  importSong,
  playSource,
  pressButton,
  waitForText,
} from '../../test/e2e/appActions';
import { createToneFile } from '../../test/e2e/audioFiles';
import { recordOutput } from '../../test/e2e/outputTap';
import { INPUT_METHODS, setUpApp } from '../../test/e2e/setUpApp';
import { expectPitch, expectSteadyLevel } from '../../test/e2e/soundAssertions';
import { blockMainThread, interruptAudio } from '../../test/e2e/systemConditions';
import { measureEnvelopeDb } from '../../test/signal';

const { openApp } = setUpApp();

describe.each(INPUT_METHODS)('by $inputMethod', ({ device }) => {
  test('the frozen demo goes on after Stop without decaying', async () => {
    const page = await openApp(device);
    await playSource(page);
    await freezeSound(page);
    await pressButton(page, 'Stop');

    const [, earlyDb, , lateDb] = measureEnvelopeDb(await recordOutput(page, 6), 1.5);
    expect(earlyDb).toBeGreaterThan(-40);
    expect(Math.abs(lateDb - earlyDb)).toBeLessThan(4);
  });

  test('a frozen song keeps its pitch after Stop', async () => {
    const page = await openApp(device);
    await importSong(page, createToneFile(330, 10));
    await playSource(page);
    await freezeSound(page);
    await pressButton(page, 'Stop');

    expectPitch((await recordOutput(page, 2)).left, 330);
  });
});

test('a tap before the first Play is answered at once', async () => {
  const page = await openApp();
  await pressButton(page, 'Freeze');
  await waitForText(page, 'Only silence to freeze');
});

test('Play brings the same hold back after an interruption', async () => {
  const page = await openApp();
  await importSong(page, createToneFile(330, 10));
  await playSource(page);
  await freezeSound(page);

  await interruptAudio(page);
  await waitForText(page, 'Audio was interrupted.');
  await playSource(page);
  await pressButton(page, 'Stop');

  expectPitch((await recordOutput(page, 2)).left, 330);
});

test('a song has no dropout while the main thread is blocked', async () => {
  const page = await openApp();
  await importSong(page, createToneFile(400, 10));
  await playSource(page);
  await recordOutput(page, 0.2);

  // Longer than all the audio that the player and its port can queue.
  const [output] = await Promise.all([recordOutput(page, 5), blockMainThread(page, 5)]);
  expectSteadyLevel(output);
});

test('an uncaught error on the audio thread is reported', async () => {
  const page = await openApp({
    // The processor's constructor then throws inside the worklet.
    prepareContext: (context) =>
      context.addInitScript(() => {
        window.AudioWorkletNode = class extends AudioWorkletNode {
          constructor(audioContext, name, options) {
            super(audioContext, name, { ...options, processorOptions: {} });
          }
        };
      }),
  });
  await pressButton(page, 'Play');
  await waitForText(page, /^The audio engine failed: .+/);
});

test('a browser that cannot run the engine says so', async () => {
  const page = await openApp();
  await page.addInitScript(() => Reflect.deleteProperty(window, 'WebAssembly'));
  await page.reload();
  await waitForText(page, "Nilas can't start");
});
