import type { Snapshot } from '../../src/mesh/model';
import { createHomeGateway } from '../../src/services/home/createHomeGateway';
import { runScan } from '../../src/services/scan/runScan';
import { createFakeSettingsStore } from '../fakes/createFakeSettingsStore';
import { createFakeTransport } from '../fakes/createFakeTransport';
import { createId } from '../fakes/createId';
import type { Capture } from '../homes/Capture';

/** Runs the production scan on a capture, without waiting out timeouts. */
export async function scanCapture(capture: Capture, previous?: Snapshot): Promise<Snapshot> {
  const gateway = createHomeGateway(createFakeTransport(createFakeSettingsStore({ capture })));
  const outcome = await runScan({ gateway, createId, previous });
  if (outcome.status !== 'finished') {
    throw new Error(`Scan did not finish: status=${outcome.status}`);
  }
  return outcome.snapshot;
}
