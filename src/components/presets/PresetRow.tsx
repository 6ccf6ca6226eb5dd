import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import type { Preset } from '../../constants/factoryPresets';
import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { addAlpha, COLORS, MODE_ACCENTS, RADIUS, SPACING } from '../../constants/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PresetDialogRequest } from './PresetDialog';
import { PresetThumbnail, THUMBNAIL_WIDTH } from './PresetThumbnail';
import { summarizeParams } from './summarizeParams';

/** At the normal text size. */
const SWIPE_ACTIONS_WIDTH = 184;

interface PresetRowProps {
  readonly preset: Preset;
  readonly selected: boolean;
  readonly modified: boolean;
  readonly onLoad: (preset: Preset) => void;
  readonly onOpenDialog: (request: PresetDialogRequest) => void;
}

function RowContent(props: PresetRowProps): ReactElement {
  const { preset, selected, modified, onLoad, onOpenDialog } = props;
  const accent = MODE_ACCENTS[preset.params.mode];
  const summary = modified ? STRINGS.modified : summarizeParams(preset.params);
  const hints = [selected && STRINGS.current, preset.isFactory && STRINGS.locked, summary];
  return (
    <View
      style={[styles.row, selected && [styles.selected, { borderColor: addAlpha(accent, 0.7) }]]}
    >
      <Touchable
        aria-label={preset.name}
        aria-current={selected}
        accessibilityHint={hints.filter(Boolean).join('. ')}
        onPress={() => onLoad(preset)}
        style={styles.loadButton}
      >
        <PresetThumbnail params={preset.params} />
        <Text
          variant="label"
          numberOfLines={1}
          color={selected ? accent : COLORS.text}
          style={styles.name}
        >
          {preset.name}
        </Text>
        {preset.isFactory && (
          <View testID="preset-lock" style={styles.lock}>
            <Icon name="lock-outline" size={16} color={COLORS.secondary} />
          </View>
        )}
      </Touchable>
      {/* Outside the button, whose visible text must match its accessible name for voice control. */}
      <View aria-hidden style={styles.summary}>
        <Text
          variant="value"
          numberOfLines={1}
          color={modified ? COLORS.warning : COLORS.secondary}
        >
          {summary}
        </Text>
      </View>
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
  const actionsWidth = SWIPE_ACTIONS_WIDTH * Math.max(1, useWindowDimensions().fontScale);

  function renderAction(kind: 'rename' | 'delete'): ReactElement {
    return (
      <Button
        label={STRINGS[kind]}
        variant={kind === 'delete' ? 'danger' : 'secondary'}
        onPress={() => {
          swipeable.current?.close();
          onOpenDialog({ kind, preset });
        }}
        style={styles.swipeAction}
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
        // The buttons mount with the swipe, so that a scrolling list does not have to build them.
        <View style={[styles.swipeActions, { width: actionsWidth }]}>
          {swiped && renderAction('rename')}
          {swiped && renderAction('delete')}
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
  name: { flex: 1, transform: [{ translateY: '-45%' }] },
  summary: {
    position: 'absolute',
    top: '52%',
    left: SPACING.sm + THUMBNAIL_WIDTH + SPACING.md,
    right: SPACING.xxl + SPACING.xs,
    pointerEvents: 'none',
  },
  lock: { paddingRight: 14 },
  swipeActions: { flexDirection: 'row', gap: SPACING.xs, paddingLeft: SPACING.xs },
  swipeAction: { flexGrow: 1 },
});
