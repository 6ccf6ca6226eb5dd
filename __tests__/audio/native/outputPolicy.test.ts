import { createOutputPolicy, IDLE_STATUS_COUNT } from '../../../src/audio/native/outputPolicy';

const SILENT_STATE = {
  playing: false,
  recording: false,
  interrupted: false,
  clearing: false,
  output: 0,
};

function createSubject(initiallyOpen: boolean) {
  let state = SILENT_STATE;
  let isOpen = initiallyOpen;
  const getState = () => state;
  const output = {
    isOpen: () => isOpen,
    open: async () => void (isOpen = true),
    close: async () => void (isOpen = false),
  };
  const applyPolicy = createOutputPolicy(
    { getPlaybackState: getState, getHoldState: getState, getMeters: getState },
    output,
  );

  function reportStatuses(statusCount: number, changes = {}) {
    state = { ...SILENT_STATE, ...changes };
    for (let index = 0; index < statusCount; index++) applyPolicy();
  }
  return { output, reportStatuses };
}

test('sustained silence closes the output', () => {
  const { output, reportStatuses } = createSubject(true);

  reportStatuses(IDLE_STATUS_COUNT);

  expect(output.isOpen()).toBe(false);
});

test('any sound restarts the idle count', () => {
  const { output, reportStatuses } = createSubject(true);

  reportStatuses(IDLE_STATUS_COUNT - 1);
  reportStatuses(1, { output: 0.1 });
  reportStatuses(IDLE_STATUS_COUNT - 1);

  expect(output.isOpen()).toBe(true);
});

test.each([
  ['a silent source that is playing', { playing: true }],
  ['a recording of silence', { recording: true }],
  ['the quiet end of a Clear fade', { clearing: true }],
  ['a reverb tail at −80 dBFS', { output: 1e-4 }],
])('%s keeps the output open', (_name, changes) => {
  const { output, reportStatuses } = createSubject(true);

  reportStatuses(IDLE_STATUS_COUNT, changes);

  expect(output.isOpen()).toBe(true);
});

test('a hold that becomes audible opens the output', () => {
  const { output, reportStatuses } = createSubject(false);

  reportStatuses(1, { output: 0.1 });

  expect(output.isOpen()).toBe(true);
});

test('the output stays closed during an interruption', () => {
  const { output, reportStatuses } = createSubject(false);

  reportStatuses(1, { interrupted: true, recording: true, clearing: true });

  expect(output.isOpen()).toBe(false);
});
