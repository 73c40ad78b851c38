import { createCapture } from '../../dev/homes/createCapture';
import { scanCapture } from '../../dev/replay/scanCapture';
import { analyzeSnapshot } from '../../src/mesh/diagnosis/analyzeSnapshot';

/** Scans each mesh script in turn, so that last known states carry over, and analyzes the last. */
export async function analyzeMesh(...scripts) {
  let snapshot;
  for (const script of scripts) snapshot = await scanCapture(createCapture(script), snapshot);
  return analyzeSnapshot(snapshot);
}

export function getDeviceByName({ snapshot }, name) {
  return snapshot.devices.find((device) => device.name === name);
}

export function listNames(devices) {
  return devices.map(({ name }) => name);
}
