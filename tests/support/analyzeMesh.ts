import { analyzeSnapshot } from '../../src/mesh/diagnosis/analyzeSnapshot';
import { scanScript } from './scanScript';

/** Scans each mesh script in turn, so that last known states carry over, and analyzes the last. */
export async function analyzeMesh(...scripts) {
  let snapshot;
  for (const script of scripts) snapshot = await scanScript(script, snapshot);
  return analyzeSnapshot(snapshot);
}
