import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { Services } from '../services/Services';
import { createStores, type Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

interface StoreProviderProps {
  /** Read once, on mount. */
  readonly services: Services;
  readonly children: ReactNode;
}

/** Renders `children` once the settings and presets have been read. */
export function StoreProvider({ services, children }: StoreProviderProps): ReactElement | null {
  const [stores, setStores] = useState<Stores | null>(null);
  const creation = useRef<Promise<void> | null>(null);

  useEffect(() => {
    // Strict mode and Fast Refresh run the effect again, which must not subscribe a second time.
    creation.current ??= createStores(services).then(setStores);
  }, [services]);

  return stores && <StoresContext value={stores}>{children}</StoresContext>;
}
