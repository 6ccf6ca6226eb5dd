import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Marker } from '../../audio/AudioEngine';
import { EXPORT_STRINGS as STRINGS } from '../../constants/strings/export';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useSong } from '../../store';
import { moveMarker, removeMarker } from '../../store/export/markerEdits';
import { clamp } from '../../utils/clamp';
import { formatPreciseTime } from '../../utils/formatTime';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { IconButton } from '../IconButton';
import { createSliderProps } from '../sliderProps';
import { Text } from '../Text';
import { Waveform } from '../Waveform';

const STEP_SEC = 0.1;
const FINE_STEP_SEC = 0.01;
const DRAG_THRESHOLD = 4;

function describeMarker({ action, layer, timeSec }: Marker): string {
  const label = action === 'freeze' && layer ? STRINGS.layerMarker : STRINGS.markerActions[action];
  return `${label} at ${formatPreciseTime(timeSec)}`;
}

/** The song's markers, of which there must be at least one, with one of them selected. */
export function MarkerEditor({ durationSec }: { readonly durationSec: number }): ReactElement {
  const { waveform, markers: storedMarkers, setMarkers } = useSong((state) => state);
  const [{ width }, handleLayout] = useLayoutSize();
  const [selectedId, setSelectedId] = useState<number | null>(null);
  const [previewMarkers, setPreviewMarkers] = useState<readonly Marker[] | null>(null);
  const markers = previewMarkers ?? storedMarkers;
  const selected = markers.find(({ id }) => id === selectedId) ?? markers[0];
  const selectedIndex = markers.indexOf(selected);
  const dragOrigin = useRef({ marker: selected, x: 0 });

  function getMovedMarkers(marker: Marker, timeSec: number): Marker[] {
    return moveMarker(storedMarkers, marker, clamp(timeSec, 0, durationSec));
  }

  function moveSelectedBy(offsetSec: number): void {
    setSelectedId(selected.id);
    setMarkers(getMovedMarkers(selected, selected.timeSec + offsetSec));
  }

  function selectNearestMarker(x: number): void {
    const getDistance = ({ timeSec }: Marker): number =>
      Math.abs(timeSec / durationSec - x / width);
    const [marker] = [...markers].sort((left, right) => getDistance(left) - getDistance(right));
    dragOrigin.current = { marker, x };
    setSelectedId(marker.id);
  }

  function getDraggedMarkers(x: number): Marker[] {
    const { marker, x: originX } = dragOrigin.current;
    return getMovedMarkers(marker, marker.timeSec + ((x - originX) / width) * durationSec);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => selectNearestMarker(x))
    .onUpdate(({ x }) => setPreviewMarkers(getDraggedMarkers(x)))
    .onEnd(({ x }, completed) => completed && setMarkers(getDraggedMarkers(x)))
    .onFinalize(() => setPreviewMarkers(null));

  const positionLabel = STRINGS.describeMarker(selectedIndex + 1, markers.length);
  const sliderProps = createSliderProps({
    label: positionLabel,
    min: 0,
    max: Math.ceil(durationSec),
    value: Math.round(selected.timeSec),
    valueText: describeMarker(selected),
    onStep: (stepCount, fine) => moveSelectedBy(stepCount * (fine ? FINE_STEP_SEC : STEP_SEC)),
    onChange: (timeSec) => moveSelectedBy(timeSec - selected.timeSec),
    reset: { label: STRINGS.removeMarker, onReset: removeSelected },
  });

  function removeSelected(): void {
    const remainingMarkers = removeMarker(markers, selected);
    const nextIndex = Math.min(selectedIndex, remainingMarkers.length - 1);
    setSelectedId(nextIndex < 0 ? null : remainingMarkers[nextIndex].id);
    setMarkers(remainingMarkers);
  }

  return (
    <View style={styles.editor}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View {...sliderProps} onLayout={handleLayout} style={styles.track}>
          <Waveform
            peaks={waveform}
            durationSec={durationSec}
            markers={markers}
            selectedMarkerId={selected.id}
            style={styles.waveform}
          />
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <View style={styles.selector}>
          <IconButton
            icon="chevron-left"
            label={STRINGS.previousMarker}
            disabled={selectedIndex === 0}
            onPress={() => setSelectedId(markers[selectedIndex - 1].id)}
          />
          <View accessible aria-live="polite" style={styles.selection}>
            <Text variant="label" style={styles.time}>
              {describeMarker(selected)}
            </Text>
            <Text variant="value" color={COLORS.secondary}>
              {positionLabel}
            </Text>
          </View>
          <IconButton
            icon="chevron-right"
            label={STRINGS.nextMarker}
            disabled={selectedIndex === markers.length - 1}
            onPress={() => setSelectedId(markers[selectedIndex + 1].id)}
          />
        </View>
        <View style={styles.actions}>
          <IconButton
            outlined
            icon="minus"
            label={STRINGS.moveEarlier}
            onPress={() => moveSelectedBy(-STEP_SEC)}
            style={styles.action}
          />
          <IconButton
            outlined
            icon="plus"
            label={STRINGS.moveLater}
            onPress={() => moveSelectedBy(STEP_SEC)}
            style={styles.action}
          />
          <IconButton
            outlined
            icon="delete-outline"
            color={COLORS.danger}
            label={STRINGS.removeMarker}
            onPress={removeSelected}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: COLORS.background,
    borderRadius: RADIUS.card,
  },
  track: { marginHorizontal: SPACING.xs, marginTop: SPACING.xs, cursor: 'pointer' },
  waveform: { height: 80 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  selector: { flexDirection: 'row', flexBasis: 220, flexGrow: 4, alignItems: 'center' },
  selection: { flex: 1, alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', flexGrow: 1, gap: SPACING.sm },
  action: { flexGrow: 1 },
});
