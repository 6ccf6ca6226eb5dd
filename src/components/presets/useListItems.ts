import { useMemo } from 'react';

import { FACTORY_PRESETS, type Preset } from '../../constants/factoryPresets';
import { PRESET_STRINGS as STRINGS } from '../../constants/strings/presetBrowser';
import { usePresets } from '../../store';
import { filterByName } from '../../store/presets/presetNames';

export type Section = 'factory' | 'user';

export type ListItem = { readonly key: string } & (
  | { readonly kind: 'header'; readonly section: Section }
  | { readonly kind: 'message'; readonly text: string }
  | { readonly kind: 'presets'; readonly presets: readonly Preset[] }
);

/** Both sections as one flat list, with `columnCount` presets in each item. */
export function useListItems(query: string, columnCount: number): ListItem[] {
  const userPresets = usePresets((state) => state.userPresets);
  const readFailed = usePresets((state) => state.readFailed);

  return useMemo(() => {
    function buildSection(section: Section, allPresets: readonly Preset[]): ListItem[] {
      const items: ListItem[] = [{ kind: 'header', key: section, section }];
      const matches = filterByName(allPresets, query);
      for (let index = 0; index < matches.length; index += columnCount) {
        const presets = matches.slice(index, index + columnCount);
        items.push({ kind: 'presets', key: presets[0].id, presets });
      }
      if (matches.length === 0) {
        const emptyText = readFailed ? STRINGS.readFailed : STRINGS.noUserPresets;
        const text = allPresets.length === 0 ? emptyText : STRINGS.noMatches;
        items.push({ kind: 'message', key: `${section} message`, text });
      }
      return items;
    }
    return [...buildSection('factory', FACTORY_PRESETS), ...buildSection('user', userPresets)];
  }, [columnCount, query, readFailed, userPresets]);
}
