import { randomLcg } from 'd3-random';
import { range } from 'es-toolkit/math';
import { getRouterRloc16 } from '../../src/matter/rloc16';
import type { MeshScript, NodeScript, RouterLinkScript } from './MeshScript';

const ROOMS = [
  'Hall',
  'Kitchen',
  'Attic',
  'Guest room',
  'Garage',
  'Living room',
  'Porch',
  'Office',
];
const ROUTER_NOUNS = ['plug', 'lamp', 'ceiling light', 'wall switch'];
const CHILD_NOUNS = ['button', 'door sensor', 'thermometer', 'motion sensor'];

/** The greatest distance at which a link has quality 3, 2 and 1, where routers are 1 apart. */
const RANGES_BY_QUALITY = [1.1, 1.6, 2];

interface RandomMeshOptions {
  seed: number;
  routerCount: number;
  childCount: number;
}

/** Scatters routers over a floor, links them by distance, and favors a few as parents. */
export function createRandomMesh({ seed, routerCount, childCount }: RandomMeshOptions): MeshScript {
  const getRandom = randomLcg(seed);
  const pickText = (options: string[]): string =>
    options[Math.floor(getRandom() * options.length)] ?? '';
  const createNode = (rloc16: number, nouns: string[]): NodeScript => {
    const room = pickText(ROOMS);
    return { id: `${seed}-${rloc16}`, name: `${room} ${pickText(nouns)}`, room, rloc16 };
  };

  const floorSize = Math.sqrt(routerCount);
  const routers = range(routerCount).map((routerId) => ({
    ...createNode(getRouterRloc16(routerId), ROUTER_NOUNS),
    type: getRandom() < 0.15 ? ('borderRouter' as const) : ('accessory' as const),
    x: getRandom() * floorSize,
    y: getRandom() * floorSize,
  }));
  const routerLinks = routers.flatMap((first, index) =>
    routers.slice(index + 1).flatMap((second): RouterLinkScript[] => {
      const distance = Math.hypot(first.x - second.x, first.y - second.y);
      const quality = RANGES_BY_QUALITY.filter((maxDistance) => distance <= maxDistance).length;
      return quality > 0 ? [[first.rloc16, second.rloc16, quality]] : [];
    }),
  );
  const children = range(childCount).map((index) => {
    const parentId = Math.floor(getRandom() ** 2 * routerCount);
    const parentQuality = getRandom() < 0.05 ? 1 : 3;
    return { ...createNode(getRouterRloc16(parentId) + index + 1, CHILD_NOUNS), parentQuality };
  });
  return { nodes: [...routers, ...children], routerLinks };
}
