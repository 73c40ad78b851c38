import { getLinkQuality } from '../links';
import type { Link } from '../model';
import type { Change } from './Change';
import type { DeviceMatch } from './matchDevices';

/** Identifies two ends in either order, because a link's direction follows its device keys. */
export function getPairKey(deviceKey: string, peerKey: string | null): string {
  return JSON.stringify([deviceKey, peerKey].sort());
}

/** Whether the scans both measured at least one direction, and agree on each such direction. */
function hasSameMeasurements(older: Link, newer: Link, isReversed: boolean): boolean {
  const directions = [
    [older.lqiIn, isReversed ? newer.lqiOut : newer.lqiIn],
    [older.lqiOut, isReversed ? newer.lqiIn : newer.lqiOut],
  ].filter((qualities) => !qualities.includes(null));
  return directions.length > 0 && directions.every(([first, second]) => first === second);
}

/** Lists the links of both scans whose quality changed by at least one step. */
export function compareLinks(
  olderLinks: Link[],
  newerLinks: Link[],
  { getNewerKey }: DeviceMatch,
): Change[] {
  const olderLinksByPair = new Map(
    olderLinks.map((link) => [
      getPairKey(getNewerKey(link.fromKey), getNewerKey(link.toKey)),
      link,
    ]),
  );
  return newerLinks.flatMap((newer): Change[] => {
    const { fromKey: deviceKey, toKey: peerKey } = newer;
    const older = olderLinksByPair.get(getPairKey(deviceKey, peerKey));
    if (!older) return [];
    const olderQuality = getLinkQuality(older);
    const newerQuality = getLinkQuality(newer);
    if (olderQuality === null || newerQuality === null || olderQuality === newerQuality) return [];
    // The quality also differs when the worse direction is unknown in one scan.
    if (hasSameMeasurements(older, newer, getNewerKey(older.fromKey) !== deviceKey)) return [];
    return [{ kind: 'linkQualityChanged', deviceKey, peerKey, olderQuality, newerQuality }];
  });
}
