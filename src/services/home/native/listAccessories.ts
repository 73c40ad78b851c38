import pTimeout from 'p-timeout';
import { decodeInteger, decodeText } from '../../../matter/decodeValue';
import { type Accessory, isMatterNode } from '../../../mesh/readings';
import { findMatterRole } from './findMatterRole';
import type { HomeGatewayModule, NativeAccessory } from './HomeGatewayModule';
import { findHomeKitKind, hasBattery, hasBatteryLevel } from './homeKitTypes';
import { throwHomeError } from './throwHomeError';

/** A later answer still updates HomeKit's cache, which the next listing returns. */
const BATTERY_TIMEOUT_MS = 1500;

function decodePercent(level: number | undefined): number | null {
  return decodeInteger(level, 0, 100);
}

function convertAccessory(accessory: NativeAccessory, accessories: NativeAccessory[]): Accessory {
  const { id, homeId, homeName, name, isReachable, supportsIdentify } = accessory;
  return {
    id,
    homeId,
    homeName,
    name,
    room: accessory.isInDefaultRoom ? null : decodeText(accessory.roomName),
    isReachable,
    ...findMatterRole(accessory, accessories),
    supportsIdentify,
    deviceKind: findHomeKitKind(accessory),
    manufacturer: decodeText(accessory.manufacturer),
    model: decodeText(accessory.model),
    firmwareVersion: decodeText(accessory.firmwareVersion),
    hasBattery: hasBattery(accessory),
    // The cached level of an unreachable accessory has an unknown age.
    batteryPercent: isReachable ? decodePercent(accessory.batteryLevel) : null,
  };
}

/** Returns null if the read fails or is slow. */
async function readBatteryPercent(
  nativeModule: HomeGatewayModule,
  accessoryId: string,
): Promise<number | null> {
  const read = nativeModule.readBatteryLevel(accessoryId);
  const response = await pTimeout(read, { milliseconds: BATTERY_TIMEOUT_MS }).catch(() => null);
  return response && !response.error ? decodePercent(response.batteryLevel) : null;
}

export async function listAccessories(nativeModule: HomeGatewayModule): Promise<Accessory[]> {
  const nativeAccessories = await nativeModule.listAccessories().catch(throwHomeError);
  return Promise.all(
    nativeAccessories.map(async (nativeAccessory) => {
      const accessory = convertAccessory(nativeAccessory, nativeAccessories);
      // A scan takes a Matter node's level from its Power Source cluster instead.
      const needsBatteryRead =
        accessory.isReachable && !isMatterNode(accessory) && hasBatteryLevel(nativeAccessory);
      if (!needsBatteryRead) return accessory;
      const currentPercent = await readBatteryPercent(nativeModule, accessory.id);
      return { ...accessory, batteryPercent: currentPercent ?? accessory.batteryPercent };
    }),
  );
}
