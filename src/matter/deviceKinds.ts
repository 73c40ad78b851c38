/** Matter device type IDs by kind. When an accessory has several, the earlier kind describes it. */
const DEVICE_TYPE_IDS_BY_KIND = {
  borderRouter: [0x0090, 0x0091],
  bridge: [0x000e],
  lock: [0x000a],
  thermostat: [0x0301, 0x0072, 0x0309, 0x050f],
  windowCovering: [0x0202],
  garageDoor: [0x0230],
  airPurifier: [0x002d],
  fan: [0x002b, 0x007a],
  vacuum: [0x0074],
  appliance: [0x0070, 0x0073, 0x0075, 0x0078, 0x0079, 0x007b, 0x007c, 0x050c],
  camera: [0x0142, 0x0143],
  television: [0x0023, 0x0028],
  speaker: [0x0022],
  valve: [0x0042, 0x0303],
  smokeAlarm: [0x0076],
  plug: [0x010a, 0x010b],
  light: [0x0100, 0x0101, 0x010c, 0x010d],
  switch: [0x0103, 0x0104, 0x0105, 0x010f, 0x0110],
  leakSensor: [0x0041, 0x0043, 0x0044],
  contactSensor: [0x0015],
  motionSensor: [0x0107],
  airSensor: [0x002c],
  climateSensor: [0x0302, 0x0305, 0x0307],
  sensor: [0x0106, 0x0306],
  button: [0x000f],
};

export type DeviceKind = keyof typeof DEVICE_TYPE_IDS_BY_KIND;

export const DEVICE_KINDS = Object.keys(DEVICE_TYPE_IDS_BY_KIND) as DeviceKind[];

export function findDeviceKind(deviceTypeIds: number[]): DeviceKind | null {
  const kind = DEVICE_KINDS.find((candidate) =>
    deviceTypeIds.some((id) => DEVICE_TYPE_IDS_BY_KIND[candidate].includes(id)),
  );
  return kind ?? null;
}
