import type { Subscribe } from '../../src/utils/Emitter';

/** The returned array grows with each event. */
export function collectEvents<Event>(subscribe: Subscribe<Event>): Event[] {
  const events: Event[] = [];
  subscribe((event) => events.push(event));
  return events;
}
