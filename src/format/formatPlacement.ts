import { getDisplayName } from '../mesh/devices';
import type { DeviceSnapshot } from '../mesh/model';

function formatNameWithRoom(device: DeviceSnapshot): string {
  const name = getDisplayName(device);
  return device.room ? `${name} (${device.room})` : name;
}

/** Where to add a router: "near Garage plug (Garage)", or for a link "between Garage and Stairs". */
export function formatPlacement(device: DeviceSnapshot, peer: DeviceSnapshot | null): string {
  if (!peer) return `near ${formatNameWithRoom(device)}`;
  if (device.room && peer.room && device.room !== peer.room) {
    return `between ${device.room} and ${peer.room}`;
  }
  return `between ${formatNameWithRoom(device)} and ${formatNameWithRoom(peer)}`;
}
