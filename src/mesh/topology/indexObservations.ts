import type { NeighborEntry } from '../../matter/threadTables';
import type { ThreadReport } from './createThreadReports';

/** A row of a router's neighbor table: the strongest evidence about another node. */
export interface Observation {
  observer: ThreadReport;
  entry: NeighborEntry;
}

/** Observations keyed by the extended address that they name, most recent first. */
export type ObservationIndex = Map<string, Observation[]>;

/** A router that heard from a child within this time still has it attached. */
const RECENT_AGE_LIMIT_SEC = 60;

export function isRecentEntry({ ageSec }: NeighborEntry): boolean {
  return ageSec !== null && ageSec < RECENT_AGE_LIMIT_SEC;
}

export function listObservations(reports: ThreadReport[]): Observation[] {
  const getAgeSec = ({ entry }: Observation): number => entry.ageSec ?? Number.MAX_SAFE_INTEGER;
  return reports
    .filter(({ claimsRouter, neighbors }) => claimsRouter || neighbors.some((row) => row.isChild))
    .flatMap((observer) => observer.neighbors.map((entry) => ({ observer, entry })))
    .sort((first, second) => getAgeSec(first) - getAgeSec(second));
}

export function indexObservations(observations: Observation[]): ObservationIndex {
  const index: ObservationIndex = new Map();
  for (const observation of observations) {
    const { extAddress } = observation.entry;
    if (extAddress === null) continue;
    const matches = index.get(extAddress) ?? [];
    matches.push(observation);
    index.set(extAddress, matches);
  }
  return index;
}

export function findObservations(
  index: ObservationIndex,
  extAddress: string | null,
): Observation[] {
  return extAddress === null ? [] : (index.get(extAddress) ?? []);
}
