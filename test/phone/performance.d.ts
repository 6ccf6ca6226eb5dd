/** React Native defines this global, and its types omit it. */
declare const performance: { now(): number };
