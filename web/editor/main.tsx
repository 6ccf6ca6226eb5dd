import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { SessionClient } from '../../src/audio/plugin/SessionClient';
import { createPluginServices } from '../../src/services/plugin/createPluginServices';
import { presetFiles } from '../../src/services/web/presetFiles';
import { loadFonts } from '../loadFonts';
import { watchTextEntry } from './watchTextEntry';
import { webKitTransport } from './webKitTransport';

async function startEditor(): Promise<void> {
  const session = new SessionClient(webKitTransport);
  const [services] = await Promise.all([
    createPluginServices(session, presetFiles.open),
    loadFonts(),
  ]);
  watchTextEntry((isTextEntry) => void session.request('setKeyboardFocus', isTextEntry ? 1 : 0));
  // A browser's menu, with Back and Reload, does not belong in a plugin.
  document.addEventListener('contextmenu', (event) => event.preventDefault());
  createRoot(document.getElementById('root') as HTMLElement).render(<App services={services} />);
}

void startEditor();
