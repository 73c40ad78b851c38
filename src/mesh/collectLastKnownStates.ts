import { MeshGraph } from './MeshGraph';
import type { DeviceSnapshot, LastKnownState, Mesh } from './model';

function getLastKnownState(device: DeviceSnapshot, graph: MeshGraph): LastKnownState | null {
  const { reachable, readAt, extAddress, category, deviceKind, role, parentKey, lqi } = device;
  if (!reachable || readAt === null) return device.lastKnownState;
  return {
    readAt,
    extAddress,
    category,
    deviceKind,
    role,
    parentKey,
    parentName: graph.findDevice(parentKey)?.name ?? null,
    lqi,
    batteryPercent: device.batteryPercent,
  };
}

/** Returns what each accessory last reported, in this scan or before it, keyed by accessory ID. */
export function collectLastKnownStates(mesh: Mesh | null): Map<string, LastKnownState> {
  const states = new Map<string, LastKnownState>();
  if (!mesh) return states;
  const graph = new MeshGraph(mesh);
  for (const device of mesh.devices) {
    const state = getLastKnownState(device, graph);
    if (device.accessoryId !== null && state) states.set(device.accessoryId, state);
  }
  return states;
}
