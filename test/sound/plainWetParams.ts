/** The hold alone, with nothing that moves its level. */
export const PLAIN_WET_PARAMS = { mix: 1, reverb: 0, motion: 0, spread: 0 };
