import { DEVICE_KINDS, type DeviceKind } from '../../../matter/deviceKinds';
import type { NativeAccessory } from './HomeGatewayModule';

/** A standard HomeKit type is a short ID in this base UUID; any other UUID is a vendor's. */
const STANDARD_TYPE_PATTERN = /^[0-9a-f]{8}-0000-1000-8000-0026bb765291$/i;

const BATTERY_LEVEL_CHARACTERISTIC_ID = 0x68;
const LOW_BATTERY_CHARACTERISTIC_ID = 0x79;

const KINDS_BY_CATEGORY: Record<string, DeviceKind> = {
  Bridge: 'bridge',
  DoorLock: 'lock',
  Fan: 'fan',
  GarageDoorOpener: 'garageDoor',
  IPCamera: 'camera',
  Lightbulb: 'light',
  Outlet: 'plug',
  ProgrammableSwitch: 'button',
  Switch: 'switch',
  Thermostat: 'thermostat',
  WindowCovering: 'windowCovering',
};

const SERVICE_IDS_BY_KIND: Partial<Record<DeviceKind, number[]>> = {
  lock: [0x45],
  thermostat: [0x4a, 0xbc],
  windowCovering: [0x8b, 0x8c],
  garageDoor: [0x41],
  airPurifier: [0xbb, 0xbd],
  fan: [0x40, 0xb7],
  camera: [0x110],
  television: [0xd8],
  speaker: [0x113],
  valve: [0xcf, 0xd0, 0xd7],
  smokeAlarm: [0x7f, 0x87],
  plug: [0x47],
  light: [0x43],
  switch: [0x49],
  leakSensor: [0x83],
  contactSensor: [0x80],
  motionSensor: [0x85, 0x86],
  airSensor: [0x8d, 0x97],
  climateSensor: [0x82, 0x8a],
  sensor: [0x84],
  button: [0x89, 0x121],
};

function listStandardIds(types: string[]): number[] {
  return types
    .filter((type) => STANDARD_TYPE_PATTERN.test(type))
    .map((type) => parseInt(type.slice(0, 8), 16));
}

/** The category describes the whole accessory, but is absent for sensors and newer kinds. */
export function findHomeKitKind(accessory: NativeAccessory): DeviceKind | null {
  const categoryKind = KINDS_BY_CATEGORY[accessory.category ?? ''];
  const isInheritedFromBridge = accessory.isBridged && categoryKind === 'bridge';
  if (categoryKind && !isInheritedFromBridge) return categoryKind;

  const serviceIds = listStandardIds(accessory.serviceTypes);
  const serviceKind = DEVICE_KINDS.find((kind) =>
    SERVICE_IDS_BY_KIND[kind]?.some((id) => serviceIds.includes(id)),
  );
  return serviceKind ?? null;
}

export function hasBatteryLevel({ characteristicTypes }: NativeAccessory): boolean {
  return listStandardIds(characteristicTypes).includes(BATTERY_LEVEL_CHARACTERISTIC_ID);
}

/** Some battery accessories report only whether the battery is low. */
export function hasBattery(accessory: NativeAccessory): boolean {
  const characteristicIds = listStandardIds(accessory.characteristicTypes);
  return hasBatteryLevel(accessory) || characteristicIds.includes(LOW_BATTERY_CHARACTERISTIC_ID);
}
