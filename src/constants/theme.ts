import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import type { Mode } from './parameters';

export const COLORS = {
  background: '#0A0F16',
  card: '#111923',
  /** Dialogs, menus, knob caps and hovered controls. */
  raised: '#182331',
  line: '#1E2A39',
  /** Control outlines and empty tracks. */
  track: '#2C3C50',
  /** Dimmed arcs, and waveform bars after the playhead. */
  inactive: '#43566D',
  text: '#EAF4FB',
  secondary: '#8FA3B8',
  ice: '#7FDBFF',
  success: '#8CF0C8',
  warning: '#FFC56B',
  danger: '#FF8A8A',
  backdrop: 'rgba(4, 7, 11, 0.72)',
} as const;

export const MODE_ACCENTS: Readonly<Record<Mode, string>> = {
  freeze: COLORS.ice,
  smear: '#8CF0C8',
  shimmer: '#C9B2FF',
};

/** For glows and fills, where a translucent accent would look grey. */
export const MODE_DEEP_ACCENTS: Readonly<Record<Mode, string>> = {
  freeze: '#1E9BEA',
  smear: '#12A888',
  shimmer: '#8560FF',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { inner: 10, card: 14, pad: 20, round: 999 } as const;
export const TOUCH_TARGET = 44;
export const COLUMN_MAX_WIDTH = 600;
export const DISABLED_OPACITY = 0.4;

/** Each is both the file's base name (Android) and its PostScript name (iOS). Never add a fontWeight. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  smallLabel: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  value: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Appends `alpha` (0 to 1) to a `#RRGGBB` color. */
export function addAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return color + alphaByte.toString(16).padStart(2, '0');
}

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export const PAPER_THEME: MD3Theme = {
  ...MD3DarkTheme,
  // Paper's dialogs have a radius of 7 × roundness.
  roundness: 3,
  fonts: {
    ...PAPER_FONTS,
    headlineSmall: { ...PAPER_FONTS.headlineSmall, ...TEXT_STYLES.title },
    labelLarge: { ...PAPER_FONTS.labelLarge, ...TEXT_STYLES.label },
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: COLORS.ice,
    onPrimary: COLORS.background,
    secondaryContainer: COLORS.track,
    onSecondaryContainer: COLORS.ice,
    background: COLORS.background,
    onBackground: COLORS.text,
    surface: COLORS.card,
    onSurface: COLORS.text,
    surfaceVariant: COLORS.line,
    onSurfaceVariant: COLORS.secondary,
    inverseSurface: COLORS.track,
    inverseOnSurface: COLORS.text,
    inversePrimary: COLORS.ice,
    outline: COLORS.track,
    outlineVariant: COLORS.line,
    error: COLORS.danger,
    onError: COLORS.background,
    backdrop: COLORS.backdrop,
    elevation: {
      level0: 'transparent',
      level1: COLORS.card,
      level2: COLORS.raised,
      level3: COLORS.raised,
      level4: COLORS.raised,
      level5: COLORS.raised,
    },
  },
};

export const NAVIGATION_THEME: NavigationTheme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.ice,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
    border: COLORS.line,
    notification: COLORS.danger,
  },
  fonts: {
    regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
    medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
    bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
    heavy: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  },
};
