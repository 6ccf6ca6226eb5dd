export const PLUGIN_MESSAGES = {
  stateError: "This project's or preset's Nilas settings are damaged and weren't loaded.",
} as const;
