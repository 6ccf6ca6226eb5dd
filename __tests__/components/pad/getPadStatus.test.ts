import { getPadStatus, type PadState } from '../../../src/components/pad/getPadStatus';

const READY: PadState = {
  mode: 'freeze',
  layer: false,
  momentary: false,
  autoFreeze: false,
  inputState: 'playing',
  frozen: false,
  layerCount: 0,
  clearing: false,
  pressed: false,
  longPressing: false,
  silentTap: false,
};
const HELD = { frozen: true, layerCount: 1 };

test.each<[string, Partial<PadState>]>([
  ['Ready', {}],
  ['Nothing playing', { inputState: 'stopped' }],
  ['Holding', { ...HELD, inputState: 'stopped' }],
  ['Paused', { ...HELD, inputState: 'interrupted' }],
  ['Holding 1 layer', { ...HELD, layer: true }],
  ['Holding 3 layers', { ...HELD, layerCount: 3 }],
  ['Keep pressing to clear', { ...HELD, pressed: true, longPressing: true }],
  ['Clearing', { clearing: true }],
  ['Clearing', { clearing: true, silentTap: true }],
  ['Only silence to freeze', { ...HELD, silentTap: true }],
  ['Listening', { autoFreeze: true }],
  ['Momentary', { momentary: true, clearing: true }],
  ['Smearing', { mode: 'smear' }],
  ['Holding the wash', { mode: 'smear', pressed: true }],
  ['Holding 1 layer', { ...HELD, mode: 'smear', inputState: 'stopped' }],
])('the status is "%s" for %j', (expectedStatus, overrides) => {
  expect(getPadStatus({ ...READY, ...overrides }).status).toBe(expectedStatus);
});

test('with eight layers, the hint warns that a tap replaces the oldest', () => {
  const { hint } = getPadStatus({ ...READY, frozen: true, layer: true, layerCount: 8 });
  expect(hint).toBe('The next tap replaces the oldest');
});
