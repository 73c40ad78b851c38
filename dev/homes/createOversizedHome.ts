import { range } from 'es-toolkit/math';
import type { Capture } from './Capture';

const ACCESSORY_COUNT = 900;

/** A home whose AI payload cannot fit: no accessory answers, so none is trimmed as healthy. */
export function createOversizedHome(): Capture {
  return {
    accessories: range(ACCESSORY_COUNT).map((index) => ({
      id: `sensor-${index}`,
      name: `Sensor ${index}`,
      status: 'unreachable',
      attributes: {},
    })),
    borderRouters: [],
  };
}
