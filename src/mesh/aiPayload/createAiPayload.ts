import { isRouterLink } from '../links';
import type { Snapshot } from '../model';
import { type AiPayload, type AiPayloadOptions, LINK_FIELDS } from './AiPayload';
import { AliasIndex } from './AliasIndex';
import { createPayloadNodes } from './createPayloadNodes';
import { pickKnownFields } from './pickKnownFields';
import { trimPayload } from './trimPayload';

/**
 * Describes a scan for a language model; `JSON.stringify` of the result is what is sent. Throws
 * `PayloadTooLargeError` if trimming cannot make it fit.
 */
export function createAiPayload(snapshot: Snapshot, options: AiPayloadOptions): AiPayload {
  const { scan, partitions, links, weakPoints } = snapshot;
  const aliases = new AliasIndex(snapshot);
  return trimPayload({
    scan: {
      status: scan.status,
      accessoryCount: scan.deviceCount,
      unansweredCount: scan.unansweredCount,
      isDiscoveryComplete: scan.discoveryError === null,
    },
    trimmed: [],
    partitions: partitions.map(({ extPanId, networkName, channel, leaderKey }, index) => ({
      id: index + 1,
      network: aliases.findNetworkAlias(extPanId),
      ...(options.includeNames && { networkName: networkName ?? undefined }),
      channel: channel ?? undefined,
      leader: aliases.findNodeAlias(leaderKey),
    })),
    weakPoints: weakPoints.map(({ reason, deviceKey, peerKey, isRedundant }) => ({
      reason,
      node: aliases.getNodeAlias(deviceKey),
      peer: aliases.findNodeAlias(peerKey),
      isRedundant,
    })),
    nodes: createPayloadNodes(snapshot, aliases, options),
    routerLinks: links.filter(isRouterLink).map((link) => ({
      from: aliases.getNodeAlias(link.fromKey),
      to: aliases.getNodeAlias(link.toKey),
      ...pickKnownFields(link, LINK_FIELDS),
    })),
  });
}
