import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useReducedMotion } from '../components/hooks/useReducedMotion';
import { IconButton } from '../components/IconButton';
import { NoticeOverlay } from '../components/NoticeOverlay';
import { COMMON_STRINGS } from '../constants/strings/common';
import { NAVIGATION_THEME } from '../constants/theme';
import { useServices } from '../store';
import { AboutScreen } from './AboutScreen';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';
import { MainPanelScreen } from './MainPanelScreen';
import { PresetBrowserScreen } from './PresetBrowserScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** Each screen has its own overlay, because iOS presents a modal screen above the app's root view. */
function renderWithNotices({ children }: { readonly children: ReactElement }): ReactElement {
  return (
    <>
      {children}
      <NoticeOverlay />
    </>
  );
}

export function Navigator(): ReactElement {
  const isStandalone = useServices().kind === 'standalone';
  const reducedMotion = useReducedMotion();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderWithNotices}
        screenOptions={({ navigation, route }) => ({
          title: COMMON_STRINGS.screenTitles[route.name],
          animation: reducedMotion ? 'none' : 'default',
          headerTitleAlign: 'center',
          headerShadowVisible: false,
          headerBackVisible: false,
          headerLeft: () => (
            <IconButton
              icon="arrow-left"
              label={COMMON_STRINGS.back}
              onPress={() => navigation.goBack()}
            />
          ),
        })}
      >
        <Stack.Screen
          name="MainPanel"
          component={MainPanelScreen}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="PresetBrowser"
          component={PresetBrowserScreen}
          options={{ presentation: 'modal' }}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        {isStandalone && (
          <>
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
