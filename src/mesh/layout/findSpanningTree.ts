import { sortBy } from 'es-toolkit/array';
import { getLinkQuality } from '../links';
import type { Segment } from './geometry';
import type { LayoutEdge, LayoutNode } from './GraphLayout';

/**
 * Joins all routers in one tree by Kruskal's algorithm: likely paths first, then the best other
 * links. A router that no link joins to the rest gets a branch that is never drawn.
 */
export function findSpanningTree(
  routers: LayoutNode[],
  routerEdges: LayoutEdge[],
): Segment<LayoutNode>[] {
  const getOrder = ({ isEmphasized, link }: LayoutEdge): number =>
    isEmphasized ? -Infinity : -(getLinkQuality(link) ?? 0);
  // A binary tree over the list, which connects all routers and stays shallow.
  const fallbackBranches = routers.map((to, index) => ({
    from: routers[Math.floor(index / 2)] ?? to,
    to,
  }));

  const componentIds = new Map(routers.map((router, index) => [router, index]));
  return [...sortBy(routerEdges, [getOrder]), ...fallbackBranches].filter(({ from, to }) => {
    const keptId = componentIds.get(from) ?? 0;
    const mergedId = componentIds.get(to);
    if (keptId === mergedId) return false;
    for (const router of routers) {
      if (componentIds.get(router) === mergedId) componentIds.set(router, keptId);
    }
    return true;
  });
}
