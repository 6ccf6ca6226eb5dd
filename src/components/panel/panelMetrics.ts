import { createContext, useContext } from 'react';

import { SPACING } from '../../constants/theme';
import { clamp } from '../../utils/clamp';
import type { Size } from '../hooks/useLayoutSize';

/** The panel's labels grow this far with the system's text size. Its dialogs have no limit. */
export const PANEL_MAX_FONT_SCALE = 1.4;

export interface PanelMetrics {
  /** `portrait` and `landscape` put the knob groups in tabs. The other two show them all. */
  readonly arrangement: 'portrait' | 'landscape' | 'tablet' | 'desktop';
  readonly compact: boolean;
  readonly gap: number;
  readonly padding: number;
  readonly knobSize: number;
  readonly fontScale: number;
}

function selectArrangement(width: number, height: number): PanelMetrics['arrangement'] {
  if (width >= 940 && height >= 600 && width > height) return 'desktop';
  if (width >= 680 && height >= 900) return 'tablet';
  return width >= 640 && width > height ? 'landscape' : 'portrait';
}

/** Larger text is laid out like a proportionally smaller window. */
export function getPanelMetrics(size: Size, systemFontScale: number): PanelMetrics {
  const fontScale = clamp(systemFontScale, 1, PANEL_MAX_FONT_SCALE);
  const width = size.width / fontScale;
  const height = size.height / fontScale;
  const arrangement = selectArrangement(width, height);
  if (arrangement === 'portrait' || arrangement === 'landscape') {
    const columnWidth = arrangement === 'portrait' ? width : width / 2;
    const isShort = height < (arrangement === 'portrait' ? 700 : 410);
    const gap = isShort ? SPACING.xs : SPACING.sm;
    const knobSize = columnWidth < 360 ? 42 : 50;
    const padding = isShort ? 6 : SPACING.sm;
    return { arrangement, compact: true, gap, padding, knobSize, fontScale };
  }
  const isSmall = arrangement === 'desktop' && (width < 1180 || height < 720);
  return isSmall
    ? { arrangement, compact: false, gap: SPACING.sm, padding: SPACING.md, knobSize: 50, fontScale }
    : {
        arrangement,
        compact: false,
        gap: SPACING.md,
        padding: SPACING.lg,
        knobSize: 66,
        fontScale,
      };
}

export const PanelMetricsContext = createContext(getPanelMetrics({ width: 390, height: 780 }, 1));

export function usePanelMetrics(): PanelMetrics {
  return useContext(PanelMetricsContext);
}
