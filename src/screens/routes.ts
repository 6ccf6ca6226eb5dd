import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The plugin has no Import or Export. */
export type RouteName = 'MainPanel' | 'PresetBrowser' | 'Import' | 'Export' | 'About';

export type RouteParams = Record<RouteName, undefined>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
