import { spawn } from 'node:child_process';
import { on } from 'node:events';

import { exportFile, importSong, playSource } from '../../test/e2e/appActions';
import { createToneFile } from '../../test/e2e/audioFiles';
import { setUpApp } from '../../test/e2e/setUpApp';
import { VITE_CLI } from '../../test/e2e/viteCli';

const { openApp } = setUpApp();
let server;

afterAll(() => server?.kill());

/** `--force` discards the pre-bundled dependencies, as a fresh clone has none. */
async function startDevServer() {
  server = spawn(process.execPath, [VITE_CLI, '--port', '0', '--force'], {
    env: { ...process.env, NODE_ENV: 'development', NO_COLOR: '1' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  for await (const [output] of on(server.stdout, 'data')) {
    const [url] = /http:\/\/\S+/.exec(String(output)) ?? [];
    if (url) return url;
  }
}

test('the dev server plays and exports on its first load without reloading the page', async () => {
  const baseURL = await startDevServer();
  let loadCount = 0;
  const page = await openApp({
    baseURL,
    prepareContext: (context) =>
      context.on('page', (opened) => opened.on('load', () => loadCount++)),
  });
  await importSong(page, createToneFile(440, 2));
  await playSource(page);
  await exportFile(page, { format: 'M4A AAC 256k' });

  expect(loadCount).toBe(1);
});
