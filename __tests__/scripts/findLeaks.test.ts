import { findLeaks } from '../../scripts/soakApp/findLeaks';

const USAGE = {
  heapMb: 12,
  workerHeapMb: 2,
  workletHeapMb: 0.3,
  residentMb: 300,
  nodeCount: 700,
  listenerCount: 800,
  workerCount: 1,
  lockCount: 2,
  songFileCount: 1,
  exportFileCount: 1,
  recordingFileCount: 0,
};

function createCheckpoints(name, values) {
  return values.map((value) => ({ ...USAGE, [name]: value }));
}

test('a leak is described by its figure, its limit and every value', () => {
  expect(findLeaks(createCheckpoints('heapMb', [12, 14, 16, 18, 20]))).toEqual([
    'heapMb grew by more than 2 after the middle checkpoint: 12, 14, 16, 18, 20',
  ]);
});

test('memory may grow in the first half of a run', () => {
  expect(findLeaks(createCheckpoints('heapMb', [12, 15, 16, 16, 16]))).toEqual([]);
});

test('a file that is left behind in the first half of a run is a leak', () => {
  expect(findLeaks(createCheckpoints('recordingFileCount', [0, 1, 1, 1, 1]))).toHaveLength(1);
});

test('a file that is gone again by the last checkpoint is a leak', () => {
  expect(findLeaks(createCheckpoints('exportFileCount', [1, 1, 1, 2, 1]))).toHaveLength(1);
});
