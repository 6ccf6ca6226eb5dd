import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { DEFAULT_PARAMS } from '../../../src/constants/parameters';
import { createStores } from '../../../src/store/createStores';
import { connectServices, encodeField } from '../../../test/plugin/editor/FakeSession';
import { setUpSessions } from '../../../test/plugin/editor/setUpSessions';

const KEY = 'presets/v1';
const { startSession, getStorageDirectory } = setUpSessions();
const getPresetPath = () => join(getStorageDirectory(), 'presets-v1.json');
const openServices = () => connectServices(startSession().openPage());

async function openStorageWith(text: string) {
  const { storage } = await openServices();
  await storage.update(KEY, () => text);
  return storage;
}

test('an opening editor creates no file', async () => {
  await createStores(await openServices());

  expect(existsSync(getStorageDirectory())).toBe(false);
});

test('any text is stored as UTF-8 and read back unchanged', async () => {
  const { storage } = await openServices();
  const property = fc.asyncProperty(fc.string({ unit: 'binary', minLength: 1 }), async (text) => {
    await storage.update(KEY, () => text);

    expect(readFileSync(getPresetPath(), 'utf8')).toBe(text);
    expect(await storage.read(KEY)).toBe(text);
  });
  await fc.assert(property, { seed: 1 });
});

test('four processes that save 25 presets each at the same time lose none', async () => {
  async function savePresets(prefix: string) {
    const { presets } = await createStores(await openServices());
    for (let index = 0; index < 25; index++) {
      presets.getState().createPreset(`${prefix} "氷" ${index}`, DEFAULT_PARAMS);
      await presets.getState().flushPresets();
    }
  }
  await Promise.all(['A', 'B', 'C', 'D'].map(savePresets));

  const { presets } = await createStores(await openServices());
  expect(presets.getState().userPresets).toHaveLength(100);
});

test('a writer does not wait for a lock that another process holds', async () => {
  mkdirSync(getStorageDirectory());
  const lockHolder = spawn('flock', [join(getStorageDirectory(), '.lock'), '-c', 'echo; cat']);
  await once(lockHolder.stdout, 'data');
  const session = startSession();
  await session.send('1 ready');
  const replies = await session.send(`2 swapStorage ${encodeField('presets-v1')}  QQ==`);
  lockHolder.stdin.end();

  expect(replies).toEqual(['ok 2 0']);
});

test('a failed write is reported and leaves the stored presets intact', async () => {
  const storage = await openStorageWith('old');
  mkdirSync(`${getPresetPath()}.tmp`);

  await expect(storage.update(KEY, () => 'new')).rejects.toThrow('Is a directory');
  expect(await storage.read(KEY)).toBe('old');
});

test('a read-only preset file is not replaced', async () => {
  const storage = await openStorageWith('old');
  chmodSync(getPresetPath(), 0o444);

  await expect(storage.update(KEY, () => 'new')).rejects.toThrow('read-only');
  expect(await storage.read(KEY)).toBe('old');
});

test('a private preset file stays private', async () => {
  const storage = await openStorageWith('old');
  chmodSync(getPresetPath(), 0o600);
  await storage.update(KEY, () => 'new');

  expect(statSync(getPresetPath()).mode & 0o777).toBe(0o600);
});

test('an unreadable file is an error, not an empty list', async () => {
  mkdirSync(getPresetPath(), { recursive: true });
  const { storage } = await openServices();

  await expect(storage.read(KEY)).rejects.toThrow('Is a directory');
});

describe.each([
  ['truncated inside a character', (bytes) => bytes.subarray(0, bytes.indexOf('氷') + 1)],
  ['with an invalid byte', (bytes) => bytes.with(bytes.lastIndexOf('params'), 0xff)],
])('a preset file %s', (_name, corrupt) => {
  let corruptBytes;

  async function savePreset(name) {
    const { presets } = await createStores(await openServices());
    presets.getState().createPreset(name, DEFAULT_PARAMS);
    await presets.getState().flushPresets();
  }

  async function listPresetNames() {
    const { presets } = await createStores(await openServices());
    return presets.getState().userPresets.map(({ name }) => name);
  }

  beforeEach(async () => {
    await savePreset('Air');
    await savePreset('氷');
    corruptBytes = Buffer.from(corrupt(readFileSync(getPresetPath())));
    writeFileSync(getPresetPath(), corruptBytes);
  });

  test('still lists its intact presets', async () => {
    expect(await listPresetNames()).toEqual(['Air']);
  });

  test('takes a new preset', async () => {
    await savePreset('Bell');

    expect(await listPresetNames()).toEqual(['Air', 'Bell']);
  });

  test('is copied once, byte for byte, before it is overwritten', async () => {
    await savePreset('Bell');
    await savePreset('Choir');
    const backups = readdirSync(getStorageDirectory())
      .filter((fileName) => fileName.startsWith('presets-v1-damaged-'))
      .map((fileName) => readFileSync(join(getStorageDirectory(), fileName)));

    expect(backups).toEqual([corruptBytes]);
  });
});

test('a preset file that is a symbolic link is written through', async () => {
  const targetPath = join(getStorageDirectory(), 'synchronized.json');
  mkdirSync(getStorageDirectory());
  writeFileSync(targetPath, 'old');
  symlinkSync(targetPath, getPresetPath());
  await openStorageWith('new');

  expect(readFileSync(targetPath, 'utf8')).toBe('new');
});
