import type { Accessory } from '../../mesh/readings';
import { applyTimeout } from './applyTimeout';
import { HomeError } from './HomeError';
import type { HomeTransport } from './HomeTransport';

interface AccessoryCache {
  /** Always asks the home system. */
  listAccessories: () => Promise<Accessory[]>;
  /** Asks the home system only if the last listing lacks the accessory. */
  getAccessory: (accessoryId: string) => Promise<Accessory>;
}

/** Keeps the last listing, because each one wakes battery accessories and waits for their levels. */
export function createAccessoryCache(transport: HomeTransport): AccessoryCache {
  let accessoriesById = new Map<string, Accessory>();

  async function listAccessories(): Promise<Accessory[]> {
    const accessories = await transport.listAccessories();
    accessoriesById = new Map(accessories.map((accessory) => [accessory.id, accessory]));
    return accessories;
  }

  async function getAccessory(accessoryId: string): Promise<Accessory> {
    if (!accessoriesById.has(accessoryId)) {
      await applyTimeout(listAccessories(), 'listAccessories', accessoryId);
    }
    const accessory = accessoriesById.get(accessoryId);
    if (accessory) return accessory;
    throw new HomeError('accessoryNotFound', `Accessory not found: accessoryId=${accessoryId}`);
  }

  return { listAccessories, getAccessory };
}
