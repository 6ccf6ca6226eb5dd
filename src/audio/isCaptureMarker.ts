import type { Marker } from './AudioEngine';

export function isCaptureMarker({ action }: Marker): boolean {
  return action === 'freeze' || action === 'press';
}
