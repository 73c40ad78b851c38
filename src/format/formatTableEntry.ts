import { formatRloc16, isRouterRloc16 } from '../matter/rloc16';
import { getDisplayName } from '../mesh/devices';
import type { Neighbor } from '../mesh/lists/listNeighbors';
import type { Route } from '../mesh/lists/listRoutes';
import type { DeviceSnapshot } from '../mesh/model';
import { joinDetails } from './joinText';

const RELATION_LABELS: Record<Neighbor['relation'], string> = {
  parent: 'Parent',
  router: 'Router',
  child: 'Child',
  formerChild: 'Former child',
};

/** Names the device of a table row, or by its RLOC16 a node that matches no device. */
export function formatEntryName(device: DeviceSnapshot | undefined, rloc16: number): string {
  if (device) return getDisplayName(device);
  return `${isRouterRloc16(rloc16) ? 'Router' : 'Child'} ${formatRloc16(rloc16)}`;
}

export function formatNeighbor({ relation, entry }: Neighbor): string {
  const lostPercent = entry.messageErrorPercent ?? 0;
  return joinDetails([
    RELATION_LABELS[relation],
    formatRloc16(entry.rloc16),
    lostPercent > 0 && `${lostPercent}% of messages lost`,
  ]);
}

export function formatRoute(route: Route): string {
  switch (route.kind) {
    case 'parent':
      return 'Direct link to its parent';
    case 'throughParent':
      return 'Through its parent';
    case 'direct':
      return 'Direct link';
    case 'noNextHop':
      return 'No next hop listed';
    case 'indirect': {
      const { pathCost } = route.entry;
      return joinDetails([
        `Via ${formatEntryName(route.nextHopDevice, route.nextHopRloc16)}`,
        pathCost !== null && `cost ${pathCost} from there`,
      ]);
    }
  }
}
