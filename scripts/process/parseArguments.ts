export function parseNumber(name: string, text: string, min: number, max = Infinity): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (Number.isFinite(value) && value >= min && value <= max) return value;
  const range = max === Infinity ? `of at least ${min}` : `from ${min} to ${max}`;
  throw new Error(`Invalid ${name} "${text}": expected a number ${range}.`);
}

export function parseInteger(name: string, text: string, min: number, max?: number): number {
  const value = parseNumber(name, text, min, max);
  if (Number.isInteger(value)) return value;
  throw new Error(`Invalid ${name} "${text}": expected an integer.`);
}

/** The item that `getName` names as `text`, ignoring case. */
export function findByName<Item>(
  kind: string,
  text: string,
  items: readonly Item[],
  getName: (item: Item) => string,
): Item {
  const match = items.find((item) => getName(item).toLowerCase() === text.toLowerCase());
  if (match !== undefined) return match;
  throw new Error(`Invalid ${kind} "${text}": expected one of ${items.map(getName).join(', ')}.`);
}
