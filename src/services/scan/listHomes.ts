import { sortBy, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { Accessory } from '../../mesh/readings';

export const homeSchema = z.object({ id: z.string(), name: z.string() });

export type Home = z.infer<typeof homeSchema>;

/** Lists the homes that have accessories, the one with the most first. */
export function listHomes(accessories: Accessory[]): Home[] {
  const homes = uniqBy(accessories, ({ homeId }) => homeId).map(({ homeId, homeName }) => ({
    id: homeId,
    name: homeName,
  }));
  const countAccessories = ({ id }: Home): number =>
    accessories.filter(({ homeId }) => homeId === id).length;
  return sortBy(homes, [(home) => -countAccessories(home), 'name']);
}
