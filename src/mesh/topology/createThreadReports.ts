import { uniqBy } from 'es-toolkit/array';
import type { ThreadAddresses } from '../../matter/decodeNetworkInterface';
import type { ThreadDiagnostics, ThreadRole } from '../../matter/decodeThreadDiagnostics';
import { isRouterRloc16 } from '../../matter/rloc16';
import { isOwnRouteEntry, type NeighborEntry, type RouteEntry } from '../../matter/threadTables';
import type { LastKnownState } from '../model';
import type { AccessoryReading } from '../readings';

/** What one Thread accessory says about itself and its surroundings, before any cross-check. */
export interface ThreadReport {
  accessoryId: string;
  role: ThreadRole | null;
  claimsRouter: boolean;
  claimsLeader: boolean;
  extAddress: string | null;
  /** False for an address from HardwareAddress or an earlier scan, which a table may correct. */
  isAddressReliable: boolean;
  rloc16: number | null;
  /** The RLOC16 of the row in which a router lists itself. */
  ownRouteRloc16: number | null;
  extPanId: string | null;
  meshLocalPrefix: string | null;
  networkName: string | null;
  channel: number | null;
  partitionId: number | null;
  leaderRouterId: number | null;
  neighbors: NeighborEntry[];
  routes: RouteEntry[];
}

function isRouterClaim(thread: ThreadDiagnostics | null, rloc16: number | null): boolean {
  if (thread?.role) return thread.role === 'router' || thread.role === 'leader';
  if (rloc16 !== null) return isRouterRloc16(rloc16);
  return thread?.neighbors?.some(({ isChild }) => isChild) ?? false;
}

function findOwnRoute(routes: RouteEntry[], extAddress: string | null): RouteEntry | undefined {
  const candidates = routes.filter(isOwnRouteEntry);
  if (candidates.length === 1) return candidates[0];
  return candidates.find((entry) => extAddress !== null && entry.extAddress === extAddress);
}

function createThreadReport(
  accessoryId: string,
  thread: ThreadDiagnostics | null,
  addresses: ThreadAddresses,
  lastKnownAddress: string | null,
): ThreadReport {
  const rloc16 = thread?.rloc16 ?? addresses.rloc16;
  const routes = thread?.routeTable ?? [];
  const claimsRouter = isRouterClaim(thread, rloc16);
  const statedAddress = thread?.extAddress ?? addresses.linkLocalExtAddress;
  const ownRoute = claimsRouter
    ? findOwnRoute(routes, statedAddress ?? addresses.hardwareExtAddress)
    : undefined;
  const reliableAddress = statedAddress ?? ownRoute?.extAddress ?? null;
  return {
    accessoryId,
    role: thread?.role ?? null,
    claimsRouter,
    claimsLeader: thread?.role ? thread.role === 'leader' : addresses.hasLeaderLocator,
    extAddress: reliableAddress ?? addresses.hardwareExtAddress ?? lastKnownAddress,
    isAddressReliable: reliableAddress !== null,
    rloc16,
    ownRouteRloc16: ownRoute?.rloc16 ?? null,
    extPanId: thread?.extPanId ?? addresses.extPanId,
    meshLocalPrefix: addresses.meshLocalPrefix ?? thread?.meshLocalPrefix ?? null,
    networkName: thread?.networkName ?? null,
    channel: thread?.channel ?? null,
    partitionId: thread?.partitionId ?? null,
    leaderRouterId: thread?.leaderRouterId ?? null,
    neighbors: thread?.neighbors ?? [],
    routes,
  };
}

/** Accessories that share an extended address share a radio, which only the first one represents. */
export function createThreadReports(
  readings: AccessoryReading[],
  lastKnownStates: Map<string, LastKnownState>,
): ThreadReport[] {
  const reports = readings.flatMap(({ accessory: { id }, diagnostics }) => {
    if (!diagnostics?.addresses) return [];
    const lastKnownAddress = lastKnownStates.get(id)?.extAddress ?? null;
    return createThreadReport(id, diagnostics.thread, diagnostics.addresses, lastKnownAddress);
  });
  return uniqBy(reports, ({ extAddress, accessoryId }) => extAddress ?? accessoryId);
}
