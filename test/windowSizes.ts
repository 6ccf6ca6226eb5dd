export const PHONE_SIZE = { width: 390, height: 780 };
export const DESKTOP_SIZE = { width: 1440, height: 900 };
