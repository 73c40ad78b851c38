import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AppNotices } from '../components/app/AppNotices';
import { createNavigationTheme } from '../constants/libraryThemes';
import { FontFamily } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';
import { AiDiagnoseScreen } from '../screens/AiDiagnoseScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { ConfigureScreen } from '../screens/ConfigureScreen';
import { DeviceScreen } from '../screens/DeviceScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LegendScreen } from '../screens/LegendScreen';
import { NetworksScreen } from '../screens/NetworksScreen';
import { SavedScanScreen } from '../screens/SavedScanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TimeSyncScreen } from '../screens/TimeSyncScreen';
import { UnlockScreen } from '../screens/UnlockScreen';
import { HomeTabs } from './HomeTabs';
import type { RootRoutes } from './routes';
import type { SheetPresentation } from './sheetPresentation';

const Stack = createNativeStackNavigator<RootRoutes>();
/** From iOS 26, a drag to the right anywhere on a screen goes back, and takes that screen's pan. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator({ sheets }: { sheets: SheetPresentation }): ReactElement {
  const theme = useTheme();
  const { colors } = theme;
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        layout={({ children, descriptors, state }) => (
          <>
            {children}
            <AppNotices
              isTabBarVisible={state.routes[state.index]?.name === 'Home'}
              isSheetOpen={Object.values(descriptors).some(
                ({ options }) => options.presentation === sheets.options.presentation,
              )}
            />
          </>
        )}
        screenOptions={{
          headerStyle: { backgroundColor: colors.header },
          headerTintColor: colors.onHeader,
          headerTitleStyle: { fontFamily: FontFamily.semiBold, fontSize: 17 },
          headerTitleAlign: 'center',
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          // The menu pops several screens at once, past the prompt for pending changes.
          headerBackButtonMenuEnabled: false,
        }}
      >
        <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
        <Stack.Screen name="Device" component={DeviceScreen} />
        <Stack.Screen name="Configure" component={ConfigureScreen} />
        <Stack.Screen name="History" component={HistoryScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen
          name="SavedScan"
          component={SavedScanScreen}
          options={{ title: 'Saved scan', ...EDGE_SWIPE_OPTIONS }}
        />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen
          name="AiDiagnose"
          component={AiDiagnoseScreen}
          options={{ title: 'AI Diagnose' }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Group
          screenLayout={sheets.layout}
          screenOptions={{
            title: '',
            headerShown: false,
            contentStyle: { backgroundColor: colors.surface },
            ...sheets.options,
          }}
        >
          <Stack.Screen name="Legend" component={LegendScreen} />
          <Stack.Screen name="Networks" component={NetworksScreen} />
          <Stack.Screen name="TimeSync" component={TimeSyncScreen} />
          <Stack.Screen name="Unlock" component={UnlockScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
