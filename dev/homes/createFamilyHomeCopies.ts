import { range } from 'es-toolkit/math';
import truth from '../captures/family-home.truth.json';
import { type Capture, mergeCaptures } from './Capture';
import { createCapture } from './createCapture';
import type { NodeScript, RouterLinkScript } from './MeshScript';

function getRloc16(extAddress: string): number {
  return truth.nodes.find((node) => node.extAddress === extAddress)?.rloc16 ?? 0;
}

function createCopy(copyNumber: number): Capture {
  const nodes = truth.nodes.flatMap(({ rloc16, isBorderRouter }, index): NodeScript[] => {
    const type = isBorderRouter ? 'borderRouter' : 'accessory';
    return rloc16 === null ? [] : [{ name: `Device ${copyNumber}.${index}`, rloc16, type }];
  });
  const routerLinks = truth.links
    .filter(({ kind }) => kind === 'routerRouter')
    .map(({ a, b, lqiAtA, lqiAtB }): RouterLinkScript => [
      getRloc16(a),
      getRloc16(b),
      lqiAtA ?? 0,
      lqiAtB ?? 0,
    ]);
  const leaderRloc16 = getRloc16(truth.partitions[0]?.leaderExtAddress ?? '');
  const extPanId = copyNumber.toString(16).padStart(16, '0');
  return createCapture({
    nodes,
    routerLinks,
    leaderRloc16,
    extPanId,
    networkName: `Network ${copyNumber}`,
  });
}

/** Repeats the true topology of `family-home` as separate networks of one home. */
export function createFamilyHomeCopies(copyCount: number): Capture {
  return mergeCaptures(...range(1, copyCount + 1).map(createCopy));
}
