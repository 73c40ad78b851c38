import type { AttributeMap } from '../../src/matter/attributes';

/** The writable settings and clocks of the demo home, keyed by accessory name. */
export const DEMO_SETTINGS: Record<string, AttributeMap> = {
  'Bedroom lamp': { '1/6/16387': 0, '1/8/16': 10, '1/8/16384': 203 },
};
