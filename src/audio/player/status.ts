import { GESTURE_FIELDS, GESTURE_LOG_SIZE, STATUS_FIELDS } from './protocol';

export type PlayerStatus = Readonly<Record<(typeof STATUS_FIELDS)[number], number>>;
export type GestureRecord = Readonly<Record<(typeof GESTURE_FIELDS)[number], number>>;

function decodeFields<Field extends string>(
  fields: readonly Field[],
  values: Float64Array,
  offset: number,
): Record<Field, number> {
  const entries = fields.map((field, index) => [field, values[offset + index]]);
  return Object.fromEntries(entries) as Record<Field, number>;
}

export function decodeStatus(values: Float64Array): PlayerStatus {
  return decodeFields(STATUS_FIELDS, values, 0);
}

/** The gestures after the first `knownCount` that the log still holds, oldest first. */
export function decodeNewGestures(values: Float64Array, knownCount: number): GestureRecord[] {
  const totalCount = values[STATUS_FIELDS.indexOf('gestureCount')];
  const firstIndex = Math.max(knownCount, totalCount - GESTURE_LOG_SIZE);
  const gestures: GestureRecord[] = [];
  for (let index = firstIndex; index < totalCount; index++) {
    const offset = STATUS_FIELDS.length + (index % GESTURE_LOG_SIZE) * GESTURE_FIELDS.length;
    gestures.push(decodeFields(GESTURE_FIELDS, values, offset));
  }
  return gestures;
}
