/** Text of the shared components and the navigation. Each screen has a file of its own. */
export const COMMON_STRINGS = {
  appName: 'Nilas',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  screenTitles: {
    MainPanel: 'Nilas',
    PresetBrowser: 'Presets',
    Import: 'Import',
    Export: 'Export',
    About: 'About',
  },
  crashTitle: 'The screen could not be drawn',
  crashMessage: 'Your presets and the held sound are safe.',
  crashAction: 'Reopen the panel',
  songPosition: 'Song position',
  describePosition: (position: string, duration: string): string => `${position} of ${duration}`,
} as const;
