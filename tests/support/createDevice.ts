import { EMPTY_DEVICE } from '../../src/mesh/emptyDevice';

/** An accessory that answered, keyed by its name. */
export function createDevice(name, fields = {}) {
  return {
    ...EMPTY_DEVICE,
    name,
    deviceKey: name,
    accessoryId: name,
    category: 'threadDiag',
    ...fields,
  };
}
