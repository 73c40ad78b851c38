import type { Diagnostics } from '../matter/decodeDiagnostics';
import type { DeviceKind } from '../matter/deviceKinds';

/** An accessory as the phone's home system lists it. */
export interface Accessory {
  id: string;
  homeId: string;
  homeName: string;
  name: string;
  room: string | null;
  isReachable: boolean;
  isMatter: boolean;
  isBridged: boolean;
  supportsIdentify: boolean;
  deviceKind: DeviceKind | null;
  manufacturer: string | null;
  model: string | null;
  firmwareVersion: string | null;
  hasBattery: boolean;
  batteryPercent: number | null;
}

/** The outcome of reading one accessory during a scan. */
export interface AccessoryReading {
  accessory: Accessory;
  /** Null if no Matter data arrived, or the accessory is not a Matter node. */
  diagnostics: Diagnostics | null;
  readError: string | null;
  readAt: string;
  readDurationMs: number;
}

/** A bridged accessory shares its bridge's node, whose diagnostics are not its own. */
export function isMatterNode({ isMatter, isBridged }: Accessory): boolean {
  return isMatter && !isBridged;
}

export function hasAnswered({ diagnostics, readError }: AccessoryReading): boolean {
  return diagnostics !== null || readError === null;
}
