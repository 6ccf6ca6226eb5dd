/**
 * The Material Design icons in use. The web builds ship only these glyphs, so run
 * `npm run build:assets` after a change.
 */
export const ICON_NAMES = [
  'alert-circle-outline',
  'alert-outline',
  'arrow-left',
  'check',
  'chevron-left',
  'chevron-right',
  'close',
  'delete-outline',
  'dots-horizontal',
  'export-variant',
  'file-music-outline',
  'folder-open-outline',
  'information-outline',
  'lock-outline',
  'microphone-outline',
  'minus',
  'pencil-outline',
  'play',
  'plus',
  'stop',
  'tray-arrow-down',
  'tray-arrow-up',
] as const;

export type IconName = (typeof ICON_NAMES)[number];
