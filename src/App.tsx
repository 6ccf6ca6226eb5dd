import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { COLORS, PAPER_THEME } from './constants/theme';
import { Navigator } from './screens/Navigator';
import type { Services } from './services/Services';
import { StoreProvider } from './store';

/** The whole interface. Each shell's entry point builds `services` and hands them in. */
export function App({ services }: { readonly services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider services={services}>
          <PaperProvider theme={PAPER_THEME}>
            <ErrorBoundary>
              <Navigator />
            </ErrorBoundary>
          </PaperProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
