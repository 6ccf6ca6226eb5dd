import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOURCES, type Source } from '../../audio/AudioEngine';
import { SOURCE_STRINGS } from '../../constants/strings/mainPanel';
import { COLORS, SPACING } from '../../constants/theme';
import { usePlayback, useSong } from '../../store';
import { Button } from '../Button';
import { usePanelMetrics } from '../panel/panelMetrics';
import { PanelRow } from '../panel/PanelRow';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { LevelMeters, VerticalLevelMeters } from './LevelMeters';
import { MicrophoneControls } from './MicrophoneControls';
import { PlayButton } from './PlayButton';
import { SongControls } from './SongControls';

const SOURCE_OPTIONS = SOURCES.map((value) => ({ value, label: SOURCE_STRINGS[value] }));
const SOURCE_CONTROLS = { demo: null, mic: <MicrophoneControls />, song: <SongControls /> };

interface SourceBarProps {
  readonly onOpenImport: () => void;
  readonly onOpenExport: () => void;
}

/** Play, the source with its own controls, the meters and Export. */
export function SourceBar({ onOpenImport, onOpenExport }: SourceBarProps): ReactElement {
  const { arrangement } = usePanelMetrics();
  const source = usePlayback((state) => state.source);
  const selectSource = usePlayback((state) => state.selectSource);
  const hasSong = useSong((state) => state.song !== null);
  const sourceControls = SOURCE_CONTROLS[source];
  const singleRow = arrangement === 'desktop';

  function handleSourcePress(pressedSource: Source): void {
    if (pressedSource === 'song' && (!hasSong || source === 'song')) onOpenImport();
    else if (pressedSource !== source) void selectSource(pressedSource);
  }

  return (
    <>
      <PanelRow style={styles.bar}>
        <PlayButton />
        {!singleRow && sourceControls && <VerticalLevelMeters />}
        <SegmentedControl
          label={SOURCE_STRINGS.source}
          options={SOURCE_OPTIONS}
          value={source}
          onChange={handleSourcePress}
          style={singleRow ? styles.wideSources : styles.growing}
        />
        {singleRow && (
          <>
            <View style={styles.fill}>
              {sourceControls ?? (
                <Text variant="caption" color={COLORS.secondary} style={styles.description}>
                  {SOURCE_STRINGS.demoDescription}
                </Text>
              )}
            </View>
            <LevelMeters style={styles.wideMeters} />
          </>
        )}
        <Button
          label={SOURCE_STRINGS.export}
          onPress={onOpenExport}
          style={!singleRow && styles.narrowButton}
        />
      </PanelRow>
      {!singleRow && (sourceControls ?? <LevelMeters />)}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexWrap: 'wrap', alignItems: 'center' },
  fill: { flex: 1 },
  description: { paddingHorizontal: SPACING.xs },
  growing: { flexGrow: 12 },
  wideSources: { minWidth: 240 },
  wideMeters: { width: '16%' },
  // It fills its row when large text wraps it.
  narrowButton: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
