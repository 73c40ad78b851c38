import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement, use } from 'react';
import { Dimensions, Platform } from 'react-native';
import { App } from '../App';
import { ThemeProvider } from '../src/components/app/ThemeProvider';
import { createPhone } from '../src/services/createPhone';
import { shareJsonFile } from '../src/services/shareJsonFile';
import { createFakeServices } from './fakes/createFakeServices';
import { createFakeSettingsStore } from './fakes/createFakeSettingsStore';
import { createFakeTransport } from './fakes/createFakeTransport';
import { persistTier } from './fakes/persistTier';
import { createScenario } from './homes/scenarios';
import { BROWSER_SHEET_PRESENTATION } from './preview/browserSheetPresentation';
import { DevFrame } from './preview/DevFrame';
import type { DevGlobals } from './preview/DevGlobals';
import { downloadJsonFile } from './preview/downloadJsonFile';
import { preventClickAfterGraphTap } from './preview/preventClickAfterGraphTap';
import { INITIAL_SCENARIO_NAME } from './preview/ScenarioPanel';

const isBrowser = Platform.OS === 'web';
const devGlobals = globalThis as DevGlobals;

const settings = createFakeSettingsStore({
  capture: createScenario(INITIAL_SCENARIO_NAME),
  latency: 'realistic',
  ...devGlobals.initialFakeSettings,
});
devGlobals.fakeSettingsStore = settings;
const tierRestoration = persistTier(settings, AsyncStorage);

const services = createFakeServices(settings, createFakeTransport(settings), {
  storage: AsyncStorage,
  phone: createPhone(),
  shareJsonFile: isBrowser ? downloadJsonFile : shareJsonFile,
});
const app = createElement(App, {
  services,
  sheets: isBrowser ? BROWSER_SHEET_PRESENTATION : undefined,
});

function DevApp(): ReactElement {
  use(tierRestoration);
  if (devGlobals.initialFakeSettings) return app;
  return createElement(ThemeProvider, null, createElement(DevFrame, { settings, app }));
}

// React Native Web always reports a fontScale of 1.
if (devGlobals.fontScale !== undefined) Dimensions.get('window').fontScale = devGlobals.fontScale;
if (isBrowser) preventClickAfterGraphTap();
registerRootComponent(DevApp);
