export const STARTUP_STRINGS = {
  title: "Nilas can't start",
  advice: 'Allow this site to store data, or open it in a current Chrome, Edge or Chromium.',
  insecureAdvice: 'Open it from an https:// address or from localhost.',
} as const;
