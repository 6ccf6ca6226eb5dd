import { collectEvents } from '../../../test/contract/collectEvents';
import { DEMO_EXPORT_JOB } from '../../../test/contract/demoExportJob';
import { OfflinePlayer } from '../../../test/player/OfflinePlayer';

let player: OfflinePlayer;

beforeEach(() => {
  player = new OfflinePlayer();
});

test('the job goes from rendering to done', async () => {
  const updates = collectEvents(player.engine.onProgress);
  await player.engine.exportOffline(DEMO_EXPORT_JOB);
  expect([...new Set(updates.map(({ state }) => state))]).toEqual(['rendering', 'done']);
});

test('the file is named after the title and the format', async () => {
  const job = await player.engine.exportOffline({
    ...DEMO_EXPORT_JOB,
    title: 'A/B',
    format: 'm4a256',
  });
  expect(job.outputUri).toBe('A_B.m4a');
});

test('a failure other than a write names its own cause', async () => {
  jest.spyOn(player.exports, 'render').mockRejectedValue(new Error('no AAC encoder'));
  expect(await player.engine.exportOffline(DEMO_EXPORT_JOB)).toMatchObject({
    state: 'failed',
    error: 'no AAC encoder',
  });
});

test.each([
  [{ source: 'song' as const }, 'no song is loaded'],
  [{ lengthSec: NaN }, 'lengthSec NaN'],
  [{ tailSec: -1 }, 'tailSec -1'],
])('a job with %p fails with "%s"', async (changes, cause) => {
  const { error } = await player.engine.exportOffline({ ...DEMO_EXPORT_JOB, ...changes });
  expect(error).toContain(cause);
});

test('a second job fails without disturbing the first', async () => {
  const jobs = await Promise.all([1, 2].map(() => player.engine.exportOffline(DEMO_EXPORT_JOB)));
  expect(jobs.map(({ state }) => state)).toEqual(['done', 'failed']);
});
