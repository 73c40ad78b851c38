import { compareSnapshots } from '../../src/mesh/comparison/compareSnapshots';
import { EMPTY_DEVICE } from '../../src/mesh/emptyDevice';

function createPartialSnapshot({
  devices = [],
  links = [],
  weakPoints = [],
  partitions = [],
  discoveryError = null,
}) {
  return {
    scan: { discoveryError },
    devices: devices.map((device) => ({ ...EMPTY_DEVICE, ...device })),
    partitions,
    links,
    weakPoints,
  };
}

export function listChanges(older, newer) {
  return compareSnapshots(createPartialSnapshot(older), createPartialSnapshot(newer)).changes;
}

/** Compares two states of the device `a`. */
export function listDeviceChanges(older, newer) {
  return listChanges(
    { devices: [{ deviceKey: 'a', ...older }] },
    { devices: [{ deviceKey: 'a', ...newer }] },
  );
}

export function listKinds(changes) {
  return changes.map(({ kind }) => kind);
}
