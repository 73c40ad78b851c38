import type { NeighborEntry } from '../../matter/threadTables';
import type { MeshNode, NodeRegistry } from './NodeRegistry';

function isSleepy({ report }: MeshNode): boolean {
  return report?.role === 'sleepyEndDevice';
}

/** Lists the rows of the parent that name no known node and have the sleep mode of `child`. */
function listPossibleEntries(child: MeshNode, registry: NodeRegistry): NeighborEntry[] {
  return (child.parent?.report?.neighbors ?? []).filter(
    ({ isChild, extAddress, isRxOnWhenIdle }) =>
      isChild && !registry.findByAddress(extAddress) && isRxOnWhenIdle !== isSleepy(child),
  );
}

/**
 * A child that reports neither its address nor its RLOC16 is one of its parent's unmatched rows.
 * Returns the rows that such children account for, which would otherwise be drawn a second time.
 * Where one child has one possible row, it takes the values of that row.
 */
export function claimChildEntries(registry: NodeRegistry): Set<NeighborEntry> {
  const children = registry.nodes.filter(
    ({ parent, extAddress, rloc16 }) => parent !== null && extAddress === null && rloc16 === null,
  );
  const claimedEntries = new Set<NeighborEntry>();
  for (const child of children) {
    const entries = listPossibleEntries(child, registry);
    const claimantCount = children.filter(
      (other) => other.parent === child.parent && isSleepy(other) === isSleepy(child),
    ).length;
    if (entries.length > claimantCount) continue;
    for (const entry of entries) claimedEntries.add(entry);

    const [entry] = entries;
    if (claimantCount === 1 && entry?.extAddress) {
      registry.setAddress(child, entry.extAddress);
      child.rloc16 = entry.rloc16;
      child.childEntry = entry;
    }
  }
  return claimedEntries;
}
