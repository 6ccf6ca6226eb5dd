import { chromium, type Browser, type Page } from 'playwright-core';
import { captureOutput } from '../../scripts/process/runCommand';
import { decodeText } from '../../src/audio/plugin/message';
import { getLaunchOptions } from '../../test/e2e/chromium';
import { FakeSession, getTapEdits } from '../../test/plugin/editor/FakeSession';
import { loadEditorPage } from '../../test/plugin/editor/loadEditorPage';
import { waitFor } from '../../test/plugin/editor/waitFor';

let browser: Browser;
let page: Page;
let session: FakeSession;
let requestedUrls: string[];

const clickButton = (name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function openNameDialog() {
  await clickButton(/^Preset: /);
  await clickButton('Save as…');
}

beforeAll(async () => {
  captureOutput('npm', ['run', 'build:editor']);
  browser = await chromium.launch(getLaunchOptions());
});

beforeEach(async () => {
  session = new FakeSession();
  requestedUrls = [];
  page = await browser.newPage();
  page.on('request', (request) => requestedUrls.push(request.url()));
  await loadEditorPage(page, session);
  await page.getByRole('slider', { name: 'Mix' }).waitFor();
});

afterEach(() => page.close());
afterAll(() => browser.close());

test('the page needs no other file', async () => {
  await openNameDialog();

  expect(requestedUrls).toEqual([]);
});

test('the page may open no connection', async () => {
  await expect(page.evaluate('fetch("data:,")')).rejects.toThrow('Failed to fetch');
});

test('an opening editor only reads', () => {
  const otherCommands = session.commands.filter((command) => !command.startsWith('read'));

  expect(otherCommands).toEqual([]);
});

test('a click on the pad taps Freeze', async () => {
  await clickButton('Freeze');

  await waitFor(() => expect(session.edits).toEqual(getTapEdits('freeze')));
});

test('a key on a knob writes a gesture', async () => {
  await page.getByRole('slider', { name: 'Mix' }).press('ArrowUp');

  await waitFor(() => expect(session.edits.join()).toMatch(/^mix begin,mix set 0\.5\d+,mix end$/));
});

test('the keyboard is requested for a text field and returned with its dialog', async () => {
  const setKeyboardFocus = jest.fn().mockReturnValue([]);
  session.handlers.setKeyboardFocus = setKeyboardFocus;
  await openNameDialog();
  await waitFor(() => expect(setKeyboardFocus).toHaveBeenLastCalledWith('1'));

  await page.keyboard.type('Air Bell\n');
  await waitFor(() => expect(setKeyboardFocus).toHaveBeenLastCalledWith('0'));
});

test('a preset name with markup and Unicode is stored as typed', async () => {
  const name = '</script> "氷" \\ 🧊';
  const swapStorage = jest.fn().mockReturnValue([1]);
  session.handlers.swapStorage = swapStorage;
  await openNameDialog();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');

  const contents = await waitFor(() => decodeText(swapStorage.mock.lastCall[2]));
  expect(JSON.parse(contents)).toMatchObject([{ name }]);
});
