import { getDisplayName } from '../mesh/devices';
import type { MeshGraph } from '../mesh/MeshGraph';
import type { DeviceRole, DeviceSnapshot } from '../mesh/model';
import { GLOSSARY } from './glossary';

export const ROLE_LABELS: Record<DeviceRole, string> = {
  leader: 'Leader',
  router: 'Router',
  borderRouter: 'Border router',
  reed: 'Router-eligible end device',
  endDevice: 'End device',
  sleepyEndDevice: 'Sleepy end device',
  unknown: 'Role unknown',
};

export const ROLE_EXPLANATIONS: Record<Exclude<DeviceRole, 'unknown'>, string> = {
  leader: GLOSSARY.leader,
  router: GLOSSARY.router,
  borderRouter: GLOSSARY.borderRouter,
  reed: GLOSSARY.reed,
  endDevice: GLOSSARY.child,
  sleepyEndDevice: GLOSSARY.sleepyEndDevice,
};

/** Describes a device's role in the Thread mesh. */
export function formatRole({ role, isBorderRouter, parentKey }: DeviceSnapshot): string {
  if (isBorderRouter) return role === 'leader' ? 'Leader and border router' : 'Border router';
  return role === 'unknown' && parentKey !== null ? 'Child' : ROLE_LABELS[role];
}

const CONNECTION_LABELS: Record<NonNullable<DeviceSnapshot['connection']>, string> = {
  thread: 'Matter over Thread',
  wifi: 'Matter over Wi-Fi',
  ethernet: 'Wired',
  bridged: 'Bridged',
};

/** Returns null for a device that did not answer and whose role no table gives. */
export function formatRoleOrConnection(device: DeviceSnapshot, graph: MeshGraph): string | null {
  const { category, connection, role, parentKey, reachable } = device;
  if (category === 'homeOnly') return 'Home system';
  if (category === 'matterWifi') return connection ? CONNECTION_LABELS[connection] : 'Matter';
  if (role !== 'unknown') return formatRole(device);
  const parent = graph.findDevice(parentKey);
  if (parent) return `Child of ${getDisplayName(parent)}`;
  return reachable ? formatRole(device) : null;
}
