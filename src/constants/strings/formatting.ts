export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatController(controller: number): string {
  return `CC ${controller}`;
}
