import { createContext, useContext } from 'react';

import type { Mode } from '../constants/parameters';
import { MODE_ACCENTS, MODE_DEEP_ACCENTS } from '../constants/theme';

/** The mode whose accent colors selections, arcs and glows. The Main Panel provides the current one. */
export const AccentContext = createContext<Mode>('freeze');

export function useAccent(): string {
  return MODE_ACCENTS[useContext(AccentContext)];
}

export function useDeepAccent(): string {
  return MODE_DEEP_ACCENTS[useContext(AccentContext)];
}
