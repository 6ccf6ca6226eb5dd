export function assert(condition: boolean, description: string): asserts condition {
  if (!condition) throw new Error(`Expected ${description}`);
}

export function assertEqual(actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  assert(actualJson === expectedJson, `${expectedJson}, but got ${actualJson}`);
}
