import { getParentRloc16, isRouterRloc16 } from '../../matter/rloc16';
import type { ThreadReport } from './createThreadReports';
import {
  findObservations,
  indexObservations,
  isRecentEntry,
  listObservations,
  type ObservationIndex,
} from './indexObservations';

function hasStaleRouterRole(report: ThreadReport, index: ObservationIndex): boolean {
  const { claimsRouter, rloc16, ownRouteRloc16, neighbors, extAddress } = report;
  if (!claimsRouter || neighbors.some(({ isChild }) => isChild)) return false;
  if (rloc16 !== null && isRouterRloc16(rloc16)) return false;
  const [latest] = findObservations(index, extAddress);
  if (!latest?.entry.isChild || !isRecentEntry(latest.entry)) return false;
  // On a child, the route row that has the form of a router's own row is its parent.
  return ownRouteRloc16 === null || ownRouteRloc16 === getParentRloc16(latest.entry.rloc16);
}

/** RoutingRole can still say router after a demotion; the new parent's row is more recent. */
export function correctStaleRouterRoles(reports: ThreadReport[]): ThreadReport[] {
  const index = indexObservations(listObservations(reports));
  return reports.map((report) =>
    hasStaleRouterRole(report, index)
      ? { ...report, role: 'reed', claimsRouter: false, claimsLeader: false, ownRouteRloc16: null }
      : report,
  );
}
