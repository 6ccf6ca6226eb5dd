import { buildPlugin, NATIVE_BUILD } from '../../../scripts/buildPlugin/pluginBuild';
import { encodeValue } from '../../../src/audio/parameterEncoding';
import { FACTORY_PRESETS } from '../../../src/constants/factoryPresets';
import { PRESET_PARAMETERS } from '../../../src/constants/parameters';
import { sampleHostValues } from '../../../test/plugin/arbitraryValues';
import { ArdourHome } from '../../../test/plugin/ardour/ArdourHome';
import {
  measureFinalErrorCents,
  measureFinalLevelDb,
  measureLevelDb,
  SILENCE_DB,
  TONE_DB,
} from '../../../test/plugin/holdSignals';
import { measureDecaySec, measureRmsDb, sliceStereoSeconds } from '../../../test/signal';

const AUTOMATE_FREEZE = 'automate(nilas, "Freeze", {{0, 0}, {1, 1}, {1.3, 0}})';
const REPORT_VALUES_FUNCTION = `
  function report_values(name, insert)
    report(name, table.concat({
      ${PRESET_PARAMETERS.map((row) => `get_value(insert, "${row.label}")`).join(', ')}
    }, " "))
  end`;

function expectValues(report, params) {
  const relativeErrors = report.split(' ').map((text, index) => {
    const row = PRESET_PARAMETERS[index];
    const expected = encodeValue(row, params[row.id]);
    return Math.abs(Number(text) - expected) / Math.max(1, Math.abs(expected));
  });
  expect(relativeErrors).toEqual(PRESET_PARAMETERS.map(() => expect.closeTo(0, 5)));
}

beforeAll(() => buildPlugin(NATIVE_BUILD));

describe.each(['vst3', 'lv2'] as const)('%s in Ardour', (format) => {
  let ardour;
  beforeEach(() => {
    ardour = new ArdourHome(format);
  });
  afterEach(() => ardour.remove());

  /** Saves a session whose tone stops after 1.5 s and whose output is the plain hold alone. */
  function saveSession(script, channelCount = 2) {
    return ardour.runLua(`
      local nilas, tone = create_test_session(${channelCount})
      for label, value in pairs({ Mix = 1, Reverb = 0, Motion = 0, Spread = 0 }) do
        set_value(nilas, label, value)
      end
      automate(tone, "On", {{0, 1}, {1.5, 0}})
      wait_for_processing()
      ${script}
      wait_for_processing()
      save_test_session()`);
  }

  test('acceptance check 11: the host reports 2048 samples of latency', () => {
    const { latency } = saveSession(`
      wait_until(function() return nilas:signal_latency() > 0 end)
      report("latency", nilas:signal_latency())`);
    expect(latency).toBe('2048');
  });

  test('acceptance check 11: the decay follows automated Size', async () => {
    saveSession(`
      set_value(nilas, "Reverb", 1)
      automate(tone, "On", {{4, 1}, {5.5, 0}})
      automate(nilas, "Freeze", {{0, 0}, {0.5, 1}, {1, 0}, {4.5, 1}, {5, 0}})
      automate(nilas, "Clear", {{0, 0}, {1.5, 1}, {2, 0}, {6, 1}, {6.5, 0}})
      automate(nilas, "Size", {{0, 0.25}, {3.9, 0.25}, {4, 0.5}})`);
    const output = await ardour.bounce(12);
    const decayRatios = [
      measureDecaySec(sliceStereoSeconds(output, 1.9, 3.8)) / (0.3 * 200 ** 0.25),
      measureDecaySec(sliceStereoSeconds(output, 6.4, 12)) / (0.3 * 200 ** 0.5),
    ];
    expect(Math.min(...decayRatios)).toBeGreaterThan(0.8);
    expect(Math.max(...decayRatios)).toBeLessThan(1.2);
  });

  test('automated Freeze holds a tone in a bounce of the reopened session', async () => {
    saveSession(AUTOMATE_FREEZE);
    const output = await ardour.bounce(5);
    expect(measureLevelDb(output, 0, 0.9)).toBeLessThan(SILENCE_DB);
    expect(measureFinalLevelDb(output)).toBeCloseTo(TONE_DB, 0);
    expect(measureFinalErrorCents(output, 440)).toBeLessThan(0.1);
  });

  test('a mono track holds a tone in both channels', async () => {
    saveSession(AUTOMATE_FREEZE, 1);
    const { left, right } = sliceStereoSeconds(await ardour.bounce(3), 2, 3);
    expect(measureRmsDb(left)).toBeCloseTo(TONE_DB, 0);
    expect(measureRmsDb(right)).toBeCloseTo(TONE_DB, 0);
  });

  test('a mono track with strict I/O holds a tone', async () => {
    saveSession(
      `Session:route_by_name("Track"):set_strict_io(true)
      ${AUTOMATE_FREEZE}`,
      1,
    );
    const panLawDb = -3;
    expect(measureFinalLevelDb(await ardour.bounce(3))).toBeCloseTo(TONE_DB + panLawDb, 0);
  });

  test("the host's bypass passes the input, aligned with the timeline", async () => {
    saveSession(`nilas:enable(false) ${AUTOMATE_FREEZE}`);
    const output = await ardour.bounce(3);
    expect(measureLevelDb(output, 0.1, 1.49)).toBeCloseTo(TONE_DB, 1);
    expect(measureLevelDb(output, 1.53, 3)).toBeLessThan(SILENCE_DB);
  });

  test.each([
    ['keeps', 0, 'true'],
    ['with Clear on Start ends', 1, 'false'],
  ])('starting the transport %s the hold', (_outcome, clearOnStart, expected) => {
    const { isSounding } = saveSession(`
      set_value(nilas, "Clear on Start", ${clearOnStart})
      set_value(nilas, "Freeze", 1)
      wait_until(function() return measure_peak_db() > -30 end)
      Session:request_roll(ARDOUR.TransportRequestSource.TRS_UI)
      wait_until(function() return Session:transport_sample() > 24000 end)
      report("isSounding", measure_peak_db() > -90)
      Session:request_stop(false, false, ARDOUR.TransportRequestSource.TRS_UI)`);
    expect(isSounding).toBe(expected);
  });

  test('a session saved with Freeze on reopens without a hold', async () => {
    saveSession('set_value(nilas, "Freeze", 1)');
    expect(measureRmsDb(await ardour.bounce(3))).toBeLessThan(SILENCE_DB);
  });

  test('a reopened session has every setting', () => {
    const [params] = sampleHostValues(1);
    const assignments = PRESET_PARAMETERS.map(
      (row) => `set_value(nilas, "${row.label}", ${encodeValue(row, params[row.id])})`,
    );
    saveSession(assignments.join('\n'));
    const { values } = ardour.runLua(`${REPORT_VALUES_FUNCTION}
      local nilas = open_test_session()
      wait_for_processing()
      report_values("values", nilas)`);
    expectValues(values, params);
  });

  test('the host loads each of the 16 factory presets by its name', () => {
    const names = FACTORY_PRESETS.map((preset) => JSON.stringify(preset.name));
    const reports = saveSession(`${REPORT_VALUES_FUNCTION}
      local plugin = nilas:plugin(0)
      for _, name in ipairs({${names.join(', ')}}) do
        assert(plugin:load_preset(plugin:preset_by_label(name)), "cannot load " .. name)
        wait_for_processing()
        report_values(name, nilas)
      end`);
    expect(Object.keys(reports)).toHaveLength(16);
    for (const { name, params } of FACTORY_PRESETS) expectValues(reports[name], params);
  });
});
