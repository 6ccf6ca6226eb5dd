import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import type { Preset } from '../../constants/factoryPresets';
import { PARAMETER_BY_ID, type ParameterSet } from '../../constants/parameters';
import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { addAlpha, COLORS, MODE_ACCENTS, RADIUS, SPACING } from '../../constants/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PresetDialogRequest } from './PresetDialog';
import { PresetThumbnail } from './PresetThumbnail';

const SUMMARY_PARAMETER_IDS = [
  'layer',
  'autoFreeze',
  'momentary',
  'pitchSemitones',
  'blur',
  'sparkle',
  'warp',
] as const;

interface PresetRowProps {
  readonly preset: Preset;
  readonly selected: boolean;
  readonly modified: boolean;
  readonly onLoad: (preset: Preset) => void;
  readonly onOpenDialog: (request: PresetDialogRequest) => void;
}

/** The mode, then the controls that set the preset apart from a plain freeze. */
function summarizeParams(params: ParameterSet): string {
  const choiceIds = params.mode === 'shimmer' ? (['mode', 'interval'] as const) : ['mode' as const];
  const choiceLabels = choiceIds.map(
    (id) => PARAMETER_BY_ID[id].choices.find(({ value }) => value === params[id])?.label,
  );
  const activeIds = SUMMARY_PARAMETER_IDS.filter((id) => params[id]);
  return [...choiceLabels, ...activeIds.map((id) => PARAMETER_BY_ID[id].label)]
    .slice(0, 3)
    .join(' · ');
}

function RowContent(props: PresetRowProps): ReactElement {
  const { preset, selected, modified, onLoad, onOpenDialog } = props;
  const accent = MODE_ACCENTS[preset.params.mode];
  return (
    <View
      style={[styles.row, selected && [styles.selected, { borderColor: addAlpha(accent, 0.7) }]]}
    >
      <Touchable
        aria-label={preset.name}
        aria-current={selected}
        accessibilityState={{ selected }}
        accessibilityHint={preset.isFactory ? STRINGS.locked : undefined}
        onPress={() => onLoad(preset)}
        style={styles.loadButton}
      >
        <PresetThumbnail params={preset.params} />
        <View style={styles.fill}>
          <Text variant="label" numberOfLines={1} color={selected ? accent : COLORS.text}>
            {preset.name}
          </Text>
          <Text
            variant="value"
            numberOfLines={1}
            color={modified ? COLORS.warning : COLORS.secondary}
          >
            {modified ? STRINGS.modified : summarizeParams(preset.params)}
          </Text>
        </View>
        {preset.isFactory && (
          <View testID="preset-lock" style={styles.lock}>
            <Icon name="lock-outline" size={16} color={COLORS.secondary} />
          </View>
        )}
      </Touchable>
      {!preset.isFactory && (
        <IconButton
          icon="dots-horizontal"
          label={STRINGS.moreActions(preset.name)}
          color={COLORS.secondary}
          onPress={() => onOpenDialog({ kind: 'menu', preset })}
        />
      )}
    </View>
  );
}

function SwipeableRow(props: PresetRowProps): ReactElement {
  const { preset, onLoad, onOpenDialog } = props;
  const swipeable = useRef<Swipeable>(null);
  const [swiped, setSwiped] = useState(false);

  function renderAction(kind: 'rename' | 'delete'): ReactElement {
    return (
      <Button
        label={STRINGS[kind]}
        variant={kind === 'delete' ? 'danger' : 'secondary'}
        disabled={!swiped}
        onPress={() => {
          swipeable.current?.close();
          onOpenDialog({ kind, preset });
        }}
      />
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.swipeable}
      childrenContainerStyle={styles.fill}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <View aria-hidden={!swiped} style={styles.swipeActions}>
          {renderAction('rename')}
          {renderAction('delete')}
        </View>
      )}
    >
      {/* A swipe with a mouse ends in a click, which must not load the preset. */}
      <RowContent {...props} onLoad={() => !swiped && onLoad(preset)} />
    </Swipeable>
  );
}

export const PresetRow = memo(function PresetRow(props: PresetRowProps) {
  return props.preset.isFactory ? <RowContent {...props} /> : <SwipeableRow {...props} />;
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  swipeable: { flex: 1, borderRadius: RADIUS.card },
  row: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: COLORS.card,
    borderColor: COLORS.line,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  selected: { backgroundColor: COLORS.raised },
  loadButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.card,
    outlineOffset: -2,
  },
  lock: { paddingRight: 14 },
  swipeActions: { flexDirection: 'row', gap: SPACING.xs, paddingLeft: SPACING.xs },
});
