import { createContext, useContext } from 'react';

import { COLORS } from '../constants/theme';

/** The color of selections and arcs. The Main Panel provides the current mode's. */
export const AccentContext = createContext<string>(COLORS.ice);

export function useAccent(): string {
  return useContext(AccentContext);
}
