import { createCapture } from '../../dev/homes/createCapture';

export const PLUG_CHILD_RLOC16 = 0x0401;
export const LAMP_CHILD_RLOC16 = 0x0801;

/** Two linked routers, Plug and Lamp, and `otherNodes`. */
export function createSmallHome(...otherNodes) {
  return createCapture({
    nodes: [{ name: 'Plug', rloc16: 0x0400 }, { name: 'Lamp', rloc16: 0x0800 }, ...otherNodes],
    routerLinks: [[0x0400, 0x0800, 3]],
  });
}
