import type { NeighborEntry, RouteEntry } from '../../matter/threadTables';
import type { DeviceSnapshot, Mesh } from '../model';

/**
 * Finds the device that a row of `owner`'s tables names. An RLOC16 is unique only within a
 * partition and is reassigned, so it matches only where no extended address contradicts it.
 */
export function findTableDevice(
  { devices }: Mesh,
  owner: DeviceSnapshot,
  { extAddress, rloc16 }: Pick<NeighborEntry | RouteEntry, 'extAddress' | 'rloc16'>,
): DeviceSnapshot | undefined {
  return (
    devices.find((device) => extAddress !== null && device.extAddress === extAddress) ??
    devices.find(
      (device) =>
        device.rloc16 === rloc16 &&
        device.partitionKey === owner.partitionKey &&
        (extAddress === null || device.extAddress === null),
    )
  );
}
