import { getLowerKnownValue } from '../matter/threadTables';
import type { Link } from './model';

const MAX_WEAK_QUALITY = 1;

/** A link is as good as the worse of its known directions. */
export function getLinkQuality({ lqiIn, lqiOut }: Link): number | null {
  return getLowerKnownValue(lqiIn, lqiOut);
}

/** An unknown quality is neither weak nor good. */
export function isWeakQuality(quality: number | null): boolean {
  return quality !== null && quality <= MAX_WEAK_QUALITY;
}

export function isGoodQuality(quality: number | null): boolean {
  return quality !== null && quality > MAX_WEAK_QUALITY;
}

export function isWeakLink(link: Link): boolean {
  return isWeakQuality(getLinkQuality(link));
}

export function isRouterLink({ kind }: Link): boolean {
  return kind === 'routerRouter';
}

export function getPeerKey({ fromKey, toKey }: Link, deviceKey: string): string {
  return fromKey === deviceKey ? toKey : fromKey;
}

/** Lists each link under the device keys of both its ends. */
export function indexLinks(links: Link[]): Map<string, Link[]> {
  const linksByKey = new Map<string, Link[]>();
  for (const link of links) {
    for (const deviceKey of [link.fromKey, link.toKey]) {
      const deviceLinks = linksByKey.get(deviceKey) ?? [];
      deviceLinks.push(link);
      linksByKey.set(deviceKey, deviceLinks);
    }
  }
  return linksByKey;
}
