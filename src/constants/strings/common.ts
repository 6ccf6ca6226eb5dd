/** Text of the shared components and the navigation. Each screen has a file of its own. */
export const COMMON_STRINGS = {
  appName: 'Nilas',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  songPosition: 'Song position',
  describePosition: (position: string, duration: string): string => `${position} of ${duration}`,
} as const;
