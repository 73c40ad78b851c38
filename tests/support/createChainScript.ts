export const HUB = { name: 'Hub', rloc16: 0x0400, type: 'borderRouter' };
export const PLUG = { name: 'Plug', rloc16: 0x0800 };
export const SENSOR = { name: 'Sensor', rloc16: 0x0801 };

/** Hub (border router and leader) - Plug (router) - Sensor (sleepy child), with field overrides. */
export function createChainScript({ plug = {}, sensor = {}, linkQualities = [3] } = {}) {
  return {
    nodes: [HUB, { ...PLUG, ...plug }, { ...SENSOR, ...sensor }],
    routerLinks: [[HUB.rloc16, PLUG.rloc16, ...linkQualities]],
  };
}
