import { isOwnRouteEntry, type NeighborEntry, type RouteEntry } from '../../matter/threadTables';
import type { Link } from '../model';
import { getNodeKey, type MeshNode, type NodeRegistry, type ReportingNode } from './NodeRegistry';

/** The rows that one end of a link holds for the other end. */
interface LinkEntries {
  neighbor?: NeighborEntry | null;
  route?: RouteEntry;
}

/** Only LinkEstablished marks a link; other route rows only prove that the router exists. */
function indexRouterEntries(
  node: ReportingNode,
  registry: NodeRegistry,
): Map<MeshNode, LinkEntries> {
  const entriesByRouter = new Map<MeshNode, LinkEntries>();
  for (const neighbor of node.report.neighbors.filter(({ isChild }) => !isChild)) {
    const router = registry.resolveRouter(node.partition, neighbor);
    if (router) entriesByRouter.set(router, { neighbor });
  }
  for (const route of node.report.routes.filter(({ isLinkEstablished }) => isLinkEstablished)) {
    const router = registry.resolveRouter(node.partition, route);
    if (router) entriesByRouter.set(router, { ...entriesByRouter.get(router), route });
  }
  entriesByRouter.delete(node);
  return entriesByRouter;
}

/** A child also lists routers that it hears, but exchanges no traffic with them. */
function hasRouterTables({ isRouter, rloc16, report }: ReportingNode): boolean {
  if (!isRouter) return false;
  return (
    report.claimsRouter ||
    report.routes.some((entry) => entry.rloc16 === rloc16 && isOwnRouteEntry(entry))
  );
}

/** An end's own measurement is preferred to the copy that it advertised to its peer. */
function getIncomingQuality(own: LinkEntries, peer: LinkEntries): number | null {
  return own.neighbor?.lqi ?? own.route?.lqiIn ?? peer.route?.lqiOut ?? null;
}

export function buildLinks(registry: NodeRegistry, scanId: string): Link[] {
  const reportingNodes = registry.listReportingNodes();
  const entriesByNode = new Map<MeshNode, Map<MeshNode, LinkEntries>>(
    reportingNodes.map((node) => [node, indexRouterEntries(node, registry)]),
  );

  function createLink(from: MeshNode, to: MeshNode): Link {
    const atFrom = to.parent ? { neighbor: to.childEntry } : entriesByNode.get(from)?.get(to);
    const atTo = entriesByNode.get(to)?.get(from);
    return {
      scanId,
      kind: to.parent ? 'parentChild' : 'routerRouter',
      fromKey: getNodeKey(from),
      toKey: getNodeKey(to),
      fromRloc16: from.rloc16,
      toRloc16: to.rloc16,
      lqiIn: getIncomingQuality(atFrom ?? {}, atTo ?? {}),
      lqiOut: getIncomingQuality(atTo ?? {}, atFrom ?? {}),
      rssiIn: atFrom?.neighbor?.rssi ?? null,
      rssiOut: atTo?.neighbor?.rssi ?? null,
    };
  }

  const routerLinksByPair = new Map<string, Link>();
  for (const router of reportingNodes.filter(hasRouterTables)) {
    for (const peer of entriesByNode.get(router)?.keys() ?? []) {
      const isOrdered = getNodeKey(router) < getNodeKey(peer);
      const link = isOrdered ? createLink(router, peer) : createLink(peer, router);
      routerLinksByPair.set(`${link.fromKey} ${link.toKey}`, link);
    }
  }
  const parentLinks = registry.nodes.flatMap((node) =>
    node.parent ? createLink(node.parent, node) : [],
  );
  return [...routerLinksByPair.values(), ...parentLinks];
}
