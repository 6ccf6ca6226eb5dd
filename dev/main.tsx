/** Runs the screens on the silent in-memory stand-ins. `?plugin` shows the plugin's layout. */

import '../web/page.css';
import './switches.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import {
  createPluginServices,
  createStandaloneServices,
} from '../test/standIn/createStandInServices';
import { loadFonts } from '../web/loadFonts';
import { Switches } from './Switches';

const CLOCK_INTERVAL_MS = 50;
const EXPORT_STEP_MS = 400;

const isPlugin = new URLSearchParams(location.search).has('plugin');
const services = isPlugin ? createPluginServices() : createStandaloneServices();

if (services.kind === 'standalone') {
  const { engine } = services;
  engine.exportStepMs = EXPORT_STEP_MS;
  setInterval(() => engine.advanceTime(CLOCK_INTERVAL_MS / 1000), CLOCK_INTERVAL_MS);
}

await loadFonts();
createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <App services={services} />
    <Switches
      storage={services.storage}
      engine={services.kind === 'standalone' ? services.engine : null}
    />
  </>,
);
