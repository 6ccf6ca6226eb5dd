import type { Marker } from '../../audio/AudioEngine';
import { clamp } from '../../utils/clamp';

function isGateMarker({ action }: Marker): boolean {
  return action === 'press' || action === 'release';
}

/** The presses or releases on either side of `marker`, if it is one itself. */
function findGateNeighbors(
  markers: readonly Marker[],
  marker: Marker,
): { previous?: Marker; next?: Marker } {
  const gates = markers.filter(isGateMarker);
  const index = gates.findIndex(({ id }) => id === marker.id);
  return index === -1 ? {} : { previous: gates[index - 1], next: gates[index + 1] };
}

/** Keeps the markers sorted. A press or release stops at the next one, so each pair stays a pair. */
export function moveMarker(
  markers: readonly Marker[],
  marker: Marker,
  targetSec: number,
): Marker[] {
  const { previous, next } = findGateNeighbors(markers, marker);
  const timeSec = clamp(targetSec, previous?.timeSec ?? 0, next?.timeSec ?? Infinity);
  return markers
    .map((other) => (other.id === marker.id ? { ...other, timeSec } : other))
    .sort((left, right) => left.timeSec - right.timeSec);
}

/** Removing a press also removes its release, and the reverse. */
export function removeMarker(markers: readonly Marker[], marker: Marker): Marker[] {
  const { previous, next } = findGateNeighbors(markers, marker);
  const neighbor = marker.action === 'press' ? next : previous;
  const pairedId = neighbor?.action === marker.action ? undefined : neighbor?.id;
  return markers.filter(({ id }) => id !== marker.id && id !== pairedId);
}
