import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Throughout, an omitted `scanId` means the latest scan. */
export type ProFeature = { name: 'history' } | { name: 'aiDiagnose' | 'export'; scanId?: string };

export type HomeRoutes = {
  /** `highlightKey` is the device whose likely path the graph highlights. */
  Graph: { highlightKey?: string } | undefined;
  Devices: undefined;
  Batteries: undefined;
  Faults: undefined;
};

export type RootRoutes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  /** With a `scanId`, the device is read-only. */
  Device: { deviceKey: string; scanId?: string };
  Configure: { deviceKey: string };
  History: undefined;
  SavedScan: { scanId: string; highlightKey?: string };
  Compare: { olderScanId: string; newerScanId: string };
  AiDiagnose: { scanId?: string };
  Settings: undefined;
  // Sheets
  Legend: undefined;
  Networks: { scanId?: string };
  TimeSync: { deviceKey: string };
  /** `feature` opens after a purchase. */
  Unlock: { feature?: ProFeature };
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
export type HomeScreenProps<Name extends keyof HomeRoutes> = BottomTabScreenProps<HomeRoutes, Name>;
