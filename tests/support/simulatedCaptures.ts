import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readSimulatedCapture } from '../../dev/replay/readCaptureFile';
import { scanCapture } from '../../dev/replay/scanCapture';

const CAPTURE_DIRECTORY = path.join(__dirname, '../../dev/captures');

export const SIMULATED_CAPTURE_NAMES = readdirSync(CAPTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.capture.json'))
  .map((fileName) => path.basename(fileName, '.capture.json'));

export function readGroundTruth(name) {
  return JSON.parse(readFileSync(path.join(CAPTURE_DIRECTORY, `${name}.truth.json`), 'utf8'));
}

export function scanSimulatedCapture(name, previous?) {
  return scanCapture(readSimulatedCapture(name), previous);
}
