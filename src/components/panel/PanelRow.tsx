import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { usePanelMetrics } from './panelMetrics';

/** A row with the panel's gap between its children. */
export function PanelRow({ style, ...viewProps }: ViewProps): ReactElement {
  const { gap } = usePanelMetrics();
  return <View style={[{ flexDirection: 'row', gap }, style]} {...viewProps} />;
}
