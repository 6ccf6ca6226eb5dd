import fc from 'fast-check';

import type { Marker } from '../../../src/audio/AudioEngine';
import { moveMarker, removeMarker } from '../../../src/store/export/markerEdits';

/** One marker every 10 seconds. */
function buildMarkers(...actions: Marker['action'][]): Marker[] {
  return actions.map((action, id) => ({ id, action, timeSec: 10 * (id + 1), layer: false }));
}

function getIds(markers: Marker[]) {
  return markers.map(({ id }) => id);
}

test('a freeze can move past another marker', () => {
  const markers = buildMarkers('freeze', 'clear');
  expect(moveMarker(markers, markers[0], 25)).toMatchObject([{ id: 1 }, { id: 0, timeSec: 25 }]);
});

test('no sequence of moves reorders presses and releases', () => {
  const moves = fc.array(fc.record({ index: fc.nat(3), timeSec: fc.nat(60) }));
  const property = fc.property(moves, (sequence) => {
    let markers = buildMarkers('press', 'release', 'press', 'release');
    for (const { index, timeSec } of sequence) {
      markers = moveMarker(markers, markers[index], timeSec);
    }
    expect(getIds(markers)).toEqual([0, 1, 2, 3]);
  });
  fc.assert(property, { seed: 1 });
});

test.each([2, 3])('removing marker %i removes its whole press', (index) => {
  const markers = buildMarkers('press', 'release', 'press', 'release');
  expect(getIds(removeMarker(markers, markers[index]))).toEqual([0, 1]);
});

test('removing a freeze removes nothing else', () => {
  const markers = buildMarkers('press', 'freeze', 'release');
  expect(getIds(removeMarker(markers, markers[1]))).toEqual([0, 2]);
});
