import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorRecovery } from './src/components/app/ErrorRecovery';
import { ThemeProvider } from './src/components/app/ThemeProvider';
import { FONT_ASSETS } from './src/constants/fontAssets';
import { AppContext } from './src/hooks/AppContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import {
  NATIVE_SHEET_PRESENTATION,
  type SheetPresentation,
} from './src/navigation/sheetPresentation';
import type { Services } from './src/services/Services';
import { createStores, loadStores } from './src/stores/createStores';

interface AppProps {
  services: Services;
  sheets?: SheetPresentation;
}

export function App({
  services,
  sheets = NATIVE_SHEET_PRESENTATION,
}: AppProps): ReactElement | null {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    // The store delivers waiting purchases as soon as `loadStores` connects to it.
    const unsubscribe = context.stores.pro.getState().subscribeToPurchases();
    void loadStores(context.stores);
    return unsubscribe;
  }, [context]);

  // The splash screen stays up until the first view is rendered.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={context}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={ErrorRecovery}>
              <RootNavigator sheets={sheets} />
            </ErrorBoundary>
          </ThemeProvider>
        </AppContext>
        <StatusBar style="light" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
