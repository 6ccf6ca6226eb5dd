import { chromium, type Browser } from 'playwright-core';
import { buildPlugin, NATIVE_BUILD } from '../../../scripts/buildPlugin/pluginBuild';
import { getLaunchOptions } from '../../e2e/chromium';
import { buildTestProgram } from '../pluginBuilds';
import { EditorHost } from './EditorHost';
import { PanelDriver } from './PanelDriver';
import { VirtualDisplay } from './VirtualDisplay';

/** Registers Jest hooks that build the plugins and run a display for the whole test file. */
export function setUpDesktop() {
  let display: VirtualDisplay;
  let browser: Browser;

  beforeAll(async () => {
    buildPlugin(NATIVE_BUILD);
    display = await VirtualDisplay.start();
    browser = await chromium.launch(getLaunchOptions());
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => Promise.all([browser.close(), display.stop()]));

  return {
    getDisplay: () => display,
    attachPanel: (windowId: number) => PanelDriver.attach(browser, display, windowId),
  };
}

/** Adds a new CLAP host for each test to `setUpDesktop`. */
export function setUpEditorHost() {
  const { getDisplay, attachPanel } = setUpDesktop();
  let executablePath: string;
  let host: EditorHost;

  beforeAll(() => {
    executablePath = buildTestProgram('nilas_editor_host');
  });
  beforeEach(() => {
    host = new EditorHost(executablePath, getDisplay());
  });
  afterEach(() => host.close());

  /** Creates an instance and waits until its editor shows the Main Panel. */
  async function openEditor(scale = 1) {
    const track = await host.createTrack();
    await track.openEditor(scale);
    const panel = await attachPanel(track.windowId);
    panel.scale = scale;
    await panel.waitForControl('slider', 'Mix');
    return { track, panel };
  }

  return { getDisplay, getHost: () => host, openEditor };
}
