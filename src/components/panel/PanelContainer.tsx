import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView, useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSound } from '../../store';
import { AccentContext } from '../AccentContext';
import { MaxFontScaleContext } from '../Text';
import { getPanelMetrics, PANEL_MAX_FONT_SCALE, PanelMetricsContext } from './panelMetrics';

/** Provides the panel's metrics and the mode's accent. It scrolls only if `children` cannot fit. */
export function PanelContainer({ children }: { readonly children: ReactNode }): ReactElement {
  const mode = useSound((state) => state.params.mode);
  const { fontScale } = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right;
  const height = frame.height - insets.top - insets.bottom;
  const metrics = useMemo(
    () => getPanelMetrics({ width, height }, fontScale),
    [width, height, fontScale],
  );

  return (
    <PanelMetricsContext value={metrics}>
      <AccentContext value={mode}>
        <MaxFontScaleContext value={PANEL_MAX_FONT_SCALE}>
          <SafeAreaView role="main" style={styles.container}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { gap: metrics.gap, padding: metrics.padding },
              ]}
            >
              {children}
            </ScrollView>
          </SafeAreaView>
        </MaxFontScaleContext>
      </AccentContext>
    </PanelMetricsContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, userSelect: 'none' },
  content: { flexGrow: 1 },
});
