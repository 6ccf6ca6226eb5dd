export type JsonObject = Readonly<Record<string, unknown>>;

/** Returns `undefined`, which JSON cannot represent, if `text` is malformed. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
