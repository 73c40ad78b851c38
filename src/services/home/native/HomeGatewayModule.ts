import type { AttributePath } from '../../../matter/attributes';
import type { BorderRouterService } from '../../../matter/decodeBorderRouter';
import type { CommandPath, ReadPath } from '../HomeTransport';
import type { ReceivedDataValue } from './dataValues';

/** An `HMAccessory`. A property that is nil there is absent here. */
export interface NativeAccessory {
  id: string;
  homeId: string;
  homeName: string;
  name: string;
  roomName?: string;
  /** HomeKit puts an accessory that has no room in a default one. */
  isInDefaultRoom: boolean;
  isReachable: boolean;
  isBridged: boolean;
  bridgedAccessoryIds: string[];
  /** Decimal. Absent or "0" if the accessory has no Matter node. */
  matterNodeId?: string;
  supportsIdentify: boolean;
  manufacturer?: string;
  model?: string;
  firmwareVersion?: string;
  /** The suffix of an `HMAccessoryCategoryType` constant. */
  category?: string;
  /** HomeKit Accessory Protocol UUIDs. */
  serviceTypes: string[];
  characteristicTypes: string[];
  /** HomeKit's cached percentage. */
  batteryLevel?: number;
}

/** A rejection, or the `error` of a response. */
export interface NativeError {
  /** A `HomeErrorCode`, unless Expo itself rejected the call. */
  code: string;
  message: string;
  matterStatus?: number;
  clusterStatus?: number;
}

/** Expo gives a rejection only a code and a message, so a framework's error arrives as a value. */
interface NativeResponse {
  error?: NativeError;
}

/** The result for one path. Its `error` concerns that path alone. */
export interface MatterEntry extends NativeResponse {
  path?: AttributePath;
  data?: ReceivedDataValue;
}

export interface MatterResponse extends NativeResponse {
  entries: MatterEntry[];
}

interface ReadRequest extends ReadPath {
  accessoryId: string;
}

interface DataRequest {
  accessoryId: string;
  dataValueJson: string;
}

/** The functions of `modules/home-gateway`. */
export interface HomeGatewayModule {
  listAccessories: () => Promise<NativeAccessory[]>;
  readBatteryLevel: (accessoryId: string) => Promise<NativeResponse & { batteryLevel?: number }>;
  identifyAccessory: (accessoryId: string) => Promise<NativeResponse>;
  readAttributes: (request: ReadRequest) => Promise<MatterResponse>;
  writeAttribute: (request: DataRequest & AttributePath) => Promise<MatterResponse>;
  invokeCommand: (request: DataRequest & CommandPath) => Promise<MatterResponse>;
  hasWifiInterface: () => Promise<boolean>;
  browseBorderRouters: (durationMs: number) => Promise<BorderRouterService[]>;
}
