import { formatCount } from './messages';

export const PRESET_STRINGS = {
  search: 'Search',
  searchLabel: 'Search presets',
  mixLock: 'Mix lock',
  sectionTitles: { factory: 'Factory', user: 'Saved' },
  noUserPresets: 'No saved presets yet',
  noMatches: 'No preset matches your search',
  readFailed: "Your saved presets couldn't be read",
  unreadable: (count: number): string =>
    `${formatCount(count, 'stored record')} can't be read. Nilas leaves such records untouched.`,
  locked: 'Factory preset',
  modified: 'Modified',
  save: 'Save',
  saveAs: 'Save as…',
  saveAsTitle: 'Save preset',
  name: 'Name',
  rename: 'Rename',
  renameTitle: 'Rename preset',
  delete: 'Delete',
  deleteTitle: 'Delete preset?',
  deleteQuestion: (name: string): string => `“${name}” will be deleted. This can't be undone.`,
  overwrite: 'Overwrite',
  overwriteTitle: 'Overwrite preset?',
  overwriteQuestion: (name: string): string =>
    `You already have a preset called “${name}”. Its settings will be replaced.`,
  moreActions: (name: string): string => `Actions for ${name}`,
  import: 'Import',
  importLabel: 'Import presets',
  export: 'Export',
  exportLabel: 'Export presets',
  exportOne: 'Export to a file',
} as const;
