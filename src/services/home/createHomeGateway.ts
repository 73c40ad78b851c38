import { parseAttributePath } from '../../matter/attributes';
import { type BorderRouterRecord, decodeBorderRouter } from '../../matter/decodeBorderRouter';
import type { IdentifyIndicator } from '../../matter/findIdentifyTarget';
import { decodeSettings, SETTING_CLUSTER_IDS } from '../../matter/settings/decodeSettings';
import { encodeSettingValue } from '../../matter/settings/encodeSettingValue';
import type { Setting, SettingValue } from '../../matter/settings/Setting';
import type { ClockReading } from '../../matter/time/decodeClock';
import type { Accessory } from '../../mesh/readings';
import { createAccessoryCache } from './createAccessoryCache';
import { createNodeClient } from './createNodeClient';
import type { HomeTransport } from './HomeTransport';
import { identifyAccessory } from './identifyAccessory';
import { type DiagnosticsResult, readDiagnostics } from './readDiagnostics';
import { readTime } from './readTime';
import { type TimeZoneOutcome, writeTime } from './writeTime';

/** Typed access to the home's accessories. Calls reject with `HomeError`. */
export interface HomeGateway {
  listAccessories: () => Promise<Accessory[]>;
  /** Never rejects: a failure is part of the result. */
  readDiagnostics: (accessoryId: string) => Promise<DiagnosticsResult>;
  identify: (accessoryId: string, durationSec: number) => Promise<IdentifyIndicator>;
  /** Resolves to null if the accessory has no clock. */
  readTime: (accessoryId: string) => Promise<ClockReading | null>;
  /** Also sends the phone's time zone to an accessory that keeps one. */
  writeTime: (accessoryId: string, utc: Date) => Promise<TimeZoneOutcome>;
  readSettings: (accessoryId: string) => Promise<Setting[]>;
  writeSetting: (accessoryId: string, attribute: string, value: SettingValue) => Promise<void>;
  discoverBorderRouters: () => Promise<BorderRouterRecord[]>;
}

const BROWSE_DURATION_MS = 3000;

export function createHomeGateway(transport: HomeTransport): HomeGateway {
  const { listAccessories, getAccessory } = createAccessoryCache(transport);
  return {
    listAccessories,
    readDiagnostics: (accessoryId) => readDiagnostics(transport, accessoryId),
    identify: async (accessoryId, durationSec) =>
      identifyAccessory(transport, await getAccessory(accessoryId), durationSec),
    readTime: (accessoryId) => readTime(createNodeClient(transport, accessoryId)),
    writeTime: (accessoryId, utc) => writeTime(createNodeClient(transport, accessoryId), utc),
    readSettings: async (accessoryId) => {
      const node = createNodeClient(transport, accessoryId);
      const { locale } = new Intl.DateTimeFormat().resolvedOptions();
      return decodeSettings(await node.readClusters(SETTING_CLUSTER_IDS), locale);
    },
    writeSetting: async (accessoryId, attribute, value) => {
      const node = createNodeClient(transport, accessoryId);
      const path = parseAttributePath(attribute);
      await node.writeAttribute(path, encodeSettingValue(path, value));
    },
    discoverBorderRouters: async () =>
      (await transport.browseBorderRouters(BROWSE_DURATION_MS)).map(decodeBorderRouter),
  };
}
