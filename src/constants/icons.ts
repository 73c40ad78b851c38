import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { DeviceKind } from '../matter/deviceKinds';
import { isRouter } from '../mesh/devices';
import type { DeviceSnapshot } from '../mesh/model';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const ICONS_BY_DEVICE_KIND: Record<DeviceKind, IconName> = {
  borderRouter: 'router-wireless',
  bridge: 'hub-outline',
  lock: 'lock-outline',
  thermostat: 'thermostat',
  windowCovering: 'blinds',
  garageDoor: 'garage',
  airPurifier: 'air-purifier',
  fan: 'fan',
  vacuum: 'robot-vacuum',
  appliance: 'washing-machine',
  camera: 'cctv',
  television: 'television',
  speaker: 'speaker',
  valve: 'pipe-valve',
  smokeAlarm: 'smoke-detector-variant',
  plug: 'power-plug',
  light: 'lightbulb',
  switch: 'light-switch',
  leakSensor: 'water-alert-outline',
  contactSensor: 'door',
  motionSensor: 'motion-sensor',
  airSensor: 'air-filter',
  climateSensor: 'thermometer',
  sensor: 'leak',
  button: 'gesture-tap-button',
};

export function getDeviceIcon(device: DeviceSnapshot): IconName {
  if (device.deviceKind) return ICONS_BY_DEVICE_KIND[device.deviceKind];
  if (isRouter(device)) return 'access-point';
  return device.category === 'nonAccessory' ? 'circle-double' : 'home-automation';
}
