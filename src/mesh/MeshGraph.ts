import { getPeerKey, indexLinks, isRouterLink } from './links';
import type { DeviceSnapshot, Link, Mesh, Partition } from './model';

/** A mesh with constant-time access to a device and its links. */
export class MeshGraph implements Mesh {
  readonly partitions: Partition[];
  readonly devices: DeviceSnapshot[];
  readonly links: Link[];
  private readonly devicesByKey: Map<string, DeviceSnapshot>;
  private readonly linksByKey: Map<string, Link[]>;

  constructor({ partitions, devices, links }: Mesh) {
    this.partitions = partitions;
    this.devices = devices;
    this.links = links;
    this.devicesByKey = new Map(devices.map((device) => [device.deviceKey, device]));
    this.linksByKey = indexLinks(links);
  }

  findDevice(deviceKey: string | null | undefined): DeviceSnapshot | undefined {
    return deviceKey ? this.devicesByKey.get(deviceKey) : undefined;
  }

  /** For a key that comes from this mesh's own links, partitions or weak points. */
  getDevice(deviceKey: string): DeviceSnapshot {
    const device = this.devicesByKey.get(deviceKey);
    if (!device) throw new Error(`Device not in mesh: deviceKey=${deviceKey}`);
    return device;
  }

  findPartition({ partitionKey }: DeviceSnapshot): Partition | undefined {
    return this.partitions.find((partition) => partition.partitionKey === partitionKey);
  }

  listLinks(deviceKey: string): Link[] {
    return this.linksByKey.get(deviceKey) ?? [];
  }

  listRouterLinks(deviceKey: string): Link[] {
    return this.listLinks(deviceKey).filter(isRouterLink);
  }

  findLink(deviceKey: string, peerKey: string | null): Link | undefined {
    return this.listLinks(deviceKey).find((link) => getPeerKey(link, deviceKey) === peerKey);
  }

  findParentLink(deviceKey: string): Link | undefined {
    return this.listLinks(deviceKey).find(
      (link) => !isRouterLink(link) && link.toKey === deviceKey,
    );
  }

  listChildren(deviceKey: string): DeviceSnapshot[] {
    return this.listLinks(deviceKey)
      .filter((link) => !isRouterLink(link) && link.fromKey === deviceKey)
      .map(({ toKey }) => this.getDevice(toKey));
  }

  /** Returns the keys of all devices joined to `startKeys` by links that pass `isUsable`. */
  findConnectedKeys(startKeys: string[], isUsable: (link: Link) => boolean): Set<string> {
    const connectedKeys = new Set(startKeys);
    // Iterating a Set also visits the members that are added during the loop.
    for (const deviceKey of connectedKeys) {
      for (const link of this.listLinks(deviceKey)) {
        if (isUsable(link)) connectedKeys.add(link.fromKey).add(link.toKey);
      }
    }
    return connectedKeys;
  }
}
