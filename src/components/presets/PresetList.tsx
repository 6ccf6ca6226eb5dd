import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FACTORY_PRESETS } from '../../constants/factoryPresets';
import { COLORS, COLUMN_MAX_WIDTH, RADIUS, SPACING } from '../../constants/theme';
import { useCurrentPreset, useIsModified, useSound } from '../../store';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { Text } from '../Text';
import type { PresetDialogRequest } from './PresetDialog';
import { PresetRow } from './PresetRow';
import { SectionHeader } from './SectionHeader';
import { useListItems, type ListItem } from './useListItems';

const ITEM_TEXT_HEIGHT = 34;
const ITEM_PADDING = 24;
const CELL_INSET = 2;
const TWO_COLUMN_MIN_WIDTH = 560;
/** A fresh install: the factory presets, two headers and the empty message. */
const INITIAL_ITEM_COUNT = FACTORY_PRESETS.length + 3;
/** The default batch of 10 items takes several frames to render. */
const PRESETS_PER_FRAME = 4;
const FRAME_INTERVAL_MS = 16;

interface PresetListProps {
  readonly query: string;
  readonly onOpenDialog: (request: PresetDialogRequest) => void;
}

interface ListRowProps extends Pick<PresetListProps, 'onOpenDialog'> {
  readonly item: ListItem;
  readonly height: number;
  readonly columnCount: number;
  readonly currentId: string;
  readonly modified: boolean;
}

const ListRow = memo(function ListRow(props: ListRowProps) {
  const { item, height, columnCount, currentId, modified, onOpenDialog } = props;
  const loadPreset = useSound((state) => state.loadPreset);

  function renderContent(): ReactNode {
    if (item.kind === 'header') return <SectionHeader section={item.section} />;
    if (item.kind === 'message') {
      return (
        <View style={styles.message}>
          <Text variant="caption" color={COLORS.secondary}>
            {item.text}
          </Text>
        </View>
      );
    }
    return item.presets.map((preset) => (
      <View key={preset.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        <PresetRow
          preset={preset}
          selected={preset.id === currentId}
          modified={preset.id === currentId && modified}
          onLoad={loadPreset}
          onOpenDialog={onOpenDialog}
        />
      </View>
    ));
  }

  return <View style={[styles.item, { height }]}>{renderContent()}</View>;
});

/** Every item has the same height, so the list can jump to any of a thousand presets at once. */
export function PresetList({ query, onOpenDialog }: PresetListProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  const columnCount = Math.min(width, COLUMN_MAX_WIDTH) >= TWO_COLUMN_MIN_WIDTH * textScale ? 2 : 1;
  const itemHeight = Math.ceil(ITEM_TEXT_HEIGHT * textScale) + ITEM_PADDING;
  const items = useListItems(query, columnCount);
  const currentId = useCurrentPreset().id;
  const modified = useIsModified();

  const list = useRef<FlatList<ListItem>>(null);
  const scrollOffset = useRef(0);
  const revealedId = useRef<string | null>(null);
  const [{ height: listHeight }, handleLayout] = useLayoutSize();

  // Scrolls the current preset into view, once each time that it changes.
  useEffect(() => {
    const index = items.findIndex(
      (item) => item.kind === 'presets' && item.presets.some(({ id }) => id === currentId),
    );
    if (revealedId.current === currentId || listHeight === 0 || index === -1) return;
    revealedId.current = currentId;
    const centerY = (index + 0.5) * itemHeight - scrollOffset.current;
    if (centerY < 0 || centerY > listHeight) {
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }, [currentId, itemHeight, items, listHeight]);

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={({ item }) => (
        <ListRow
          item={item}
          height={itemHeight}
          columnCount={columnCount}
          currentId={currentId}
          modified={modified}
          onOpenDialog={onOpenDialog}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: itemHeight, offset: index * itemHeight })}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={3}
      maxToRenderPerBatch={PRESETS_PER_FRAME / columnCount}
      updateCellsBatchingPeriod={FRAME_INTERVAL_MS}
      scrollEventThrottle={FRAME_INTERVAL_MS}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { borderTopColor: COLORS.line, borderTopWidth: 1 },
  content: { paddingHorizontal: SPACING.lg - CELL_INSET, paddingBottom: SPACING.xl },
  item: { flexDirection: 'row' },
  cell: { padding: CELL_INSET },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: CELL_INSET,
    borderColor: COLORS.track,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
