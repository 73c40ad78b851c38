import { createCapture } from '../../dev/homes/createCapture';
import { scanCapture } from '../../dev/replay/scanCapture';

export function scanScript(script, previous?) {
  return scanCapture(createCapture(script), previous);
}
