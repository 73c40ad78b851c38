import type { Hop } from '../../mesh/diagnosis/findLikelyPath';
import type { LayoutNode } from '../../mesh/layout/GraphLayout';
import type { Link } from '../../mesh/model';

export const DIMMED_OPACITY = 0.22;

/** The part of the graph that stays at full strength while a path is shown. */
export interface Highlight {
  deviceKeys: Set<string>;
  links: Set<Link>;
}

export function createHighlight(deviceKey: string, hops: Hop[]): Highlight {
  return {
    deviceKeys: new Set([deviceKey, ...hops.map(({ target }) => target.deviceKey)]),
    links: new Set(hops.map(({ link }) => link)),
  };
}

export function getNodeOpacity({ device }: LayoutNode, highlight: Highlight | undefined): number {
  return !highlight || highlight.deviceKeys.has(device.deviceKey) ? 1 : DIMMED_OPACITY;
}
