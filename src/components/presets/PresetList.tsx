import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FACTORY_PRESETS, type Preset } from '../../constants/factoryPresets';
import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { COLORS, RADIUS, SPACING } from '../../constants/theme';
import { useCurrentPreset, useIsModified, usePresetFiles, usePresets, useSound } from '../../store';
import { filterByName } from '../../store/presets/presetNames';
import { Button } from '../Button';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { Text } from '../Text';
import type { PresetDialogRequest } from './PresetDialog';
import { PresetRow } from './PresetRow';

const ITEM_TEXT_HEIGHT = 34;
const ITEM_PADDING = 24;

type ListItem =
  | { readonly kind: 'factoryHeader' | 'userHeader'; readonly key: string }
  | { readonly kind: 'message'; readonly key: string; readonly text: string }
  | { readonly kind: 'preset'; readonly key: string; readonly preset: Preset };

interface PresetListProps {
  readonly query: string;
  readonly onOpenDialog: (request: PresetDialogRequest) => void;
}

function buildSection(
  kind: 'factoryHeader' | 'userHeader',
  presets: readonly Preset[],
  emptyText: string,
): ListItem[] {
  const header = { kind, key: kind };
  return presets.length === 0
    ? [header, { kind: 'message', key: `${kind}/empty`, text: emptyText }]
    : [header, ...presets.map((preset) => ({ kind: 'preset' as const, key: preset.id, preset }))];
}

function useListItems(query: string): ListItem[] {
  const userPresets = usePresets((state) => state.userPresets);
  const readFailed = usePresets((state) => state.readFailed);
  return useMemo(() => {
    const noPresetsText = readFailed ? STRINGS.readFailed : STRINGS.noUserPresets;
    const userEmptyText = userPresets.length === 0 ? noPresetsText : STRINGS.noMatches;
    return [
      ...buildSection('factoryHeader', filterByName(FACTORY_PRESETS, query), STRINGS.noMatches),
      ...buildSection('userHeader', filterByName(userPresets, query), userEmptyText),
    ];
  }, [query, readFailed, userPresets]);
}

function PresetFileButtons(): ReactElement {
  const userPresets = usePresets((state) => state.userPresets);
  const { importPresets, exportPresets } = usePresetFiles((state) => state);
  return (
    <>
      <Button
        variant="plain"
        icon="tray-arrow-down"
        label={STRINGS.import}
        aria-label={STRINGS.importLabel}
        onPress={importPresets}
        style={styles.headerButton}
      />
      <Button
        variant="plain"
        icon="tray-arrow-up"
        label={STRINGS.export}
        aria-label={STRINGS.exportLabel}
        disabled={userPresets.length === 0}
        onPress={() => exportPresets(userPresets)}
        style={styles.headerButton}
      />
    </>
  );
}

/** Every item has the same height, so the list can jump to any of a thousand presets at once. */
export function PresetList({ query, onOpenDialog }: PresetListProps): ReactElement {
  const items = useListItems(query);
  const currentId = useCurrentPreset().id;
  const modified = useIsModified();
  const loadPreset = useSound((state) => state.loadPreset);
  const { fontScale } = useWindowDimensions();
  const itemHeight = Math.ceil(ITEM_TEXT_HEIGHT * Math.max(1, fontScale)) + ITEM_PADDING;

  const list = useRef<FlatList<ListItem>>(null);
  const scrollOffset = useRef(0);
  const [{ height: listHeight }, handleLayout] = useLayoutSize();
  const [revealedId, setRevealedId] = useState<string | null>(null);

  /** Scrolls the current preset into view, once each time that it changes. */
  useEffect(() => {
    const index = items.findIndex(({ key }) => key === currentId);
    if (revealedId === currentId || listHeight === 0 || index === -1) return;
    const top = index * itemHeight - scrollOffset.current;
    if (top <= -itemHeight || top >= listHeight) {
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
    setRevealedId(currentId);
  }, [currentId, itemHeight, items, listHeight, revealedId]);

  function renderContent(item: ListItem): ReactElement {
    if (item.kind === 'preset') {
      const selected = item.key === currentId;
      return (
        <PresetRow
          preset={item.preset}
          selected={selected}
          modified={selected && modified}
          onLoad={loadPreset}
          onOpenDialog={onOpenDialog}
        />
      );
    }
    if (item.kind === 'message') {
      return (
        <View style={styles.message}>
          <Text variant="caption" color={COLORS.secondary}>
            {item.text}
          </Text>
        </View>
      );
    }
    return (
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          color={COLORS.secondary}
          style={styles.fill}
        >
          {item.kind === 'userHeader' ? STRINGS.userSection : STRINGS.factorySection}
        </Text>
        {item.kind === 'userHeader' && <PresetFileButtons />}
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      data={items}
      renderItem={({ item }) => (
        <View style={[styles.item, { height: itemHeight }]}>{renderContent(item)}</View>
      )}
      getItemLayout={(_, index) => ({ index, length: itemHeight, offset: index * itemHeight })}
      initialNumToRender={FACTORY_PRESETS.length + 3}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.xs },
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  headerButton: { paddingHorizontal: SPACING.sm, gap: SPACING.xs },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: COLORS.track,
    borderRadius: RADIUS.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
