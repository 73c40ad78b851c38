import type { AttributeMap, AttributePath, TypedFields, TypedValue } from '../../matter/attributes';
import type { BorderRouterService } from '../../matter/decodeBorderRouter';
import type { Accessory } from '../../mesh/readings';

/** An omitted endpoint or attribute is a wildcard. */
export interface ReadPath {
  endpointId?: number;
  clusterId: number;
  attributeId?: number;
}

export interface CommandPath {
  endpointId: number;
  clusterId: number;
  commandId: number;
}

/** Moves values to and from the home system and decides nothing. Rejects with `HomeError`. */
export interface HomeTransport {
  /** Lists the accessories of every home. The first call asks for permission. */
  listAccessories: () => Promise<Accessory[]>;
  /** An absent cluster gives an empty result, and an attribute that fails is left out. */
  readAttributes: (accessoryId: string, path: ReadPath) => Promise<AttributeMap>;
  writeAttribute: (accessoryId: string, path: AttributePath, value: TypedValue) => Promise<void>;
  invokeCommand: (accessoryId: string, path: CommandPath, fields: TypedFields) => Promise<void>;
  /** The home system's own Identify, for accessories that are not Matter nodes. */
  identifyAccessory: (accessoryId: string) => Promise<void>;
  /** Whether Wi-Fi is connected, whatever the default route. */
  hasWifiInterface: () => Promise<boolean>;
  browseBorderRouters: (durationMs: number) => Promise<BorderRouterService[]>;
}
