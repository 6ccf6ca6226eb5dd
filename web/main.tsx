import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createWebServices } from '../src/services/web/createWebServices';
import { loadFonts } from './loadFonts';
import { StartupFailure } from './StartupFailure';

const root = createRoot(document.getElementById('root') as HTMLElement);

Promise.all([createWebServices(), loadFonts()]).then(
  ([services]) => root.render(<App services={services} />),
  (error: unknown) => root.render(<StartupFailure error={error} />),
);
