import { Emitter } from '../../utils/Emitter';
import type { Marker } from '../AudioEngine';
import { isCaptureMarker } from '../isCaptureMarker';
import type { CommandSender } from './CommandSender';
import { GESTURE_ACTIONS } from './protocol';
import type { GestureRecord } from './status';

interface Pass {
  readonly index: number;
  readonly markers: readonly Marker[];
}

/**
 * The markers of one pass through the song. Only a tap in a later pass replaces them, so listening
 * again, or clearing the drone after the song has looped, does not erase a performance.
 */
export class MarkerTrack {
  private readonly changed = new Emitter<readonly Marker[]>();
  readonly onChanged = this.changed.subscribe;

  private markers: readonly Marker[] = [];
  private markedPassIndex: number | null = null;
  /** A later pass that has had gestures, but no tap yet. */
  private untappedPass: Pass | null = null;
  private firstGeneration = 0;
  private nextId = 1;

  constructor(private readonly commands: CommandSender) {}

  getMarkers(): readonly Marker[] {
    return this.markers;
  }

  setMarkers(markers: readonly Marker[]): void {
    this.markers = [...markers].sort(
      (first, second) => first.timeSec - second.timeSec || first.id - second.id,
    );
    this.changed.emit(this.markers);
  }

  /** Gestures from before `firstGeneration` belong to the previous song, and may still arrive. */
  startSong(firstGeneration: number): void {
    this.firstGeneration = firstGeneration;
    this.setMarkers([]);
  }

  recordGesture({ action, timeSec, layer, passIndex, generation }: GestureRecord): void {
    if (generation < this.firstGeneration) return;
    const marker: Marker = {
      id: this.nextId++,
      timeSec,
      action: GESTURE_ACTIONS[action],
      layer: layer !== 0,
    };
    if (passIndex === this.markedPassIndex) this.setMarkers([...this.markers, marker]);
    else this.recordInLaterPass(marker, passIndex);
  }

  private recordInLaterPass(marker: Marker, passIndex: number): void {
    const earlier = this.untappedPass?.index === passIndex ? this.untappedPass.markers : [];
    const markers = [...earlier, marker];
    if (!isCaptureMarker(marker) && this.markers.length > 0) {
      this.untappedPass = { index: passIndex, markers };
      return;
    }
    this.markedPassIndex = passIndex;
    this.commands.send('markPassHold', passIndex);
    this.setMarkers(markers);
  }
}
