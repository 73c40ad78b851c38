import type { DeviceRole, DeviceSnapshot } from '../mesh/model';

export const ROLE_LABELS: Record<DeviceRole, string> = {
  leader: 'Leader',
  router: 'Router',
  borderRouter: 'Border router',
  reed: 'Router-eligible end device',
  endDevice: 'End device',
  sleepyEndDevice: 'Sleepy end device',
  unknown: 'Role unknown',
};

/** Describes a device's role in the Thread mesh. */
export function formatRole({ role, isBorderRouter, parentKey }: DeviceSnapshot): string {
  if (isBorderRouter) return role === 'leader' ? 'Leader and border router' : 'Border router';
  return role === 'unknown' && parentKey !== null ? 'Child' : ROLE_LABELS[role];
}
