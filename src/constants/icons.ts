/**
 * The Material Design icons in use. The web builds ship only these glyphs, so run
 * `npm run build:assets` after a change.
 */
export const ICON_NAMES = [
  'alert-circle-outline',
  'alert-outline',
  'arrow-left',
  'check',
  'check-circle-outline',
  'chevron-down',
  'chevron-left',
  'chevron-right',
  'chevron-up',
  'close',
  'content-save-outline',
  'delete-outline',
  'dots-horizontal',
  'dots-vertical',
  'export-variant',
  'file-music-outline',
  'folder-open-outline',
  'headphones',
  'information-outline',
  'keyboard-outline',
  'lock-outline',
  'magnify',
  'microphone-outline',
  'minus',
  'pencil-outline',
  'play',
  'plus',
  'record',
  'repeat',
  'shield-check-outline',
  'snowflake',
  'stop',
  'tray-arrow-down',
  'tray-arrow-up',
  'undo-variant',
] as const;

export type IconName = (typeof ICON_NAMES)[number];
