import type { AttributeMap } from '../../src/matter/attributes';

// Attribute sets for the demo home. Paths are decimal `endpoint/cluster/attribute`.

export const DeviceTypeId = {
  doorLock: 0x000a,
  genericSwitch: 0x000f,
  contactSensor: 0x0015,
  airPurifier: 0x002d,
  leakDetector: 0x0043,
  smokeAlarm: 0x0076,
  dimmerSwitch: 0x0104,
  occupancySensor: 0x0107,
  plug: 0x010a,
  colorTemperatureLight: 0x010c,
  windowCovering: 0x0202,
  thermostat: 0x0301,
  temperatureSensor: 0x0302,
} as const;

export const SECONDS_PER_DAY = 86_400;

/** What every demo Matter node reports: its type, maker, Identify, uptime and no faults. */
export function createNodeAttributes(deviceTypeId: number, model: string): AttributeMap {
  return {
    '0/40/1': 'Example',
    '0/40/3': model,
    '0/40/10': '1.4.2',
    '0/51/1': 2 + (deviceTypeId % 5),
    '0/51/2': (3 + (deviceTypeId % 23)) * SECONDS_PER_DAY + 15_000,
    '0/51/5': [],
    '0/51/6': [],
    '0/51/7': [],
    '1/3/0': 0,
    '1/3/1': 2,
    '1/29/0': [{ 0: deviceTypeId, 1: 1 }],
    '1/29/1': [3, 29],
  };
}

export function createBattery(percent: number, description: string): AttributeMap {
  return { '0/47/12': percent * 2, '0/47/19': description, '0/47/65532': 2, '0/70/0': 120 };
}

export function createCounterAttributes(requestCount: number, lostCount: number): AttributeMap {
  return {
    '0/53/21': 2,
    '0/53/25': requestCount,
    '0/53/26': requestCount - lostCount,
    '0/53/29': requestCount,
  };
}
